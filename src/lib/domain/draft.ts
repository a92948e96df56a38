import { filterNotebook, getRecordAndTagIds, type Notebook } from './notebook';
import type { InputByKind, RecordByKind } from './records/recordDefinitions';
import type { RecordKind } from './records/recordKind';
import { getReferenceIds, removeRecordReferences } from './records/recordReferences';
import { getRelatedIds } from './relation';

/** The unsaved state of an editor. */
export interface EditorContent<Kind extends RecordKind = RecordKind> {
  values: InputByKind[Kind];
  /** Records, tags and relations that are created in the transaction that saves the form. */
  additions: Notebook;
  /** Names of the fields that carry the "fetched – check" mark. */
  fetchedFields: string[];
}

export interface Draft<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  /** The edited record, or null for a new one. */
  recordId: string | null;
  /** The stored record when the edit began, or null for a new record. */
  baseRecord: RecordByKind[Kind] | null;
  content: EditorContent<Kind>;
}

/** There is one draft for each record, and one for a new record of each kind. */
export function getDraftKey({ kind, recordId }: Pick<Draft, 'kind' | 'recordId'>): string {
  return recordId ?? `new:${kind}`;
}

function getContentReferenceIds<Kind extends RecordKind>(
  kind: Kind,
  { values, additions }: Omit<EditorContent<Kind>, 'fetchedFields'>,
): string[] {
  return [...getReferenceIds(kind, values), ...getRelatedIds(additions.relations, values.id)];
}

/** Drops the additions that were removed from the form again, and the relations to them. */
export function getReferencedAdditions<Kind extends RecordKind>(
  kind: Kind,
  content: Omit<EditorContent<Kind>, 'fetchedFields'>,
): Notebook {
  const ids = new Set([content.values.id, ...getContentReferenceIds(kind, content)]);
  const relations = content.additions.relations.filter(
    ({ fromId, toId }) => ids.has(fromId) && ids.has(toId),
  );
  return { ...filterNotebook(content.additions, ids), relations };
}

/** Returns the ids of the records and tags that `content` expects to find in the database. */
export function getRequiredIds<Kind extends RecordKind>(
  kind: Kind,
  content: EditorContent<Kind>,
): string[] {
  const ownIds = new Set([content.values.id, ...getRecordAndTagIds(content.additions)]);
  return getContentReferenceIds(kind, content).filter((id) => !ownIds.has(id));
}

export function removeReferences<Kind extends RecordKind>(
  kind: Kind,
  { values, additions, fetchedFields }: EditorContent<Kind>,
  removedIds: ReadonlySet<string>,
): EditorContent<Kind> {
  const relations = additions.relations.filter(
    ({ fromId, toId }) => !removedIds.has(fromId) && !removedIds.has(toId),
  );
  return {
    values: removeRecordReferences(kind, values, removedIds),
    additions: { ...additions, relations },
    fetchedFields,
  };
}
