import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Scrubber } from '@/components/lists/Scrubber';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import type { HistogramBin } from '@/lib/domain/timeline';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 36;

interface HistogramProps {
  bins: HistogramBin[];
  currentYear: number;
  onSelectYear: (fromYear: number) => void;
}

export function Histogram({ bins, currentYear, onSelectYear }: HistogramProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const maxItemCount = Math.max(...bins.map((bin) => bin.itemCount));
  const currentIndex = Math.max(
    0,
    bins.findIndex((bin) => currentYear <= bin.toYear),
  );
  const axisYears = [
    bins[0]?.fromYear,
    bins.length > 2 && bins[Math.floor(bins.length / 2)]?.fromYear,
    bins.at(-1)?.toYear,
  ];

  /** An empty bin has no row to scroll to, so the selection continues in its direction. */
  const selectBin = (index: number): void => {
    const filledBin =
      index < currentIndex
        ? bins.slice(0, index + 1).findLast((bin) => bin.itemCount > 0)
        : bins.slice(index).find((bin) => bin.itemCount > 0);
    if (filledBin) onSelectYear(filledBin.fromYear);
  };

  return (
    <View style={styles.histogram}>
      <Scrubber
        label={t('timeline.histogram')}
        stopLabels={bins.map((bin) => String(bin.fromYear))}
        currentIndex={currentIndex}
        onSelect={selectBin}
        style={styles.bars}
      >
        {bins.map(({ fromYear, itemCount }, index) => (
          <View
            key={fromYear}
            style={[
              styles.bar,
              index === currentIndex && styles.currentBar,
              { height: MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT * itemCount) / maxItemCount },
            ]}
          />
        ))}
      </Scrubber>
      <View aria-hidden style={styles.axis}>
        {axisYears.map((year, index) => (
          <Text key={index} variant="footnote" color="textSecondary">
            {year}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  histogram: { gap: 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  bars: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, borderRadius: 2, backgroundColor: colors.border },
  currentBar: { backgroundColor: colors.accent },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
