import { getReferencedAdditions, type Draft } from '@/lib/domain/draft';
import { createNotebook, type Notebook } from '@/lib/domain/notebook';
import type { InputByKind, RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { Tag } from '@/lib/domain/tag';

import type { Database } from '../driver';
import { deleteDraft } from '../repositories/drafts';
import { writeNotebook } from '../repositories/notebook';
import { writeRecords } from '../repositories/records';
import { saveRelation } from '../repositories/relations';
import { findTagByName, writeTags } from '../repositories/tags';

export interface SaveRequest<Kind extends RecordKind> {
  kind: Kind;
  record: RecordByKind[Kind];
  /** New records, tags and relations. Those that `record` does not refer to are not stored. */
  additions?: Notebook;
  /** The draft that this save makes obsolete. */
  draft?: Pick<Draft, 'kind' | 'recordId'>;
}

/** Stores `newTags`, and returns `tagIds` with the id of any namesake that exists by now. */
async function createTags(database: Database, newTags: Tag[], tagIds: string[]): Promise<string[]> {
  const storedIds = new Map<string, string>();
  for (const tag of newTags) {
    const namesake = await findTagByName(database, tag.name);
    if (namesake) storedIds.set(tag.id, namesake.id);
    else await writeTags(database, [tag]);
  }
  return [...new Set(tagIds.map((id) => storedIds.get(id) ?? id))];
}

/** Saves a form in one transaction. */
export async function saveRecord<Kind extends RecordKind>(
  database: Database,
  { kind, record, additions = createNotebook(), draft }: SaveRequest<Kind>,
): Promise<void> {
  const values = record as InputByKind[Kind];
  const { records, tags, relations } = getReferencedAdditions(kind, { values, additions });

  await database.transaction().execute(async (transaction) => {
    const tagIds = await createTags(transaction, tags, record.tagIds);
    await writeNotebook(transaction, createNotebook(records));
    await writeRecords(transaction, kind, [
      { ...record, tagIds, updatedAt: new Date().toISOString() },
    ]);
    for (const relation of relations) await saveRelation(transaction, relation);
    if (draft) await deleteDraft(transaction, draft);
  });
}
