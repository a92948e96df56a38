import { sql } from 'kysely';

import type { Database } from '../driver';

/** Returns `warlordId` and the ids of its descendants: those who cannot become its parent. */
export async function readDescendantIds(
  database: Database,
  warlordId: string,
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`with recursive descendants(id) as (
      select ${warlordId}
      union
      select toId from relations join descendants on fromId = descendants.id
      where kind = 'parentChild'
    ) select id from descendants`.execute(database);
  return new Set(rows.map(({ id }) => id));
}
