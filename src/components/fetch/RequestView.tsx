import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { RequestTimeoutError } from '@/lib/reference/requests';

import { EmptyState } from '../states/EmptyState';
import { Skeleton } from '../states/Skeleton';

interface RequestViewProps<Data> {
  request: UseQueryResult<Data>;
  onClose: () => void;
  children: (data: Data) => ReactNode;
}

/** Renders a request for reference data. Any failure but a timeout counts as being offline. */
export function RequestView<Data>({
  request,
  onClose,
  children,
}: RequestViewProps<Data>): ReactNode {
  const { t } = useLocalization();
  if (request.isError) {
    const isTimeout = request.error instanceof RequestTimeoutError;
    return (
      <EmptyState
        title={t(isTimeout ? 'fetch.timeout' : 'fetch.failure')}
        message={t(isTimeout ? 'fetch.timeoutMessage' : 'fetch.offline')}
        actions={[
          { label: t('common.retry'), onPress: () => void request.refetch() },
          { label: t('fetch.enterByHand'), onPress: onClose },
        ]}
      />
    );
  }
  return request.data === undefined ? <Skeleton /> : children(request.data);
}
