import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordDetail, type RecordDetail } from '@/hooks/useRecordDetail';
import { readWarlordLinks } from '@/lib/database/queries/warlordLinks';
import type { WarlordLinks } from '@/lib/domain/warlordLinks';

export type WarlordDetail = RecordDetail<'warlord', WarlordLinks>;

export function useWarlordDetail(id: string): UseQueryResult<WarlordDetail | null> {
  return useRecordDetail({ kind: 'warlord', id }, (database) => readWarlordLinks(database, id));
}
