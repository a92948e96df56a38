import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useLocalization } from '@/hooks/useLocalization';
import { useReloadNotebook } from '@/hooks/useReloadNotebook';
import { useServices } from '@/hooks/useServices';
import { restoreNotebook } from '@/lib/backup/restorePoints/restoreNotebook';
import type { RestorePoint } from '@/lib/backup/restorePoints/restorePoints';
import type { Database } from '@/lib/database/driver';
import { formatDateTime } from '@/lib/i18n/formatQuantities';

import { TaskSheet } from './TaskSheet';
import { useBackupTask, type BackupTask } from './useBackupTask';

interface RestoreFlow {
  task: BackupTask;
  point: RestorePoint | null;
  hasNotebook: boolean;
  selectPoint(point: RestorePoint | null): void;
  confirmRestore(): void;
}

/** `database` is null if the notebook cannot be opened. */
export function useRestoreFlow(database: Database | null): RestoreFlow {
  const services = useServices();
  const { t } = useLocalization();
  const reloadNotebook = useReloadNotebook();
  const task = useBackupTask();
  const [point, selectPoint] = useState<RestorePoint | null>(null);
  return {
    task: {
      ...task,
      dismissError() {
        task.dismissError();
        selectPoint(null);
      },
    },
    point,
    hasNotebook: database !== null,
    selectPoint,
    confirmRestore: () =>
      task.run(async (report) => {
        if (!point) return;
        await report('restoring');
        await restoreNotebook(services, database, point);
        services.playHaptic('impact');
        reloadNotebook(t('backup.restore.done'));
      }),
  };
}

export function RestoreSheets({ flow }: { flow: RestoreFlow }): ReactNode {
  const { t, language } = useLocalization();
  if (!flow.point) return null;
  const date = formatDateTime(flow.point.createdAt, language);
  return (
    <TaskSheet
      task={flow.task}
      isCancellable={false}
      title={t('backup.restore.running')}
      errorTitle={t('backup.restore.failed')}
      onRetry={flow.confirmRestore}
    >
      <ConfirmSheet
        title={t('backup.restore.confirmTitle')}
        message={t(
          flow.hasNotebook
            ? 'backup.restore.confirmMessage'
            : 'backup.restore.confirmDamagedMessage',
          { date },
        )}
        confirmLabel={t('backup.restore.confirm')}
        onConfirm={flow.confirmRestore}
        onCancel={() => flow.selectPoint(null)}
      />
    </TaskSheet>
  );
}
