import { useState } from 'react';

import { useDatabase } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { exportBackup, type ExportedBackup } from '@/lib/backup/exportBackup';
import { EXPORT_DIRECTORY } from '@/lib/backup/storage';

import { useBackupTask, type BackupTask } from './useBackupTask';

export interface ExportFlow {
  task: BackupTask;
  backup: ExportedBackup | null;
  /** The parts for which the share sheet has been shown. */
  sharedPaths: string[];
  startExport(): void;
  saveToDirectory(): void;
  sharePart(path: string): void;
  /** The user's answer to whether the shared backup arrived. */
  confirmSharing(isSaved: boolean): void;
  close(): void;
}

/** Writes a backup and hands it over. The export date is recorded only once it is known saved. */
export function useExportFlow(): ExportFlow {
  const services = useServices();
  const database = useDatabase();
  const { t } = useLocalization();
  const showToast = useToast();
  const task = useBackupTask();
  const [, setLastExportAt] = usePreference('lastExportAt');
  const [backup, setBackup] = useState<ExportedBackup | null>(null);
  const [sharedPaths, setSharedPaths] = useState<string[]>([]);
  const [wasShared, setWasShared] = useState(false);

  function close(): void {
    // The receiving app may still be reading a shared file. The next launch deletes it.
    if (!wasShared) services.cacheFiles.deleteDirectory(EXPORT_DIRECTORY).catch(() => undefined);
    setBackup(null);
    setSharedPaths([]);
    setWasShared(false);
  }

  function finishExport(): void {
    setLastExportAt(new Date().toISOString());
    services.playHaptic('impact');
    showToast({ message: t('backup.export.saved') });
    close();
  }

  return {
    task,
    backup,
    sharedPaths,
    startExport: () =>
      task.run(async (report) => setBackup(await exportBackup(services, database, report))),
    saveToDirectory: () =>
      task.run(async (report) => {
        const directory = await services.pickDirectory();
        if (!directory || !backup) return;
        for (const [index, path] of backup.paths.entries()) {
          await report('copyingArchive', index, backup.paths.length);
          await directory.saveFile(path);
        }
        finishExport();
      }),
    sharePart: (path) =>
      task.run(async () => {
        await services.shareFile(services.cacheFiles.getUri(path), 'application/zip');
        setWasShared(true);
        setSharedPaths([...new Set([...sharedPaths, path])]);
      }),
    confirmSharing: (isSaved) => (isSaved ? finishExport() : setSharedPaths([])),
    close,
  };
}
