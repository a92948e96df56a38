import type { Database } from '@/lib/database/driver';
import { writeNotebook } from '@/lib/database/repositories/notebook';
import { listIds } from '@/lib/database/statements';
import { createNotebook, type NotebookParts } from '@/lib/domain/notebook';
import { RECORD_KINDS } from '@/lib/domain/records/recordKind';

import type { ImportMode, ImportPlan, ListItem, ListName } from './planImport';
import { createBatchRunner, type ReportProgress } from './progress';

/** Each list refers only to those before it. */
const WRITE_ORDER: ListName[] = ['tags', ...RECORD_KINDS, 'relations', 'diagrams'];

/** Deletes everything but drafts; foreign keys cascade to the other tables. */
export async function clearNotebook(transaction: Database): Promise<void> {
  for (const table of ['diagrams', 'records', 'tags'] as const) {
    await transaction.deleteFrom(table).execute();
  }
}

function getChangedIds({ added, updated, removed }: ImportPlan['changes'][ListName]): string[] {
  return [...added, ...updated.map(({ after }) => after), ...removed].map(({ id }) => id);
}

/** Replace writes the whole notebook, and Merge only what changes. Call in a transaction. */
export async function writeImportPlan(
  transaction: Database,
  { notebook, changes }: ImportPlan,
  mode: ImportMode,
  report: ReportProgress,
): Promise<void> {
  const allLists: Record<ListName, ListItem[]> = { ...notebook, ...notebook.records };
  const lists = WRITE_ORDER.map((name) => {
    const changedIds = new Set(getChangedIds(changes[name]));
    const items = allLists[name].filter(({ id }) => mode === 'replace' || changedIds.has(id));
    return { name, items };
  });

  await report('writingRecords');
  if (mode === 'replace') {
    await clearNotebook(transaction);
  } else {
    // A changed relation can take over the unique pair of another.
    const relationIds = listIds(getChangedIds(changes.relations));
    await transaction.deleteFrom('relations').where('id', 'in', relationIds).execute();
  }

  const totalCount = lists.reduce((total, { items }) => total + items.length, 0);
  const runBatches = createBatchRunner(report, 'writingRecords', totalCount);
  for (const { name, items } of lists) {
    await runBatches(items, (batch) =>
      writeNotebook(transaction, createNotebook({ [name]: batch } as NotebookParts)),
    );
  }

  await transaction
    .deleteFrom('drafts')
    .where('recordId', 'is not', null)
    .where('recordId', 'not in', transaction.selectFrom('records').select('id'))
    .execute();
}
