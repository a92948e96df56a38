import {
  getDraftKey,
  getRequiredIds,
  removeReferences,
  type Draft,
  type EditorContent,
} from '@/lib/domain/draft';
import type { RecordKind } from '@/lib/domain/records/recordKind';

import type { Database } from '../driver';
import { listIds, upsertRows } from '../statements';
import type { Tables } from '../tables';

export interface ResumableDraft<Kind extends RecordKind> extends Draft<Kind> {
  /** The number of linked records and tags that were deleted since the draft was written. */
  removedLinkCount: number;
}

function decodeDraft({ kind, recordId, baseUpdatedAt, content }: Tables['drafts']): Draft {
  return { kind, recordId, baseUpdatedAt, content: JSON.parse(content) as EditorContent };
}

/** Returns all drafts, the most recent first. */
export async function readDrafts(database: Database): Promise<Draft[]> {
  const rows = await database
    .selectFrom('drafts')
    .selectAll()
    .orderBy('updatedAt', 'desc')
    .execute();
  return rows.map(decodeDraft);
}

async function findDeletedIds(database: Database, ids: string[]): Promise<Set<string>> {
  const rows = await database
    .selectFrom('records')
    .select('id')
    .where('id', 'in', listIds(ids))
    .union(database.selectFrom('tags').select('id').where('id', 'in', listIds(ids)))
    .execute();
  const deletedIds = new Set(ids);
  rows.forEach(({ id }) => deletedIds.delete(id));
  return deletedIds;
}

/** Returns the draft of an editor, without its links to records and tags that no longer exist. */
export async function readResumableDraft<Kind extends RecordKind>(
  database: Database,
  target: Pick<Draft<Kind>, 'kind' | 'recordId'>,
): Promise<ResumableDraft<Kind> | null> {
  const row = await database
    .selectFrom('drafts')
    .selectAll()
    .where('key', '=', getDraftKey(target))
    .executeTakeFirst();
  if (!row) return null;

  const draft = decodeDraft(row) as Draft<Kind>;
  const deletedIds = await findDeletedIds(database, getRequiredIds(draft.kind, draft.content));
  const content = removeReferences(draft.kind, draft.content, deletedIds);
  return { ...draft, content, removedLinkCount: deletedIds.size };
}

export async function writeDraft(database: Database, draft: Draft): Promise<void> {
  await upsertRows(database, 'drafts', [
    {
      ...draft,
      key: getDraftKey(draft),
      content: JSON.stringify(draft.content),
      updatedAt: new Date().toISOString(),
    },
  ]);
}

export async function deleteDraft(
  database: Database,
  target: Pick<Draft, 'kind' | 'recordId'>,
): Promise<void> {
  await database.deleteFrom('drafts').where('key', '=', getDraftKey(target)).execute();
}
