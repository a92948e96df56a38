import { countEdgeCrossings } from './countCrossings';
import { type Block, type Layer, updatePositions } from './layeredGraph';

function countOwnCrossings({ incoming, outgoing }: Block): number {
  return countEdgeCrossings(incoming) + countEdgeCrossings(outgoing);
}

function mirrorBlock(block: Block): void {
  const startPosition = block.members[0]?.position;
  block.members = [...block.members].reverse();
  updatePositions([block], startPosition);
}

/** Reverses the members of `block` if that removes a crossing. */
export function mirrorIfBetter(block: Block): void {
  if (block.members.length < 2) return;
  const crossingCount = countOwnCrossings(block);
  if (crossingCount === 0) return;
  mirrorBlock(block);
  if (countOwnCrossings(block) >= crossingCount) mirrorBlock(block);
}

/**
 * Puts the spouse of the leftmost sibling on the left and other spouses on the right, unless that
 * adds a crossing. This shortens the bar that joins the siblings.
 */
export function turnSpousesOutwards(layers: Layer[]): void {
  for (const block of layers.flat()) {
    const edge = block.incoming[0];
    if (!edge || block.incoming.length > 1 || block.members.length !== 2) continue;
    const siblingEdges = edge.source.block.outgoing.filter(({ family }) => family === edge.family);
    const isLeftmost =
      siblingEdges.length > 1 &&
      siblingEdges.every(({ target }) => target.position >= edge.target.position);
    if (block.members[isLeftmost ? 1 : 0] === edge.target) continue;

    const crossingCount = countOwnCrossings(block);
    mirrorBlock(block);
    if (countOwnCrossings(block) > crossingCount) mirrorBlock(block);
  }
}
