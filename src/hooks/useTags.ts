import type { UseQueryResult } from '@tanstack/react-query';

import { readTags } from '@/lib/database/repositories/tags';
import type { Tag } from '@/lib/domain/tag';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useTags(): UseQueryResult<Tag[]> {
  return useDatabaseQuery(['tags'], readTags);
}
