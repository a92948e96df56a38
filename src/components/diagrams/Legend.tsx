import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { formatCurvePath } from '@/lib/diagram/relationship/curves';
import { spacing } from '@/theme';
import type { LineStyle } from '@/theme/relationStyles';

import { Text } from '../Text';
import { StyledLine } from './canvas/StyledLine';

const SAMPLE_CURVE = { start: { x: 2, y: 7 }, control: { x: 12, y: 7 }, end: { x: 24, y: 7 } };
const SAMPLE_LINES = [{ curve: SAMPLE_CURVE, path: formatCurvePath(SAMPLE_CURVE) }];

export interface LegendEntry {
  label: string;
  lineStyle: LineStyle;
}

export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, lineStyle }) => (
        <View key={label} style={styles.entry}>
          <Svg width={28} height={14}>
            <StyledLine lineStyle={lineStyle} lines={SAMPLE_LINES} />
          </Svg>
          <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
