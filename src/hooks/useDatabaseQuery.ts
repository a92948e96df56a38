import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/lib/database/driver';

import { useDatabase } from './useDatabase';

/** Reads from the notebook, and reads again after every write. `key` holds all inputs of `read`. */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  read: (database: Database) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({ queryKey: key, queryFn: () => read(database), ...options });
}
