import type { Family, Person } from './buildFamilyGraph';

/** A person, or a dummy vertex where the descent line of `family` passes a layer. */
export interface Vertex {
  person?: Person;
  family?: Family;
  block: Block;
  /** Spouses in the same block. */
  spouses: Vertex[];
  /** Index among all vertices of the layer. */
  position: number;
  /** Weighted sum of the positions of the neighbours, while `sweepBarycentres` adds them up. */
  pull: number;
  pullWeight: number;
  /** Input of `arrangeSpouses`. */
  sortKey: number;
  /** Horizontal distance from `block.x` to the centre. */
  offset: number;
}

/** Vertices that stay contiguous in one layer: a group of spouses, or a single vertex. */
export interface Block {
  /** Left to right. Replaced on reordering, never mutated, so that `saveOrder` can share it. */
  members: Vertex[];
  incoming: Edge[];
  outgoing: Edge[];
  rank: number;
  barycentre: number;
  /** The left side. */
  x: number;
  /** Weighted sum of the distances by which the springs of `assignCoordinates` pull the block. */
  pull: number;
  pullWeight: number;
}

/** Runs from the midpoint of `source` and `coSource` to `target`. */
export interface Edge {
  family: Family;
  source: Vertex;
  /** The other parent, in the block of `source`; equals `source` if there is none. */
  coSource: Vertex;
  target: Vertex;
  /** Sum of the weights of the children that the edge leads to. */
  weight: number;
}

export type Layer = Block[];

/** Orders by `birthYear`, unknown years last. */
export function compareBirthYears(first?: Person, second?: Person): number {
  const unknown = Number.MAX_SAFE_INTEGER;
  return (first?.birthYear ?? unknown) - (second?.birthYear ?? unknown);
}

export function getChildBlocks(block: Block): Block[] {
  return block.outgoing.map((edge) => edge.target.block);
}

export function getParentBlocks(block: Block): Block[] {
  return block.incoming.map((edge) => edge.source.block);
}

export function getSourcePosition(edge: Edge): number {
  return (edge.source.position + edge.coSource.position) / 2;
}

export function getTargetPosition(edge: Edge): number {
  return edge.target.position;
}

/** Renumbers `position` after the blocks of `layer`, or their members, were reordered. */
export function updatePositions(layer: Layer, startPosition = 0): void {
  let position = startPosition;
  const assignPosition = (member: Vertex): void => {
    member.position = position++;
  };
  layer.forEach((block) => block.members.forEach(assignPosition));
}

/** Returns a function that restores the present order of `layers` and of their members. */
export function saveOrder(layers: Layer[]): () => Layer[] {
  const saved = layers.map((layer) => layer.map((block) => ({ block, members: block.members })));
  return () =>
    saved.map((entries) => {
      for (const { block, members } of entries) block.members = members;
      const layer = entries.map(({ block }) => block);
      updatePositions(layer);
      return layer;
    });
}
