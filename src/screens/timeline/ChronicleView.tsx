import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoResults } from '@/components/lists/NoResults';
import { PagedListView, type PagedListHandle } from '@/components/lists/PagedListView';
import { QueryView } from '@/components/states/QueryView';
import { Text } from '@/components/Text';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import type { ListSection } from '@/lib/database/queries/listSource';
import { createTimelineSource } from '@/lib/database/queries/timeline';
import { formatEraYear } from '@/lib/domain/era';
import { buildHistogram, type TimelineItem } from '@/lib/domain/timeline';
import { spacing } from '@/theme';

import { Histogram } from './Histogram';
import { TimelineRow } from './TimelineRow';
import type { TimelineFilters } from './useTimelineFilters';

function renderYearHeader({ key }: ListSection): ReactNode {
  return (
    <View accessible role="heading" style={styles.yearHeader}>
      <Text variant="headline">{key}</Text>
      <Text variant="callout" color="textSecondary">
        {formatEraYear({ year: Number(key) })}
      </Text>
    </View>
  );
}

function Chronicle({ list }: { list: PagedList<TimelineItem> }): ReactNode {
  const listRef = useRef<PagedListHandle>(null);
  useScrollToTop(listRef);
  const [topSectionIndex, setTopSectionIndex] = useState(0);
  const { years, bins, lastRowIndexes } = useMemo(() => {
    const years = list.sections.map(({ key, rowCount }) => ({
      year: Number(key),
      itemCount: rowCount,
    }));
    const lastRowIndexes = new Set<number>();
    let rowIndex = -1;
    for (const { itemCount } of years) lastRowIndexes.add((rowIndex += itemCount));
    return { years, bins: buildHistogram(years), lastRowIndexes };
  }, [list.sections]);

  const renderRow = useCallback(
    (item: TimelineItem, rowIndex: number) => (
      <TimelineRow item={item} isLastOfYear={lastRowIndexes.has(rowIndex)} />
    ),
    [lastRowIndexes],
  );

  const scrollToYear = (fromYear: number): void => {
    const sectionIndex = years.findIndex(({ year }) => year >= fromYear);
    setTopSectionIndex(sectionIndex);
    listRef.current?.scrollToSection(sectionIndex);
  };

  return (
    <>
      {bins.length > 1 && (
        <Histogram
          bins={bins}
          currentYear={years[topSectionIndex]?.year ?? 0}
          onSelectYear={scrollToYear}
        />
      )}
      <PagedListView
        ref={listRef}
        list={list}
        renderRow={renderRow}
        renderSectionHeader={renderYearHeader}
        onTopSectionChange={setTopSectionIndex}
      />
    </>
  );
}

/** Every dated item under its year, with a histogram to jump by. */
export function ChronicleView({ filters }: { filters: TimelineFilters }): ReactNode {
  const { kinds, tagId, warlordId, clearFilters } = filters;
  const query = usePagedList(createTimelineSource({ kinds, tagId, warlordId }));
  return (
    <QueryView query={query}>
      {(list) =>
        list.sections.length > 0 ? (
          <Chronicle list={list} />
        ) : (
          <NoResults onClearFilters={clearFilters} />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  yearHeader: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
