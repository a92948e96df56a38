import type { EditorContent } from '@/lib/domain/draft';
import type { InputByKind } from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import type { SummaryByKind } from '@/lib/domain/records/recordSummary';
import type { Relation } from '@/lib/domain/relation';
import type { Localization } from '@/lib/i18n/describeRecord';

import type { EntryByKind } from '../entries';

/** A value that Fetch offers for the form. */
export interface FieldProposal<Values = unknown> {
  id: string;
  label: string;
  /** The offered value. A proposal is dropped if this is empty, or equal to `currentText`. */
  text: string;
  /** What the user has entered; empty if nothing. */
  currentText: string;
  /** Whether the value joins the user's instead of replacing it. */
  isAdditive?: boolean;
  /** Returns the new form values by field name. */
  getChanges: (values: Values) => Record<string, unknown>;
}

/** A link to a warlord or a castle that Fetch offers for the form. */
export interface LinkProposal<Kind extends LinkableKind> {
  referenceId: string;
  groupTitle: string;
  /** What the link itself holds, such as a role or years. */
  caption: string;
  /** Whether the form or the notebook has the link already. It is then not offered. */
  isPresent: boolean;
  closesCycle?: boolean;
  /** The name of the record whose link this one would replace. */
  currentText?: string;
  /** `recordId` is the notebook id of the linked record. */
  addLink: (content: EditorContent<Kind>, recordId: string) => EditorContent<Kind>;
}

export interface FieldContext extends Localization {
  createId: () => string;
  /** The name that the record will have after Apply. */
  name: string;
  /** Whether the form edits a stored record. The defaults of a new one are not the user's. */
  isStored: boolean;
}

export interface LinkContext extends FieldContext {
  /** The notebook id that an entry stands for; undefined if it is going to be created. */
  findRecordId: (referenceId: string) => string | undefined;
  /** The name of a record that the form links to. */
  getRecordName: (recordId: string) => string;
  /** The stored relations and descendants of the edited warlord. */
  storedRelations: Relation[];
  descendantIds: ReadonlySet<string>;
}

/** How the entries of one kind are searched, shown and offered to an editor. */
export interface ReferenceDefinition<Kind extends LinkableKind> {
  getOtherNames: (entry: EntryByKind[Kind]) => { name: string; kana?: string }[];
  /** Texts besides names that a search matches. */
  getKeywords: (entry: EntryByKind[Kind]) => string[];
  getLinkedIds: (entry: EntryByKind[Kind]) => string[];
  summarize: (entry: EntryByKind[Kind]) => SummaryByKind[Kind];
  /** Proposes every field but the name and the reading, which all kinds share. */
  proposeFields: (
    entry: EntryByKind[Kind],
    values: InputByKind[Kind],
    context: FieldContext,
  ) => FieldProposal<InputByKind[Kind]>[];
  proposeLinks: (
    entry: EntryByKind[Kind],
    content: EditorContent<Kind>,
    context: LinkContext,
  ) => LinkProposal<Kind>[];
}
