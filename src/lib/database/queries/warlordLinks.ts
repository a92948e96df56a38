import { sql } from 'kysely';

import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { SummaryByKind } from '@/lib/domain/records/recordSummary';
import type { WarlordLinks } from '@/lib/domain/warlordLinks';

import type { Database } from '../driver';
import { readSummariesById } from '../repositories/records';
import { readRelationsOf } from '../repositories/relations';

/** Pairs each of `rows` with the summary of the record that its `recordId` names. */
async function joinSummaries<Kind extends RecordKind, Row extends { recordId: string }, Result>(
  database: Database,
  kind: Kind,
  rows: Row[],
  combine: (summary: SummaryByKind[Kind], row: Row) => Result,
): Promise<Result[]> {
  const ids = rows.map((row) => row.recordId);
  const summaries = await readSummariesById(database, kind, ids);
  return rows.flatMap((row) => {
    const summary = summaries.get(row.recordId);
    return summary ? [combine(summary, row)] : [];
  });
}

export async function readWarlordLinks(database: Database, id: string): Promise<WarlordLinks> {
  const lordRows = await database
    .selectFrom('castleLords')
    .select(['id', 'castleId as recordId', 'fromYear', 'toYear'])
    .where('warlordId', '=', id)
    .orderBy(sql`coalesce(fromYear, toYear) nulls last`)
    .execute();
  const participantRows = await database
    .selectFrom('battleParticipants as participant')
    .innerJoin('records', 'records.id', 'participant.battleId')
    .innerJoin('battleSides as side', 'side.id', 'sideId')
    .leftJoin('battleSides as laterSide', 'laterSide.id', 'defectedToSideId')
    .select(['participant.id', 'records.id as recordId', 'role'])
    .select(['side.label as sideLabel', 'laterSide.label as defectedToLabel'])
    .where('warlordId', '=', id)
    .orderBy('dateKey')
    .execute();
  const eventRows = await database
    .selectFrom('eventWarlords')
    .innerJoin('records', 'records.id', 'eventId')
    .select('eventId as recordId')
    .where('warlordId', '=', id)
    .orderBy('dateKey')
    .execute();
  const characterRows = await database
    .selectFrom('workCharacters')
    .innerJoin('works', 'works.id', 'workId')
    .select(['workId as recordId', 'actorName'])
    .where('warlordId', '=', id)
    .orderBy(sql`year nulls last`)
    .execute();
  const relationRows = (await readRelationsOf(database, [id])).map((relation) => ({
    relation,
    recordId: relation.fromId === id ? relation.toId : relation.fromId,
  }));

  return {
    lordships: await joinSummaries(database, 'castle', lordRows, (castle, row) => ({
      ...row,
      castle,
    })),
    participations: await joinSummaries(database, 'battle', participantRows, (battle, row) => ({
      ...row,
      battle,
    })),
    events: await joinSummaries(database, 'event', eventRows, (event) => event),
    appearances: await joinSummaries(database, 'work', characterRows, (work, { actorName }) => ({
      work,
      actorName,
    })),
    relatedWarlords: await joinSummaries(
      database,
      'warlord',
      relationRows,
      (warlord, { relation }) => ({ relation, warlord }),
    ),
  };
}
