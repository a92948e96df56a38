import type { RecordLink } from '@/lib/domain/records/recordKind';

import type { Database } from '../driver';
import { deleteDraft } from '../repositories/drafts';

/** Foreign keys cascade to the record's child rows and to every link to it. */
export async function deleteRecord(database: Database, { kind, id }: RecordLink): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('records').where('id', '=', id).execute();
    await deleteDraft(transaction, { kind, recordId: id });
  });
}
