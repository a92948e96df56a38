import { buildFamilyGraph } from './buildFamilyGraph';
import { groupBy } from './collections';
import { CHANNEL_PADDING, TRACK_SPACING, VERTICAL_NODE_SIZE } from './dimensions';
import type { Card } from './routing/cards';
import type { Bar, Net, Pin } from './routing/nets';
import { planRoutes } from './routing/planRoutes';
import { formatRoundedPath, getBounds, traceBar } from './routing/polylines';
import type { FamilyEdge, FamilyRelation, FamilyTreeLayout, Point, Size } from './types';

const SIDE_OFFSETS = { top: -0.5, centre: 0, bottom: 0.5 };

function getPairKey(kind: FamilyRelation['kind'], fromId: string, toId: string): string {
  return JSON.stringify([kind, kind === 'spouse' ? [fromId, toId].sort() : [fromId, toId]]);
}

/**
 * Routes the lines of `layout` around its cards. `relations` and `nodeSize` must be those that
 * `layoutFamilyTree` received. Marriages come last, so that they are drawn on top.
 */
export function routeFamilyEdges(
  layout: FamilyTreeLayout,
  relations: readonly (FamilyRelation & { id: string })[],
  nodeSize: Size = VERTICAL_NODE_SIZE,
): FamilyEdge[] {
  const warlords = layout.nodes.map(({ warlordId }) => ({ id: warlordId }));
  const graph = buildFamilyGraph(warlords, relations);
  const { adjacentCouples, nets, rowYs } = planRoutes(graph, layout, nodeSize.width);
  const relationsByPair = groupBy(relations, ({ kind, fromId, toId }) =>
    getPairKey(kind, fromId, toId),
  );

  function getRelationIds(kind: FamilyRelation['kind'], from: Card, to: Card): string[] {
    const pairKey = getPairKey(kind, from.person.id, to.person.id);
    return (relationsByPair.get(pairKey) ?? []).map(({ id }) => id);
  }

  function getRowY(rowIndex: number, side: keyof typeof SIDE_OFFSETS): number {
    return (rowYs[rowIndex] ?? 0) + SIDE_OFFSETS[side] * nodeSize.height;
  }

  function getBarY({ rowIndex, track }: Bar): number {
    return getRowY(rowIndex, 'bottom') + CHANNEL_PADDING + track * TRACK_SPACING;
  }

  function getPinPoint({ x, anchor }: Pin): Point {
    return { x, y: 'bar' in anchor ? getBarY(anchor.bar) : getRowY(anchor.rowIndex, anchor.side) };
  }

  function traceNet({ key, family, sources, targets, bars }: Net): FamilyEdge {
    const polylines = bars.flatMap((bar) =>
      traceBar(getPinPoint(bar.origin), getBarY(bar), bar.pins.map(getPinPoint)),
    );
    const relationIds = sources.flatMap((source) =>
      targets.flatMap((target) =>
        getRelationIds(family ? 'parentChild' : 'spouse', source, target),
      ),
    );
    if (!family?.isAdoptive) {
      return createEdge(key, family ? 'descent' : 'marriage', polylines, relationIds);
    }
    const labelPositions = bars
      .flatMap((bar) => bar.pins)
      .filter(({ anchor }) => 'side' in anchor && anchor.side === 'top')
      .map(getPinPoint)
      .map(({ x, y }) => ({ x, y: y - CHANNEL_PADDING / 2 }));
    return { ...createEdge(key, 'adoption', polylines, relationIds), labelPositions };
  }

  function traceCouple([left, right]: [Card, Card]): FamilyEdge {
    const y = getRowY(left.rowIndex, 'centre');
    const line = [
      { x: left.x + nodeSize.width / 2, y },
      { x: right.x - nodeSize.width / 2, y },
    ];
    const key = getPairKey('spouse', left.person.id, right.person.id);
    return createEdge(key, 'marriage', [line], getRelationIds('spouse', left, right));
  }

  return [
    ...nets.filter((net) => net.family).map(traceNet),
    ...nets.filter((net) => !net.family).map(traceNet),
    ...adjacentCouples.map(traceCouple),
  ];
}

function createEdge(
  key: string,
  kind: FamilyEdge['kind'],
  polylines: Point[][],
  relationIds: string[],
): FamilyEdge {
  const path = polylines.map(formatRoundedPath).join('');
  const bounds = getBounds(polylines.flat());
  return { key, kind, polylines, path, bounds, relationIds, labelPositions: [] };
}
