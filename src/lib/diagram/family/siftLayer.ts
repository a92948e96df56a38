import { type Block, getSourcePosition, type Layer, updatePositions } from './layeredGraph';
import { mirrorIfBetter } from './mirrorBlocks';

/** A block is not tried further in a direction once it has added this many crossings. */
const MAX_CROSSING_INCREASE = 6;

/** The far end of an edge of a block. */
interface EdgeEnd {
  position: number;
  weight: number;
}

interface SiftEntry {
  block: Block;
  upperEnds: EdgeEnd[];
  lowerEnds: EdgeEnd[];
}

/**
 * Sifting (Matuszewski et al. 1999): moves each block of `layer` to the index with the fewest
 * crossings while both neighbouring layers stay fixed, then mirrors the blocks that gain from it.
 */
export function siftLayer(layer: Layer): void {
  const entries = layer.map(createEntry);
  for (const entry of [...entries]) {
    // Leaves are the majority, and `insertPendantTrees` has already found their best index.
    if (entry.upperEnds.length === 1 && entry.lowerEnds.length === 0) continue;
    const startIndex = entries.indexOf(entry);
    const bestIndex = findBestIndex(entries, entry, startIndex);
    if (bestIndex === startIndex) continue;
    entries.splice(startIndex, 1);
    entries.splice(bestIndex, 0, entry);
  }
  entries.forEach(({ block }, index) => (layer[index] = block));
  updatePositions(layer);
  layer.forEach(mirrorIfBetter);
}

function createEntry(block: Block): SiftEntry {
  return {
    block,
    upperEnds: block.incoming.map((edge) => ({
      position: getSourcePosition(edge),
      weight: edge.weight,
    })),
    lowerEnds: block.outgoing.map(({ target, weight }) => ({ position: target.position, weight })),
  };
}

function findBestIndex(entries: SiftEntry[], entry: SiftEntry, startIndex: number): number {
  let bestIndex = startIndex;
  let bestChange = 0;
  for (let step = -1; step <= 1; step += 2) {
    let change = 0;
    for (let index = startIndex + step; change <= MAX_CROSSING_INCREASE; index += step) {
      const other = entries[index];
      if (!other) break;
      change += step * getSwapChange(entry.upperEnds, other.upperEnds);
      change += step * getSwapChange(entry.lowerEnds, other.lowerEnds);
      // Moving on a tie lets the next pass leave a local minimum.
      if (change <= bestChange) {
        bestChange = change;
        bestIndex = index;
      }
    }
  }
  return bestIndex;
}

/** Change in crossings when the block of `leftEnds` moves to the right of that of `rightEnds`. */
function getSwapChange(leftEnds: EdgeEnd[], rightEnds: EdgeEnd[]): number {
  // Index loops: this is the innermost loop of the layout, and an interpreter allocates for `of`.
  let change = 0;
  for (let leftIndex = 0; leftIndex < leftEnds.length; leftIndex++) {
    const left = leftEnds[leftIndex];
    for (let rightIndex = 0; rightIndex < rightEnds.length; rightIndex++) {
      const right = rightEnds[rightIndex];
      if (!left || !right || left.position === right.position) continue;
      change += (left.position < right.position ? left.weight : -left.weight) * right.weight;
    }
  }
  return change;
}
