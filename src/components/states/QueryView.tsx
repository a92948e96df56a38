import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

function DeletedState(): ReactNode {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      illustration="fallenBlossom"
      title={t('common.deletedTitle')}
      message={t('common.deletedMessage')}
      actions={[{ label: t('common.goBack'), onPress: () => navigation.goBack() }]}
    />
  );
}

interface QueryViewProps<Data> {
  /** Null data means that the record has been deleted. */
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and deleted states of `query`, and otherwise its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useLocalization();
  if (query.isError) {
    return (
      <EmptyState
        illustration="rain"
        title={t('common.loadErrorTitle')}
        message={t('common.loadErrorMessage')}
        actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
      />
    );
  }
  if (query.data === undefined) return <Skeleton />;
  return query.data === null ? <DeletedState /> : children(query.data);
}
