import { groupBy } from '@/lib/domain/collections';

import {
  decodeDate,
  encodeDate,
  listIds,
  readChildRows,
  replaceChildRows,
  upsertRows,
} from '../statements';
import { SHARED_COLUMNS, SUMMARY_COLUMNS, type RecordRepository } from './recordRepository';

const WARLORD_LINKS = { table: 'eventWarlords', parentColumn: 'eventId' } as const;
const SUMMARY_WARLORD_COUNT = 4;

export const eventRepository: RecordRepository<'event'> = {
  async read(database, ids) {
    const links = await readChildRows(database, WARLORD_LINKS, ids);
    const rows = await database
      .selectFrom('events')
      .innerJoin('records', 'records.id', 'events.id')
      .selectAll('events')
      .select(['name as title', ...SHARED_COLUMNS])
      .where('events.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({
      ...row,
      date: decodeDate(row.date),
      warlordIds: (links.get(row.id) ?? []).map((link) => link.warlordId),
    }));
  },

  async readSummaries(database, ids) {
    const links = await database
      .selectFrom('eventWarlords')
      .innerJoin('records', 'records.id', 'warlordId')
      .select(['eventId', 'name'])
      .where('eventId', 'in', listIds(ids))
      .orderBy('position')
      .execute();
    const warlordNames = groupBy(links, (link) => [link.eventId, link.name]);
    const rows = await database
      .selectFrom('events')
      .innerJoin('records', 'records.id', 'events.id')
      .select([...SUMMARY_COLUMNS, 'date', 'events.kind as eventKind'])
      .where('events.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({
      ...row,
      kind: 'event',
      date: decodeDate(row.date),
      warlordNames: warlordNames.get(row.id)?.slice(0, SUMMARY_WARLORD_COUNT) ?? [],
    }));
  },

  async write(database, events) {
    const rows = events.map(({ id, kind, date, summary, memo }) => ({
      id,
      kind,
      date: encodeDate(date),
      summary,
      memo,
    }));
    const linkRows = events.flatMap(({ id, warlordIds }) =>
      warlordIds.map((warlordId, position) => ({ eventId: id, warlordId, position })),
    );
    await upsertRows(database, 'events', rows);
    await replaceChildRows(database, WARLORD_LINKS, events, linkRows);
  },
};
