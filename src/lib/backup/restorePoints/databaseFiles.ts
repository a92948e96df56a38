import type { SqlConnection } from '@/lib/services/SqlConnection';
import { DATABASE_DIRECTORY, type StorageServices } from '@/lib/services/StorageServices';

/** SQLite's side files come first: one that outlived its database would corrupt the next. */
export const DATABASE_FILE_SUFFIXES = ['-shm', '-wal', '-journal', ''];

export function getDatabasePath(fileName: string): string {
  return `${DATABASE_DIRECTORY}/${fileName}`;
}

export async function deleteDatabaseFile(
  { documentFiles }: StorageServices,
  fileName: string,
): Promise<void> {
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    await documentFiles.deleteFile(getDatabasePath(fileName + suffix));
  }
}

export async function withConnection<Result>(
  services: StorageServices,
  fileName: string,
  action: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await services.openConnection(fileName);
  return action(connection).finally(() => connection.closeAsync());
}

/** Gives `action` the name of a database that does not exist, and deletes that file afterwards. */
export async function withScratchDatabase(
  services: StorageServices,
  action: (fileName: string) => Promise<void>,
  fileName = 'scratch.db',
): Promise<void> {
  await deleteDatabaseFile(services, fileName);
  try {
    await action(fileName);
  } finally {
    // The outcome of `action` stands; the next call deletes a file that remains.
    await deleteDatabaseFile(services, fileName).catch(() => undefined);
  }
}

export async function checkIntegrity(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ quick_check: string }>('PRAGMA quick_check(1)', []);
  if (row?.quick_check !== 'ok') throw new Error(`quick_check failed: ${row?.quick_check}`);
}
