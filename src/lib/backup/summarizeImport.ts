import type { Notebook } from '@/lib/domain/notebook';
import { RECORD_KINDS } from '@/lib/domain/records/recordKind';

import { listPhotos } from './photoFileNames';
import { LIST_NAMES, type ImportPlan, type ListItem, type ListName } from './planImport';

const METADATA_FIELDS = ['createdAt', 'updatedAt', 'fetchedFrom', 'castleId'];

export interface ChangeCounts {
  category: ListName | 'photos';
  addedCount: number;
  updatedCount: number;
  removedCount: number;
}

export interface ImportSummary {
  /** Only the categories in which something changes. */
  counts: ChangeCounts[];
  /** The present names of the records whose own text the backup overwrites. */
  rewrittenNames: string[];
  /** The parent-child relations that are skipped because they would close a cycle. */
  skippedEdges: { parentName: string; childName: string }[];
}

function getName(item: ListItem): string {
  if ('title' in item) return item.title;
  return 'name' in item ? item.name : item.label;
}

function hasTextChanged(before: ListItem, after: ListItem): boolean {
  return Object.entries(before).some(
    ([field, value]) =>
      typeof value === 'string' &&
      !METADATA_FIELDS.includes(field) &&
      value !== after[field as keyof ListItem],
  );
}

function countPhotos(
  local: Notebook,
  result: Notebook,
  absentFileNames: ReadonlySet<string>,
): ChangeCounts {
  const [beforeNames, afterNames] = [local, result].map(
    (notebook) => new Set(listPhotos(notebook).map((photo) => photo.fileName)),
  ) as [Set<string>, Set<string>];
  const keptNames = [...afterNames].filter((name) => beforeNames.has(name));
  return {
    category: 'photos',
    addedCount: afterNames.size - keptNames.length,
    updatedCount: keptNames.filter((name) => absentFileNames.has(name)).length,
    removedCount: beforeNames.size - keptNames.length,
  };
}

/** `absentFileNames` are the photo files that the backup has and the phone does not. */
export function summarizeImport(
  local: Notebook,
  { notebook, changes, skippedRelations }: ImportPlan,
  absentFileNames: ReadonlySet<string>,
): ImportSummary {
  const listCounts = LIST_NAMES.map((category) => ({
    category,
    addedCount: changes[category].added.length,
    updatedCount: changes[category].updated.length,
    removedCount: changes[category].removed.length,
  }));
  const warlordNames = new Map(notebook.records.warlord.map(({ id, name }) => [id, name]));
  return {
    counts: [...listCounts, countPhotos(local, notebook, absentFileNames)].filter(
      (counts) => counts.addedCount + counts.updatedCount + counts.removedCount > 0,
    ),
    rewrittenNames: RECORD_KINDS.flatMap((kind) => changes[kind].updated)
      .filter(({ before, after }) => hasTextChanged(before, after))
      .map(({ before }) => getName(before)),
    skippedEdges: skippedRelations.map(({ fromId, toId }) => ({
      parentName: warlordNames.get(fromId) ?? fromId,
      childName: warlordNames.get(toId) ?? toId,
    })),
  };
}
