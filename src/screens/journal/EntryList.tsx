import type { ReactNode } from 'react';

import { Chip, ChipBar } from '@/components/Chip';
import { ListSectionHeader } from '@/components/lists/ListSectionHeader';
import { RecordList } from '@/components/lists/RecordList';
import { TagFilterChip } from '@/components/pickers/TagFilterChip';
import { useLocalization } from '@/hooks/useLocalization';
import { usePreference } from '@/hooks/usePreference';
import { useTagFilter } from '@/hooks/useTagFilter';
import { createJournalCardSource, type JournalCard } from '@/lib/database/queries/journalCards';
import type { ListSection } from '@/lib/database/queries/listSource';
import { JOURNAL_ENTRY_TYPES } from '@/lib/domain/records/journalEntry';
import { formatCalendarDate } from '@/lib/i18n/formatCalendarDate';

import { EntryCard } from './EntryCard';

function MonthHeader({ sectionKey }: { sectionKey: string }): ReactNode {
  const { language } = useLocalization();
  const firstDay = `${sectionKey.slice(0, -2).padStart(4, '0')}-${sectionKey.slice(-2)}-01`;
  return <ListSectionHeader title={formatCalendarDate(firstDay, language, 'month')} />;
}

function renderMonthHeader({ key }: ListSection): ReactNode {
  return <MonthHeader sectionKey={key} />;
}

function renderEntry(entry: JournalCard, searchTerms: string[]): ReactNode {
  return <EntryCard entry={entry} searchTerms={searchTerms} />;
}

/** The Entries segment of the Journal tab. */
export function EntryList({ onBrowseWorks }: { onBrowseWorks: () => void }): ReactNode {
  const { t } = useLocalization();
  const [journalType, setJournalType] = usePreference('journalType');
  const [tagId, setTagId] = useTagFilter('journalTagId');

  const clearFilters = (): void => {
    setJournalType(null);
    setTagId(null);
  };
  const tagChip = <TagFilterChip tagId={tagId} onChange={setTagId} />;
  // A remembered tag comes first: at the end of the bar it could hide entries from off screen.
  const filters = (
    <ChipBar>
      {tagId !== null && tagChip}
      {[null, ...JOURNAL_ENTRY_TYPES].map((type) => (
        <Chip
          key={type ?? 'all'}
          label={type ? t(`records.journalTypes.${type}`) : t('common.all')}
          isSelected={type === journalType}
          onPress={() => setJournalType(type)}
        />
      ))}
      {tagId === null && tagChip}
    </ChipBar>
  );

  return (
    <RecordList
      kind="journalEntry"
      createSource={(searchText) => createJournalCardSource({ searchText, journalType, tagId })}
      renderRow={renderEntry}
      renderSectionHeader={renderMonthHeader}
      filters={filters}
      onClearFilters={journalType !== null || tagId !== null ? clearFilters : undefined}
      emptyState={{
        illustration: 'mountainPath',
        title: t('journal.emptyTitle'),
        message: t('journal.emptyMessage'),
        secondaryAction: { label: t('journal.browseWorks'), onPress: onBrowseWorks },
      }}
    />
  );
}
