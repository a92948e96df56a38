import { appendToGroup, collectReachable } from './collections';
import { type Block, type Edge, getChildBlocks } from './layeredGraph';

/** Spanning tree of edges without slack, as the tree edges at each block. */
type TightTree = Map<Block, Edge[]>;

/**
 * Sets `rank` from 0 in the connected component `blocks`, so that every edge points down and the
 * total edge length is minimal: network simplex (Gansner et al. 1993).
 */
export function assignRanks(blocks: Block[]): void {
  const [root] = blocks;
  if (!root) return;
  rankByLongestPath(blocks);
  const tree = growTightTree(root);
  // The bound stops cycling among degenerate pivots; the ranks are feasible after every pivot.
  for (let pivotCount = 0; pivotCount < blocks.length; pivotCount++) {
    const leaving = findNegativeCut(tree, root);
    if (!leaving) break;
    exchangeEdge(tree, leaving);
  }
  const minRank = blocks.reduce((minimum, { rank }) => Math.min(minimum, rank), Infinity);
  for (const block of blocks) block.rank -= minRank;
}

function getSlack(edge: Edge): number {
  return edge.target.block.rank - edge.source.block.rank - 1;
}

function findMinimumSlack(edges: Edge[]): Edge {
  return edges.reduce((best, edge) => (getSlack(edge) < getSlack(best) ? edge : best));
}

function getOpposite(edge: Edge, block: Block): Block {
  return edge.source.block === block ? edge.target.block : edge.source.block;
}

function addTreeEdge(tree: TightTree, edge: Edge): void {
  appendToGroup(tree, edge.source.block, edge);
  appendToGroup(tree, edge.target.block, edge);
}

function rankByLongestPath(blocks: Block[]): void {
  const inDegrees = new Map(blocks.map((block) => [block, block.incoming.length]));
  const queue = blocks.filter((block) => block.incoming.length === 0);
  for (const block of queue) {
    for (const child of getChildBlocks(block)) {
      child.rank = Math.max(child.rank, block.rank + 1);
      const inDegree = (inDegrees.get(child) ?? 0) - 1;
      inDegrees.set(child, inDegree);
      if (inDegree === 0) queue.push(child);
    }
  }
}

function growTightTree(root: Block): TightTree {
  const tree: TightTree = new Map([[root, []]]);
  const isLeavingTree = (edge: Edge): boolean =>
    tree.has(edge.source.block) !== tree.has(edge.target.block);

  let frontier = [...root.incoming, ...root.outgoing];
  while (frontier.length > 0) {
    const nearest = findMinimumSlack(frontier);
    const shift = tree.has(nearest.source.block) ? getSlack(nearest) : -getSlack(nearest);
    for (const block of tree.keys()) block.rank += shift;
    for (const edge of frontier) {
      if (getSlack(edge) > 0 || !isLeavingTree(edge)) continue;
      const added = tree.has(edge.source.block) ? edge.target.block : edge.source.block;
      addTreeEdge(tree, edge);
      frontier.push(...added.incoming, ...added.outgoing);
    }
    frontier = frontier.filter(isLeavingTree);
  }
  return tree;
}

/**
 * Returns the tree edge with the most negative cut value. The cut value is the sum of out-degree
 * minus in-degree over the blocks on the source side of the edge.
 */
function findNegativeCut(tree: TightTree, root: Block): Edge | undefined {
  interface Subtree {
    block: Block;
    balance: number;
    edge?: Edge;
    parent?: Subtree;
  }
  const subtrees: Subtree[] = [{ block: root, balance: 0 }];
  for (const parent of subtrees) {
    for (const edge of tree.get(parent.block) ?? []) {
      if (edge === parent.edge) continue;
      subtrees.push({ block: getOpposite(edge, parent.block), balance: 0, edge, parent });
    }
  }

  let leaving: Edge | undefined;
  let minCutValue = 0;
  for (const { block, balance, edge, parent } of subtrees.reverse()) {
    if (!edge || !parent) continue;
    const total = balance + block.outgoing.length - block.incoming.length;
    parent.balance += total;
    const cutValue = edge.source.block === block ? total : -total;
    if (cutValue < minCutValue) {
      minCutValue = cutValue;
      leaving = edge;
    }
  }
  return leaving;
}

/** Lengthens `leaving` until an edge that crosses the cut in the other direction is tight. */
function exchangeEdge(tree: TightTree, leaving: Edge): void {
  const getTreeEdges = (block: Block): Edge[] => tree.get(block) ?? [];
  for (const { block } of [leaving.source, leaving.target]) {
    getTreeEdges(block).splice(getTreeEdges(block).indexOf(leaving), 1);
  }
  const targetSide = collectReachable([leaving.target.block], (block) =>
    getTreeEdges(block).map((edge) => getOpposite(edge, block)),
  );
  const entering = findMinimumSlack(
    [...targetSide]
      .flatMap((block) => block.outgoing)
      .filter((edge) => !targetSide.has(edge.target.block)),
  );
  const shift = getSlack(entering);
  for (const block of targetSide) block.rank += shift;
  addTreeEdge(tree, entering);
}
