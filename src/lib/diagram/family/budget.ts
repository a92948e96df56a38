import type { Block } from './layeredGraph';

/** Limits an iterative step by work instead of time, so that its result is deterministic. */
export interface Budget {
  /** Number of edges that all repetitions together may process. */
  edgeCount: number;
  minRepeatCount: number;
  maxRepeatCount: number;
}

/** Returns how often a step that processes the edges of `blocks` may be repeated. */
export function getRepeatCount(budget: Budget, blocks: Block[]): number {
  const edgeCount = blocks.reduce((sum, block) => sum + block.incoming.length, 0);
  if (edgeCount === 0) return 1;
  const repeatCount = Math.round(budget.edgeCount / edgeCount);
  return Math.min(Math.max(repeatCount, budget.minRepeatCount), budget.maxRepeatCount);
}
