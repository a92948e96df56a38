/** Each report waits for a timer, which on Android takes up to a frame. */
const REPORT_INTERVAL_MS = 100;
const BATCH_SIZE = 250;

export type ProgressPhase =
  | 'readingNotebook'
  | 'checkingPhotos'
  | 'writingArchive'
  | 'copyingArchive'
  | 'readingArchive'
  | 'checkingRecords'
  | 'comparing'
  | 'creatingRestorePoint'
  | 'writingPhotos'
  | 'writingRecords'
  | 'restoring';

export interface Progress {
  phase: ProgressPhase;
  completedCount: number;
  totalCount: number;
}

/** Awaited between the steps of long work. It rejects to cancel that work. */
export type ReportProgress = (
  phase: ProgressPhase,
  completedCount?: number,
  totalCount?: number,
) => Promise<void>;

export function createProgressReporter(
  onProgress: (progress: Progress) => void,
  signal?: AbortSignal,
): ReportProgress {
  let lastPhase: ProgressPhase | undefined;
  let lastReportMs = 0;
  return async (phase, completedCount = 0, totalCount = 0) => {
    if (phase !== lastPhase || performance.now() - lastReportMs >= REPORT_INTERVAL_MS) {
      onProgress({ phase, completedCount, totalCount });
      // Only a timer lets React Native render and handle touches: its setImmediate is a microtask.
      await new Promise((resolve) => setTimeout(resolve));
      lastPhase = phase;
      lastReportMs = performance.now();
    }
    if (signal?.aborted) throw new Error(`Cancelled during phase ${phase}`);
  };
}

export type BatchRunner = <Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], offset: number) => unknown,
) => Promise<void>;

/** Processes several lists, with `totalCount` items in all, as one phase. */
export function createBatchRunner(
  report: ReportProgress,
  phase: ProgressPhase,
  totalCount: number,
): BatchRunner {
  let completedCount = 0;
  return async (items, processBatch) => {
    for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
      await report(phase, completedCount, totalCount);
      const batch = items.slice(offset, offset + BATCH_SIZE);
      await processBatch(batch, offset);
      completedCount += batch.length;
    }
  };
}
