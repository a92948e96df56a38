import { keepPreviousData } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoResults } from '@/components/lists/NoResults';
import { PagedListView } from '@/components/lists/PagedListView';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { Text } from '@/components/Text';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import {
  createLifespanSource,
  readLifespanRange,
  type YearRange,
} from '@/lib/database/queries/lifespans';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import { buildYearAxis, getAxisPercent } from '@/lib/domain/yearAxis';
import { spacing } from '@/theme';

import { LifespanRow } from './LifespanRow';
import type { TimelineFilters } from './useTimelineFilters';

const TICK_LABEL_WIDTH = 40;

function LifespanChart({
  list,
  range,
}: {
  list: PagedList<WarlordSummary>;
  range: YearRange;
}): ReactNode {
  const axis = buildYearAxis(range.firstYear, range.lastYear);
  return (
    <>
      <View aria-hidden style={styles.axis}>
        {axis.ticks.map((year) => (
          <Text
            key={year}
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            isCentered
            style={[styles.tick, { left: `${getAxisPercent(axis, year)}%` }]}
          >
            {year}
          </Text>
        ))}
      </View>
      <PagedListView
        list={list}
        renderRow={(warlord) => <LifespanRow warlord={warlord} axis={axis} />}
      />
    </>
  );
}

/** Warlords' lives as bars on one axis. */
export function LifespansView({ filters }: { filters: TimelineFilters }): ReactNode {
  const { t } = useLocalization();
  const { openEditor } = useRecordNavigation();
  const { tagId, warlordId, clearFilters } = filters;
  const lifespanQuery = { tagId, warlordId };
  const rangeQuery = useDatabaseQuery(
    ['lifespanRange', lifespanQuery],
    (database) => readLifespanRange(database, lifespanQuery),
    { placeholderData: keepPreviousData },
  );
  const listQuery = usePagedList(createLifespanSource(lifespanQuery));

  const renderList = (list: PagedList<WarlordSummary>): ReactNode => {
    if (list.sections.length > 0) {
      return (
        <QueryView query={rangeQuery}>
          {(range) => <LifespanChart list={list} range={range} />}
        </QueryView>
      );
    }
    if (tagId || warlordId) return <NoResults onClearFilters={clearFilters} />;
    return (
      <EmptyState
        illustration="handScroll"
        title={t('timeline.lifespansEmptyTitle')}
        message={t('timeline.lifespansEmptyMessage')}
        actions={[{ label: t('common.add'), glyph: Plus, onPress: () => openEditor('warlord') }]}
      />
    );
  };

  return <QueryView query={listQuery}>{renderList}</QueryView>;
}

const styles = StyleSheet.create({
  axis: { height: spacing.xl, justifyContent: 'center', marginHorizontal: spacing.xl },
  tick: { position: 'absolute', width: TICK_LABEL_WIDTH, marginLeft: -TICK_LABEL_WIDTH / 2 },
});
