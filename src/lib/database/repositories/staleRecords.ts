import { isDeepEqual } from '@/lib/domain/isDeepEqual';
import { getReferenceIds, removeRecordReferences } from '@/lib/domain/records/recordReferences';
import type { InputByKind, RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind, RecordLink } from '@/lib/domain/records/recordKind';

import type { Database } from '../driver';
import { findMissingIds } from '../statements';
import { readRecord } from './records';

/** Returns those of `ids` that are neither a stored record nor a stored tag. */
export async function findMissingReferences(
  database: Database,
  ids: string[],
): Promise<Set<string>> {
  return findMissingIds(database, 'tags', [...(await findMissingIds(database, 'records', ids))]);
}

/** Returns `record` without its links to records and tags that have been deleted. */
export async function dropMissingReferences<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  record: RecordByKind[Kind],
): Promise<{ record: RecordByKind[Kind]; droppedCount: number }> {
  const values = record as InputByKind[Kind];
  const missingIds = await findMissingReferences(database, getReferenceIds(kind, values));
  return {
    record: removeRecordReferences(kind, values, missingIds) as RecordByKind[Kind],
    droppedCount: missingIds.size,
  };
}

/**
 * Reports whether a record is stored that differs from `baseRecord` by more than deleted links.
 * `updatedAt` cannot tell: a backup merge, a tag merge and Undo add links without changing it.
 */
export async function hasRecordChanged<Kind extends RecordKind>(
  database: Database,
  link: RecordLink<Kind>,
  baseRecord: RecordByKind[Kind] | null,
): Promise<boolean> {
  const storedRecord = await readRecord(database, link);
  if (!storedRecord) return false;
  if (!baseRecord) return true;
  const { record } = await dropMissingReferences(database, link.kind, baseRecord);
  return !isDeepEqual(record, storedRecord);
}
