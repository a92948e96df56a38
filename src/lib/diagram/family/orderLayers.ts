import { arrangeSpouses } from './arrangeSpouses';
import { type Budget, getRepeatCount } from './budget';
import { countCrossings } from './countCrossings';
import {
  type Block,
  getChildBlocks,
  getParentBlocks,
  type Layer,
  saveOrder,
  updatePositions,
} from './layeredGraph';
import { mirrorIfBetter } from './mirrorBlocks';
import { detachPendantTrees, insertPendantTrees } from './pendantTrees';
import { siftLayer } from './siftLayer';
import { sweepBarycentres } from './sweepBarycentres';

const TRIAL_BUDGET: Budget = { edgeCount: 1050, minRepeatCount: 3, maxRepeatCount: 24 };
/** For the trials with the best cores, which are compared again with their pendant trees. */
const FINALIST_BUDGET: Budget = { edgeCount: 800, minRepeatCount: 2, maxRepeatCount: 24 };
/** The first trials visit children in birth order; a small core has budget for other orders. */
const BIRTH_ORDER_TRIAL_COUNT = 12;
const SWEEP_COUNT = 2;
const SIFTED_TRIAL_SHARE = 2 / 3;

interface Trial {
  crossingCount: number;
  restoreOrder: () => Layer[];
}

/**
 * Orders the ranked component `blocks` for few crossings, by multi-start local search: many orders
 * of the core are swept, the better ones are sifted, the best few get their pendant trees, and the
 * best of those is sifted as a whole.
 */
export function orderLayers(blocks: Block[]): Layer[] {
  blocks.forEach(arrangeSpousesByEldestChild);
  const { core, pendantEdges, restoreEdges } = detachPendantTrees(blocks);
  const swept = runSweepTrials(core);
  const sifted = improveBestTrials(
    swept,
    Math.ceil(swept.length * SIFTED_TRIAL_SHARE),
    (layers) => {
      siftUpwards(layers);
      layers.forEach(siftLayer);
      return layers;
    },
  );
  restoreEdges();

  const [best] = improveBestTrials(sifted, getRepeatCount(FINALIST_BUDGET, blocks), (layers) =>
    insertPendantTrees(layers, pendantEdges),
  );
  if (!best) return [];
  const layers = best.restoreOrder();
  if (best.crossingCount > 0) siftUpwards(layers);
  return layers;
}

function createTrial(layers: Layer[]): Trial {
  return { crossingCount: countCrossings(layers), restoreOrder: saveOrder(layers) };
}

function compareTrials(first: Trial, second: Trial): number {
  return first.crossingCount - second.crossingCount;
}

/** Applies `improve` to the first `count` of the sorted `trials`, and sorts the results. */
function improveBestTrials(
  trials: Trial[],
  count: number,
  improve: (layers: Layer[]) => Layer[],
): Trial[] {
  return trials
    .slice(0, count)
    .map(({ restoreOrder }) => createTrial(improve(restoreOrder())))
    .sort(compareTrials);
}

function arrangeSpousesByEldestChild(block: Block): void {
  if (block.members.length <= 2) return;
  for (const member of block.members) {
    const birthYears = member.person?.children.flatMap((child) => child.birthYear ?? []) ?? [];
    member.sortKey = Math.min(Number.MAX_SAFE_INTEGER, ...birthYears);
  }
  arrangeSpouses(block);
}

/** Sweeps depth-first orders from evenly spaced starts, and returns them with the best first. */
function runSweepTrials(core: Block[]): Trial[] {
  const trialCount = getRepeatCount(TRIAL_BUDGET, core);
  const trials: Trial[] = [];
  for (let index = 0; index < trialCount; index++) {
    const start = core[Math.floor((index * core.length) / trialCount)];
    if (!start) break;
    const layers = orderDepthFirst(start, index < BIRTH_ORDER_TRIAL_COUNT ? 0 : index);
    for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
      sweepBarycentres(layers, 'up');
      sweepBarycentres(layers, 'down');
    }
    const trial = createTrial(layers);
    if (trial.crossingCount === 0) return [trial];
    trials.push(trial);
  }
  return trials.sort(compareTrials);
}

function siftUpwards(layers: Layer[]): void {
  for (const layer of [...layers].reverse()) {
    siftLayer(layer);
    layer.forEach(mirrorIfBetter);
  }
}

/** `rotation` varies the order in which the neighbours of a block are visited. */
function orderDepthFirst(start: Block, rotation: number): Layer[] {
  const layers: Layer[] = [];
  const visited = new Set<Block>();
  const stack = [start];
  for (let block = stack.pop(); block; block = stack.pop()) {
    if (visited.has(block)) continue;
    visited.add(block);
    (layers[block.rank] ??= []).push(block);
    const neighbours = getChildBlocks(block).concat(getParentBlocks(block)).reverse();
    const splitIndex = rotation % neighbours.length;
    stack.push(...neighbours.slice(splitIndex), ...neighbours.slice(0, splitIndex));
  }
  for (const layer of layers) updatePositions(layer);
  return layers;
}
