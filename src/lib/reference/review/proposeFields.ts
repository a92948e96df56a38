import { createIdentity } from '@/lib/domain/fieldSchemas';
import {
  recordDefinitions,
  type InputByKind,
  type RecordByKind,
} from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import { getNameKey } from '@/lib/domain/search';
import type { Localization } from '@/lib/i18n/describeRecord';

import { proposeText } from '../definitions/proposals';
import type { FieldContext, FieldProposal } from '../definitions/referenceDefinition';
import { referenceDefinitions } from '../definitions/referenceDefinitions';
import { getEntryName, type ReferenceRecord } from '../entries';
import { listNameKeys } from '../nameKeys';

export const NAME_SCRIPTS = ['japanese', 'romanized'] as const;

export type NameScript = (typeof NAME_SCRIPTS)[number];

/** The id of the proposal for a name or a title. */
export const NAME_PROPOSAL_ID = 'name';

export interface NamingContext extends Localization {
  createId: () => string;
  script: NameScript;
}

export function getNameInScript({ entry }: ReferenceRecord, script: NameScript): string {
  return script === 'romanized' ? entry.nameEnglish : getEntryName(entry);
}

export function isChange({
  text,
  currentText,
}: Pick<FieldProposal, 'text' | 'currentText'>): boolean {
  const foldSpacing = (value: string): string => value.normalize('NFKC').replace(/\s/g, '');
  return text !== '' && foldSpacing(text) !== foldSpacing(currentText);
}

export function proposeName(
  record: ReferenceRecord,
  currentName: string,
  { t, script }: NamingContext,
): FieldProposal {
  const fieldName = 'title' in record.entry ? 'title' : 'name';
  const name = getNameInScript(record, script);
  return {
    id: NAME_PROPOSAL_ID,
    label: t(`records.${fieldName}`),
    text: name,
    currentText: currentName.trim(),
    getChanges: () => ({ [fieldName]: name }),
  };
}

/** A record that stays under an alias, such as 真田幸村, must not get the reading of 真田信繁. */
function findReading<Kind extends LinkableKind>(
  { kind, entry }: ReferenceRecord<Kind>,
  name: string,
): string | undefined {
  const usualName = { name: getEntryName(entry), kana: entry.kana };
  if (name === usualName.name || name === entry.nameEnglish) return entry.kana;
  const nameKey = getNameKey(name);
  const names = [usualName, ...referenceDefinitions[kind].getOtherNames(entry)];
  return (names.find((other) => listNameKeys(other).includes(nameKey)) ?? usualName).kana;
}

/** Returns the fields after the name for which the record has something that the form lacks. */
export function proposeOtherFields<Kind extends LinkableKind>(
  record: ReferenceRecord<Kind>,
  values: InputByKind[Kind],
  context: FieldContext,
): FieldProposal<InputByKind[Kind]>[] {
  return [
    proposeText(values, 'kana', context.t('fetch.reading'), findReading(record, context.name)),
    ...referenceDefinitions[record.kind].proposeFields(record.entry, values, context),
  ].filter(isChange);
}

/** Returns every field that a linked record brings along. Its own links stay behind. */
export function listLinkedFields<Kind extends LinkableKind>(
  record: ReferenceRecord<Kind>,
  context: NamingContext,
): FieldProposal<InputByKind[Kind]>[] {
  const nameProposal = proposeName(record as ReferenceRecord, '', context);
  const name = nameProposal.text;
  const blankValues = recordDefinitions[record.kind].create(createIdentity(''), name);
  return [
    nameProposal,
    ...proposeOtherFields(record, blankValues, { ...context, name, isStored: false }),
  ];
}

/** Builds the new warlord or castle that holds exactly what `listLinkedFields` shows. */
export function createLinkedRecord<Kind extends LinkableKind>(
  record: ReferenceRecord<Kind>,
  context: NamingContext,
): RecordByKind[Kind] {
  const blankRecord = recordDefinitions[record.kind].create(createIdentity(context.createId()), '');
  return listLinkedFields(record, context).reduce(
    (values, field) => ({ ...values, ...field.getChanges(values) }),
    { ...blankRecord, fetchedFrom: record.entry.id },
  );
}
