import { containsPoint, getDistance, inflateBounds, type Point } from '../geometry';
import { getDistanceToCurve } from './curves';
import { NODE_RADIUS } from './dimensions';
import type { SceneEdge } from './types';

/** Half of the minimum touch target, in screen points. */
const TOUCH_RADIUS = 22;
/** In a zoomed-out diagram, space between the nodes must remain for panning. */
const MAX_NODE_HIT_RADIUS = 48;

/** Returns the index of the node whose disc is at the scene point `point`, or -1. */
export function findNodeIndexAt(nodes: readonly Point[], point: Point, scale: number): number {
  'worklet';
  let nearestIndex = -1;
  let nearestDistance = Math.min(
    Math.max(NODE_RADIUS + 6, TOUCH_RADIUS / scale),
    MAX_NODE_HIT_RADIUS,
  );
  nodes.forEach((node, index) => {
    const distance = getDistance(node, point);
    if (distance > nearestDistance) return;
    nearestIndex = index;
    nearestDistance = distance;
  });
  return nearestIndex;
}

/** Returns the edge whose label is at `point`, or else the nearest one within reach of a finger. */
export function findEdgeAt(
  edges: readonly SceneEdge[],
  point: Point,
  scale: number,
): SceneEdge | undefined {
  const labelledEdge = edges.find(({ label }) => label && containsPoint(label.bounds, point));
  if (labelledEdge) return labelledEdge;

  let nearestEdge: SceneEdge | undefined;
  let nearestDistance = TOUCH_RADIUS / scale;
  for (const edge of edges) {
    if (!containsPoint(inflateBounds(edge.bounds, nearestDistance), point)) continue;
    const distance = getDistanceToCurve(point, edge.curve);
    if (distance > nearestDistance) continue;
    nearestEdge = edge;
    nearestDistance = distance;
  }
  return nearestEdge;
}
