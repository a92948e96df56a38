import type { SqlConnection } from '@/lib/services/SqlConnection';

import { createDatabase, type Database } from './driver';
import { migrateDatabase } from './migrations/migrateDatabase';

export const DATABASE_FILE_NAME = 'notebook.db';

/** Takes ownership of `connection`, and closes it if the migration fails. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}
