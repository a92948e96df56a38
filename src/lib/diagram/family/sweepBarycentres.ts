import { arrangeSpouses } from './arrangeSpouses';
import {
  type Block,
  type Edge,
  getSourcePosition,
  getTargetPosition,
  type Layer,
  updatePositions,
  type Vertex,
} from './layeredGraph';

type Direction = 'down' | 'up';

/** Sorts each layer by the mean position of the neighbours in the layer visited before it. */
export function sweepBarycentres(layers: Layer[], direction: Direction): void {
  const getPosition = direction === 'down' ? getSourcePosition : getTargetPosition;
  for (const layer of direction === 'down' ? layers : [...layers].reverse()) {
    // A block without neighbours stays beside its predecessor.
    let barycentre = -1;
    layer.forEach((block) => {
      const edges = direction === 'down' ? block.incoming : block.outgoing;
      if (edges.length > 0) barycentre = getBarycentre(edges, getPosition);
      block.barycentre = barycentre;
      if (edges.length > 1 && block.members.length > 1) sortMembers(block, edges, direction);
    });
    layer.sort((first, second) => first.barycentre - second.barycentre);
    updatePositions(layer);
  }
}

function getBarycentre(edges: Edge[], getPosition: (edge: Edge) => number): number {
  let sum = 0;
  let weight = 0;
  edges.forEach((edge) => {
    sum += edge.weight * getPosition(edge);
    weight += edge.weight;
  });
  return sum / weight;
}

/** Sorts the members of `block` by their own barycentres, as far as the marriages allow. */
function sortMembers(block: Block, edges: Edge[], direction: Direction): void {
  edges.forEach((edge) => {
    if (direction === 'down') {
      addPull(edge.target, getSourcePosition(edge), edge.weight);
    } else {
      addPull(edge.source, edge.target.position, edge.weight);
      addPull(edge.coSource, edge.target.position, edge.weight);
    }
  });

  let barycentre = -1;
  let isSorted = true;
  block.members.forEach((member) => {
    member.sortKey = member.pullWeight > 0 ? member.pull / member.pullWeight : barycentre;
    member.pull = member.pullWeight = 0;
    isSorted &&= member.sortKey >= barycentre;
    barycentre = member.sortKey;
  });
  if (!isSorted) arrangeSpouses(block);
}

function addPull(member: Vertex, position: number, weight: number): void {
  member.pull += weight * position;
  member.pullWeight += weight;
}
