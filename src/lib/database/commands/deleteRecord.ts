import type { RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind, RecordLink } from '@/lib/domain/records/recordKind';
import type { Relation } from '@/lib/domain/relation';

import type { Database } from '../driver';
import { deleteDraft } from '../repositories/drafts';
import { readRecord } from '../repositories/records';
import { readRelationsOf } from '../repositories/relations';
import type { Tables } from '../tables';

/** The tables whose rows belong to another record or a diagram, and link to the deleted record. */
export const LINK_TABLES = {
  castleLords: { linkColumn: 'warlordId', parentTable: 'castles', parentColumn: 'castleId' },
  battleParticipants: {
    linkColumn: 'warlordId',
    parentTable: 'battleSides',
    parentColumn: 'sideId',
  },
  eventWarlords: { linkColumn: 'warlordId', parentTable: 'events', parentColumn: 'eventId' },
  workCharacters: { linkColumn: 'warlordId', parentTable: 'works', parentColumn: 'workId' },
  diagramNodes: { linkColumn: 'warlordId', parentTable: 'diagrams', parentColumn: 'diagramId' },
  journalLinks: { linkColumn: 'recordId', parentTable: 'journalEntries', parentColumn: 'entryId' },
} as const;

export type LinkTable = keyof typeof LINK_TABLES;

/** Everything that a deletion removed. The photo files stay until the next launch. */
export interface DeletedRecord<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  record: RecordByKind[Kind];
  linkRows: { [Table in LinkTable]: Tables[Table][] };
  relations: Relation[];
  /** The battles at the deleted castle. */
  battleIds: string[];
  /** The diagrams whose root was the deleted warlord. */
  diagramIds: string[];
}

async function readDeletedRecord(
  database: Database,
  { kind, id }: RecordLink,
): Promise<DeletedRecord | null> {
  const record = await readRecord(database, { kind, id });
  if (!record) return null;
  const linkRows: Record<string, unknown[]> = {};
  for (const [table, { linkColumn }] of Object.entries(LINK_TABLES)) {
    const query = database.selectFrom(table as LinkTable).selectAll();
    linkRows[table] = await query.where(linkColumn, '=', id).execute();
  }
  const battles = database.selectFrom('battles').select('id').where('castleId', '=', id);
  const diagrams = database.selectFrom('diagrams').select('id').where('rootWarlordId', '=', id);
  return {
    kind,
    record,
    linkRows: linkRows as DeletedRecord['linkRows'],
    relations: await readRelationsOf(database, [id]),
    battleIds: (await battles.execute()).map((battle) => battle.id),
    diagramIds: (await diagrams.execute()).map((diagram) => diagram.id),
  };
}

/**
 * Foreign keys cascade to the record's child rows and to every link to it. Returns what
 * `undoDeletion` needs, or null if the record did not exist.
 */
export function deleteRecord(
  database: Database,
  { kind, id }: RecordLink,
): Promise<DeletedRecord | null> {
  return database.transaction().execute(async (transaction) => {
    const deletedRecord = await readDeletedRecord(transaction, { kind, id });
    await transaction.deleteFrom('records').where('id', '=', id).execute();
    await deleteDraft(transaction, { kind, recordId: id });
    return deletedRecord;
  });
}
