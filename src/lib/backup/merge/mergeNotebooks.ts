import { createNotebook, type Notebook, type RecordsByKind } from '@/lib/domain/notebook';
import type { RecordByKind } from '@/lib/domain/records/recordDefinitions';
import { RECORD_KINDS, type RecordKind } from '@/lib/domain/records/recordKind';
import type { Relation } from '@/lib/domain/relation';

import { BackupError } from '../BackupError';
import { createBatchRunner, type ReportProgress } from '../progress';
import { mergeRelationLists } from './mergeRelationLists';
import { mergeTagLists } from './mergeTagLists';
import { separateChildIds } from './separateChildIds';
import { mergeById } from './unite';
import { uniteDiagrams, uniteRecords } from './uniteRecords';

export interface MergeResult {
  notebook: Notebook;
  /** The imported relations that would close an ancestry cycle. */
  skippedRelations: Relation[];
}

/** The app never reuses an id for another kind, so only an edited backup can fail here. */
function checkRecordKinds(local: RecordsByKind, imported: RecordsByKind): void {
  const localKinds = new Map(
    RECORD_KINDS.flatMap((kind) => local[kind].map(({ id }) => [id, kind])),
  );
  for (const kind of RECORD_KINDS) {
    const conflict = imported[kind].find(({ id }) => (localKinds.get(id) ?? kind) !== kind);
    if (conflict) throw new BackupError('invalidContent', { name: conflict.id });
  }
}

/** Unites two notebooks and deletes nothing. Merging `imported` into the result changes nothing. */
export async function mergeNotebooks(
  local: Notebook,
  imported: Notebook,
  report: ReportProgress,
): Promise<MergeResult> {
  checkRecordKinds(local.records, imported.records);
  const { tags, unifiedIds } = mergeTagLists(local.tags, imported.tags);
  const importedRecords = separateChildIds(local.records, imported.records);

  function mergeRecords<Kind extends RecordKind>(kind: Kind): RecordByKind[Kind][] {
    const retaggedRecords = importedRecords[kind].map((record: RecordByKind[Kind]) => ({
      ...record,
      tagIds: [...new Set(record.tagIds.map((id) => unifiedIds.get(id) ?? id))],
    }));
    return mergeById<RecordByKind[Kind]>(local.records[kind], retaggedRecords, (winner, loser) =>
      uniteRecords(kind, winner, loser),
    );
  }

  const records: Partial<RecordsByKind> = {};
  for (const kind of RECORD_KINDS) {
    await report('comparing');
    Object.assign(records, { [kind]: mergeRecords(kind) });
  }
  const { relations, skippedRelations } = await mergeRelationLists(
    local.relations,
    imported.relations,
    createBatchRunner(report, 'comparing', 0),
  );
  const diagrams = mergeById(local.diagrams, imported.diagrams, uniteDiagrams);
  return { notebook: createNotebook({ ...records, tags, relations, diagrams }), skippedRelations };
}
