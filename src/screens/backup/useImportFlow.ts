import { useState } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useReloadNotebook } from '@/hooks/useReloadNotebook';
import { useServices } from '@/hooks/useServices';
import { applyImport } from '@/lib/backup/applyImport';
import type { ImportMode } from '@/lib/backup/planImport';
import { discardImport, prepareImport, type PreparedImport } from '@/lib/backup/prepareImport';
import type { Database } from '@/lib/database/driver';

import { useBackupTask, type BackupTask } from './useBackupTask';

export interface ImportFlow {
  task: BackupTask;
  preparedImport: PreparedImport | null;
  mode: ImportMode;
  /** False if the notebook cannot be opened, so that there is nothing to merge into. */
  hasNotebook: boolean;
  setMode(mode: ImportMode): void;
  pickBackup(): void;
  confirmImport(): void;
  close(): void;
}

export function useImportFlow(database: Database | null): ImportFlow {
  const services = useServices();
  const { t } = useLocalization();
  const reloadNotebook = useReloadNotebook();
  const task = useBackupTask();
  const [preparedImport, setPreparedImport] = useState<PreparedImport | null>(null);
  const [mode, setMode] = useState<ImportMode>('merge');

  return {
    task,
    preparedImport,
    mode,
    hasNotebook: database !== null,
    setMode,
    pickBackup: () =>
      task.run(async (report) => {
        const pickedFiles = await services.pickFiles();
        if (pickedFiles.length === 0) return;
        setMode(database ? 'merge' : 'replace');
        setPreparedImport(await prepareImport(services, database, pickedFiles, report));
      }),
    confirmImport: () =>
      task.run(async (report) => {
        if (!preparedImport) return;
        await report('comparing');
        await applyImport(services, database, { backup: preparedImport.backup, mode }, report);
        await discardImport(services);
        services.playHaptic('impact');
        reloadNotebook(t('backup.import.done'));
      }),
    close() {
      setPreparedImport(null);
      void discardImport(services);
    },
  };
}
