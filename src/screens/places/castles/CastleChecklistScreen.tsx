import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListSectionHeader } from '@/components/lists/ListSectionHeader';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackHeader } from '@/components/StackHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import {
  countVisitedCastles,
  getTopCastleListIndex,
  getTopCastleRegion,
  indexByTopCastleNumber,
  TOP_CASTLE_LISTS,
} from '@/lib/domain/castleProgress';
import { groupBy } from '@/lib/domain/collections';
import { TOP_CASTLE_LIST_SIZE } from '@/lib/domain/records/castle';
import type { CastleSummary } from '@/lib/domain/records/recordSummary';
import { matchesSearchTerms, parseSearchQuery } from '@/lib/domain/search';
import type { ScreenProps } from '@/lib/navigation/routes';
import { loadTopCastles } from '@/lib/reference/topCastles';
import { spacing } from '@/theme';

import { ChecklistRow } from './ChecklistRow';
import { useNumberedCastles } from './useNumberedCastles';

function Checklist({
  castles,
  listIndex,
}: {
  castles: CastleSummary[];
  listIndex: number;
}): ReactNode {
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const searchTerms = parseSearchQuery(searchText);
  const castleByNumber = indexByTopCastleNumber(castles);
  const topCastlesByRegion = groupBy(
    loadTopCastles().filter(
      ({ topCastleNumber, name, kana, nameEnglish, location }) =>
        getTopCastleListIndex(topCastleNumber) === listIndex &&
        (searchTerms.length === 0 ||
          matchesSearchTerms([name, kana, nameEnglish, location], searchTerms)),
    ),
    (topCastle) => [getTopCastleRegion(topCastle.topCastleNumber), topCastle],
  );
  const visitedCount = countVisitedCastles(castles, listIndex);
  return (
    <>
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar value={visitedCount} total={TOP_CASTLE_LIST_SIZE} />
        </View>
        <Text variant="name">{`${visitedCount} / ${TOP_CASTLE_LIST_SIZE}`}</Text>
      </View>
      <SearchField
        placeholder={t('records.searchPlaceholders.castle')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlashList
        ListEmptyComponent={
          <EmptyState
            title={t('common.noResultsTitle', { text: searchText })}
            message={t('castles.checklistNoResults')}
            actions={[{ label: t('common.clearSearch'), onPress: () => setSearchText('') }]}
          />
        }
        key={listIndex}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        data={[...topCastlesByRegion].flatMap(([region, topCastles]) => [region, ...topCastles])}
        getItemType={(item) => typeof item}
        contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <ListSectionHeader title={t(`castles.regions.${item}`)} />
          ) : (
            <ChecklistRow topCastle={item} castle={castleByNumber.get(item.topCastleNumber)} />
          )
        }
      />
    </>
  );
}

export function CastleChecklistScreen({ route }: ScreenProps<'CastleChecklist'>): ReactNode {
  const { t } = useLocalization();
  const [list, setList] = useState(TOP_CASTLE_LISTS[route.params.listIndex] ?? 'top');
  return (
    <Screen>
      <StackHeader title={t('castles.checklistTitle')} />
      <SegmentedControl
        options={TOP_CASTLE_LISTS}
        value={list}
        getLabel={(option) => t(`castles.lists.${option}`)}
        onChange={setList}
        style={styles.segments}
      />
      <QueryView query={useNumberedCastles()}>
        {(castles) => <Checklist castles={castles} listIndex={TOP_CASTLE_LISTS.indexOf(list)} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  bar: { flex: 1 },
});
