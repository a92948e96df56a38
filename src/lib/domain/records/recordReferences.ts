import { recordDefinitions, type InputByKind } from './recordDefinitions';
import type { RecordKind } from './recordKind';

/** Returns the ids of the records and tags that `values` links to. */
export function getReferenceIds<Kind extends RecordKind>(
  kind: Kind,
  values: InputByKind[Kind],
): string[] {
  return [...recordDefinitions[kind].getLinkedIds(values), ...values.tagIds];
}

export function removeRecordReferences<Kind extends RecordKind>(
  kind: Kind,
  values: InputByKind[Kind],
  removedIds: ReadonlySet<string>,
): InputByKind[Kind] {
  const tagIds = values.tagIds.filter((id) => !removedIds.has(id));
  return { ...recordDefinitions[kind].removeLinks(values, removedIds), tagIds };
}
