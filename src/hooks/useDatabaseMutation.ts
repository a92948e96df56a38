import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Database } from '@/lib/database/driver';
import { isDiskFullError } from '@/lib/database/isDiskFullError';

import { useDatabase } from './useDatabase';
import { useLocalization } from './useLocalization';
import { useToast } from './useToast';

/** Reloads what is on screen, and forgets the rest so that no screen opens with old data. */
export function refreshQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  return queryClient.invalidateQueries();
}

/** Writes to the notebook and refreshes all screens. A failure shows a toast, or calls `onError`. */
export function useDatabaseMutation<Variables = void, Result = void>(
  write: (database: Database, variables: Variables) => Promise<Result>,
  options: {
    onSuccess?: (result: Result, variables: Variables) => void;
    onError?: (error: Error) => void;
  } = {},
): UseMutationResult<Result, Error, Variables> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { t } = useLocalization();
  const showError = (error: Error): void =>
    showToast({ message: t(isDiskFullError(error) ? 'common.diskFull' : 'common.writeError') });

  return useMutation({
    mutationFn: (variables) => write(database, variables),
    onSuccess: (result, variables) => {
      void refreshQueries(queryClient);
      options.onSuccess?.(result, variables);
    },
    onError: options.onError ?? showError,
  });
}
