import { forceCollide, forceLink, forceManyBody, forceSimulation, forceX, forceY } from 'd3-force';

import { groupBy } from '@/lib/domain/collections';
import type { DiagramNode } from '@/lib/domain/diagram';
import type { Relation } from '@/lib/domain/relation';

import { appendNodes } from './appendNodes';
import { NODE_SPACING } from './dimensions';

/** The simulation runs about this many node updates, within the bounds on its tick count. */
const WORK_BUDGET = 10_000;
const MIN_TICK_COUNT = 50;
const MAX_TICK_COUNT = 300;
const FINAL_ALPHA = 0.005;
const COLLISION_RADIUS = 0.45 * NODE_SPACING;
const SLICE_DURATION_MS = 30;

type Link = Pick<Relation, 'fromId' | 'toId'>;

/** Starts from the best connected warlord, so that neighbours get neighbouring start positions. */
function orderDepthFirst(warlordIds: string[], relations: Link[]): string[] {
  const unvisitedIds = new Set(warlordIds);
  const pairs = relations
    .filter(({ fromId, toId }) => unvisitedIds.has(fromId) && unvisitedIds.has(toId))
    .flatMap(({ fromId, toId }): [string, string][] => [
      [fromId, toId],
      [toId, fromId],
    ]);
  const neighbourIds = groupBy(pairs, (pair) => pair);
  const getDegree = (id: string): number => neighbourIds.get(id)?.length ?? 0;
  const sortByDegree = (ids: string[]): string[] =>
    [...ids].sort((first, second) => getDegree(first) - getDegree(second));

  const orderedIds = [];
  const stack = sortByDegree(warlordIds);
  for (let id = stack.pop(); id !== undefined; id = stack.pop()) {
    if (!unvisitedIds.delete(id)) continue;
    orderedIds.push(id);
    // Entering a chain of neighbours at its end keeps the chain in one piece.
    stack.push(...sortByDegree(neighbourIds.get(id) ?? []).reverse());
  }
  return orderedIds;
}

/**
 * Positions `warlordIds` by a force simulation, which yields to the event loop between slices.
 * The pull to the centre is stronger horizontally, so that the result suits a portrait screen.
 */
export async function arrangeNodes(
  warlordIds: string[],
  relations: Link[],
): Promise<DiagramNode[]> {
  const nodes = appendNodes([], orderDepthFirst(warlordIds, relations));
  const nodeById = new Map(nodes.map((node) => [node.warlordId, node]));
  const links = relations.flatMap(({ fromId, toId }) => {
    const source = nodeById.get(fromId);
    const target = nodeById.get(toId);
    return source && target ? { source, target } : [];
  });
  const tickCount = Math.min(Math.max(WORK_BUDGET / nodes.length, MIN_TICK_COUNT), MAX_TICK_COUNT);
  const simulation = forceSimulation(nodes)
    .stop()
    .alphaDecay(1 - FINAL_ALPHA ** (1 / tickCount))
    .force('link', forceLink(links).distance(NODE_SPACING))
    .force('charge', forceManyBody().strength(-1100).theta(1.2))
    .force('collision', forceCollide(COLLISION_RADIUS))
    .force('x', forceX().strength(0.12))
    .force('y', forceY().strength(0.05));

  let sliceStartMs = Date.now();
  for (let tickIndex = 0; tickIndex < tickCount; tickIndex++) {
    simulation.tick();
    if (Date.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  }
  return nodes.map(({ warlordId, x, y }) => ({ warlordId, x: Math.round(x), y: Math.round(y) }));
}
