import type { UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/lib/database/driver';
import { readRecord } from '@/lib/database/repositories/records';
import type { RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind, RecordLink } from '@/lib/domain/records/recordKind';

import { useDatabaseQuery } from './useDatabaseQuery';

export interface RecordDetail<Kind extends RecordKind, Links> {
  record: RecordByKind[Kind];
  links: Links;
}

/** Loads a record with what it links to. The data is null if the record has been deleted. */
export function useRecordDetail<Kind extends RecordKind, Links>(
  link: RecordLink<Kind>,
  readLinks: (database: Database, record: RecordByKind[Kind]) => Promise<Links>,
): UseQueryResult<RecordDetail<Kind, Links> | null> {
  return useDatabaseQuery(['detail', link.kind, link.id], async (database) => {
    const record = await readRecord(database, link);
    return record && { record, links: await readLinks(database, record) };
  });
}
