import type { EditorContent } from '@/lib/domain/draft';
import { concatNotebooks, createNotebook } from '@/lib/domain/notebook';
import type { InputByKind } from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import { normalizeRelation } from '@/lib/domain/relation';

import { changeValues } from '../definitions/proposals';
import { addRelation } from '../definitions/warlordRelations';
import type { Review, ReviewInput } from './buildReview';
import { createLinkedRecord } from './proposeFields';

/** Returns the editor's content with the ticked rows. It changes no stored record. */
export function applyReview<Kind extends LinkableKind>(
  { record, content: initialContent }: ReviewInput<Kind>,
  { fields, links, linkedRelations, naming }: Review<Kind>,
): EditorContent<Kind> {
  let content = initialContent;
  // A person can appear in several rows: with two tenures, or as both parent and lord.
  const recordIds = new Map<string, string>();

  for (const { isChecked, referenceId, reference, target, addLink } of links) {
    if (!isChecked) continue;
    let recordId = target?.id ?? recordIds.get(referenceId);
    if (recordId === undefined) {
      const newRecord = createLinkedRecord(reference, naming);
      const addition = createNotebook({ [reference.kind]: [newRecord] });
      content = { ...content, additions: concatNotebooks(content.additions, addition) };
      recordId = newRecord.id;
    }
    recordIds.set(referenceId, recordId);
    content = addLink(content, recordId);
  }

  for (const entryRelation of linkedRelations) {
    const [fromId, toId] = [recordIds.get(entryRelation.fromId), recordIds.get(entryRelation.toId)];
    if (fromId === undefined || toId === undefined) continue;
    const relation = normalizeRelation({ ...entryRelation, id: naming.createId(), fromId, toId });
    const relations = addRelation(content.additions.relations, relation);
    content = { ...content, additions: { ...content.additions, relations } };
  }

  for (const { isChecked, getChanges } of fields) {
    if (!isChecked) continue;
    content = changeValues(content, getChanges(content.values) as Partial<InputByKind[Kind]>);
  }
  return { ...content, values: { ...content.values, fetchedFrom: record.entry.id } };
}
