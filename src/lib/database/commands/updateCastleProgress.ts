import type { Castle } from '@/lib/domain/records/castle';

import type { Database } from '../driver';
import { readRecord, writeRecords } from '../repositories/records';

export type CastleProgressFields = Partial<
  Pick<Castle, 'isOnWishList' | 'isMarkedVisited' | 'topCastleNumber'>
>;

/** Reads and writes in one transaction, so that two quick taps do not undo each other. */
export async function updateCastleProgress(
  database: Database,
  id: string,
  fields: CastleProgressFields,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const castle = await readRecord(transaction, { kind: 'castle', id });
    if (!castle) return;
    await writeRecords(transaction, 'castle', [
      { ...castle, ...fields, updatedAt: new Date().toISOString() },
    ]);
  });
}
