import { sql, type RawBuilder } from 'kysely';

import { groupBy } from '@/lib/domain/collections';
import type { HistDate } from '@/lib/domain/histDate';

import type { Database } from './driver';
import type { Tables } from './tables';

const ROWS_PER_STATEMENT = 500;

type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

/** The right side of `IN`, as one parameter, so that any number of `ids` fits a statement. */
export function listIds(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`(select value from json_each(${JSON.stringify(ids)}))`;
}

type TableWithId = {
  [Table in keyof Tables]: 'id' extends Column<Table> ? Table : never;
}[keyof Tables];

/** Returns those of `ids` that have no row in `table`. */
export async function findMissingIds(
  database: Database,
  table: TableWithId,
  ids: string[],
): Promise<Set<string>> {
  const missingIds = new Set(ids);
  if (ids.length === 0) return missingIds;
  const query = database.selectFrom(table).select('id').where('id', 'in', listIds(ids));
  for (const { id } of await query.execute()) missingIds.delete(id);
  return missingIds;
}

export function encodeDate(date: HistDate | null): string | null {
  return date && JSON.stringify(date);
}

export function decodeDate(json: string | null): HistDate | null {
  return json === null ? null : (JSON.parse(json) as HistDate);
}

/**
 * Inserts `rows`, or updates those whose primary key exists. `INSERT OR REPLACE` would delete the
 * row first, and cascade to its children. A batch travels as one JSON parameter, which is much
 * cheaper to build and to bind than a parameter for each value.
 */
export async function upsertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Tables[Table][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as Column<Table>[];
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const valueList = columns.map((_, index) => `value ->> ${index}`).join(', ');
  const updateList = columns.map((column) => `"${column}" = excluded."${column}"`).join(', ');
  // Without a target, a conflict on a tag's key or a relation's pair would overwrite that other
  // row. A table without `id` has no unique key besides its primary key.
  const conflictTarget = columns.some((column) => column === 'id') ? '(id)' : '';

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows
      .slice(offset, offset + ROWS_PER_STATEMENT)
      .map((row) => columns.map((column) => row[column]));
    // SQLite's parser needs "where true" to tell ON CONFLICT from a join constraint.
    await sql`insert into ${sql.table(table)} (${sql.raw(columnList)})
      select ${sql.raw(valueList)} from json_each(${JSON.stringify(batch)}) where true
      on conflict ${sql.raw(conflictTarget)} do update set ${sql.raw(updateList)}`.execute(
      database,
    );
  }
}

/** Makes `rows` the only rows of `table` whose `parentColumn` holds the id of one of `parents`. */
export async function replaceChildRows<Table extends keyof Tables>(
  database: Database,
  { table, parentColumn }: { table: Table; parentColumn: Column<Table> },
  parents: readonly { id: string }[],
  rows: Tables[Table][],
): Promise<void> {
  const parentIds = listIds(parents.map(({ id }) => id));
  await sql`delete from ${sql.table(table)}
    where ${sql.ref(parentColumn)} in ${parentIds}`.execute(database);
  await upsertRows(database, table, rows);
}

/** Returns each parent's rows in stored order, without `parentColumn` and `position`. */
export async function readChildRows<Table extends keyof Tables, Parent extends Column<Table>>(
  database: Database,
  { table, parentColumn }: { table: Table; parentColumn: Parent },
  parentIds: readonly string[],
): Promise<Map<string, Omit<Tables[Table], Parent | 'position'>[]>> {
  const { rows } = await sql<Record<string, unknown>>`select * from ${sql.table(table)}
    where ${sql.ref(parentColumn)} in ${listIds(parentIds)} order by position`.execute(database);
  return groupBy(rows, ({ [parentColumn]: parentId, position: _position, ...child }) => [
    parentId as string,
    child as Omit<Tables[Table], Parent | 'position'>,
  ]);
}
