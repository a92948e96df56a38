import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/theme';

import { DRAWINGS, type IllustrationName, type Paint } from './drawings';

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const colors = useColors();
  const { sun, layers } = DRAWINGS[name];
  const fills: Record<Paint, string> = {
    ink: colors.text,
    paper: colors.surface,
    accent: colors.accent,
    line: 'none',
  };
  return (
    <View aria-hidden>
      <Svg width={200} height={160} viewBox="0 0 200 160">
        <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={colors.accent} />
        {layers.map(([paint, path]) => (
          <Path
            key={path}
            d={path}
            fill={fills[paint]}
            stroke={colors.text}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
