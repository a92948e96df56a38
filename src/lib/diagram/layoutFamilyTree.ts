import { assignCoordinates, getVertexX } from './family/assignCoordinates';
import { assignRanks } from './family/assignRanks';
import { buildFamilyGraph } from './family/buildFamilyGraph';
import { createBlocks, findComponents, insertDummyVertices } from './family/buildLayeredGraph';
import { COMPONENT_GAP, VERTICAL_NODE_SIZE } from './family/dimensions';
import { mergeSpouses } from './family/mergeSpouses';
import { turnSpousesOutwards } from './family/mirrorBlocks';
import { orderLayers } from './family/orderLayers';
import { sortSiblings } from './family/sortSiblings';
import { spaceRows } from './family/spaceRows';
import type { FamilyTreeInput, FamilyTreeLayout, FamilyTreeNode, Waypoint } from './family/types';

/**
 * Positions every warlord once, parents above children and spouses side by side, by the layered
 * method of Sugiyama et al. Unconnected groups stand to the right of the group of `rootId`.
 */
export function layoutFamilyTree({
  rootId,
  warlords,
  relations,
  nodeSize = VERTICAL_NODE_SIZE,
}: FamilyTreeInput): FamilyTreeLayout {
  const graph = buildFamilyGraph(warlords, relations);
  const blocks = createBlocks(graph, mergeSpouses(graph));

  const nodesById = new Map<string, FamilyTreeNode>();
  const waypoints: Waypoint[] = [];
  let left = 0;
  for (const component of findComponents(blocks, rootId)) {
    assignRanks(component);
    const layers = sortSiblings(orderLayers(insertDummyVertices(component)));
    turnSpousesOutwards(layers);
    const width = assignCoordinates(layers, nodeSize.width);

    for (const vertex of layers.flat().flatMap((block) => block.members)) {
      const x = left + getVertexX(vertex);
      const y = vertex.block.rank;
      if (vertex.person) nodesById.set(vertex.person.id, { warlordId: vertex.person.id, x, y });
      if (vertex.family) waypoints.push({ familyKey: vertex.family.key, x, y });
    }
    left += width + COMPONENT_GAP;
  }
  const nodes = graph.people.flatMap(({ id }) => nodesById.get(id) ?? []);
  return spaceRows(graph, { nodes, waypoints }, nodeSize);
}
