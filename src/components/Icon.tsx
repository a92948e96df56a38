import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { useColors, type ColorName } from '@/theme';

export interface GlyphProps {
  color?: string;
  size?: number;
  fill?: string;
}

/** A Lucide icon, or one that is drawn like it. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ glyph: Shape, color = 'text', size = 20, isFilled }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
