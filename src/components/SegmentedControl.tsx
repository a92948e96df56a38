import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Option extends string> {
  options: readonly Option[];
  value: Option;
  getLabel: (option: Option) => string;
  onChange: (option: Option) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Option extends string>({
  options,
  value,
  getLabel,
  onChange,
  style,
}: SegmentedControlProps<Option>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text
            variant={option === value ? 'label' : 'callout'}
            color={option === value ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={1.5}
            isCentered
          >
            {getLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceRaised },
}));
