import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RECORD_GLYPHS } from '@/components/records/recordGlyphs';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { TabHeader } from '@/components/TabHeader';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { usePreference } from '@/hooks/usePreference';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import { hasTimelineItems } from '@/lib/database/queries/timeline';
import { spacing } from '@/theme';

import { ChronicleView } from './ChronicleView';
import { LifespansView } from './LifespansView';
import { TimelineFilterBar } from './TimelineFilterBar';
import { useTimelineFilters } from './useTimelineFilters';

const VIEWS = ['events', 'lifespans'] as const;
const DATED_KINDS = ['warlord', 'battle', 'event'] as const;

function EmptyTimeline(): ReactNode {
  const { t } = useLocalization();
  const { openEditor } = useRecordNavigation();
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  return (
    <>
      <EmptyState
        illustration="handScroll"
        title={t('timeline.emptyTitle')}
        message={t('timeline.emptyMessage')}
        actions={[{ label: t('common.add'), glyph: Plus, onPress: () => setIsChoosingKind(true) }]}
      />
      {isChoosingKind && (
        <ActionSheet
          title={t('timeline.addTitle')}
          actions={DATED_KINDS.map((kind) => ({
            label: t(`editor.newTitles.${kind}`),
            glyph: RECORD_GLYPHS[kind].glyph,
            onPress: () => openEditor(kind),
          }))}
          onClose={() => setIsChoosingKind(false)}
        />
      )}
    </>
  );
}

function TimelineViews(): ReactNode {
  const { t } = useLocalization();
  const [view, setView] = usePreference('timelineView');
  const filters = useTimelineFilters();
  return (
    <>
      <SegmentedControl
        options={VIEWS}
        value={view}
        getLabel={(option) => t(`timeline.views.${option}`)}
        onChange={setView}
        style={styles.views}
      />
      <TimelineFilterBar filters={filters} hasKindChips={view === 'events'} />
      {view === 'events' ? (
        <ChronicleView filters={filters} />
      ) : (
        <LifespansView filters={filters} />
      )}
    </>
  );
}

export function TimelineScreen(): ReactNode {
  const { t } = useLocalization();
  const query = useDatabaseQuery(['hasTimelineItems'], hasTimelineItems);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Timeline')} />
      <QueryView query={query}>
        {(hasItems) => (hasItems ? <TimelineViews /> : <EmptyTimeline />)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
