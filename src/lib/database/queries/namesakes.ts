import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { SummaryByKind } from '@/lib/domain/records/recordSummary';
import { getNameKey } from '@/lib/domain/search';

import type { Database } from '../driver';
import { readSummaries } from '../repositories/records';

/** Returns the records of `kind` that are called `name`, in any spelling that search equates. */
export async function readNamesakes<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  name: string,
): Promise<SummaryByKind[Kind][]> {
  const nameKey = getNameKey(name);
  if (nameKey === '') return [];
  const rows = await database
    .selectFrom('records')
    .select(['id', 'kind'])
    .where('nameKey', '=', nameKey)
    .execute();
  return readSummaries(
    database,
    rows.flatMap((row) => (row.kind === kind ? { kind, id: row.id } : [])),
  );
}
