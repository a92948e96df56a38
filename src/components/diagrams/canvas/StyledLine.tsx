import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { formatArrowPath } from '@/lib/diagram/relationship/curves';
import type { Curve } from '@/lib/diagram/relationship/types';
import { useColors } from '@/theme';
import type { LineStyle } from '@/theme/relationStyles';

const DOUBLE_LINE_GAP = 3.4;

interface StyledLineProps {
  lineStyle: LineStyle;
  /** All lines are joined into one native path, however many there are. */
  lines: readonly { path: string; curve?: Curve }[];
  opacity?: number;
}

export function StyledLine({ lineStyle, lines, opacity = 1 }: StyledLineProps): ReactNode {
  const colors = useColors();
  if (lines.length === 0) return null;
  const { color, width, dashPattern, isDouble, hasArrow } = lineStyle;
  const path = lines.map((line) => line.path).join('');
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={colors[color]}
        strokeOpacity={opacity}
        strokeWidth={width}
        strokeDasharray={dashPattern}
        strokeLinecap={isDouble ? 'butt' : 'round'}
      />
      {isDouble && (
        <Path d={path} fill="none" stroke={colors.background} strokeWidth={DOUBLE_LINE_GAP} />
      )}
      {hasArrow && (
        <Path
          d={lines.map(({ curve }) => (curve ? formatArrowPath(curve) : '')).join('')}
          fill={colors[color]}
          fillOpacity={opacity}
        />
      )}
    </>
  );
}
