import { arrangeSpouses } from './arrangeSpouses';
import { countCrossings } from './countCrossings';
import {
  type Block,
  getChildBlocks,
  getParentBlocks,
  type Layer,
  saveOrder,
  updatePositions,
} from './layeredGraph';
import { detachPendantTrees, insertPendantTrees } from './pendantTrees';
import { siftLayer } from './siftLayer';
import { sweepBarycentres } from './sweepBarycentres';

/** Divided by the number of core blocks, this gives the number of trials. */
const TRIAL_BUDGET = 800;
const MIN_TRIAL_COUNT = 3;
const MAX_TRIAL_COUNT = 16;
/** Number of trials, those with the best cores, that are compared with their pendant trees. */
const FINALIST_COUNT = 3;
const SWEEP_COUNT = 2;

interface Trial {
  crossingCount: number;
  restoreOrder: () => Layer[];
}

/**
 * Orders the ranked component `blocks` for few crossings. Each trial orders the core from another
 * depth-first start. The best result, with its pendant trees inserted, is then sifted as a whole.
 */
export function orderLayers(blocks: Block[]): Layer[] {
  blocks.forEach(arrangeSpousesByEldestChild);
  const { core, pendantEdges, restoreEdges } = detachPendantTrees(blocks);
  const coreTrials: Trial[] = [];
  for (const start of selectStarts(core)) {
    const trial = createTrial(orderCore(start));
    coreTrials.push(trial);
    if (trial.crossingCount === 0) break;
  }
  restoreEdges();

  const best = coreTrials
    .sort((first, second) => first.crossingCount - second.crossingCount)
    .slice(0, FINALIST_COUNT)
    .map(({ restoreOrder }) => createTrial(insertPendantTrees(restoreOrder(), pendantEdges)))
    .reduce((first, second) => (second.crossingCount < first.crossingCount ? second : first));
  const layers = best.restoreOrder();
  if (best.crossingCount > 0) [...layers].reverse().forEach(siftLayer);
  return layers;
}

function createTrial(layers: Layer[]): Trial {
  return { crossingCount: countCrossings(layers), restoreOrder: saveOrder(layers) };
}

function arrangeSpousesByEldestChild(block: Block): void {
  if (block.members.length <= 2) return;
  for (const member of block.members) {
    const birthYears = member.person?.children.flatMap((child) => child.birthYear ?? []) ?? [];
    member.sortKey = Math.min(Number.MAX_SAFE_INTEGER, ...birthYears);
  }
  arrangeSpouses(block);
}

/** Returns evenly spaced blocks of `core`, one per trial. */
function selectStarts(core: Block[]): Block[] {
  const affordableCount = Math.round(TRIAL_BUDGET / core.length);
  const trialCount = Math.min(Math.max(affordableCount, MIN_TRIAL_COUNT), MAX_TRIAL_COUNT);
  const stride = Math.ceil(core.length / trialCount);
  return core.filter((_, index) => index % stride === 0);
}

function orderCore(start: Block): Layer[] {
  const layers = orderDepthFirst(start);
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    sweepBarycentres(layers, 'up');
    sweepBarycentres(layers, 'down');
  }
  [...layers].reverse().forEach(siftLayer);
  layers.forEach(siftLayer);
  return layers;
}

function orderDepthFirst(start: Block): Layer[] {
  const layers: Layer[] = [];
  const visited = new Set<Block>();
  const stack = [start];
  for (let block = stack.pop(); block; block = stack.pop()) {
    if (visited.has(block)) continue;
    visited.add(block);
    (layers[block.rank] ??= []).push(block);
    stack.push(...getParentBlocks(block).reverse(), ...getChildBlocks(block).reverse());
  }
  for (const layer of layers) updatePositions(layer);
  return layers;
}
