import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing, useColors, type ColorName } from '@/theme';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'plain' | 'destructive' | 'plainDestructive';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
  primary: { background: 'accent', content: 'textOnAccent' },
  tonal: { background: 'accentMuted', content: 'accent' },
  neutral: { background: 'surfaceMuted', content: 'text' },
  plain: { content: 'accent' },
  destructive: { background: 'error', content: 'textOnAccent' },
  plainDestructive: { content: 'error' },
};

/** Compact buttons share one line with a title. */
const MAX_COMPACT_FONT_SCALE = 1.3;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  glyph?: Glyph;
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  glyph,
  isCompact,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {glyph && <Icon glyph={glyph} color={content} size={18} />}
      <Text
        variant="bodyStrong"
        color={content}
        isCentered
        maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
