import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChronologyRow } from '@/components/records/ChronologyRow';
import { LIFE_GLYPHS, RECORD_GLYPHS } from '@/components/records/recordGlyphs';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import { formatMonthDay, formatYear } from '@/lib/domain/formatHistDate';
import { getTimelineDate, type TimelineItem } from '@/lib/domain/timeline';
import {
  describeRecord,
  formatAgeAtDeath,
  joinCaption,
  type Localization,
} from '@/lib/i18n/describeRecord';
import { spacing } from '@/theme';

const GUTTER_WIDTH = 50;
const TIMELINE_GLYPHS = { ...RECORD_GLYPHS, ...LIFE_GLYPHS };

function describeItem({ kind, record }: TimelineItem, localization: Localization): string {
  const { t } = localization;
  switch (record.kind) {
    case 'warlord':
      return joinCaption([kind === 'death' && formatAgeAtDeath(record, t), record.clan]);
    case 'battle':
      return record.sideLabels.join(t('records.versus')) || record.place;
    case 'event':
      return joinCaption([
        t(`records.eventKinds.${record.eventKind}`),
        record.warlordNames.join(t('common.listSeparator')),
      ]);
    default:
      return describeRecord(record, localization);
  }
}

export function TimelineRow({
  item,
  isLastOfYear,
}: {
  item: TimelineItem;
  isLastOfYear: boolean;
}): ReactNode {
  const localization = useLocalization();
  const { t, language } = localization;
  const { openRecord } = useRecordNavigation();
  const { kind, record } = item;
  const date = getTimelineDate(item);
  const dateLines = date
    ? [date.approx && formatYear(date, language), formatMonthDay(date, language)]
    : [];
  return (
    <View style={styles.row}>
      <ChronologyRow
        {...TIMELINE_GLYPHS[kind]}
        gutter={
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.date}
          >
            {dateLines.filter(Boolean).join('\n')}
          </Text>
        }
        gutterWidth={GUTTER_WIDTH}
        title={
          kind === 'birth' || kind === 'death'
            ? t(`timeline.${kind}`, { name: record.name })
            : record.name
        }
        caption={describeItem(item, localization)}
        isContinued={!isLastOfYear}
        onPress={() => openRecord(record)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  date: { textAlign: 'right' },
});
