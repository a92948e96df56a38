import { groupBy, indexById } from '@/lib/domain/collections';
import { recordDefinitions, type RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind, RecordLink } from '@/lib/domain/records/recordKind';
import type { RecordSummary, SummaryByKind } from '@/lib/domain/records/recordSummary';
import { buildSearchKey, buildTextSearchKey, getNameKey } from '@/lib/domain/search';
import { buildSortKey, getIndexLabel } from '@/lib/domain/sortKey';
import { getTimelineSortKey, TIMELINE_KINDS } from '@/lib/domain/timeline';

import type { Database } from '../driver';
import { readChildRows, replaceChildRows, upsertRows } from '../statements';
import type { Tables } from '../tables';
import { battleRepository } from './battles';
import { castleRepository } from './castles';
import { eventRepository } from './events';
import { journalEntryRepository } from './journalEntries';
import type { RecordRepository } from './recordRepository';
import { warlordRepository } from './warlords';
import { workRepository } from './works';

/** The `dateKey` of a record without a date, which sorts after every dated one. */
export const UNDATED_KEY = 99_999_999;

const TAG_LINKS = { table: 'recordTags', parentColumn: 'recordId' } as const;
const TIMELINE_ITEMS = { table: 'timelineItems', parentColumn: 'recordId' } as const;

const repositories: { [Kind in RecordKind]: RecordRepository<Kind> } = {
  warlord: warlordRepository,
  castle: castleRepository,
  battle: battleRepository,
  event: eventRepository,
  work: workRepository,
  journalEntry: journalEntryRepository,
};

export async function hasRecords(database: Database, kind: RecordKind): Promise<boolean> {
  const rows = await database
    .selectFrom('records')
    .select('id')
    .where('kind', '=', kind)
    .limit(1)
    .execute();
  return rows.length > 0;
}

export async function readRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  ids: string[],
): Promise<RecordByKind[Kind][]> {
  const records = await repositories[kind].read(database, ids);
  const tagLinks = await readChildRows(database, TAG_LINKS, ids);
  return (records as RecordByKind[Kind][]).map((record) => ({
    ...record,
    tagIds: (tagLinks.get(record.id) ?? []).map((link) => link.tagId),
  }));
}

export async function readRecord<Kind extends RecordKind>(
  database: Database,
  { kind, id }: RecordLink<Kind>,
): Promise<RecordByKind[Kind] | null> {
  const [record] = await readRecords(database, kind, [id]);
  return record ?? null;
}

/** Returns summaries in the order of `links`, without those of records that do not exist. */
export async function readSummaries<Kind extends RecordKind>(
  database: Database,
  links: RecordLink<Kind>[],
): Promise<SummaryByKind[Kind][]> {
  const summaries: RecordSummary[][] = [];
  for (const [kind, ids] of groupBy(links, (link) => [link.kind, link.id])) {
    summaries.push(await repositories[kind].readSummaries(database, ids));
  }
  const summaryById = indexById(summaries.flat());
  return links.flatMap(({ id }) => summaryById.get(id) ?? []) as SummaryByKind[Kind][];
}

export async function readSummariesById<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  ids: string[],
): Promise<Map<string, SummaryByKind[Kind]>> {
  return indexById(ids.length === 0 ? [] : await repositories[kind].readSummaries(database, ids));
}

/** Creates or updates `records` with their child rows and derived keys. Call in a transaction. */
export async function writeRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  records: RecordByKind[Kind][],
): Promise<void> {
  if (records.length === 0) return;
  const recordRows: Tables['records'][] = [];
  const timelineRows: Tables['timelineItems'][] = [];
  for (const record of records) {
    const { name, kana, ...description } = recordDefinitions[kind].describe(record);
    const sortKey = buildSortKey(name, kana);
    recordRows.push({
      id: record.id,
      kind,
      name,
      kana,
      fetchedFrom: description.fetchedFrom,
      createdAt: record.createdAt,
      updatedAt: record.updatedAt,
      nameKey: getNameKey(name),
      sortKey,
      indexLabel: getIndexLabel(name, kana),
      dateKey: description.dateKey ?? UNDATED_KEY,
      searchKey: buildSearchKey([name, kana, ...description.keywords]),
      textKey: buildTextSearchKey(description.proseTexts),
    });
    for (const timelineKind of TIMELINE_KINDS) {
      const date = description.timelineDates[timelineKind];
      if (!date) continue;
      timelineRows.push({
        recordId: record.id,
        kind: timelineKind,
        sortKey: getTimelineSortKey(timelineKind, date),
        year: date.year,
        readingKey: sortKey,
      });
    }
  }
  const tagRows = records.flatMap(({ id, tagIds }) =>
    tagIds.map((tagId, position) => ({ recordId: id, tagId, position })),
  );

  await upsertRows(database, 'records', recordRows);
  await repositories[kind].write(database, records);
  await replaceChildRows(database, TAG_LINKS, records, tagRows);
  await replaceChildRows(database, TIMELINE_ITEMS, records, timelineRows);
}
