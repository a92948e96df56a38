import type { Family, FamilyGraph, Person } from './buildFamilyGraph';
import { collectReachable, groupBy } from './collections';
import {
  type Block,
  compareBirthYears,
  type Edge,
  getChildBlocks,
  getParentBlocks,
  type Vertex,
} from './layeredGraph';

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
