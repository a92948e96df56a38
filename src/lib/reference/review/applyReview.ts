import type { EditorContent } from '@/lib/domain/draft';
import { concatNotebooks, createNotebook } from '@/lib/domain/notebook';
import type { InputByKind } from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind } from '@/lib/domain/records/recordKind';

import { changeValues } from '../definitions/proposals';
import type { Review, ReviewInput } from './buildReview';
import { createLinkedRecord } from './proposeFields';

/** Returns the editor's content with the ticked rows. It changes no stored record. */
export function applyReview<Kind extends LinkableKind>(
  { record, content: initialContent }: ReviewInput<Kind>,
  { fields, links, naming }: Review<Kind>,
): EditorContent<Kind> {
  let content = initialContent;
  // A person can appear in several rows: with two tenures, or as both parent and lord.
  const createdIds = new Map<string, string>();

  for (const { isChecked, referenceId, reference, target, addLink } of links) {
    if (!isChecked) continue;
    let recordId = target?.id ?? createdIds.get(referenceId);
    if (recordId === undefined) {
      const newRecord = createLinkedRecord(reference, naming);
      const addition = createNotebook({ [reference.kind]: [newRecord] });
      content = { ...content, additions: concatNotebooks(content.additions, addition) };
      recordId = newRecord.id;
      createdIds.set(referenceId, recordId);
    }
    content = addLink(content, recordId);
  }

  for (const { isChecked, getChanges } of fields) {
    if (!isChecked) continue;
    content = changeValues(content, getChanges(content.values) as Partial<InputByKind[Kind]>);
  }
  return { ...content, values: { ...content.values, fetchedFrom: record.entry.id } };
}
