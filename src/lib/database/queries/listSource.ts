import type { Database } from '../driver';

export interface ListSection {
  key: string;
  rowCount: number;
}

export interface RowRange {
  offset: number;
  limit: number;
}

/**
 * A list that is read a page at a time. The sections give its length and its headers, so a screen
 * can jump anywhere in it without loading the rows in between.
 */
export interface ListSource<Row> {
  /** Identifies the list and all its parameters in the query cache. */
  key: readonly unknown[];
  readSections(database: Database): Promise<ListSection[]>;
  readRows(database: Database, range: RowRange): Promise<Row[]>;
}
