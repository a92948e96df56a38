import { sql } from 'kysely';

import { groupBy } from '@/lib/domain/collections';
import { closesAncestryCycle, type Relation } from '@/lib/domain/relation';

import type { Database } from '../driver';
import { writeRecords } from '../repositories/records';
import { writeRelations } from '../repositories/relations';
import { dropMissingReferences } from '../repositories/staleRecords';
import { findMissingIds, listIds, upsertRows } from '../statements';
import { LINK_TABLES, type DeletedRecord, type LinkTable } from './deleteRecord';

/** Returns the number of links left out, as do `restoreLinkRows` and `restoreRelations`. */
async function restoreOwnRows(database: Database, deleted: DeletedRecord): Promise<number> {
  const { record, droppedCount } = await dropMissingReferences(
    database,
    deleted.kind,
    deleted.record,
  );
  await writeRecords(database, deleted.kind, [record]);
  return droppedCount;
}

async function restoreLinkRows(database: Database, { linkRows }: DeletedRecord): Promise<number> {
  const defectionIds = linkRows.battleParticipants.flatMap((row) => row.defectedToSideId ?? []);
  const missingSideIds = await findMissingIds(database, 'battleSides', defectionIds);
  const battleParticipants = linkRows.battleParticipants.map((row) =>
    missingSideIds.has(row.defectedToSideId ?? '') ? { ...row, defectedToSideId: null } : row,
  );

  let lostCount = 0;
  for (const table of Object.keys(LINK_TABLES) as LinkTable[]) {
    const { parentTable, parentColumn } = LINK_TABLES[table];
    const rows = { ...linkRows, battleParticipants }[table];
    const getParentId = (row: object): string => row[parentColumn as keyof object];
    const missingIds = await findMissingIds(database, parentTable, rows.map(getParentId));
    const restorableRows = rows.filter((row) => !missingIds.has(getParentId(row)));
    await upsertRows(database, table, restorableRows);
    lostCount += rows.length - restorableRows.length;
  }
  return lostCount;
}

/** The child ids of `ancestorIds` and of all their descendants, by parent id. */
async function readDescendantEdges(
  database: Database,
  ancestorIds: string[],
): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ fromId: string; toId: string }>`
    with recursive edges (fromId, toId) as (
      select fromId, toId from relations
      where kind = 'parentChild' and fromId in ${listIds(ancestorIds)}
      union
      select relations.fromId, relations.toId from edges
      join relations on relations.fromId = edges.toId and kind = 'parentChild')
    select * from edges`.execute(database);
  return groupBy(rows, (edge) => [edge.fromId, edge.toId]);
}

async function restoreRelations(database: Database, { relations }: DeletedRecord): Promise<number> {
  const endIds = relations.flatMap(({ fromId, toId }) => [fromId, toId]);
  const missingIds = await findMissingIds(database, 'records', endIds);
  const candidates = relations.filter(
    ({ fromId, toId }) => !missingIds.has(fromId) && !missingIds.has(toId),
  );
  const childIds = await readDescendantEdges(
    database,
    candidates.flatMap(({ kind, toId }) => (kind === 'parentChild' ? toId : [])),
  );

  const restorableRelations: Relation[] = [];
  for (const relation of candidates) {
    const { kind, fromId, toId } = relation;
    if (kind === 'parentChild') {
      if (closesAncestryCycle(childIds, fromId, toId)) continue;
      childIds.set(fromId, [...(childIds.get(fromId) ?? []), toId]);
    }
    restorableRelations.push(relation);
  }
  await writeRelations(database, restorableRelations);
  return relations.length - restorableRelations.length;
}

/** A castle or a root that was chosen since the deletion stays. */
async function restoreClearedColumns(database: Database, deleted: DeletedRecord): Promise<void> {
  await database
    .updateTable('battles')
    .set({ castleId: deleted.record.id })
    .where('id', 'in', listIds(deleted.battleIds))
    .where('castleId', 'is', null)
    .execute();
  await database
    .updateTable('diagrams')
    .set({ rootWarlordId: deleted.record.id })
    .where('id', 'in', listIds(deleted.diagramIds))
    .where('rootWarlordId', 'is', null)
    .execute();
}

/**
 * Restores a record with its links, and overwrites nothing that has changed since. Returns the
 * number of links left out because their other end is gone, or because they would close a cycle.
 */
export function undoDeletion(database: Database, deleted: DeletedRecord): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const isAbsent = (await findMissingIds(transaction, 'records', [deleted.record.id])).size > 0;
    if (!isAbsent) return 0;
    const lostCount =
      (await restoreOwnRows(transaction, deleted)) +
      (await restoreLinkRows(transaction, deleted)) +
      (await restoreRelations(transaction, deleted));
    await restoreClearedColumns(transaction, deleted);
    return lostCount;
  });
}
