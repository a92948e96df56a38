import type { RecordSummary } from '@/lib/domain/records/recordSummary';

import type { Database } from '../driver';
import { readSummaries } from '../repositories/records';
import { listIds } from '../statements';

export type LinkCandidate = RecordSummary & { fetchedFrom: string | null };

interface CandidateFilter {
  ids: string[];
  /** Values of `fetchedFrom`. */
  referenceIds: string[];
  /** Results of `getNameKey`. */
  nameKeys: string[];
}

/** Returns the records that match any part of the filter, the oldest first. */
export async function readLinkCandidates(
  database: Database,
  { ids, referenceIds, nameKeys }: CandidateFilter,
): Promise<LinkCandidate[]> {
  const rows = await database
    .selectFrom('records')
    .select(['id', 'kind', 'fetchedFrom'])
    .where((builder) =>
      builder.or([
        builder('id', 'in', listIds(ids)),
        builder('fetchedFrom', 'in', listIds(referenceIds)),
        builder('nameKey', 'in', listIds(nameKeys)),
      ]),
    )
    .orderBy('createdAt')
    .execute();
  const sourceById = new Map(rows.map(({ id, fetchedFrom }) => [id, fetchedFrom]));
  return (await readSummaries(database, rows)).map((summary) => ({
    ...summary,
    fetchedFrom: sourceById.get(summary.id) ?? null,
  }));
}
