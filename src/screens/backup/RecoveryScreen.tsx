import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/sheets/Sheet';
import { EmptyState } from '@/components/states/EmptyState';
import { useLocalization } from '@/hooks/useLocalization';
import { isDiskFullError } from '@/lib/database/isDiskFullError';
import { NewerDatabaseError } from '@/lib/database/migrations/migrateDatabase';

import { ImportSheets } from './ImportSheets';
import { RestorePointList, useRestorePoints } from './RestorePointList';
import { RestoreSheets, useRestoreFlow } from './RestoreSheets';
import { useImportFlow } from './useImportFlow';

function getCause(error: unknown): 'newer' | 'diskFull' | 'damaged' {
  if (error instanceof NewerDatabaseError) return 'newer';
  return isDiskFullError(error) ? 'diskFull' : 'damaged';
}

/** Shown in place of the whole app while the database cannot be opened. */
export function RecoveryScreen(props: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useLocalization();
  const { data: points = [] } = useRestorePoints();
  const importFlow = useImportFlow(null);
  const restoreFlow = useRestoreFlow(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const cause = getCause(props.error);
  // In the other cases the file is sound, and going back would lose its latest changes.
  const canReplace = cause === 'damaged';

  return (
    <Screen>
      <EmptyState
        illustration="rain"
        title={t(`backup.recovery.${cause}Title`)}
        message={t(`backup.recovery.${cause}Message`)}
        actions={[
          { label: t('common.retry'), onPress: props.onRetry },
          canReplace &&
            points.length > 0 && {
              label: t('backup.restore.title'),
              variant: 'tonal',
              onPress: () => setIsListOpen(true),
            },
          canReplace && {
            label: t('backup.import.action'),
            variant: 'tonal',
            onPress: importFlow.pickBackup,
          },
        ]}
      />
      {isListOpen && (
        <Sheet title={t('backup.restore.title')} onClose={() => setIsListOpen(false)}>
          <RestorePointList
            points={points}
            onSelect={(point) => {
              setIsListOpen(false);
              restoreFlow.selectPoint(point);
            }}
          />
        </Sheet>
      )}
      <RestoreSheets flow={restoreFlow} />
      <ImportSheets flow={importFlow} />
    </Screen>
  );
}
