import { collectReachable, groupBy } from './collections';
import { countEdgeCrossings } from './countCrossings';
import { tryExchange } from './exchangeBlocks';
import {
  type Block,
  compareBirthYears,
  getChildBlocks,
  type Layer,
  saveOrder,
  updatePositions,
  type Vertex,
} from './layeredGraph';

/** In a larger component, both mirror images have about equally many siblings out of order. */
const MAX_MIRRORED_BLOCK_COUNT = 100;

/** Puts siblings in birth order, eldest on the left, wherever that adds no crossing. */
export function sortSiblings(layers: Layer[]): Layer[] {
  const blocks = layers.flat();
  const siblingGroups = blocks.flatMap(getSiblingGroups);
  const inversionCount = resolveInversions(layers, siblingGroups);
  if (inversionCount === 0 || blocks.length > MAX_MIRRORED_BLOCK_COUNT) return layers;

  // Parents-in-law pin a sibling to one side, and the mirror image has them on the other.
  const restoreOrder = saveOrder(layers);
  for (const block of blocks) block.members = [...block.members].reverse();
  for (const layer of layers) updatePositions(layer.reverse());
  return resolveInversions(layers, siblingGroups) < inversionCount ? layers : restoreOrder();
}

/** Returns the children with a known birth year of each family of `block`. */
function getSiblingGroups(block: Block): Vertex[][] {
  if (block.outgoing.length < 2) return [];
  const edges = block.outgoing.filter(({ target }) => target.person?.birthYear !== undefined);
  return [...groupBy(edges, (edge) => edge.family).values()].map((familyEdges) =>
    familyEdges.map((edge) => edge.target),
  );
}

/** Insertion sort with `exchangeSiblings`. Returns how many neighbouring pairs stay inverted. */
function resolveInversions(layers: Layer[], siblingGroups: Vertex[][]): number {
  let inversionCount = 0;
  for (const siblings of siblingGroups) {
    const sortByPosition = (): Vertex[] => siblings.sort((a, b) => a.position - b.position);
    const isInvertedAt = (index: number): boolean =>
      index > 0 && compareBirthYears(siblings[index - 1]?.person, siblings[index]?.person) > 0;

    sortByPosition();
    for (let end = 1; end < siblings.length; end++) {
      for (let index = end; isInvertedAt(index); index--) {
        const [younger, elder] = siblings.slice(index - 1);
        if (!elder || !younger || !exchangeSiblings(layers, elder.block, younger.block)) break;
        sortByPosition();
      }
    }
    inversionCount += siblings.filter((_, index) => isInvertedAt(index)).length;
  }
  return inversionCount;
}

/** Moves the childless `block` to the other side of `sibling`, unless that adds a crossing. */
function tryMove(layers: Layer[], block: Block, sibling: Block): boolean {
  const layer = layers[block.rank] ?? [];
  const moveTo = (index: number): void => {
    layer.splice(layer.indexOf(block), 1);
    layer.splice(index, 0, block);
    updatePositions(layer);
  };
  const startIndex = layer.indexOf(block);
  const endIndex = layer.indexOf(sibling);
  const edges = layer
    .slice(Math.min(startIndex, endIndex), Math.max(startIndex, endIndex) + 1)
    .flatMap(({ incoming }) => incoming);
  const crossingCount = countEdgeCrossings(edges);
  moveTo(endIndex);
  if (countEdgeCrossings(edges) <= crossingCount) return true;
  moveTo(startIndex);
  return false;
}

function exchangeSiblings(layers: Layer[], elder: Block, younger: Block): boolean {
  if (elder === younger) return false;
  const exchangeAlone = (): boolean => tryExchange(layers, [elder], [younger]);
  if (elder.outgoing.length + younger.outgoing.length === 0) return exchangeAlone();
  if (elder.outgoing.length === 0) return exchangeAlone() || tryMove(layers, elder, younger);
  if (younger.outgoing.length === 0) return exchangeAlone() || tryMove(layers, younger, elder);

  const elderSubtree = collectReachable([elder], getChildBlocks);
  const youngerSubtree = collectReachable([younger], getChildBlocks);
  const toLeft = [...elderSubtree].filter((block) => !youngerSubtree.has(block));
  const toRight = [...youngerSubtree].filter((block) => !elderSubtree.has(block));
  return tryExchange(layers, toLeft, toRight) || exchangeAlone();
}
