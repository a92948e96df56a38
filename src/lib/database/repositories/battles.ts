import {
  decodeDate,
  encodeDate,
  listIds,
  readChildRows,
  replaceChildRows,
  upsertRows,
} from '../statements';
import { SHARED_COLUMNS, SUMMARY_COLUMNS, type RecordRepository } from './recordRepository';

const SIDES = { table: 'battleSides', parentColumn: 'battleId' } as const;
const PARTICIPANTS = { table: 'battleParticipants', parentColumn: 'battleId' } as const;

export const battleRepository: RecordRepository<'battle'> = {
  async read(database, ids) {
    const sides = await readChildRows(database, SIDES, ids);
    const participants = await readChildRows(database, PARTICIPANTS, ids);
    const rows = await database
      .selectFrom('battles')
      .innerJoin('records', 'records.id', 'battles.id')
      .selectAll('battles')
      .select(['name', ...SHARED_COLUMNS])
      .where('battles.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({
      ...row,
      date: decodeDate(row.date),
      endDate: decodeDate(row.endDate),
      sides: (sides.get(row.id) ?? []).map((side) => ({
        ...side,
        participants: (participants.get(row.id) ?? []).flatMap(({ sideId, ...participant }) =>
          sideId === side.id ? [participant] : [],
        ),
      })),
    }));
  },

  async readSummaries(database, ids) {
    const sides = await readChildRows(database, SIDES, ids);
    const rows = await database
      .selectFrom('battles')
      .innerJoin('records', 'records.id', 'battles.id')
      .select([...SUMMARY_COLUMNS, 'date', 'endDate', 'place'])
      .where('battles.id', 'in', listIds(ids))
      .execute();
    return rows.map((row) => ({
      ...row,
      kind: 'battle',
      date: decodeDate(row.date),
      endDate: decodeDate(row.endDate),
      sideLabels: (sides.get(row.id) ?? []).map((side) => side.label),
    }));
  },

  async write(database, battles) {
    const rows = battles.map(({ id, date, endDate, place, castleId, outcome, summary, memo }) => ({
      id,
      date: encodeDate(date),
      endDate: encodeDate(endDate),
      place,
      castleId,
      outcome,
      summary,
      memo,
    }));
    const sideRows = battles.flatMap(({ id: battleId, sides }) =>
      sides.map(({ id, label }, position) => ({ id, battleId, label, position })),
    );
    const participantRows = battles.flatMap(({ id: battleId, sides }) =>
      sides.flatMap(({ id: sideId, participants }) =>
        participants.map((participant, position) => ({
          ...participant,
          battleId,
          sideId,
          position,
        })),
      ),
    );
    await upsertRows(database, 'battles', rows);
    await replaceChildRows(database, SIDES, battles, sideRows);
    await replaceChildRows(database, PARTICIPANTS, battles, participantRows);
  },
};
