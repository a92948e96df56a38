import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { usePreference } from '@/hooks/usePreference';
import { spacing } from '@/theme';

import { CastleList } from './castles/CastleList';
import { DatedRecordList } from './DatedRecordList';

const SEGMENTS = ['castle', 'battle', 'event'] as const;

export function PlacesScreen(): ReactNode {
  const { t } = useLocalization();
  const [segment, setSegment] = usePreference('placesSegment');
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Places')} />
      <SegmentedControl
        options={SEGMENTS}
        value={segment}
        getLabel={(kind) => t(`records.kinds.${kind}`)}
        onChange={setSegment}
        style={styles.segments}
      />
      {segment === 'castle' ? <CastleList /> : <DatedRecordList key={segment} kind={segment} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
