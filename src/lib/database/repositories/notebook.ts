import { createNotebook, type Notebook, type RecordsByKind } from '@/lib/domain/notebook';
import { RECORD_KINDS, type RecordKind } from '@/lib/domain/records/recordKind';

import type { Database } from '../driver';
import { readDiagrams, writeDiagrams } from './diagrams';
import { readRecords, writeRecords } from './records';
import { readAllRelations, writeRelations } from './relations';
import { readTags, writeTags } from './tags';

async function readAllRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
): Promise<RecordsByKind[Kind]> {
  const rows = await database.selectFrom('records').select('id').where('kind', '=', kind).execute();
  const ids = rows.map(({ id }) => id);
  return (await readRecords(database, kind, ids)) as RecordsByKind[Kind];
}

/** Reads everything but drafts. Call in a transaction for a consistent result. */
export async function readNotebook(database: Database): Promise<Notebook> {
  const diagramRows = await database.selectFrom('diagrams').select('id').execute();
  const diagramIds = diagramRows.map(({ id }) => id);
  return createNotebook({
    warlord: await readAllRecords(database, 'warlord'),
    castle: await readAllRecords(database, 'castle'),
    battle: await readAllRecords(database, 'battle'),
    event: await readAllRecords(database, 'event'),
    work: await readAllRecords(database, 'work'),
    journalEntry: await readAllRecords(database, 'journalEntry'),
    tags: await readTags(database),
    relations: await readAllRelations(database),
    diagrams: await readDiagrams(database, diagramIds),
  });
}

/** Creates or updates everything in `notebook`, and deletes no record. Call in a transaction. */
export async function writeNotebook(database: Database, notebook: Notebook): Promise<void> {
  await writeTags(database, notebook.tags);
  for (const kind of RECORD_KINDS) await writeRecords(database, kind, notebook.records[kind]);
  await writeRelations(database, notebook.relations);
  await writeDiagrams(database, notebook.diagrams);
}
