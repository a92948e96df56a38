import { groupBy } from '@/lib/domain/collections';
import type { Relation } from '@/lib/domain/relation';

import { encloseBounds, getDistance, type Point } from '../geometry';
import { formatCurvePath } from './curves';
import { NODE_RADIUS } from './dimensions';
import type { RoutedEdge, SceneNode } from './types';

/** Distance between the midpoints of neighbouring edges of one pair. */
const PARALLEL_EDGE_SPACING = 44;
const NODE_CLEARANCE = 7;

/** Returns the point at which the ray from `node` to `target` has left its disc and its name. */
function findExitPoint(node: SceneNode, target: Point): Point {
  const length = getDistance(node, target) || 1;
  const directionX = (target.x - node.x) / length;
  const directionY = (target.y - node.y) / length;

  const { y: nameTop, width, height } = node.nameBounds;
  const nameEntry = (nameTop - node.y) / directionY;
  const nameExit = Math.min(
    (nameTop + height - node.y) / directionY,
    width / 2 / Math.abs(directionX),
  );
  const crossesName = directionY > 0 && nameEntry < nameExit;
  const distance = Math.min(length, (crossesName ? nameExit : NODE_RADIUS) + NODE_CLEARANCE);
  return {
    x: Math.round(node.x + directionX * distance),
    y: Math.round(node.y + directionY * distance),
  };
}

/** `offset` moves the midpoint of the edge sideways. */
function routeEdge(relation: Relation, from: SceneNode, to: SceneNode, offset: number): RoutedEdge {
  // The midpoint of a quadratic curve moves half as far as its control point.
  const shift = (2 * offset) / (getDistance(from, to) || 1);
  const control = {
    x: (from.x + to.x) / 2 - (to.y - from.y) * shift,
    y: (from.y + to.y) / 2 + (to.x - from.x) * shift,
  };
  const start = findExitPoint(from, offset === 0 ? to : control);
  const end = findExitPoint(to, offset === 0 ? from : control);
  const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  const curve = { start, control: offset === 0 ? midpoint : control, end };
  return {
    relation,
    curve,
    path: formatCurvePath(curve),
    bounds: encloseBounds([start, curve.control, end]),
  };
}

/** Routes the relations whose two ends are among `nodes`. Those of one pair curve apart. */
export function routeEdges(nodes: SceneNode[], relations: Relation[]): RoutedEdge[] {
  const nodeById = new Map(nodes.map((node) => [node.warlord.id, node]));
  const relationsByPair = groupBy(relations, (relation) => [
    [relation.fromId, relation.toId].sort().join(' '),
    relation,
  ]);
  return [...relationsByPair.values()].flatMap((pairRelations) =>
    pairRelations.flatMap((relation, index) => {
      const from = nodeById.get(relation.fromId);
      const to = nodeById.get(relation.toId);
      if (!from || !to) return [];
      const offset = (index - (pairRelations.length - 1) / 2) * PARALLEL_EDGE_SPACING;
      return routeEdge(relation, from, to, relation.fromId < relation.toId ? offset : -offset);
    }),
  );
}
