import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { DatabaseContext } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { DATABASE_FILE_NAME, openDatabase } from '@/lib/database/openDatabase';

/** Opens the database for its children, or says why it cannot. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalization();
  const { openConnection, hideSplashScreen } = useServices();
  const query = useQuery({
    queryKey: ['database'],
    queryFn: async () => openDatabase(await openConnection(DATABASE_FILE_NAME)),
    staleTime: 'static',
  });
  useEffect(() => {
    if (!query.isPending) hideSplashScreen();
  }, [query.isPending, hideSplashScreen]);

  if (query.data) return <DatabaseContext value={query.data}>{children}</DatabaseContext>;
  return (
    <Screen>
      {query.isError && (
        <EmptyState
          illustration="rain"
          title={t('common.loadErrorTitle')}
          message={t('common.loadErrorMessage')}
          actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
        />
      )}
    </Screen>
  );
}
