import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { Bounds, Size } from '@/lib/diagram/geometry';

interface SceneSvgProps {
  /** The part of the scene that is scaled to fit `size`, and centred in it. */
  region: Bounds;
  size: Size;
  children: ReactNode;
}

export function SceneSvg({ region, size, children }: SceneSvgProps): ReactNode {
  const viewBox = `${region.x} ${region.y} ${region.width} ${region.height}`;
  return (
    <Svg width={size.width} height={size.height} viewBox={viewBox}>
      {children}
    </Svg>
  );
}
