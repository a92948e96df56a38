import {
  decodeDate,
  encodeDate,
  listIds,
  readChildRows,
  replaceChildRows,
  upsertRows,
} from '../statements';
import { SHARED_COLUMNS, SUMMARY_COLUMNS, type RecordRepository } from './recordRepository';

const ALIASES = { table: 'aliases', parentColumn: 'warlordId' } as const;

export const warlordRepository: RecordRepository<'warlord'> = {
  async read(database, ids) {
    const aliases = await readChildRows(database, ALIASES, ids);
    const rows = await database
      .selectFrom('warlords')
      .innerJoin('records', 'records.id', 'warlords.id')
      .selectAll('warlords')
      .select(['name', ...SHARED_COLUMNS])
      .where('warlords.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({
      ...row,
      birthDate: decodeDate(row.birthDate),
      deathDate: decodeDate(row.deathDate),
      aliases: aliases.get(row.id) ?? [],
    }));
  },

  async readSummaries(database, ids) {
    const aliases = await readChildRows(database, ALIASES, ids);
    const rows = await database
      .selectFrom('warlords')
      .innerJoin('records', 'records.id', 'warlords.id')
      .select([...SUMMARY_COLUMNS, 'clan', 'birthDate', 'deathDate'])
      .where('warlords.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({
      ...row,
      kind: 'warlord',
      birthDate: decodeDate(row.birthDate),
      deathDate: decodeDate(row.deathDate),
      aliases: aliases.get(row.id) ?? [],
    }));
  },

  async write(database, warlords) {
    const rows = warlords.map(({ id, clan, birthDate, deathDate, summary, memo }) => ({
      id,
      clan,
      birthDate: encodeDate(birthDate),
      deathDate: encodeDate(deathDate),
      summary,
      memo,
    }));
    const aliasRows = warlords.flatMap(({ id, aliases }) =>
      aliases.map((alias, position) => ({ ...alias, warlordId: id, position })),
    );
    await upsertRows(database, 'warlords', rows);
    await replaceChildRows(database, ALIASES, warlords, aliasRows);
  },
};
