import type { Castle } from '@/lib/domain/records/castle';

import type { Database } from '../driver';
import { readRecord, writeRecords } from '../repositories/records';

export type CastleFlags = Partial<
  Pick<Castle, 'isOnWishList' | 'isMarkedVisited' | 'topCastleNumber'>
>;

/** Reads and writes in one transaction, so that two quick taps do not undo each other. */
export async function updateCastleFlags(
  database: Database,
  id: string,
  flags: CastleFlags,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const castle = await readRecord(transaction, { kind: 'castle', id });
    if (!castle) return;
    await writeRecords(transaction, 'castle', [
      { ...castle, ...flags, updatedAt: new Date().toISOString() },
    ]);
  });
}
