import { indexById } from '@/lib/domain/collections';
import { isDeepEqual } from '@/lib/domain/isDeepEqual';
import { createNotebook, type Notebook, type NotebookParts } from '@/lib/domain/notebook';
import { RECORD_KINDS } from '@/lib/domain/records/recordKind';

import { mergeNotebooks, type MergeResult } from './merge/mergeNotebooks';
import { createBatchRunner, type ReportProgress } from './progress';

export const IMPORT_MODES = ['merge', 'replace'] as const;
export const LIST_NAMES = [...RECORD_KINDS, 'relations', 'diagrams', 'tags'] as const;

export type ImportMode = (typeof IMPORT_MODES)[number];
export type ListName = (typeof LIST_NAMES)[number];
export type ListItem = Required<NotebookParts>[ListName][number];

export interface ListChanges {
  added: ListItem[];
  updated: { before: ListItem; after: ListItem }[];
  removed: ListItem[];
}

/** The notebook after an import, and how it differs from the present one. */
export interface ImportPlan extends MergeResult {
  changes: Record<ListName, ListChanges>;
}

function getLists({ records, ...lists }: Notebook): Record<ListName, ListItem[]> {
  return { ...records, ...lists };
}

async function compareLists(
  beforeItems: ListItem[],
  afterItems: ListItem[],
  report: ReportProgress,
): Promise<ListChanges> {
  const unmatchedItems = indexById(beforeItems);
  const added: ListChanges['added'] = [];
  const updated: ListChanges['updated'] = [];
  const runBatches = createBatchRunner(report, 'comparing', 0);
  await runBatches(afterItems, (batch) => {
    for (const after of batch) {
      const before = unmatchedItems.get(after.id);
      unmatchedItems.delete(after.id);
      if (!before) added.push(after);
      else if (!isDeepEqual(before, after)) updated.push({ before, after });
    }
  });
  return { added, updated, removed: [...unmatchedItems.values()] };
}

export async function planImport(
  local: Notebook,
  imported: Notebook,
  mode: ImportMode,
  report: ReportProgress,
): Promise<ImportPlan> {
  // Replace is a merge into an empty notebook, so it too admits no cycle and no duplicate.
  const result = await mergeNotebooks(
    mode === 'merge' ? local : createNotebook(),
    imported,
    report,
  );
  const [beforeLists, afterLists] = [getLists(local), getLists(result.notebook)];
  const changes = {} as ImportPlan['changes'];
  for (const name of LIST_NAMES) {
    changes[name] = await compareLists(beforeLists[name], afterLists[name], report);
  }
  return { ...result, changes };
}
