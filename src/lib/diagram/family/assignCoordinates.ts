import { type Budget, getRepeatCount } from './budget';
import { groupBy } from './collections';
import { BLOCK_GAP, SPOUSE_GAP } from './dimensions';
import type { Block, Edge, Layer, Vertex } from './layeredGraph';

const SWEEP_BUDGET: Budget = { edgeCount: 700, minRepeatCount: 2, maxRepeatCount: 24 };
/** A childless block yields to siblings who have to stay above their own children. */
const LEAF_WEIGHT = 0.05;
/** Weight with which a block stays where it is when nothing pulls it. */
const INERTIA = 0.001;

/** Pulls the children of one family towards the parents, and the parents to their middle. */
interface Spring {
  parents: Block;
  /** Distance from `parents.x` to where the descent line starts. */
  offset: number;
  children: Vertex[];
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
  const sweepCount = getRepeatCount(SWEEP_BUDGET, blocks);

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
      offset: getDescentOffset(first),
      children: edges.map((edge) => edge.target),
      leftmost: first.target,
      rightmost: last.target,
    };
  });
}

/** Children hang between neighbouring spouses, or else below the one with fewer marriages. */
function getDescentOffset({ source, coSource }: Edge): number {
  const areNeighbours = Math.abs(source.position - coSource.position) <= 1;
  if (areNeighbours) return (source.offset + coSource.offset) / 2;
  return (source.spouses.length < coSource.spouses.length ? source : coSource).offset;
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
  upperSprings.forEach(({ parents, offset, children }) => {
    children.forEach((child) => {
      const weight = child.block.outgoing.length === 0 ? LEAF_WEIGHT : 1;
      child.block.pull += weight * (parents.x + offset - getVertexX(child));
      child.block.pullWeight += weight;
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
