import type { FamilyGraph } from './buildFamilyGraph';
import { CHANNEL_PADDING, LANE_SPACING } from './dimensions';
import { getChannelHeight } from './routing/assignTracks';
import { planRoutes } from './routing/planRoutes';
import type { FamilyTreeLayout, Point, Size } from './types';

/**
 * Converts the ranks in `y` of `ranked` to coordinates, with room between the rows for the lines
 * that `routeFamilyEdges` draws there, and moves the top left corner to (0, 0).
 */
export function spaceRows(
  graph: FamilyGraph,
  ranked: Pick<FamilyTreeLayout, 'nodes' | 'waypoints'>,
  nodeSize: Size,
): FamilyTreeLayout {
  if (ranked.nodes.length === 0) return { ...ranked, size: { width: 0, height: 0 } };
  const { nets, trackCounts } = planRoutes(graph, ranked, nodeSize.width);

  let height = 0;
  const rowYs = trackCounts.map((trackCount, rowIndex) => {
    const y = height + nodeSize.height / 2;
    height += nodeSize.height;
    if (rowIndex < trackCounts.length - 1) height += getChannelHeight(trackCount);
    else if (trackCount > 0) height += getChannelHeight(trackCount) - CHANNEL_PADDING / 2;
    return y;
  });

  let minX = Infinity;
  let maxX = -Infinity;
  const extendBounds = (x: number, reach: number): void => {
    minX = Math.min(minX, x - reach);
    maxX = Math.max(maxX, x + reach);
  };
  for (const { x } of ranked.nodes) extendBounds(x, nodeSize.width / 2);
  for (const { origin } of nets.flatMap((net) => net.bars)) extendBounds(origin.x, LANE_SPACING);

  const translatePoint = ({ x, y }: Point): Point => ({ x: x - minX, y: rowYs[y] ?? 0 });
  return {
    nodes: ranked.nodes.map((node) => ({ warlordId: node.warlordId, ...translatePoint(node) })),
    waypoints: ranked.waypoints.map((waypoint) => ({ ...waypoint, ...translatePoint(waypoint) })),
    size: { width: maxX - minX, height },
  };
}
