import type { UseQueryResult } from '@tanstack/react-query';

import { hasRecords } from '@/lib/database/repositories/records';
import type { RecordKind } from '@/lib/domain/records/recordKind';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useHasRecords(kind: RecordKind): UseQueryResult<boolean> {
  return useDatabaseQuery(['hasRecords', kind], (database) => hasRecords(database, kind));
}
