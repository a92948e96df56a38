import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { readNumberedCastles } from '@/lib/database/queries/numberedCastles';
import type { CastleSummary } from '@/lib/domain/records/recordSummary';

export function useNumberedCastles(): UseQueryResult<CastleSummary[]> {
  return useDatabaseQuery(['numberedCastles'], readNumberedCastles);
}
