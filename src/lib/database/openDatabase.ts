import type { SqlConnection } from '@/lib/services/SqlConnection';

import { createDatabase, type Database } from './driver';
import { migrateDatabase, MIGRATIONS, readSchemaVersion } from './migrations/migrateDatabase';

export const DATABASE_FILE_NAME = 'notebook.db';

interface OpenOptions {
  migrations?: readonly string[];
  /** Awaited before an existing database is migrated. If it rejects, no migration runs. */
  beforeUpgrade?: () => Promise<void>;
}

/** Takes ownership of `connection`, and closes it if the migration fails. */
export async function openDatabase(
  connection: SqlConnection,
  { migrations = MIGRATIONS, beforeUpgrade }: OpenOptions = {},
): Promise<Database> {
  try {
    const version = await readSchemaVersion(connection);
    if (version > 0 && version < migrations.length) await beforeUpgrade?.();
    await migrateDatabase(connection, migrations);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}
