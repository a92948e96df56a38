import { countEdgeCrossings } from './countCrossings';
import { type Block, type Edge, type Layer, updatePositions } from './layeredGraph';

/** The part of a layer that an exchange changes. */
interface Slice {
  layer: Layer;
  rank: number;
  startIndex: number;
  startPosition: number | undefined;
  before: Block[];
  after: Block[];
}

/**
 * Refills the slots of all the given blocks, in each layer first with `toLeft` and then with
 * `toRight`. Reverts and returns false if that adds a crossing.
 */
export function tryExchange(layers: Layer[], toLeft: Block[], toRight: Block[]): boolean {
  const slices = [...new Set(toLeft.map(({ rank }) => rank))]
    .sort((first, second) => first - second)
    .flatMap((rank) => {
      const isInLayer = (block: Block): boolean => block.rank === rank;
      return createSlice(layers, rank, toLeft.filter(isInLayer), toRight.filter(isInLayer)) ?? [];
    });

  // Only two edges that end in the same slice can change their order.
  const edgeGroups: Edge[][] = [];
  slices.forEach(({ rank, before }, index) => {
    const incoming = before.flatMap((block) => block.incoming);
    const shared = slices[index - 1]?.rank === rank - 1 ? edgeGroups.pop() : undefined;
    edgeGroups.push(shared ? [...new Set([...incoming, ...shared])] : incoming);
    edgeGroups.push(before.flatMap((block) => block.outgoing));
  });
  const countAffectedCrossings = (): number =>
    edgeGroups.reduce((sum, edges) => sum + countEdgeCrossings(edges), 0);

  const crossingCount = countAffectedCrossings();
  slices.forEach((slice) => writeSlice(slice, slice.after));
  if (countAffectedCrossings() <= crossingCount) return true;
  slices.forEach((slice) => writeSlice(slice, slice.before));
  return false;
}

function createSlice(
  layers: Layer[],
  rank: number,
  toLeft: Block[],
  toRight: Block[],
): Slice | undefined {
  const layer = layers[rank];
  if (!layer || toRight.length === 0) return undefined;
  const moved = toLeft.concat(toRight);
  const indices = moved.map((block) => layer.indexOf(block));
  const startIndex = Math.min(...indices);
  const before = layer.slice(startIndex, Math.max(...indices) + 1);

  const queue = before
    .filter((block) => toLeft.includes(block))
    .concat(before.filter((block) => toRight.includes(block)));
  const after = before.map((block) => (moved.includes(block) ? (queue.shift() ?? block) : block));
  return { layer, rank, startIndex, startPosition: before[0]?.members[0]?.position, before, after };
}

function writeSlice({ layer, startIndex, startPosition }: Slice, blocks: Block[]): void {
  layer.splice(startIndex, blocks.length, ...blocks);
  updatePositions(blocks, startPosition);
}
