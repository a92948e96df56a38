import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { createJournalCardSource } from '@/lib/database/queries/journalCards';

import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { EntryRow } from './EntryRow';
import { LogEntryButtons, type EntrySubject } from './LogEntryButtons';

const INITIAL_COUNT = 5;
const STEP_COUNT = 20;

interface JournalSectionProps {
  record: EntrySubject;
  /** False where the screen shows `LogEntryButtons` in another position. */
  hasLogButtons?: boolean;
}

/** The entries that link to `record`, from the newest, and the buttons that start another. */
export function JournalSection({ record, hasLogButtons = true }: JournalSectionProps): ReactNode {
  const { t } = useLocalization();
  const [limit, setLimit] = useState(INITIAL_COUNT);
  const source = createJournalCardSource({ linkedRecordId: record.id });
  const { data, isError, refetch } = useDatabaseQuery(
    [...source.key, { limit }],
    async (database) => ({
      sections: await source.readSections(database),
      entries: await source.readRows(database, { offset: 0, limit }),
    }),
    { placeholderData: keepPreviousData },
  );
  const { sections = [], entries = [] } = data ?? {};
  const totalCount = sections.reduce((total, { rowCount }) => total + rowCount, 0);
  const nextCount = Math.min(STEP_COUNT, totalCount - entries.length);

  if (entries.length === 0 && !hasLogButtons && !isError) return null;
  return (
    <Section title={t('records.kinds.journalEntry')}>
      {isError && (
        <Notice
          isError
          message={t('common.loadErrorTitle')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {hasLogButtons && <LogEntryButtons record={record} />}
      {entries.length > 0 && (
        <Card isDivided>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          {nextCount > 0 && (
            <Button
              label={t('common.showMore', { count: nextCount })}
              variant="plain"
              onPress={() => setLimit(limit + STEP_COUNT)}
            />
          )}
        </Card>
      )}
    </Section>
  );
}
