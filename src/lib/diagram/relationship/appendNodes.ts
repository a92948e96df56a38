import type { DiagramNode } from '@/lib/domain/diagram';

import { encloseBounds, getCenter, getDistance, type Point } from '../geometry';
import { NODE_SPACING } from './dimensions';

const POSITIONS_PER_RING = 6;
const MIN_DISTANCE = 0.85 * NODE_SPACING;

/** Yields `center`, and then the positions on ever larger rings around it, from the top. */
function* generateRingPositions(center: Point): Generator<Point, never> {
  yield center;
  for (let ring = 1; ; ring++) {
    const positionCount = ring * POSITIONS_PER_RING;
    for (let index = 0; index < positionCount; index++) {
      const angle = (2 * Math.PI * index) / positionCount;
      yield {
        x: Math.round(center.x + ring * NODE_SPACING * Math.sin(angle)),
        y: Math.round(center.y - ring * NODE_SPACING * Math.cos(angle)),
      };
    }
  }
}

/** Adds the missing `warlordIds` at the free positions nearest to `anchor`. No node moves. */
export function appendNodes(
  nodes: DiagramNode[],
  warlordIds: string[],
  anchor: Point = getCenter(encloseBounds(nodes)),
): DiagramNode[] {
  const missingIds = new Set(warlordIds);
  for (const { warlordId } of nodes) missingIds.delete(warlordId);

  const isOccupied = (point: Point): boolean =>
    nodes.some((node) => getDistance(node, point) < MIN_DISTANCE);
  const positions = generateRingPositions({ x: anchor.x, y: anchor.y });
  const newNodes = [...missingIds].map((warlordId) => {
    let position = positions.next().value;
    while (isOccupied(position)) position = positions.next().value;
    return { warlordId, ...position };
  });
  return [...nodes, ...newNodes];
}
