import type { Period } from '@/lib/domain/fieldSchemas';
import {
  mergeRelations,
  normalizeRelation,
  RELATION_KINDS,
  RelationError,
  type Relation,
  type RelationKind,
} from '@/lib/domain/relation';

import type { Database } from '../driver';
import { readDescendantIds } from '../queries/descendants';
import { listIds, upsertRows } from '../statements';
import type { Tables } from '../tables';

function decodeRelation(row: Tables['relations']): Relation {
  return { ...row, periods: JSON.parse(row.periods) as Period[] };
}

export async function readAllRelations(database: Database): Promise<Relation[]> {
  const rows = await database.selectFrom('relations').selectAll().orderBy('id').execute();
  return rows.map(decodeRelation);
}

/** Returns the relations that have one of `warlordIds` at either end. */
export async function readRelationsOf(
  database: Database,
  warlordIds: string[],
  kinds: readonly RelationKind[] = RELATION_KINDS,
): Promise<Relation[]> {
  const ids = listIds(warlordIds);
  const rows = await database
    .selectFrom('relations')
    .selectAll()
    .where((builder) => builder.or([builder('fromId', 'in', ids), builder('toId', 'in', ids)]))
    .where('kind', 'in', kinds)
    .execute();
  return rows.map(decodeRelation);
}

/** Writes `relations` as they are. They must be normalized, distinct and free of cycles. */
export async function writeRelations(database: Database, relations: Relation[]): Promise<void> {
  const rows = relations.map((relation) => ({
    ...relation,
    periods: JSON.stringify(relation.periods),
  }));
  await upsertRows(database, 'relations', rows);
}

export async function deleteRelation(database: Database, id: string): Promise<void> {
  await database.deleteFrom('relations').where('id', '=', id).execute();
}

/** Reports whether storing `relation` would make a warlord their own ancestor. */
export async function isCyclicRelation(
  database: Database,
  { kind, fromId, toId }: Relation,
): Promise<boolean> {
  return kind === 'parentChild' && (await readDescendantIds(database, toId)).has(fromId);
}

/**
 * Creates or edits a relation, and merges it into a duplicate. Returns what was stored. Throws
 * RelationError for a self relation or an ancestry cycle. Call in a transaction.
 */
export async function saveRelation(transaction: Database, input: Relation): Promise<Relation> {
  const relation = normalizeRelation(input);
  if (relation.fromId === relation.toId) throw new RelationError('selfRelation', relation);

  // An edited relation must not count as its own duplicate, or as part of a cycle.
  await deleteRelation(transaction, relation.id);
  if (await isCyclicRelation(transaction, relation))
    throw new RelationError('ancestryCycle', relation);

  const duplicate = await transaction
    .selectFrom('relations')
    .selectAll()
    .where('fromId', '=', relation.fromId)
    .where('toId', '=', relation.toId)
    .where('kind', '=', relation.kind)
    .executeTakeFirst();
  const savedRelation = {
    ...(duplicate ? mergeRelations(decodeRelation(duplicate), relation) : relation),
    updatedAt: new Date().toISOString(),
  };
  await writeRelations(transaction, [savedRelation]);
  return savedRelation;
}
