import { keepPreviousData } from '@tanstack/react-query';

import { readSummaries } from '@/lib/database/repositories/records';
import { indexById } from '@/lib/domain/collections';
import type { RecordLink } from '@/lib/domain/records/recordKind';
import type { RecordSummary } from '@/lib/domain/records/recordSummary';
import { summarizeNewRecords } from '@/lib/domain/records/summarizeRecords';

import { useDatabaseQuery } from '../useDatabaseQuery';
import { useEditorContext } from './useEditorContext';

export type LinkedRecord = RecordSummary & { isNew?: boolean };

/** Resolves a form's links by id, to stored records and to those that saving will create. */
export function useLinkedRecords(links: RecordLink[]): Map<string, LinkedRecord> {
  const { additions } = useEditorContext();
  const { data: storedRecords = [] } = useDatabaseQuery(
    ['summaries', links],
    (database) => readSummaries(database, links),
    { placeholderData: keepPreviousData },
  );
  const newRecords = summarizeNewRecords(additions.records).map((record) => ({
    ...record,
    isNew: true,
  }));
  return indexById<LinkedRecord>([...storedRecords, ...newRecords]);
}

export function useLinkedWarlords(ids: string[]): Map<string, LinkedRecord> {
  return useLinkedRecords(ids.map((id) => ({ kind: 'warlord', id })));
}
