import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Bounds } from '@/lib/diagram/geometry';
import { useColors } from '@/theme';

const BASE_SPACING = 24;
const BASE_DOT_SIZE = 2;
/** Android draws no cap for a dash of length 0. */
const DASH_LENGTH = 0.01;

/** Rows of dots, whose spacing on the screen stays about the same at every `scale`. */
export function DotGrid({ region, scale }: { region: Bounds; scale: number }): ReactNode {
  const colors = useColors();
  const factor = 2 ** Math.round(-Math.log2(scale));
  const spacing = BASE_SPACING * factor;
  const left = Math.floor(region.x / spacing) * spacing;
  const top = Math.floor(region.y / spacing) * spacing;
  const rows = Array.from(
    { length: Math.ceil(region.height / spacing) + 1 },
    (_, index) => `M${left} ${top + index * spacing}h${region.width + spacing}`,
  );
  return (
    <Path
      d={rows.join('')}
      fill="none"
      stroke={colors.border}
      strokeWidth={BASE_DOT_SIZE * factor}
      strokeDasharray={[DASH_LENGTH, spacing - DASH_LENGTH]}
      strokeLinecap="round"
    />
  );
}
