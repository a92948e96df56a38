import type { Family, FamilyGraph, Person } from './buildFamilyGraph';
import { collectReachable, groupBy } from './collections';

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

/** An adopted child stays nearer to the biological parents than to the adoptive ones. */
const ADOPTION_WEIGHT = 0.5;

function createBlock(rank: number): Block {
  return {
    members: [],
    incoming: [],
    outgoing: [],
    rank,
    barycentre: 0,
    x: 0,
    pull: 0,
    pullWeight: 0,
  };
}

function addVertex(block: Block, person?: Person, family?: Family): Vertex {
  const vertex: Vertex = {
    person,
    family,
    block,
    spouses: [],
    position: 0,
    pull: 0,
    pullWeight: 0,
    sortKey: 0,
    offset: 0,
  };
  block.members.push(vertex);
  return vertex;
}

function addEdge(edge: Edge): void {
  edge.source.block.outgoing.push(edge);
  edge.target.block.incoming.push(edge);
}

/** Orders by `birthYear`, unknown years last. */
export function compareBirthYears(first?: Person, second?: Person): number {
  const unknown = Number.MAX_SAFE_INTEGER;
  return (first?.birthYear ?? unknown) - (second?.birthYear ?? unknown);
}

/** Creates one block per group in `spouseGroups`, and an edge from each family to each child. */
export function createBlocks({ families }: FamilyGraph, spouseGroups: Person[][]): Block[] {
  const vertices = new Map<Person, Vertex>();
  const getVertices = (people: Person[]): Vertex[] =>
    people.flatMap((person) => vertices.get(person) ?? []);

  const blocks = spouseGroups.map((group) => {
    const block = createBlock(0);
    for (const person of group) vertices.set(person, addVertex(block, person));
    return block;
  });
  for (const [person, vertex] of vertices) {
    vertex.spouses = getVertices(person.spouses).filter(({ block }) => block === vertex.block);
  }
  for (const family of families) {
    const children = getVertices([...family.children].sort(compareBirthYears));
    const parentsByBlock = groupBy(getVertices(family.parents), ({ block }) => block);
    for (const [source, coSource] of parentsByBlock.values()) {
      if (!source) continue;
      for (const target of children) {
        addEdge({
          family,
          source,
          coSource: coSource ?? source,
          target,
          weight: family.isAdoptive ? ADOPTION_WEIGHT : 1,
        });
      }
    }
  }
  return blocks;
}

export function getChildBlocks(block: Block): Block[] {
  return block.outgoing.map((edge) => edge.target.block);
}

export function getParentBlocks(block: Block): Block[] {
  return block.incoming.map((edge) => edge.source.block);
}

/** Returns the connected components; the first block of the first one contains `rootId`. */
export function findComponents(blocks: Block[], rootId: string): Block[][] {
  const roots = blocks.filter(({ members }) => members.some(({ person }) => person?.id === rootId));
  const unvisited = new Set([...roots, ...blocks]);
  const components: Block[][] = [];
  for (const start of unvisited) {
    const component = collectReachable([start], (block) => [
      ...getParentBlocks(block),
      ...getChildBlocks(block),
    ]);
    for (const block of component) unvisited.delete(block);
    components.push([...component]);
  }
  return components;
}

/**
 * Splits every edge that spans several ranks at dummy vertices, which the children of one family
 * share. Returns `blocks` and the dummy blocks.
 */
export function insertDummyVertices(blocks: Block[]): Block[] {
  const allBlocks = [...blocks];
  // The loop also visits the dummy blocks that it appends.
  for (const block of allBlocks) {
    if (block.outgoing.every((edge) => edge.target.block.rank === block.rank + 1)) continue;
    const edgesByFamily = groupBy(block.outgoing, (edge) => edge.family);
    block.outgoing = [];
    for (const [family, edges] of edgesByFamily) {
      let trunk: Edge | undefined;
      for (const edge of edges) {
        if (edge.target.block.rank > block.rank + 1) {
          if (!trunk) {
            const target = addVertex(createBlock(block.rank + 1), undefined, family);
            trunk = { ...edge, target, weight: 0 };
            addEdge(trunk);
            allBlocks.push(target.block);
          }
          trunk.weight += edge.weight;
          edge.source = edge.coSource = trunk.target;
        }
        edge.source.block.outgoing.push(edge);
      }
    }
  }
  return allBlocks;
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
