import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getDisplayFont, textVariants, useColors, type ColorName, type TextVariant } from '@/theme';

/** Display sizes are large already; at 200% a single name would no longer fit a line. */
const MAX_DISPLAY_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const variantStyle = textVariants[variant];
  const isDisplay = 'fontFamily' in variantStyle;
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_SCALE : undefined}
      {...props}
      style={[
        variantStyle,
        { color: colors[color] },
        isDisplay && typeof props.children === 'string' && getDisplayFont(props.children),
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

/** A highlighted span inside a `Text`, whose font it keeps. */
export function Mark({ children }: { children: string }): ReactNode {
  const { accent, accentMuted } = useColors();
  return (
    <NativeText style={{ color: accent, backgroundColor: accentMuted }}>{children}</NativeText>
  );
}
