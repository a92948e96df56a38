import { groupBy } from '@/lib/domain/collections';
import type { LinkableKind } from '@/lib/domain/records/recordKind';

import {
  decodeDate,
  encodeDate,
  listIds,
  readChildRows,
  replaceChildRows,
  upsertRows,
} from '../statements';
import { SUMMARY_COLUMNS, type RecordRepository } from './recordRepository';

const PHOTOS = { table: 'photos', parentColumn: 'entryId' } as const;
const LINKS = { table: 'journalLinks', parentColumn: 'entryId' } as const;

export const journalEntryRepository: RecordRepository<'journalEntry'> = {
  async read(database, ids) {
    const photos = await readChildRows(database, PHOTOS, ids);
    const linkRows = await database
      .selectFrom('journalLinks')
      .innerJoin('records', 'records.id', 'recordId')
      .select(['entryId', 'id', 'kind'])
      .where('entryId', 'in', listIds(ids))
      .orderBy('position')
      .$narrowType<{ kind: LinkableKind }>()
      .execute();
    const links = groupBy(linkRows, ({ entryId, kind, id }) => [entryId, { kind, id }]);
    const rows = await database
      .selectFrom('journalEntries')
      .innerJoin('records', 'records.id', 'journalEntries.id')
      .selectAll('journalEntries')
      .select(['name as title', 'createdAt', 'updatedAt'])
      .where('journalEntries.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({
      ...row,
      histDate: decodeDate(row.histDate),
      photos: photos.get(row.id) ?? [],
      links: links.get(row.id) ?? [],
    }));
  },

  async readSummaries(database, ids) {
    const rows = await database
      .selectFrom('journalEntries')
      .innerJoin('records', 'records.id', 'journalEntries.id')
      .select([...SUMMARY_COLUMNS, 'type', 'visitDate', 'histDate'])
      .where('journalEntries.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({
      ...row,
      kind: 'journalEntry',
      histDate: decodeDate(row.histDate),
    }));
  },

  async write(database, entries) {
    const rows = entries.map(({ id, type, visitDate, histDate, body }) => ({
      id,
      type,
      visitDate,
      histDate: encodeDate(histDate),
      body,
    }));
    const photoRows = entries.flatMap(({ id, photos }) =>
      photos.map((photo, position) => ({ ...photo, entryId: id, position })),
    );
    const linkRows = entries.flatMap(({ id, links }) =>
      links.map((link, position) => ({ entryId: id, recordId: link.id, position })),
    );
    await upsertRows(database, 'journalEntries', rows);
    await replaceChildRows(database, PHOTOS, entries, photoRows);
    await replaceChildRows(database, LINKS, entries, linkRows);
  },
};
