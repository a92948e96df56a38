import type { Castle } from '@/lib/domain/records/castle';
import type { BattleSummary, WarlordSummary } from '@/lib/domain/records/recordSummary';

import type { Database } from '../driver';
import { readSummaries, readSummariesById } from '../repositories/records';

export interface CastleLinks {
  warlords: Map<string, WarlordSummary>;
  /** In date order. */
  battles: BattleSummary[];
  visitCount: number;
}

export async function readCastleLinks(
  database: Database,
  { id, lords }: Castle,
): Promise<CastleLinks> {
  const battleLinks = await database
    .selectFrom('battles')
    .innerJoin('records', 'records.id', 'battles.id')
    .select(['records.id', 'kind'])
    .where('castleId', '=', id)
    .orderBy('dateKey')
    .$narrowType<{ kind: 'battle' }>()
    .execute();
  const [summary] = await readSummaries(database, [{ kind: 'castle', id }]);
  return {
    warlords: await readSummariesById(
      database,
      'warlord',
      lords.map((lord) => lord.warlordId),
    ),
    battles: await readSummaries(database, battleLinks),
    visitCount: summary?.visitCount ?? 0,
  };
}
