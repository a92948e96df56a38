import { groupBy } from '@/lib/domain/collections';
import { recordDefinitions } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { RecordSummary } from '@/lib/domain/records/recordSummary';

import type { Database } from '../driver';
import { readRecords } from '../repositories/records';
import type { ListSource } from './listSource';
import { createRecordListSource } from './recordList';

export interface SearchResult {
  record: RecordSummary;
  /** The record's searchable texts besides its name and reading, to take an excerpt from. */
  texts: string[];
}

async function readTexts<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  ids: string[],
): Promise<[id: string, texts: string[]][]> {
  return (await readRecords(database, kind, ids)).map((record) => {
    const { keywords, proseTexts } = recordDefinitions[kind].describe(record);
    return [record.id, [...keywords, ...proseTexts]];
  });
}

/** Searches every text of every record. The section keys are record kinds. */
export function createGlobalSearchSource(searchText: string): ListSource<SearchResult> {
  const source = createRecordListSource({ order: 'kind', searchText, isFullText: true });
  return {
    key: ['globalSearch', searchText],
    readSections: source.readSections,
    readRows: async (database, range) => {
      const records = await source.readRows(database, range);
      const textEntries = [];
      for (const [kind, ids] of groupBy(records, (record) => [record.kind, record.id])) {
        textEntries.push(...(await readTexts(database, kind, ids)));
      }
      const textsById = new Map(textEntries);
      return records.map((record) => ({ record, texts: textsById.get(record.id) ?? [] }));
    },
  };
}
