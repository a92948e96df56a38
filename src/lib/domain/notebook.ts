import type { Diagram } from './diagram';
import type { RecordByKind } from './records/recordDefinitions';
import { RECORD_KINDS, type RecordKind } from './records/recordKind';
import type { Relation } from './relation';
import type { Tag } from './tag';

export type RecordsByKind = { [Kind in RecordKind]: RecordByKind[Kind][] };

/** A whole notebook, or a part of one such as the records that a form will create. */
export interface Notebook {
  records: RecordsByKind;
  tags: Tag[];
  relations: Relation[];
  diagrams: Diagram[];
}

export type NotebookParts = Partial<Omit<Notebook, 'records'> & RecordsByKind>;

export function createNotebook(parts: NotebookParts = {}): Notebook {
  const { tags = [], relations = [], diagrams = [], ...records } = parts;
  const noRecords = { warlord: [], castle: [], battle: [], event: [], work: [], journalEntry: [] };
  return { records: { ...noRecords, ...records }, tags, relations, diagrams };
}

function mapRecords(getRecords: (kind: RecordKind) => RecordByKind[RecordKind][]): RecordsByKind {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, getRecords(kind)])) as RecordsByKind;
}

export function concatNotebooks(first: Notebook, second: Notebook): Notebook {
  return {
    records: mapRecords((kind) => [...first.records[kind], ...second.records[kind]]),
    tags: [...first.tags, ...second.tags],
    relations: [...first.relations, ...second.relations],
    diagrams: [...first.diagrams, ...second.diagrams],
  };
}

/** Keeps the records and tags whose id is in `ids`, and all relations and diagrams. */
export function filterNotebook(notebook: Notebook, ids: ReadonlySet<string>): Notebook {
  return {
    ...notebook,
    records: mapRecords((kind) => notebook.records[kind].filter(({ id }) => ids.has(id))),
    tags: notebook.tags.filter(({ id }) => ids.has(id)),
  };
}

export function getRecordAndTagIds({ records, tags }: Notebook): string[] {
  return [...Object.values(records).flat(), ...tags].map(({ id }) => id);
}
