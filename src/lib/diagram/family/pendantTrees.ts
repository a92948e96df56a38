import {
  type Block,
  type Edge,
  getSourcePosition,
  type Layer,
  updatePositions,
} from './layeredGraph';

/** A line that crosses the core edges of a block crosses about this share of its pendant edges. */
const PENDANT_WEIGHT_SHARE = 0.3;

export interface CoreDecomposition {
  /** The blocks outside pendant trees. Their `outgoing` lists lack the pendant edges. */
  core: Block[];
  /** The incoming edges of the pendant blocks, by rank, with siblings in birth order. */
  pendantEdges: Edge[][];
  /** Restores the `outgoing` lists and the weights. */
  restoreEdges: () => void;
}

/**
 * Removes the pendant trees from the graph, and adds to the weight of the core edges beside them.
 * A pendant tree hangs from one edge, and none of its blocks has a second incoming edge, so it can
 * follow its parent and needs no search. About two thirds of a genealogy are pendant.
 */
export function detachPendantTrees(blocks: Block[]): CoreDecomposition {
  const bottomUp = [...blocks].sort((first, second) => second.rank - first.rank);
  const rankCount = (bottomUp[0]?.rank ?? 0) + 1;
  const pendantEdges = Array.from({ length: rankCount }, (): Edge[] => []);
  const pendantBlocks = new Set<Block>();
  const savedEdges = new Map<Block, Edge[]>();
  const savedWeights = new Map<Edge, number>();

  for (const block of bottomUp) {
    const detached = block.outgoing.filter((edge) => pendantBlocks.has(edge.target.block));
    if (detached.length > 0) {
      pendantEdges[block.rank + 1]?.push(...detached);
      savedEdges.set(block, block.outgoing);
      block.outgoing = block.outgoing.filter((edge) => !pendantBlocks.has(edge.target.block));
      for (const edge of block.outgoing) {
        savedWeights.set(edge, edge.weight);
        edge.weight += (PENDANT_WEIGHT_SHARE * detached.length) / block.outgoing.length;
      }
    }
    if (block.incoming.length === 1 && block.outgoing.length === 0) pendantBlocks.add(block);
  }

  function restoreEdges(): void {
    for (const [block, outgoing] of savedEdges) block.outgoing = outgoing;
    for (const [edge, weight] of savedWeights) edge.weight = weight;
  }
  return { core: blocks.filter((block) => !pendantBlocks.has(block)), pendantEdges, restoreEdges };
}

/** Returns `coreLayers` with each pendant block inserted where its edge crosses the least. */
export function insertPendantTrees(coreLayers: Layer[], pendantEdges: Edge[][]): Layer[] {
  return pendantEdges.map((edges, rank) => {
    const coreLayer = coreLayers[rank] ?? [];
    const layer: Layer = [];
    let coreIndex = 0;
    let previousSource = -1;
    const sortedEdges = [...edges].sort((a, b) => getSourcePosition(a) - getSourcePosition(b));
    sortedEdges.forEach((edge) => {
      const source = getSourcePosition(edge);
      if (source !== previousSource) {
        const insertionIndex = findInsertionIndex(coreLayer, coreIndex, source);
        layer.push(...coreLayer.slice(coreIndex, insertionIndex));
        coreIndex = insertionIndex;
        previousSource = source;
      }
      layer.push(edge.target.block);
    });
    layer.push(...coreLayer.slice(coreIndex));
    updatePositions(layer);
    return layer;
  });
}

/** The best index does not decrease as `source` grows, so the search starts at `startIndex`. */
function findInsertionIndex(coreLayer: Layer, startIndex: number, source: number): number {
  let bestIndex = startIndex;
  let bestChange = 0;
  let change = 0;
  const passEdge = (edge: Edge): void => {
    change += edge.weight * Math.sign(getSourcePosition(edge) - source);
  };
  for (let index = startIndex; index < coreLayer.length; index++) {
    coreLayer[index]?.incoming.forEach(passEdge);
    if (change < bestChange) {
      bestChange = change;
      bestIndex = index + 1;
    }
  }
  return bestIndex;
}
