import type { EditorContent } from '@/lib/domain/draft';
import { recordDefinitions, type InputByKind } from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import type { RecordSummary } from '@/lib/domain/records/recordSummary';
import type { Relation } from '@/lib/domain/relation';
import type { Localization } from '@/lib/i18n/describeRecord';

import type { FieldContext, FieldProposal, LinkProposal } from '../definitions/referenceDefinition';
import { referenceDefinitions } from '../definitions/referenceDefinitions';
import type { ReferenceRecord } from '../entries';
import { listLinkedRelations } from './linkedRelations';
import {
  isChange,
  proposeName,
  proposeOtherFields,
  type NameScript,
  type NamingContext,
} from './proposeFields';
import type { NotebookState } from './readNotebookState';

export interface ReviewInput<Kind extends LinkableKind = LinkableKind> {
  record: ReferenceRecord<Kind>;
  linkedRecords: ReferenceRecord[];
  content: EditorContent<Kind>;
  notebook: NotebookState;
  localization: Localization;
  createId: () => string;
}

/** What the user has decided in the review. */
export interface ReviewChoices {
  script: NameScript;
  /** By row id. A row without an entry has its default state. */
  checkedStates: Record<string, boolean>;
  /** The entries whose suggested match the user rejected. */
  rejectedReferenceIds: string[];
}

export type FieldRow<Kind extends LinkableKind = LinkableKind> = FieldProposal<
  InputByKind[Kind]
> & { isChecked: boolean };

export interface LinkRow<Kind extends LinkableKind = LinkableKind> extends LinkProposal<Kind> {
  id: string;
  isChecked: boolean;
  reference: ReferenceRecord;
  /** The stored or pending record that the link points to; undefined if Apply adds one. */
  target: RecordSummary | undefined;
  /** Whether the linked record is not stored yet. */
  isNew: boolean;
  /** A namesake in the notebook. It is the `target` unless the user rejected it. */
  suggestion: RecordSummary | undefined;
}

export interface Review<Kind extends LinkableKind = LinkableKind> {
  fields: FieldRow<Kind>[];
  links: LinkRow<Kind>[];
  /** The relations among the ticked `links` that Apply adds, with entry ids at both ends. */
  linkedRelations: Relation[];
  naming: NamingContext;
}

function buildLinkRows<Kind extends LinkableKind>(
  { record, linkedRecords, content, notebook }: ReviewInput<Kind>,
  { checkedStates, rejectedReferenceIds }: ReviewChoices,
  context: FieldContext,
): LinkRow<Kind>[] {
  const findTarget = (referenceId: string): RecordSummary | undefined =>
    rejectedReferenceIds.includes(referenceId)
      ? undefined
      : notebook.matchesByReferenceId.get(referenceId)?.record;
  const referencesById = new Map(linkedRecords.map((linked) => [linked.entry.id, linked]));
  const proposals = referenceDefinitions[record.kind].proposeLinks(record.entry, content, {
    ...context,
    findRecordId: (referenceId) => findTarget(referenceId)?.id,
    getRecordName: (recordId) => notebook.recordsById.get(recordId)?.name ?? '',
    storedRelations: notebook.storedRelations,
    descendantIds: notebook.descendantIds,
  });

  return proposals.flatMap((proposal, index) => {
    const reference = referencesById.get(proposal.referenceId);
    if (!reference || proposal.isPresent) return [];
    const id = `link:${index}`;
    const match = notebook.matchesByReferenceId.get(proposal.referenceId);
    const target = findTarget(proposal.referenceId);
    return {
      ...proposal,
      id,
      isChecked: !proposal.closesCycle && (checkedStates[id] ?? !proposal.currentText),
      reference,
      target,
      isNew: !target || notebook.pendingIds.has(target.id),
      suggestion: match?.isSuggested ? match.record : undefined,
    };
  });
}

/** Lists what the record would change in the form. What the user has filled starts unticked. */
export function buildReview<Kind extends LinkableKind>(
  input: ReviewInput<Kind>,
  choices: ReviewChoices,
): Review<Kind> {
  const { record, content, notebook, localization, createId } = input;
  const naming = { ...localization, createId, script: choices.script };
  const createRow = (proposal: FieldProposal<InputByKind[Kind]>): FieldRow<Kind> => ({
    ...proposal,
    isChecked: choices.checkedStates[proposal.id] ?? proposal.currentText === '',
  });

  const currentName = recordDefinitions[record.kind].getName(content.values);
  const nameRow = createRow(proposeName(record as ReferenceRecord, currentName, naming));
  const name = nameRow.isChecked ? nameRow.text : nameRow.currentText || nameRow.text;
  const context = { ...naming, name, isStored: notebook.isStored };
  const otherRows = proposeOtherFields(record, content.values, context).map(createRow);
  const links = buildLinkRows(input, choices, context);
  const relations = listLinkedRelations(links.filter(({ isChecked }) => isChecked));
  const relationRow = createRow({
    id: 'linkedRelations',
    label: naming.t('fetch.linkedRelations'),
    text: relations.length > 0 ? naming.t('fetch.relationCount', { count: relations.length }) : '',
    currentText: '',
    getChanges: () => ({}),
  });
  return {
    fields: [nameRow, ...otherRows, relationRow].filter(isChange),
    links,
    linkedRelations: relationRow.isChecked ? relations : [],
    naming,
  };
}
