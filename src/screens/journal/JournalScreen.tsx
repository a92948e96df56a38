import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import { useHasRecords } from '@/hooks/useHasRecords';
import { useLocalization } from '@/hooks/useLocalization';
import { spacing } from '@/theme';

import { EntryList } from './EntryList';
import { WorkList } from './WorkList';

const SEGMENTS = ['entries', 'works'] as const;

export function JournalScreen(): ReactNode {
  const { t } = useLocalization();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('entries');
  const { data: hasEntries, isError } = useHasRecords('journalEntry');
  const { data: hasWorks } = useHasRecords('work');
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Journal')} />
      {(hasEntries || hasWorks || isError || segment === 'works') && (
        <SegmentedControl
          options={SEGMENTS}
          value={segment}
          getLabel={(option) => t(`journal.segments.${option}`)}
          onChange={setSegment}
          style={styles.segments}
        />
      )}
      {segment === 'works' ? <WorkList /> : <EntryList onBrowseWorks={() => setSegment('works')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
