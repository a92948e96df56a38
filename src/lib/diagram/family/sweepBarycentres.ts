import { arrangeSpouses } from './arrangeSpouses';
import { appendToGroup } from './collections';
import {
  type Block,
  type Edge,
  getSourcePosition,
  type Layer,
  updatePositions,
  type Vertex,
} from './layeredGraph';

type Direction = 'down' | 'up';

/** Sorts each layer by the mean position of the neighbours in the layer visited before it. */
export function sweepBarycentres(layers: Layer[], direction: Direction): void {
  for (const layer of direction === 'down' ? layers : [...layers].reverse()) {
    // A block without neighbours stays beside its predecessor.
    let barycentre = -1;
    layer.forEach((block) => {
      const edges = direction === 'down' ? block.incoming : block.outgoing;
      if (edges.length > 0) barycentre = getBarycentre(edges, direction);
      block.barycentre = barycentre;
      if (edges.length > 1 && block.members.length > 1) sortMembers(block, edges, direction);
    });
    layer.sort((first, second) => first.barycentre - second.barycentre);
    updatePositions(layer);
  }
}

function getNeighbourPosition(edge: Edge, direction: Direction): number {
  return direction === 'down' ? getSourcePosition(edge) : edge.target.position;
}

function getBarycentre(edges: Edge[], direction: Direction): number {
  let sum = 0;
  let weight = 0;
  edges.forEach((edge) => {
    sum += edge.weight * getNeighbourPosition(edge, direction);
    weight += edge.weight;
  });
  return sum / weight;
}

function sortMembers(block: Block, edges: Edge[], direction: Direction): void {
  const edgesByMember = new Map<Vertex, Edge[]>();
  edges.forEach((edge) => {
    appendToGroup(edgesByMember, direction === 'down' ? edge.target : edge.source, edge);
    if (direction === 'up') appendToGroup(edgesByMember, edge.coSource, edge);
  });

  let barycentre = -1;
  block.members.forEach((member) => {
    const memberEdges = edgesByMember.get(member);
    if (memberEdges) barycentre = getBarycentre(memberEdges, direction);
    member.sortKey = barycentre;
  });
  arrangeSpouses(block);
}
