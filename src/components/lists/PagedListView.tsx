import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePagedRow, type PagedList } from '@/hooks/usePagedList';
import type { ListSection, ListSource } from '@/lib/database/queries/listSource';
import { spacing } from '@/theme';

import { Button } from '../Button';

const PLACEHOLDER_STYLE = { height: 68 };
const VIEWABILITY = { minimumViewTime: 0 };
const NO_POSITION_ANCHOR = { disabled: true };

export interface PagedListHandle {
  scrollToTop: () => void;
  scrollToSection: (sectionIndex: number) => void;
}

export interface PagedListViewProps<Row> {
  list: PagedList<Row>;
  renderRow: (row: Row, rowIndex: number) => ReactNode;
  /** The list has no section headers if omitted. */
  renderSectionHeader?: (section: ListSection) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactElement;
  bottomPadding?: number;
  onTopSectionChange?: (sectionIndex: number) => void;
  ref?: Ref<PagedListHandle>;
}

function PagedRow<Row>({
  source,
  rowIndex,
  renderRow,
}: {
  source: ListSource<Row>;
  rowIndex: number;
  renderRow: PagedListViewProps<Row>['renderRow'];
}): ReactNode {
  const { t } = useLocalization();
  const { row, isError, retry } = usePagedRow(source, rowIndex);
  if (row !== undefined) return renderRow(row, rowIndex);
  return (
    <View style={PLACEHOLDER_STYLE}>
      {isError && <Button label={t('common.retry')} variant="plain" onPress={retry} />}
    </View>
  );
}

/** A row's index, or the section whose header the item is. */
type Item = number | ListSection;

function buildItems(
  sections: ListSection[],
  hasHeaders: boolean,
): { items: Item[]; sectionOffsets: number[] } {
  const items: Item[] = [];
  const sectionOffsets: number[] = [];
  let rowIndex = 0;
  for (const section of sections) {
    sectionOffsets.push(items.length);
    if (hasHeaders) items.push(section);
    for (const endIndex = rowIndex + section.rowCount; rowIndex < endIndex; rowIndex++) {
      items.push(rowIndex);
    }
  }
  return { items, sectionOffsets };
}

function getItemKey(item: Item): string {
  return typeof item === 'number' ? String(item) : `section:${item.key}`;
}

function getItemType(item: Item): string {
  return typeof item;
}

function UnmemoizedPagedListView<Row>({
  list: { source, sections },
  renderRow,
  renderSectionHeader,
  header,
  bottomPadding = spacing.xl,
  onTopSectionChange,
  ref,
}: PagedListViewProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const hasHeaders = renderSectionHeader !== undefined;
  const { items, sectionOffsets } = useMemo(
    () => buildItems(sections, hasHeaders),
    [sections, hasHeaders],
  );

  useImperativeHandle(ref, () => ({
    scrollToTop: () => listRef.current?.scrollToTop({ animated: true }),
    scrollToSection: (sectionIndex) =>
      void listRef.current?.scrollToIndex({ index: sectionOffsets[sectionIndex] ?? 0 }),
  }));

  const sourceKey = JSON.stringify(source.key);
  useEffect(() => listRef.current?.scrollToTop(), [sourceKey]);

  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      typeof item === 'number' ? (
        <PagedRow source={source} rowIndex={item} renderRow={renderRow} />
      ) : (
        <>{renderSectionHeader?.(item)}</>
      ),
    [source, renderRow, renderSectionHeader],
  );

  return (
    <FlashList<Item>
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={
        onTopSectionChange &&
        (({ viewableItems }) => {
          const topIndex = viewableItems[0]?.index ?? 0;
          onTopSectionChange(sectionOffsets.findLastIndex((offset) => offset <= topIndex));
        })
      }
    />
  );
}

/** A virtualised list that loads only the pages around the visible rows. */
export const PagedListView = memo(UnmemoizedPagedListView) as typeof UnmemoizedPagedListView;
