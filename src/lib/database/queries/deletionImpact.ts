import { sql } from 'kysely';

import { groupBy } from '@/lib/domain/collections';
import type { RecordKind } from '@/lib/domain/records/recordKind';

import type { Database } from '../driver';

export type ImpactCategory = RecordKind | 'alias' | 'relation' | 'diagram';

export interface DeletionImpact {
  /** The names at the other end of each link that the deletion removes. */
  links: { category: ImpactCategory; names: string[] }[];
  photoCount: number;
}

export async function readDeletionImpact(database: Database, id: string): Promise<DeletionImpact> {
  const { rows } = await sql<{ category: ImpactCategory; name: string }>`
    select 'alias' as category, name from aliases where warlordId = ${id}
    union all
    select 'relation', name from records where id in (
      select toId from relations where fromId = ${id}
      union select fromId from relations where toId = ${id})
    union all
    select kind, name from records where id in (
      select castleId from castleLords where warlordId = ${id}
      union select warlordId from castleLords where castleId = ${id}
      union select battleId from battleParticipants where warlordId = ${id}
      union select warlordId from battleParticipants where battleId = ${id}
      union select id from battles where castleId = ${id}
      union select castleId from battles where id = ${id}
      union select eventId from eventWarlords where warlordId = ${id}
      union select warlordId from eventWarlords where eventId = ${id}
      union select workId from workCharacters where warlordId = ${id}
      union select warlordId from workCharacters where workId = ${id}
      union select entryId from journalLinks where recordId = ${id}
      union select recordId from journalLinks where entryId = ${id})
    union all
    select 'diagram', name from diagrams where rootWarlordId = ${id}
      or id in (select diagramId from diagramNodes where warlordId = ${id})`.execute(database);
  const photos = await database
    .selectFrom('photos')
    .select('fileName')
    .where('entryId', '=', id)
    .execute();
  const namesByCategory = groupBy(rows, (row) => [row.category, row.name]);
  return {
    links: [...namesByCategory].map(([category, names]) => ({ category, names })),
    photoCount: photos.length,
  };
}
