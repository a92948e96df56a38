import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import { formatLifespan } from '@/lib/domain/formatHistDate';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import { getAxisPercent, type YearAxis } from '@/lib/domain/yearAxis';
import { createStyles, getClanColor, radii, spacing } from '@/theme';

const BAR_HEIGHT = 10;

export function LifespanRow({
  warlord,
  axis,
}: {
  warlord: WarlordSummary;
  axis: YearAxis;
}): ReactNode {
  const styles = useStyles();
  const { language } = useLocalization();
  const { openRecord } = useRecordNavigation();
  const { birthDate, deathDate } = warlord;
  // With one known year the bar is a dot at that year.
  const start = getAxisPercent(axis, (birthDate ?? deathDate)?.year ?? axis.firstYear);
  const end = getAxisPercent(axis, (deathDate ?? birthDate)?.year ?? axis.firstYear);
  return (
    <Touchable onPress={() => openRecord(warlord)} style={styles.row}>
      {axis.ticks.map((year) => (
        <View key={year} style={[styles.gridLine, { left: `${getAxisPercent(axis, year)}%` }]} />
      ))}
      <View style={styles.labelRow}>
        <View style={[styles.indent, { width: `${start}%` }]} />
        <View style={styles.label}>
          <Text variant="name" numberOfLines={1} style={styles.name}>
            {warlord.name}
          </Text>
          <Text variant="footnote" color="textSecondary" style={styles.years}>
            {formatLifespan(birthDate, deathDate, language)}
          </Text>
        </View>
      </View>
      <View
        style={[
          styles.bar,
          { left: `${start}%`, width: `${end - start}%`, backgroundColor: getClanColor(warlord) },
        ]}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: 52, justifyContent: 'center', gap: 2, marginHorizontal: spacing.xl },
  gridLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  labelRow: { flexDirection: 'row' },
  // The label starts with its bar, unless it would run past the edge.
  indent: { flexShrink: 1 },
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    backgroundColor: colors.background,
  },
  name: { flexShrink: 1 },
  years: { flexShrink: 0 },
  // The outline keeps the clan colours visible on the dark background.
  bar: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.textSecondary,
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radii.pill,
  },
}));
