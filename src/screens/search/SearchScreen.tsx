import { useCallback, type ReactNode } from 'react';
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
import { useShownSearch } from '@/hooks/useShownSearch';
import { createGlobalSearchSource, type SearchResult } from '@/lib/database/queries/globalSearch';
import { parseSearchQuery } from '@/lib/domain/search';
import { spacing } from '@/theme';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  searchText: string;
  onClear: () => void;
}

function SearchResults({ searchText, onClear }: SearchResultsProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const query = usePagedList(createGlobalSearchSource(searchText));
  const { text, terms } = useShownSearch(searchText, query);
  const renderRow = useCallback(
    (result: SearchResult) => <SearchResultRow result={result} terms={terms} />,
    [terms],
  );
  return (
    <QueryView query={query}>
      {(list) =>
        list.sections.length === 0 ? (
          <NoResults searchText={text} onClearSearch={onClear} />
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
        {parseSearchQuery(debouncedText).length > 0 ? (
          <SearchResults searchText={debouncedText} onClear={() => setText('')} />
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
