import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RecordRow } from '@/components/records/RecordRow';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/sheets/Sheet';
import { EmptyState } from '@/components/states/EmptyState';
import { useLocalization } from '@/hooks/useLocalization';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import { matchesSearchTerms, parseSearchQuery } from '@/lib/domain/search';
import { spacing } from '@/theme';

interface PeopleSheetProps {
  title?: string;
  warlords: WarlordSummary[];
  onSelect: (warlordId: string) => void;
  /** Also called just before `onSelect`. */
  onClose: () => void;
}

/** Finds a person in a large diagram, and gives screen readers a way to every node. */
export function PeopleSheet({ title, warlords, onSelect, onClose }: PeopleSheetProps): ReactNode {
  const { t } = useLocalization();
  const [text, setText] = useState('');
  const terms = parseSearchQuery(text);
  const matches = warlords.filter(({ name, kana, aliases }) =>
    matchesSearchTerms(
      [name, kana, ...aliases.flatMap((alias) => [alias.name, alias.kana])],
      terms,
    ),
  );

  const renderRow = ({ item }: { item: WarlordSummary }): ReactElement => (
    <RecordRow
      record={item}
      searchTerms={terms}
      onPress={() => {
        onClose();
        onSelect(item.id);
      }}
    />
  );

  return (
    <Sheet isTall title={title ?? t('diagrams.listPeople')} onClose={onClose}>
      <SearchField
        placeholder={t('records.searchPlaceholders.warlord')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      {matches.length === 0 ? (
        <EmptyState
          title={t('common.noResultsTitle', { text })}
          message={t('common.noResultsMessage')}
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.lg } });
