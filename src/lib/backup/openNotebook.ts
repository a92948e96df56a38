import type { Database } from '@/lib/database/driver';
import { MIGRATIONS } from '@/lib/database/migrations/migrateDatabase';
import { observeConnection } from '@/lib/database/observeConnection';
import { DATABASE_FILE_NAME, openDatabase } from '@/lib/database/openDatabase';

import { PHOTO_DIRECTORY } from '../photos/photoFiles';
import { cleanUpPhotos, selectUnusedFiles } from './cleanUpPhotos';
import { createDailyScheduler, type SchedulerServices } from './restorePoints/createDailyScheduler';
import { createRestorePoint } from './restorePoints/restorePoints';
import { deleteCachedArchives, runExclusively } from './storage';

export interface NotebookSession {
  database: Database;
  /** Saves the daily restore point, if there are changes. Never rejects. */
  savePendingChanges(): Promise<void>;
  /** The work of a launch that can wait until the first screen is shown. Never rejects. */
  runMaintenance(): Promise<void>;
  stopTimers(): void;
  /** Waits for running work. Queries fail afterwards. */
  close(): Promise<void>;
}

interface OpenOptions {
  /** Called when a later query finds the file damaged. */
  onCorruption?: (error: unknown) => void;
  migrations?: readonly string[];
}

/** Opens and migrates the notebook. A failure changes nothing. */
export async function openNotebook(
  services: SchedulerServices,
  { onCorruption, migrations = MIGRATIONS }: OpenOptions = {},
): Promise<NotebookSession> {
  const connection = observeConnection(await services.openConnection(DATABASE_FILE_NAME), {
    onWrite: () => scheduler.noteChange(),
    onCorruption,
  });
  const database = await openDatabase(connection, {
    migrations,
    beforeUpgrade: () => createRestorePoint(services, 'migration'),
  });
  const scheduler = createDailyScheduler(services, database);

  // Failed housekeeping is repeated at the next launch, and must not keep the notebook closed.
  await deleteCachedArchives(services).catch(() => undefined);
  const unusedPhotoNames = await services.documentFiles
    .listFiles(PHOTO_DIRECTORY)
    .then((fileNames) => selectUnusedFiles(database, fileNames))
    .catch(() => []);

  return {
    database,
    savePendingChanges: scheduler.savePendingChanges,
    async runMaintenance() {
      await scheduler.savePendingChanges();
      await cleanUpPhotos(services, database, unusedPhotoNames).catch(() => undefined);
    },
    stopTimers: scheduler.stop,
    close() {
      scheduler.stop();
      // Kysely closes only a connection that it has used, and waits for no transaction.
      return runExclusively(services, () =>
        database.connection().execute(() => connection.closeAsync()),
      );
    },
  };
}
