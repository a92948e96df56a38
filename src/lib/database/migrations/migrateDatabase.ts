import type { SqlConnection } from '@/lib/services/SqlConnection';

import { rollBackTransaction } from '../driver';
import { createNotebookTables } from './createNotebookTables';

/** The script at index N takes a database from `user_version` N to N + 1. Append only. */
export const MIGRATIONS: readonly string[] = [createNotebookTables];

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database user_version ${version} is above the supported version ${supportedVersion}`);
  }
}

export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

async function applyMigration(
  connection: SqlConnection,
  script: string,
  version: number,
): Promise<void> {
  await connection.execAsync('BEGIN');
  try {
    await connection.execAsync(script);
    const violations = await connection.getAllAsync('PRAGMA foreign_key_check', []);
    if (violations.length > 0) {
      throw new Error(`Migration to version ${version} violates ${violations.length} foreign keys`);
    }
    await connection.execAsync(`PRAGMA user_version = ${version}; COMMIT`);
  } catch (error) {
    await rollBackTransaction(connection);
    throw error;
  }
}

/** Configures the connection and brings it to the latest version. A newer one is not written. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const version = await readSchemaVersion(connection);
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);

  // With foreign keys on, a migration that rebuilds a table would delete its child rows.
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = OFF',
  );
  for (const [index, script] of migrations.entries()) {
    if (index >= version) await applyMigration(connection, script, index + 1);
  }
  // A search scans all keys. The default cache of 2 MB would read them from the file every time.
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000');
}
