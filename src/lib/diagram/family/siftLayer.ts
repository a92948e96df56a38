import {
  type Block,
  type Edge,
  getSourcePosition,
  getTargetPosition,
  type Layer,
  updatePositions,
} from './layeredGraph';

/** A block is not tried further in a direction once it has added this many crossings. */
const MAX_CROSSING_INCREASE = 3;

/** The edges from a block to one neighbouring layer, and the range of their far ends. */
interface Fan {
  edges: Edge[];
  positions: number[];
  min: number;
  max: number;
  weight: number;
}

const EMPTY_FAN: Fan = { edges: [], positions: [], min: Infinity, max: -Infinity, weight: 0 };

interface SiftEntry {
  block: Block;
  upper: Fan;
  lower: Fan;
}

/**
 * Sifting (Matuszewski et al. 1999): moves each block of `layer` to the index with the fewest
 * crossings while both neighbouring layers stay fixed.
 */
export function siftLayer(layer: Layer): void {
  const entries = layer.map(createEntry);
  for (const entry of [...entries]) {
    // Leaves are the majority, and `insertPendantTrees` has already found their best index.
    if (entry.upper.edges.length === 1 && entry.lower.edges.length === 0) continue;
    const startIndex = entries.indexOf(entry);
    const bestIndex = findBestIndex(entries, entry, startIndex);
    if (bestIndex === startIndex) continue;
    entries.splice(startIndex, 1);
    entries.splice(bestIndex, 0, entry);
  }
  entries.forEach(({ block }, index) => (layer[index] = block));
  updatePositions(layer);
}

function createEntry(block: Block): SiftEntry {
  return {
    block,
    upper: createFan(block.incoming, getSourcePosition),
    lower: createFan(block.outgoing, getTargetPosition),
  };
}

function createFan(edges: Edge[], getPosition: (edge: Edge) => number): Fan {
  if (edges.length === 0) return EMPTY_FAN;
  const positions = edges.map(getPosition);
  const weight = edges.reduce(addWeight, 0);
  return { edges, positions, min: Math.min(...positions), max: Math.max(...positions), weight };
}

function addWeight(sum: number, edge: Edge): number {
  return sum + edge.weight;
}

function findBestIndex(entries: SiftEntry[], entry: SiftEntry, startIndex: number): number {
  let bestIndex = startIndex;
  let bestChange = 0;
  for (let step = -1; step <= 1; step += 2) {
    let change = 0;
    for (let index = startIndex + step; change <= MAX_CROSSING_INCREASE; index += step) {
      const other = entries[index];
      if (!other) break;
      change += step * getSwapChange(entry.upper, other.upper);
      change += step * getSwapChange(entry.lower, other.lower);
      // Moving on a tie lets the next pass leave a local minimum.
      if (change <= bestChange) {
        bestChange = change;
        bestIndex = index;
      }
    }
  }
  return bestIndex;
}

/** Change in crossings when the block of `left` moves to the right of the block of `right`. */
function getSwapChange(left: Fan, right: Fan): number {
  if (left.max < right.min) return left.weight * right.weight;
  if (left.min > right.max) return -left.weight * right.weight;
  return getInterleavedSwapChange(left, right);
}

/** The innermost loop of the layout. It uses indices, since iterators are slow without a JIT. */
function getInterleavedSwapChange(left: Fan, right: Fan): number {
  let change = 0;
  for (let leftIndex = 0; leftIndex < left.edges.length; leftIndex++) {
    const position = left.positions[leftIndex] ?? 0;
    let balance = 0;
    for (let rightIndex = 0; rightIndex < right.edges.length; rightIndex++) {
      const distance = (right.positions[rightIndex] ?? 0) - position;
      const weight = right.edges[rightIndex]?.weight ?? 0;
      if (distance !== 0) balance += distance > 0 ? weight : -weight;
    }
    change += balance * (left.edges[leftIndex]?.weight ?? 0);
  }
  return change;
}
