import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { JournalEntryType } from '@/lib/domain/records/journalEntry';
import { RECORD_KINDS, type RecordKind } from '@/lib/domain/records/recordKind';
import type { SummaryByKind } from '@/lib/domain/records/recordSummary';
import { parseSearchQuery } from '@/lib/domain/search';

import type { Database } from '../driver';
import { castleVisitCount } from '../repositories/castles';
import { readSummaries, UNDATED_KEY } from '../repositories/records';
import type { Tables } from '../tables';
import type { ListSource } from './listSource';

export const CASTLE_FILTERS = ['visited', 'notVisited', 'wishList'] as const;

export type CastleFilter = (typeof CASTLE_FILTERS)[number];

/**
 * Each order has its own section keys:
 * - `reading`: the index label (あ, か, A, #)
 * - `date`: the decade (1530), or UNDATED_SECTION_KEY
 * - `newest`: the month of the visit date (202611)
 * - `kind`: the record kind; kinds with a name match come first, as do those matches within a kind
 */
export type RecordOrder = 'reading' | 'date' | 'newest' | 'kind';

export interface RecordListQuery<Kind extends RecordKind> {
  /** All kinds if omitted. */
  kind?: Kind;
  order: RecordOrder;
  searchText?: string;
  /** Whether `searchText` also matches summaries, memos, impressions and journal text. */
  isFullText?: boolean;
  tagId?: string | null;
  journalType?: JournalEntryType | null;
  castleFilter?: CastleFilter | null;
  /** Keeps the journal entries that link to this record. */
  linkedRecordId?: string;
}

interface Ordering {
  sectionKey: RawBuilder<unknown>;
  sections: RawBuilder<unknown>;
  rows: RawBuilder<unknown>;
}

export const UNDATED_SECTION_KEY = String(Math.floor(UNDATED_KEY / 100_000) * 10);

const kindRank = sql`case kind ${sql.join(
  RECORD_KINDS.map((kind, index) => sql`when ${sql.lit(kind)} then ${sql.lit(index)}`),
  sql` `,
)} end`;

const isCastleVisited = sql`(isMarkedVisited or ${castleVisitCount} > 0)`;

const CASTLE_CONDITIONS: Record<CastleFilter, RawBuilder<unknown>> = {
  visited: isCastleVisited,
  notVisited: sql`not ${isCastleVisited}`,
  wishList: sql`isOnWishList`,
};

function matchTerms(terms: string[], isFullText: boolean): RawBuilder<SqlBool> {
  const conditions = terms.map((term) =>
    isFullText
      ? sql`(instr(searchKey, ${term}) or instr(textKey, ${term}))`
      : sql`instr(searchKey, ${term})`,
  );
  return sql<SqlBool>`(${sql.join([sql`1`, ...conditions], sql` and `)})`;
}

function getOrdering(order: RecordOrder, terms: string[]): Ordering {
  switch (order) {
    case 'reading':
      return { sectionKey: sql`indexLabel`, sections: sql`min(sortKey)`, rows: sql`sortKey, id` };
    case 'date':
      return {
        sectionKey: sql`dateKey / 100000 * 10`,
        sections: sql`min(dateKey)`,
        rows: sql`dateKey, sortKey, id`,
      };
    case 'newest':
      return {
        sectionKey: sql`dateKey / 100`,
        sections: sql`min(dateKey) desc`,
        rows: sql`dateKey desc, createdAt desc, id`,
      };
    case 'kind': {
      const isNameMatch = matchTerms(terms, false);
      const hasNameMatch = sql`exists (select 1 from records where kind = kinds.value and ${isNameMatch})`;
      const matchedKinds = sql`(select value from json_each(${JSON.stringify(RECORD_KINDS)}) as kinds where ${hasNameMatch})`;
      return {
        // The unary plus makes SQLite scan the table, and not fetch each row through an index.
        sectionKey: sql`+kind`,
        sections: sql`min(not ${isNameMatch}), ${kindRank}`,
        rows: sql`kind not in ${matchedKinds}, ${kindRank}, not ${isNameMatch}, sortKey, id`,
      };
    }
  }
}

function selectRecords(
  database: Database,
  query: RecordListQuery<RecordKind>,
  terms: string[],
): SelectQueryBuilder<Tables, 'records', object> {
  const { kind, tagId, journalType, castleFilter, linkedRecordId, isFullText = false } = query;
  const conditions = [
    kind && sql`kind = ${kind}`,
    matchTerms(terms, isFullText),
    tagId && sql`id in (select recordId from recordTags where tagId = ${tagId})`,
    journalType && sql`id in (select id from journalEntries where type = ${journalType})`,
    castleFilter && sql`id in (select id from castles where ${CASTLE_CONDITIONS[castleFilter]})`,
    linkedRecordId &&
      sql`id in (select entryId from journalLinks where recordId = ${linkedRecordId})`,
  ];
  return database
    .selectFrom('records')
    .where(sql<SqlBool>`${sql.join(conditions.filter(Boolean), sql` and `)}`);
}

export function createRecordListSource<Kind extends RecordKind = RecordKind>(
  query: RecordListQuery<Kind>,
): ListSource<SummaryByKind[Kind]> {
  const terms = parseSearchQuery(query.searchText ?? '');
  const ordering = getOrdering(query.order, terms);
  return {
    key: ['records', query],
    readSections: (database) =>
      selectRecords(database, query, terms)
        .select(sql<string>`cast(${ordering.sectionKey} as text)`.as('key'))
        .select(sql<number>`count(*)`.as('rowCount'))
        .groupBy(ordering.sectionKey)
        .orderBy(ordering.sections)
        .execute(),
    readRows: async (database, { offset, limit }) => {
      const links = await selectRecords(database, query, terms)
        .select(['id', 'kind'])
        .orderBy(ordering.rows)
        .limit(limit)
        .offset(offset)
        .$castTo<{ id: string; kind: Kind }>()
        .execute();
      return readSummaries(database, links);
    },
  };
}
