import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { GlyphProps } from './Icon';

const KEEP_PATH =
  'M6.5 6.5Q9 6 10 2.5h4Q15 6 17.5 6.5zM9 6.5V9M15 6.5V9M3 13q4-.5 5.5-4h7q1.5 3.5 5.5 4zM7 13v4M17 13v4M12 13v4M6 17h12q.5 3 2.5 4.5h-17Q5.5 20 6 17z';

/** A Japanese castle keep on Lucide's 24-point grid. Lucide's own castle is European. */
export function KeepGlyph({ color, size }: GlyphProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={KEEP_PATH} fill="none" stroke={color} strokeWidth={1.8} strokeLinejoin="round" />
    </Svg>
  );
}
