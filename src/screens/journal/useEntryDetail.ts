import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordDetail, type RecordDetail } from '@/hooks/useRecordDetail';
import { readSummaries } from '@/lib/database/repositories/records';
import type { RecordSummary } from '@/lib/domain/records/recordSummary';

export type EntryDetail = RecordDetail<'journalEntry', RecordSummary[]>;

/** The detail screen and the viewer share this query, so the viewer opens without loading. */
export function useEntryDetail(id: string): UseQueryResult<EntryDetail | null> {
  return useRecordDetail({ kind: 'journalEntry', id }, (database, { links }) =>
    readSummaries(database, links),
  );
}
