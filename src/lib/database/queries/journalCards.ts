import { sql } from 'kysely';

import { groupBy, indexById } from '@/lib/domain/collections';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { JournalEntrySummary } from '@/lib/domain/records/recordSummary';
import { buildExcerpt, parseSearchQuery } from '@/lib/domain/search';

import type { Database } from '../driver';
import { listIds } from '../statements';
import type { ListSource } from './listSource';
import { createRecordListSource, type RecordListQuery } from './recordList';

const MOSAIC_PHOTO_COUNT = 3;
/** More characters than two lines of a card hold. */
const EXCERPT_LENGTH = 200;

/** What a list shows of an entry. It names thumbnails only, so no list can load a full photo. */
export interface JournalCard extends JournalEntrySummary {
  /** The passage that matches the search, or else the start of the text. */
  excerpt: string;
  photoCount: number;
  thumbnailFileNames: string[];
  links: { kind: RecordKind; name: string }[];
  tagNames: string[];
}

type JournalCardQuery = Pick<
  RecordListQuery<'journalEntry'>,
  'searchText' | 'tagId' | 'journalType' | 'linkedRecordId'
>;

async function readCards(
  database: Database,
  summaries: JournalEntrySummary[],
  searchTerms: string[],
): Promise<JournalCard[]> {
  const ids = listIds(summaries.map(({ id }) => id));
  const bodyColumn = searchTerms.length > 0 ? sql`body` : sql`substr(body, 1, ${EXCERPT_LENGTH})`;
  const entryRows = await database
    .selectFrom('journalEntries')
    .select([
      'id',
      bodyColumn.$castTo<string>().as('body'),
      sql<number>`(select count(*) from photos where entryId = id)`.as('photoCount'),
    ])
    .where('id', 'in', ids)
    .execute();
  const photoRows = await database
    .selectFrom('photos')
    .select(['entryId', 'thumbnailFileName'])
    .where('entryId', 'in', ids)
    .where('position', '<', MOSAIC_PHOTO_COUNT)
    .orderBy('position')
    .execute();
  const linkRows = await database
    .selectFrom('journalLinks')
    .innerJoin('records', 'records.id', 'recordId')
    .select(['entryId', 'kind', 'name'])
    .where('entryId', 'in', ids)
    .orderBy('position')
    .execute();
  const tagRows = await database
    .selectFrom('recordTags')
    .innerJoin('tags', 'tags.id', 'tagId')
    .select(['recordId', 'name'])
    .where('recordId', 'in', ids)
    .orderBy('position')
    .execute();

  const entries = indexById(entryRows);
  const thumbnails = groupBy(photoRows, (row) => [row.entryId, row.thumbnailFileName]);
  const links = groupBy(linkRows, ({ entryId, kind, name }) => [entryId, { kind, name }]);
  const tagNames = groupBy(tagRows, (row) => [row.recordId, row.name]);

  return summaries.map((summary) => {
    const { body = '', photoCount = 0 } = entries.get(summary.id) ?? {};
    const matchExcerpt = searchTerms.length > 0 ? buildExcerpt(body, searchTerms) : null;
    return {
      ...summary,
      excerpt: matchExcerpt ?? body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim(),
      photoCount,
      thumbnailFileNames: thumbnails.get(summary.id) ?? [],
      links: links.get(summary.id) ?? [],
      tagNames: tagNames.get(summary.id) ?? [],
    };
  });
}

/** Lists entries from the newest. Section keys are months, such as 202611. */
export function createJournalCardSource(query: JournalCardQuery): ListSource<JournalCard> {
  const searchTerms = parseSearchQuery(query.searchText ?? '');
  const summarySource = createRecordListSource({
    ...query,
    kind: 'journalEntry',
    order: 'newest',
    isFullText: true,
  });
  return {
    key: ['journalCards', query],
    readSections: summarySource.readSections,
    readRows: async (database, range) =>
      readCards(database, await summarySource.readRows(database, range), searchTerms),
  };
}
