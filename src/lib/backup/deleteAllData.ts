import { sql } from 'kysely';

import type { Database } from '@/lib/database/driver';
import { DATABASE_FILE_NAME } from '@/lib/database/openDatabase';
import { DATABASE_DIRECTORY, type StorageServices } from '@/lib/services/StorageServices';

import { PHOTO_DIRECTORY } from '../photos/photoFiles';
import { getDatabasePath } from './restorePoints/databaseFiles';
import { deleteCachedArchives, runExclusively } from './storage';
import { clearNotebook } from './writeImportPlan';

/** Photo files go last, so that an interruption leaves no row without its file. */
export function deleteAllData(services: StorageServices, database: Database): Promise<void> {
  const { documentFiles } = services;
  return runExclusively(services, async () => {
    await database.transaction().execute(async (transaction) => {
      await clearNotebook(transaction);
      await transaction.deleteFrom('drafts').execute();
    });
    for (const fileName of await documentFiles.listFiles(DATABASE_DIRECTORY)) {
      if (fileName.startsWith(DATABASE_FILE_NAME)) continue;
      await documentFiles.deleteFile(getDatabasePath(fileName));
    }
    await documentFiles.deleteDirectory(PHOTO_DIRECTORY);
    await deleteCachedArchives(services);
    // Deleted text would otherwise remain in free pages and in the write-ahead log.
    await sql`vacuum`.execute(database);
    await sql`pragma wal_checkpoint(truncate)`.execute(database);
  });
}
