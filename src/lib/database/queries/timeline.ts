import { sql, type SelectQueryBuilder } from 'kysely';

import { indexById } from '@/lib/domain/collections';
import type { TimelineItem, TimelineKind } from '@/lib/domain/timeline';

import type { Database } from '../driver';
import { readSummaries } from '../repositories/records';
import type { Tables } from '../tables';
import type { ListSource } from './listSource';

export interface TimelineQuery {
  /** All kinds if empty. */
  kinds: TimelineKind[];
  tagId: string | null;
  /** Keeps this warlord's birth and death, and the records that link to them. */
  warlordId: string | null;
}

function selectItems(
  database: Database,
  { kinds, tagId, warlordId }: TimelineQuery,
): SelectQueryBuilder<Tables, 'timelineItems', object> {
  const taggedIds = sql<string>`(select recordId from recordTags where tagId = ${tagId})`;
  const linkedIds = sql<string>`(select ${warlordId}
    union select battleId from battleParticipants where warlordId = ${warlordId}
    union select eventId from eventWarlords where warlordId = ${warlordId}
    union select entryId from journalLinks where recordId = ${warlordId})`;
  return database
    .selectFrom('timelineItems')
    .$if(kinds.length > 0, (builder) => builder.where('kind', 'in', kinds))
    .$if(tagId !== null, (builder) => builder.where('recordId', 'in', taggedIds))
    .$if(warlordId !== null, (builder) => builder.where('recordId', 'in', linkedIds));
}

/** The section keys are years. */
export function createTimelineSource(query: TimelineQuery): ListSource<TimelineItem> {
  return {
    key: ['timeline', query],
    readSections: (database) =>
      selectItems(database, query)
        .select([sql<string>`cast(year as text)`.as('key'), sql<number>`count(*)`.as('rowCount')])
        .groupBy('year')
        .orderBy('year')
        .execute(),
    readRows: async (database, { offset, limit }) => {
      const rows = await selectItems(database, query)
        .select(['recordId', 'kind'])
        .orderBy(sql`year, sortKey, readingKey, recordId`)
        .limit(limit)
        .offset(offset)
        .execute();
      const links = rows.map(({ recordId, kind }) => ({
        id: recordId,
        kind: kind === 'birth' || kind === 'death' ? ('warlord' as const) : kind,
      }));
      const summaries = indexById(await readSummaries(database, links));
      return rows.flatMap(({ recordId, kind }) => {
        const record = summaries.get(recordId);
        return record ? [{ kind, record }] : [];
      });
    },
  };
}

export async function hasTimelineItems(database: Database): Promise<boolean> {
  const rows = await database.selectFrom('timelineItems').select('year').limit(1).execute();
  return rows.length > 0;
}
