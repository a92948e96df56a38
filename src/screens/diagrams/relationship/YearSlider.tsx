import Slider from '@react-native-community/slider';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import type { YearRange } from '@/lib/diagram/relationship/yearView';
import { formatEraYear } from '@/lib/domain/era';
import { MIN_TOUCH_SIZE, spacing, useColors } from '@/theme';

import { CanvasPanel } from '../CanvasControls';

interface YearSliderProps {
  range: YearRange;
  /** Null for all years. */
  year: number | null;
  onChange: (year: number | null) => void;
}

export function YearSlider({ range: { first, last }, year, onChange }: YearSliderProps): ReactNode {
  const { t } = useLocalization();
  const colors = useColors();
  const position = year ?? Math.round((first + last) / 2);
  return (
    <CanvasPanel>
      <View style={styles.header}>
        <View accessible aria-live="polite" style={styles.year}>
          <Text
            variant={year === null ? 'name' : 'headline'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {year ?? `${first}–${last}`}
          </Text>
          <Text
            variant="callout"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.era}
          >
            {year === null ? t('diagrams.yearPrompt') : formatEraYear({ year })}
          </Text>
        </View>
        <Chip
          label={t('diagrams.allYears')}
          isSelected={year === null}
          onPress={() => onChange(null)}
        />
      </View>
      <View style={styles.row}>
        <IconButton
          glyph={ChevronLeft}
          label={t('diagrams.previousYear')}
          color="textSecondary"
          disabled={position <= first}
          onPress={() => onChange(position - 1)}
        />
        <Slider
          accessibilityLabel={t('diagrams.year')}
          minimumValue={first}
          maximumValue={last}
          step={1}
          tapToSeek
          value={position}
          minimumTrackTintColor={year === null ? colors.border : colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={year === null ? colors.textSecondary : colors.accent}
          onValueChange={(value) => onChange(Math.round(value))}
          style={styles.slider}
        />
        <IconButton
          glyph={ChevronRight}
          label={t('diagrams.nextYear')}
          color="textSecondary"
          disabled={position >= last}
          onPress={() => onChange(position + 1)}
        />
      </View>
    </CanvasPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  year: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  era: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
