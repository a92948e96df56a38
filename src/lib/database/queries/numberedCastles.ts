import type { CastleSummary } from '@/lib/domain/records/recordSummary';

import type { Database } from '../driver';
import { readSummaries } from '../repositories/records';

/** Returns the notebook's castles that have a number in one of the Top 100 lists. */
export async function readNumberedCastles(database: Database): Promise<CastleSummary[]> {
  const rows = await database
    .selectFrom('castles')
    .select('id')
    .where('topCastleNumber', 'is not', null)
    .execute();
  return readSummaries(
    database,
    rows.map(({ id }) => ({ kind: 'castle', id })),
  );
}
