import type { RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { SummaryByKind } from '@/lib/domain/records/recordSummary';

import type { Database } from '../driver';

/** The tables of one record kind. Each method runs a fixed number of queries for any `ids`. */
export interface RecordRepository<Kind extends RecordKind> {
  read(database: Database, ids: string[]): Promise<Omit<RecordByKind[Kind], 'tagIds'>[]>;
  readSummaries(database: Database, ids: string[]): Promise<SummaryByKind[Kind][]>;
  /** Writes the kind's own tables. The rows in `records` must exist. */
  write(database: Database, records: RecordByKind[Kind][]): Promise<void>;
}

export const SHARED_COLUMNS = ['kana', 'fetchedFrom', 'createdAt', 'updatedAt'] as const;
export const SUMMARY_COLUMNS = ['records.id', 'records.name', 'records.kana'] as const;
