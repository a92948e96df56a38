import { useEffect, useRef, useState } from 'react';

import { createProgressReporter, type Progress, type ReportProgress } from '@/lib/backup/progress';

export interface BackupTask {
  /** Null while the task is not running, and until its first report. */
  progress: Progress | null;
  error: unknown;
  /** Does nothing while the task is running. */
  run(action: (report: ReportProgress) => Promise<void>): void;
  cancel(): void;
  dismissError(): void;
}

/** Long work with progress, which the user can cancel. A cancelled task has no error. */
export function useBackupTask(): BackupTask {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [error, setError] = useState<unknown>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    error,
    run(action) {
      if (controllerRef.current) return;
      const controller = new AbortController();
      controllerRef.current = controller;
      setError(null);
      void action(createProgressReporter(setProgress, controller.signal))
        .catch((cause: unknown) => setError(controller.signal.aborted ? null : cause))
        .finally(() => {
          controllerRef.current = null;
          setProgress(null);
        });
    },
    cancel: () => controllerRef.current?.abort(),
    dismissError: () => setError(null),
  };
}
