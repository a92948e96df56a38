import type { Database } from '@/lib/database/driver';
import { isDiskFullError } from '@/lib/database/isDiskFullError';
import {
  migrateDatabase,
  MIGRATIONS,
  NewerDatabaseError,
  readSchemaVersion,
} from '@/lib/database/migrations/migrateDatabase';
import { DATABASE_FILE_NAME } from '@/lib/database/openDatabase';
import type { StorageServices } from '@/lib/services/StorageServices';

import { BackupError } from '../BackupError';
import { runExclusively } from '../storage';
import { replaceDamagedDatabase } from './damagedDatabases';
import { checkIntegrity, withConnection, withScratchDatabase } from './databaseFiles';
import { createRestorePoint, type RestorePoint } from './restorePoints';

async function createMigratedCopy(
  services: StorageServices,
  { fileName }: RestorePoint,
  copyFileName: string,
  migrations: readonly string[],
): Promise<void> {
  try {
    await services.copyDatabase(fileName, copyFileName);
    await withConnection(services, copyFileName, async (connection) => {
      await checkIntegrity(connection);
      // SQLite takes a missing or emptied file for a new database.
      if ((await readSchemaVersion(connection)) === 0) throw new Error(`${fileName} has no schema`);
      await migrateDatabase(connection, migrations);
    });
  } catch (cause) {
    if (isDiskFullError(cause)) throw cause;
    const code = cause instanceof NewerDatabaseError ? 'newerVersion' : 'damagedRestorePoint';
    throw new BackupError(code, { name: fileName }, { cause });
  }
}

/**
 * Migrates a copy of `point`, and swaps it in within one transaction. `database` is null if the
 * notebook cannot be opened; its file is then kept in place of a new restore point.
 */
export function restoreNotebook(
  services: StorageServices,
  database: Database | null,
  point: RestorePoint,
  migrations = MIGRATIONS,
): Promise<void> {
  return runExclusively(services, () =>
    withScratchDatabase(services, async (copyFileName) => {
      await createMigratedCopy(services, point, copyFileName, migrations);
      if (!database) return replaceDamagedDatabase(services, copyFileName);
      // Holding the app's connection keeps its writes out until the swap has ended.
      await database.connection().execute(async () => {
        await createRestorePoint(services, 'restore', { sparedFileName: point.fileName });
        await services.copyDatabase(copyFileName, DATABASE_FILE_NAME);
      });
    }),
  );
}
