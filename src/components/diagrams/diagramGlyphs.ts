import Network from 'lucide-react-native/icons/network';
import Waypoints from 'lucide-react-native/icons/waypoints';

import type { DiagramType } from '@/lib/domain/diagram';

import type { Glyph } from '../Icon';

export const DIAGRAM_GLYPHS: Record<DiagramType, Glyph> = {
  relationship: Waypoints,
  family: Network,
};
