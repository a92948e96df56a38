import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Screen, ScreenScrollView } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { Text } from '@/components/Text';
import { useDatabase } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { listDamagedDatabases } from '@/lib/backup/restorePoints/damagedDatabases';

import { DamagedFileList } from './DamagedFileList';
import { RestorePointList, useRestorePoints } from './RestorePointList';
import { RestoreSheets, useRestoreFlow } from './RestoreSheets';

export function RestorePointsScreen(): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const query = useRestorePoints();
  const flow = useRestoreFlow(useDatabase());
  const { data: damagedFiles = [] } = useQuery({
    queryKey: ['damagedDatabases'],
    queryFn: () => listDamagedDatabases(services),
  });

  return (
    <Screen>
      <StackHeader title={t('backup.restore.title')} />
      <QueryView query={query}>
        {(points) =>
          points.length + damagedFiles.length === 0 ? (
            <EmptyState
              illustration="lantern"
              title={t('backup.restore.emptyTitle')}
              message={t('backup.restore.emptyMessage')}
            />
          ) : (
            <ScreenScrollView>
              <Text variant="callout" color="textSecondary">
                {t('backup.restore.message')}
              </Text>
              {points.length > 0 && (
                <RestorePointList points={points} onSelect={flow.selectPoint} />
              )}
              {damagedFiles.length > 0 && <DamagedFileList files={damagedFiles} />}
            </ScreenScrollView>
          )
        }
      </QueryView>
      <RestoreSheets flow={flow} />
    </Screen>
  );
}
