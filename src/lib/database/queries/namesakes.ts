import { sql, type SqlBool } from 'kysely';

import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { SummaryByKind } from '@/lib/domain/records/recordSummary';
import { parseSearchQuery } from '@/lib/domain/search';

import type { Database } from '../driver';
import { readSummaries } from '../repositories/records';

function getNameKey(name: string): string {
  return parseSearchQuery(name.replace(/\s/g, '')).join('');
}

/** Returns the records called `name`, ignoring spaces and whatever else search ignores. */
export async function readNamesakes<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  name: string,
): Promise<SummaryByKind[Kind][]> {
  const [term] = parseSearchQuery(name);
  if (term === undefined) return [];
  const rows = await database
    .selectFrom('records')
    .select(['id', 'name'])
    .where('kind', '=', kind)
    .where(sql<SqlBool>`instr(searchKey, ${term})`)
    .where(
      sql`length(replace(replace(name, ' ', ''), '　', ''))`,
      '=',
      [...name.replace(/\s/g, '')].length,
    )
    .execute();
  const nameKey = getNameKey(name);
  const namesakes = rows.filter((row) => getNameKey(row.name) === nameKey);
  return readSummaries(
    database,
    namesakes.map(({ id }) => ({ kind, id })),
  );
}
