import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { renderKindHeader } from '@/components/lists/KindHeader';
import { NoResults } from '@/components/lists/NoResults';
import { PagedListView } from '@/components/lists/PagedListView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { BackButton } from '@/components/StackHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useLocalization } from '@/hooks/useLocalization';
import { usePagedList } from '@/hooks/usePagedList';
import { useSearchText } from '@/hooks/useSearchText';
import { createGlobalSearchSource, type SearchResult } from '@/lib/database/queries/globalSearch';
import { parseSearchQuery } from '@/lib/domain/search';
import { spacing } from '@/theme';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  searchText: string;
  terms: string[];
  onClear: () => void;
}

function SearchResults({ searchText, terms, onClear }: SearchResultsProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const renderRow = useCallback(
    (result: SearchResult) => <SearchResultRow result={result} terms={terms} />,
    [terms],
  );
  return (
    <QueryView query={usePagedList(createGlobalSearchSource(searchText))}>
      {(list) =>
        list.sections.length === 0 ? (
          <NoResults searchText={searchText} onClearSearch={onClear} />
        ) : (
          <PagedListView
            list={list}
            renderRow={renderRow}
            renderSectionHeader={renderKindHeader}
            bottomPadding={bottom + spacing.lg}
          />
        )
      }
    </QueryView>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useLocalization();
  const { text, debouncedText, setText } = useSearchText();
  const terms = useMemo(() => parseSearchQuery(debouncedText), [debouncedText]);
  return (
    <Screen>
      <View style={styles.header}>
        <BackButton />
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          style={styles.fill}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {terms.length > 0 ? (
          <SearchResults searchText={debouncedText} terms={terms} onClear={() => setText('')} />
        ) : (
          <EmptyState
            illustration="lantern"
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
});
