import { groupBy } from './collections';
import { BLOCK_GAP, SPOUSE_GAP } from './dimensions';
import type { Block, Edge, Layer, Vertex } from './layeredGraph';

/** Divided by the number of blocks, this gives the number of sweeps of each phase. */
const SWEEP_BUDGET = 600;
const MIN_SWEEP_COUNT = 2;
const MAX_SWEEP_COUNT = 24;
/** Weight with which a block stays where it is when nothing pulls it. */
const INERTIA = 0.001;

/** Pulls the parents of one family and the middle of their children towards the same x. */
interface Spring {
  parents: Block;
  /** Distance from `parents.x` to the midpoint of the parents. */
  offset: number;
  children: Block[];
  leftmost: Vertex;
  rightmost: Vertex;
}

interface Row {
  blocks: Layer;
  /** The x of each block when the layer is packed from 0. */
  packedXs: number[];
  upperSprings: Spring[];
  lowerSprings: Spring[];
}

export function getVertexX(vertex: Vertex): number {
  return vertex.block.x + vertex.offset;
}

/**
 * Sets `x`, the left side, of every block from 0 without changing the order, and returns the total
 * width. The first sweeps balance each layer between both neighbours, which keeps the tree compact;
 * the later ones centre children under parents and parents over children in turn.
 */
export function assignCoordinates(layers: Layer[], nodeWidth: number): number {
  const springs = layers.map((layer) => layer.flatMap((block) => createSprings(block, nodeWidth)));
  const rows = layers.map((blocks, rank): Row => ({
    blocks,
    packedXs: packLayer(blocks, nodeWidth),
    upperSprings: springs[rank - 1] ?? [],
    lowerSprings: springs[rank] ?? [],
  }));
  const bottomUp = [...rows].reverse();
  const blocks = layers.flat();
  const affordableCount = Math.round(SWEEP_BUDGET / blocks.length);
  const sweepCount = Math.min(Math.max(affordableCount, MIN_SWEEP_COUNT), MAX_SWEEP_COUNT);

  for (let sweep = 0; sweep < sweepCount; sweep++) {
    for (const row of sweep % 2 === 0 ? bottomUp : rows) {
      placeRow(row, row.upperSprings, row.lowerSprings);
    }
  }
  for (let sweep = 0; sweep < sweepCount; sweep++) {
    for (const row of rows) placeRow(row, row.upperSprings, []);
    for (const row of bottomUp) placeRow(row, [], row.lowerSprings);
  }

  const minX = Math.min(...layers.flatMap((layer) => layer[0]?.x ?? []));
  let width = 0;
  for (const block of blocks) {
    block.x = Math.round(block.x - minX);
    width = Math.max(width, block.x + getBlockWidth(block, nodeWidth));
  }
  return width;
}

function getBlockWidth({ members }: Block, nodeWidth: number): number {
  const isDummy = members[0]?.person === undefined;
  return isDummy ? 0 : members.length * (nodeWidth + SPOUSE_GAP) - SPOUSE_GAP;
}

/** Packs `layer` around x = 0, and returns the x of each block relative to the first. */
function packLayer(layer: Layer, nodeWidth: number): number[] {
  let width = 0;
  const packedXs = layer.map((block) => {
    block.x = width;
    width += getBlockWidth(block, nodeWidth) + BLOCK_GAP;
    return block.x;
  });
  for (const block of layer) block.x -= width / 2;
  return packedXs;
}

/** Also sets the offsets of the members of `block`. */
function createSprings(block: Block, nodeWidth: number): Spring[] {
  block.members.forEach((member, index) => {
    member.offset = member.person ? nodeWidth / 2 + index * (nodeWidth + SPOUSE_GAP) : 0;
  });
  if (block.outgoing.length === 0) return [];
  return [...groupBy(block.outgoing, (edge) => edge.family).values()].map((edges) => {
    const isLeftOf = (a: Edge, b: Edge): boolean => a.target.position < b.target.position;
    const first = edges.reduce((best, edge) => (isLeftOf(edge, best) ? edge : best));
    const last = edges.reduce((best, edge) => (isLeftOf(best, edge) ? edge : best));
    return {
      parents: block,
      offset: (first.source.offset + first.coSource.offset) / 2,
      children: edges.map((edge) => edge.target.block),
      leftmost: first.target,
      rightmost: last.target,
    };
  });
}

/** Horizontal distance from the parents to the middle of their children. */
function getStretch({ parents, offset, leftmost, rightmost }: Spring): number {
  return (getVertexX(leftmost) + getVertexX(rightmost)) / 2 - parents.x - offset;
}

/**
 * Moves the blocks of `row` as near to where the springs pull them as order and spacing allow:
 * isotonic regression by pooling adjacent violators.
 */
function placeRow({ blocks, packedXs }: Row, upperSprings: Spring[], lowerSprings: Spring[]): void {
  upperSprings.forEach((spring) => {
    const stretch = getStretch(spring);
    spring.children.forEach((child) => {
      child.pull -= stretch;
      child.pullWeight += 1;
    });
  });
  lowerSprings.forEach((spring) => {
    spring.parents.pull += getStretch(spring) * spring.children.length;
    spring.parents.pullWeight += spring.children.length;
  });

  // A pool is a run of touching blocks; `shift` is their distance from the packed position.
  interface Pool {
    shift: number;
    weight: number;
    startIndex: number;
    previous: Pool | undefined;
  }
  let pool: Pool | undefined;
  blocks.forEach((block, startIndex) => {
    const weight = block.pullWeight || INERTIA;
    const shift = block.x + block.pull / weight - (packedXs[startIndex] ?? 0);
    block.pull = block.pullWeight = 0;
    pool = { shift, weight, startIndex, previous: pool };
    while (pool.previous && pool.previous.shift > pool.shift) {
      const merged: Pool = pool.previous;
      merged.weight += pool.weight;
      merged.shift += ((pool.shift - merged.shift) * pool.weight) / merged.weight;
      pool = merged;
    }
  });
  for (let index = blocks.length - 1; pool; index--) {
    const block = blocks[index];
    if (block) block.x = pool.shift + (packedXs[index] ?? 0);
    if (index === pool.startIndex) pool = pool.previous;
  }
}
