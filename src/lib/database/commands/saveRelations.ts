import type { Notebook } from '@/lib/domain/notebook';
import type { Relation } from '@/lib/domain/relation';

import type { Database } from '../driver';
import { writeNotebook } from '../repositories/notebook';
import { deleteRelation, readRelationsOf, saveRelation } from '../repositories/relations';

export interface RelationChange {
  relations: Relation[];
  /** New warlords that `relations` refer to. */
  additions?: Notebook;
}

/** Stores all of the change, or nothing if a relation is refused. Returns what was stored. */
export function saveRelations(
  database: Database,
  { relations, additions }: RelationChange,
): Promise<Relation[]> {
  return database.transaction().execute(async (transaction) => {
    if (additions) await writeNotebook(transaction, additions);
    const savedRelations = [];
    for (const relation of relations)
      savedRelations.push(await saveRelation(transaction, relation));
    return savedRelations;
  });
}

/** Makes the relations between the two `pairIds` what they are in `snapshot`. */
export async function restoreRelations(
  database: Database,
  pairIds: string[],
  snapshot: Relation[],
): Promise<void> {
  const isOfPair = ({ fromId, toId }: Relation): boolean =>
    pairIds.includes(fromId) && pairIds.includes(toId);
  await database.transaction().execute(async (transaction) => {
    const currentRelations = await readRelationsOf(transaction, pairIds);
    for (const { id } of currentRelations.filter(isOfPair)) await deleteRelation(transaction, id);
    for (const relation of snapshot.filter(isOfPair)) await saveRelation(transaction, relation);
  });
}
