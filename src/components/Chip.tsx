import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label?: string;
  glyph?: Glyph;
  trailingGlyph?: Glyph;
  isSelected?: boolean;
}

/** A filter or a choice. It is drawn 34 points high, inside a full-size touch target. */
export function Chip({ label, glyph, trailingGlyph, isSelected, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable aria-selected={isSelected} {...props} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {glyph && <Icon glyph={glyph} color={color} size={15} />}
        {label !== undefined && (
          <Text variant="callout" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
        {trailingGlyph && <Icon glyph={trailingGlyph} color={color} size={15} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: 6, paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
