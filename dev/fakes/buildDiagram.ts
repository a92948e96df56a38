import { appendNodes } from '@/lib/diagram/relationship/appendNodes';
import { DEFAULT_FAMILY_DISTANCE, type Diagram } from '@/lib/domain/diagram';

import { buildIdentity } from './buildRecords';

export function buildDiagram(name: string, warlordIds: string[]): Diagram {
  return {
    ...buildIdentity(name),
    name,
    type: 'relationship',
    rootWarlordId: null,
    maxDistance: DEFAULT_FAMILY_DISTANCE,
    nodes: appendNodes([], warlordIds),
  };
}

export function buildFamilyTree(
  name: string,
  rootWarlordId: string | null,
  maxDistance = DEFAULT_FAMILY_DISTANCE,
): Diagram {
  return { ...buildDiagram(name, []), type: 'family', rootWarlordId, maxDistance };
}
