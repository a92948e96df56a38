import {
  getDraftKey,
  getRequiredIds,
  removeReferences,
  type Draft,
  type EditorContent,
} from '@/lib/domain/draft';
import type { RecordKind } from '@/lib/domain/records/recordKind';

import type { Database } from '../driver';
import { upsertRows } from '../statements';
import type { Tables } from '../tables';
import { findMissingReferences, hasRecordChanged } from './staleRecords';

export interface ResumableDraft<Kind extends RecordKind> extends Draft<Kind> {
  /** The number of linked records and tags that were deleted since the draft was written. */
  removedLinkCount: number;
  /** Whether saving the draft would overwrite a later change of its record. */
  isOutdated: boolean;
}

function decodeDraft({ kind, recordId, baseRecord, content }: Tables['drafts']): Draft {
  return {
    kind,
    recordId,
    baseRecord: JSON.parse(baseRecord) as Draft['baseRecord'],
    content: JSON.parse(content) as EditorContent,
  };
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
  const { kind, baseRecord, content } = draft;
  const missingIds = await findMissingReferences(database, getRequiredIds(kind, content));
  return {
    ...draft,
    content: removeReferences(kind, content, missingIds),
    removedLinkCount: missingIds.size,
    isOutdated: await hasRecordChanged(database, { kind, id: content.values.id }, baseRecord),
  };
}

export async function writeDraft(database: Database, draft: Draft): Promise<void> {
  await upsertRows(database, 'drafts', [
    {
      ...draft,
      key: getDraftKey(draft),
      baseRecord: JSON.stringify(draft.baseRecord),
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
