import { listIds, readChildRows, replaceChildRows, upsertRows } from '../statements';
import { SHARED_COLUMNS, SUMMARY_COLUMNS, type RecordRepository } from './recordRepository';

const CHARACTERS = { table: 'workCharacters', parentColumn: 'workId' } as const;

export const workRepository: RecordRepository<'work'> = {
  async read(database, ids) {
    const characters = await readChildRows(database, CHARACTERS, ids);
    const rows = await database
      .selectFrom('works')
      .innerJoin('records', 'records.id', 'works.id')
      .selectAll('works')
      .select(['name as title', ...SHARED_COLUMNS])
      .where('works.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({ ...row, characters: characters.get(row.id) ?? [] }));
  },

  async readSummaries(database, ids) {
    const rows = await database
      .selectFrom('works')
      .innerJoin('records', 'records.id', 'works.id')
      .select([...SUMMARY_COLUMNS, 'type', 'creator', 'year', 'rating'])
      .where('works.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({ ...row, kind: 'work' }));
  },

  async write(database, works) {
    const rows = works.map(({ id, type, creator, year, isbn, rating, impressions }) => ({
      id,
      type,
      creator,
      year,
      isbn,
      rating,
      impressions,
    }));
    const characterRows = works.flatMap(({ id, characters }) =>
      characters.map((character, position) => ({ ...character, workId: id, position })),
    );
    await upsertRows(database, 'works', rows);
    await replaceChildRows(database, CHARACTERS, works, characterRows);
  },
};
