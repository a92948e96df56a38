import type { FamilyGraph } from '../buildFamilyGraph';
import { groupBy } from '../collections';
import type { FamilyTreeLayout } from '../types';
import { assignTracks } from './assignTracks';
import type { Card } from './cards';
import { createNets, type NetList } from './nets';
import { type Passage, routeChannel } from './routeChannel';

export interface RoutePlan extends NetList {
  /** The y of the card centres of each row, from the top. */
  rowYs: number[];
  /** Number of tracks in the channel below each row. */
  trackCounts: number[];
}

/**
 * Channel routing: fixes the x of every vertical line and the track of every horizontal one. The
 * result does not depend on the distances between the rows.
 */
export function planRoutes(
  graph: FamilyGraph,
  { nodes, waypoints }: Pick<FamilyTreeLayout, 'nodes' | 'waypoints'>,
  nodeWidth: number,
): RoutePlan {
  const peopleById = new Map(graph.people.map((person) => [person.id, person]));
  const nodesByY = groupBy(nodes, ({ y }) => y);
  const rowYs = [...nodesByY.keys()].sort((first, second) => first - second);
  const rows = rowYs.map((y, rowIndex) =>
    (nodesByY.get(y) ?? [])
      .sort((first, second) => first.x - second.x)
      .flatMap(({ warlordId, x }, columnIndex): Card | [] => {
        const person = peopleById.get(warlordId);
        return person ? { person, x, rowIndex, columnIndex } : [];
      }),
  );

  const netList = createNets(graph, rows);
  const netsByRow = groupBy(netList.nets, (net) => net.rowIndex);
  const waypointsByY = groupBy(waypoints, ({ y }) => y);
  let passages: Passage[] = [];
  const trackCounts = rows.map((_, rowIndex) => {
    const channel = routeChannel({
      rowIndex,
      nodeWidth,
      startingNets: netsByRow.get(rowIndex) ?? [],
      passages,
      lowerRow: rows[rowIndex + 1] ?? [],
      lowerWaypoints: waypointsByY.get(rowYs[rowIndex + 1] ?? Infinity) ?? [],
    });
    passages = channel.passages;
    return assignTracks(channel.bars);
  });
  return { ...netList, rowYs, trackCounts };
}
