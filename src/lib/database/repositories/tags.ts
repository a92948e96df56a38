import { sql } from 'kysely';

import { getTagKey, type Tag } from '@/lib/domain/tag';

import type { Database } from '../driver';
import { upsertRows } from '../statements';

export interface TagUsage extends Tag {
  recordCount: number;
}

const TAG_COLUMNS = ['id', 'name', 'createdAt', 'updatedAt'] as const;

export function readTags(database: Database): Promise<Tag[]> {
  return database.selectFrom('tags').select(TAG_COLUMNS).orderBy('key').execute();
}

export function readTagUsages(database: Database): Promise<TagUsage[]> {
  const recordCount = sql<number>`(select count(*) from recordTags where tagId = tags.id)`;
  return database
    .selectFrom('tags')
    .select([...TAG_COLUMNS, recordCount.as('recordCount')])
    .orderBy('key')
    .execute();
}

export function findTagByName(database: Database, name: string): Promise<Tag | undefined> {
  return database
    .selectFrom('tags')
    .select(TAG_COLUMNS)
    .where('key', '=', getTagKey(name))
    .executeTakeFirst();
}

export async function writeTags(database: Database, tags: Tag[]): Promise<void> {
  const rows = tags.map((tag) => ({ ...tag, key: getTagKey(tag.name) }));
  await upsertRows(database, 'tags', rows);
}

/** Rejects if another tag has the same key; merge the two instead. */
export async function renameTag(database: Database, id: string, name: string): Promise<void> {
  await database
    .updateTable('tags')
    .set({ name, key: getTagKey(name), updatedAt: new Date().toISOString() })
    .where('id', '=', id)
    .execute();
}

export async function deleteTag(database: Database, id: string): Promise<void> {
  await database.deleteFrom('tags').where('id', '=', id).execute();
}

/** Moves the records of `sourceId` to `targetId`, and deletes the source tag. */
export async function mergeTags(
  database: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await sql`update or ignore recordTags set tagId = ${targetId} where tagId = ${sourceId}`.execute(
      transaction,
    );
    await deleteTag(transaction, sourceId);
  });
}
