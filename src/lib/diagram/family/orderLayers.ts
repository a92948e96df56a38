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
  const trialCount = getRepeatCount(TRIAL_BUDGET, core);
  for (let index = 0; index < trialCount; index++) {
    const start = core[Math.floor((index * core.length) / trialCount)];
    if (!start) break;
    const trial = createTrial(orderCore(start, index < BIRTH_ORDER_TRIAL_COUNT ? 0 : index));
    coreTrials.push(trial);
    if (trial.crossingCount === 0) break;
  }
  restoreEdges();

  const best = coreTrials
    .sort((first, second) => first.crossingCount - second.crossingCount)
    .slice(0, getRepeatCount(FINALIST_BUDGET, blocks))
    .map(({ restoreOrder }) => createTrial(insertPendantTrees(restoreOrder(), pendantEdges)))
    .reduce((first, second) => (second.crossingCount < first.crossingCount ? second : first));
  const layers = best.restoreOrder();
  if (best.crossingCount > 0) siftUpwards(layers);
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

function orderCore(start: Block, rotation: number): Layer[] {
  const layers = orderDepthFirst(start, rotation);
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    sweepBarycentres(layers, 'up');
    sweepBarycentres(layers, 'down');
  }
  siftUpwards(layers);
  layers.forEach(siftLayer);
  return layers;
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
