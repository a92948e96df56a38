import { useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasRecords } from '@/hooks/useHasRecords';
import { useLocalization } from '@/hooks/useLocalization';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import { useSearchText } from '@/hooks/useSearchText';
import { useShownSearch } from '@/hooks/useShownSearch';
import type { ListSection, ListSource } from '@/lib/database/queries/listSource';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import { spacing } from '@/theme';

import { ADD_BUTTON_CLEARANCE, AddButton } from '../AddButton';
import type { ButtonProps } from '../Button';
import { SearchField } from '../SearchField';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { QueryView } from '../states/QueryView';
import { NoResults } from './NoResults';
import { PagedListView, type PagedListHandle } from './PagedListView';
import { SectionIndex } from './SectionIndex';

const MIN_INDEXED_SECTION_COUNT = 3;

interface RecordListProps<Row> {
  kind: RecordKind;
  createSource: (searchText: string) => ListSource<Row>;
  /** Pass a stable function: every visible row renders again when it changes. */
  renderRow: (row: Row, searchTerms: string[]) => ReactNode;
  renderSectionHeader?: (section: ListSection) => ReactNode;
  /** Shows the section keys down the edge, to jump by. */
  hasSectionIndex?: boolean;
  /** Shown while the notebook has no record of this kind, with Add and `secondaryAction`. */
  emptyState: Omit<EmptyStateProps, 'actions'> & { secondaryAction?: ButtonProps };
  /** A control beside the search box. */
  searchAccessory?: ReactNode;
  /** Filter controls under the search box. Pass `onClearFilters` while one of them is active. */
  filters?: ReactNode;
  onClearFilters?: () => void;
  /** Scrolls with the rows, and is hidden during a search. */
  header?: ReactElement;
}

/** A tab's list, with its search box, its loading, empty and error states, and Add. */
export function RecordList<Row>(props: RecordListProps<Row>): ReactNode {
  const { kind, renderRow, emptyState, onClearFilters } = props;
  const { t } = useLocalization();
  const { openEditor } = useRecordNavigation();
  const listRef = useRef<PagedListHandle>(null);
  useScrollToTop(listRef);
  const { text, debouncedText, setText } = useSearchText();
  const { data: hasRecords = true } = useHasRecords(kind);
  const query = usePagedList(props.createSource(debouncedText));

  const { text: shownText, terms: searchTerms } = useShownSearch(debouncedText, query);
  const renderMatchedRow = useCallback(
    (row: Row) => renderRow(row, searchTerms),
    [renderRow, searchTerms],
  );

  if (!hasRecords) {
    const addAction = { label: t('common.add'), glyph: Plus, onPress: () => openEditor(kind) };
    return <EmptyState {...emptyState} actions={[addAction, emptyState.secondaryAction]} />;
  }

  const renderList = (list: PagedList<Row>): ReactNode =>
    list.sections.length === 0 ? (
      <NoResults
        searchText={shownText}
        onClearSearch={() => setText('')}
        onClearFilters={onClearFilters}
        onAdd={() => openEditor(kind, { name: shownText })}
      />
    ) : (
      <View style={styles.fill}>
        <PagedListView
          ref={listRef}
          list={list}
          renderRow={renderMatchedRow}
          renderSectionHeader={props.renderSectionHeader}
          header={shownText === '' ? props.header : undefined}
          bottomPadding={ADD_BUTTON_CLEARANCE}
        />
        {list.sections.length >= MIN_INDEXED_SECTION_COUNT && props.hasSectionIndex && (
          <SectionIndex
            labels={list.sections.map((section) => section.key)}
            onSelect={(sectionIndex) => listRef.current?.scrollToSection(sectionIndex)}
          />
        )}
        <AddButton onPress={() => openEditor(kind)} />
      </View>
    );

  return (
    <QueryView query={query}>
      {(list) => (
        <>
          <View style={styles.toolbar}>
            <SearchField
              placeholder={t(`records.searchPlaceholders.${kind}`)}
              value={text}
              onChangeText={setText}
              style={styles.fill}
            />
            {props.searchAccessory}
          </View>
          {props.filters}
          {renderList(list)}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
