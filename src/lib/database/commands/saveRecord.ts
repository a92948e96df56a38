import { getReferencedAdditions, type Draft } from '@/lib/domain/draft';
import {
  createNotebook,
  filterNotebook,
  getRecordAndTagIds,
  type Notebook,
} from '@/lib/domain/notebook';
import type { InputByKind, RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import { isRelationOf, type Relation } from '@/lib/domain/relation';
import type { Tag } from '@/lib/domain/tag';

import type { Database } from '../driver';
import { deleteDraft } from '../repositories/drafts';
import { writeNotebook } from '../repositories/notebook';
import { writeRecords } from '../repositories/records';
import { isCyclicRelation, saveRelation } from '../repositories/relations';
import { findMissingReferences, hasRecordChanged } from '../repositories/staleRecords';
import { findTagByName, writeTags } from '../repositories/tags';

export interface SaveRequest<Kind extends RecordKind> {
  kind: Kind;
  record: RecordByKind[Kind];
  /** The stored record when the edit began, or null if there was none. Omit it to overwrite. */
  baseRecord?: RecordByKind[Kind] | null;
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

/**
 * A relation of `recordId` that closes a cycle rejects the save. One between two linked warlords is
 * skipped, because the form has no row by which to remove it.
 */
async function createRelations(
  database: Database,
  relations: Relation[],
  recordId: string,
): Promise<void> {
  const ownRelations = relations.filter((relation) => isRelationOf(relation, recordId));
  const linkedRelations = relations.filter((relation) => !isRelationOf(relation, recordId));
  for (const relation of ownRelations) await saveRelation(database, relation);
  for (const relation of linkedRelations) {
    if (!(await isCyclicRelation(database, relation))) await saveRelation(database, relation);
  }
}

/** Saves a form in one transaction, unless the record has changed since `baseRecord`. */
export function saveRecord<Kind extends RecordKind>(
  database: Database,
  { kind, record, baseRecord, additions = createNotebook(), draft }: SaveRequest<Kind>,
): Promise<'saved' | 'outdated'> {
  const values = record as InputByKind[Kind];
  const referencedAdditions = getReferencedAdditions(kind, { values, additions });

  return database.transaction().execute(async (transaction) => {
    const link = { kind, id: record.id };
    if (baseRecord !== undefined && (await hasRecordChanged(transaction, link, baseRecord))) {
      return 'outdated';
    }

    // A draft that came back with a restore point can hold additions that are stored by now.
    const newIds = await findMissingReferences(
      transaction,
      getRecordAndTagIds(referencedAdditions),
    );
    const { records, tags, relations } = filterNotebook(referencedAdditions, newIds);
    const tagIds = await createTags(transaction, tags, record.tagIds);
    await writeNotebook(transaction, createNotebook(records));
    await writeRecords(transaction, kind, [
      { ...record, tagIds, updatedAt: new Date().toISOString() },
    ]);
    await createRelations(transaction, relations, record.id);
    if (draft) await deleteDraft(transaction, draft);
    return 'saved';
  });
}
