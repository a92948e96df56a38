import { sql } from 'kysely';

import type { Castle } from '@/lib/domain/records/castle';

import { listIds, readChildRows, replaceChildRows, upsertRows } from '../statements';
import type { Tables } from '../tables';
import { SHARED_COLUMNS, SUMMARY_COLUMNS, type RecordRepository } from './recordRepository';

const LORDS = { table: 'castleLords', parentColumn: 'castleId' } as const;

type EncodedColumn = 'formerNames' | 'isOnWishList' | 'isMarkedVisited';

/** The number of site visit entries that link to the current row of `castles`. */
export const castleVisitCount = sql<number>`(
  select count(*) from journalLinks
  join journalEntries on journalEntries.id = journalLinks.entryId
  where journalLinks.recordId = castles.id and journalEntries.type = 'siteVisit')`;

function decodeColumns(row: Pick<Tables['castles'], EncodedColumn>): Pick<Castle, EncodedColumn> {
  return {
    formerNames: JSON.parse(row.formerNames) as string[],
    isOnWishList: row.isOnWishList === 1,
    isMarkedVisited: row.isMarkedVisited === 1,
  };
}

export const castleRepository: RecordRepository<'castle'> = {
  async read(database, ids) {
    const lords = await readChildRows(database, LORDS, ids);
    const rows = await database
      .selectFrom('castles')
      .innerJoin('records', 'records.id', 'castles.id')
      .selectAll('castles')
      .select(['name', ...SHARED_COLUMNS])
      .where('castles.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({ ...row, ...decodeColumns(row), lords: lords.get(row.id) ?? [] }));
  },

  async readSummaries(database, ids) {
    const rows = await database
      .selectFrom('castles')
      .innerJoin('records', 'records.id', 'castles.id')
      .select([...SUMMARY_COLUMNS, 'location', 'formerNames', 'topCastleNumber'])
      .select(['isOnWishList', 'isMarkedVisited', castleVisitCount.as('visitCount')])
      .where('castles.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({ ...row, ...decodeColumns(row), kind: 'castle' }));
  },

  async write(database, castles) {
    const rows = castles.map((castle) => ({
      id: castle.id,
      formerNames: JSON.stringify(castle.formerNames),
      location: castle.location,
      lat: castle.lat,
      lng: castle.lng,
      topCastleNumber: castle.topCastleNumber,
      isOnWishList: Number(castle.isOnWishList),
      isMarkedVisited: Number(castle.isMarkedVisited),
      summary: castle.summary,
      memo: castle.memo,
    }));
    const lordRows = castles.flatMap(({ id, lords }) =>
      lords.map((lord, position) => ({ ...lord, castleId: id, position })),
    );
    await upsertRows(database, 'castles', rows);
    await replaceChildRows(database, LORDS, castles, lordRows);
  },
};
