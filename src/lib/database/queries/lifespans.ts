import { sql, type SelectQueryBuilder } from 'kysely';

import type { WarlordSummary } from '@/lib/domain/records/recordSummary';

import type { Database } from '../driver';
import { readSummaries } from '../repositories/records';
import type { Tables } from '../tables';
import type { ListSource } from './listSource';

export interface LifespanQuery {
  tagId: string | null;
  /** Keeps this warlord, and those who have a relation with them. */
  warlordId: string | null;
}

export interface YearRange {
  firstYear: number;
  lastYear: number;
}

type ItemSelection = SelectQueryBuilder<Tables, 'timelineItems', object>;

function selectBirthsAndDeaths(
  database: Database,
  { tagId, warlordId }: LifespanQuery,
): ItemSelection {
  const taggedIds = sql<string>`(select recordId from recordTags where tagId = ${tagId})`;
  const relatedIds = sql<string>`(select ${warlordId}
    union select toId from relations where fromId = ${warlordId}
    union select fromId from relations where toId = ${warlordId})`;
  return database
    .selectFrom('timelineItems')
    .where('kind', 'in', ['birth', 'death'])
    .$if(tagId !== null, (builder) => builder.where('recordId', 'in', taggedIds))
    .$if(warlordId !== null, (builder) => builder.where('recordId', 'in', relatedIds));
}

/** One item for each warlord: the birth, or the death if the birth is unknown. */
function selectFirstItems(database: Database, query: LifespanQuery): ItemSelection {
  return selectBirthsAndDeaths(database, query).where(sql<boolean>`(kind = 'birth' or not exists (
    select 1 from timelineItems as birth
    where birth.recordId = timelineItems.recordId and birth.kind = 'birth'))`);
}

/** Returns the earliest and the latest year of the matching lives; zeros if there is none. */
export function readLifespanRange(database: Database, query: LifespanQuery): Promise<YearRange> {
  return selectBirthsAndDeaths(database, query)
    .select(sql<number>`coalesce(min(year), 0)`.as('firstYear'))
    .select(sql<number>`coalesce(max(year), 0)`.as('lastYear'))
    .executeTakeFirstOrThrow();
}

/** Warlords who have a birth or a death date, from the earliest, in a single section. */
export function createLifespanSource(query: LifespanQuery): ListSource<WarlordSummary> {
  return {
    key: ['lifespans', query],
    readSections: async (database) => {
      const { rowCount } = await selectFirstItems(database, query)
        .select(sql<number>`count(*)`.as('rowCount'))
        .executeTakeFirstOrThrow();
      return rowCount > 0 ? [{ key: 'all', rowCount }] : [];
    },
    readRows: async (database, { offset, limit }) => {
      const rows = await selectFirstItems(database, query)
        .select('recordId')
        .orderBy(sql`year, sortKey, readingKey, recordId`)
        .limit(limit)
        .offset(offset)
        .execute();
      return readSummaries(
        database,
        rows.map(({ recordId }) => ({ kind: 'warlord', id: recordId })),
      );
    },
  };
}
