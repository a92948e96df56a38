import { join } from 'node:path';

import type { Database } from '@/lib/database/driver';
import { DATABASE_FILE_NAME, openDatabase } from '@/lib/database/openDatabase';
import { writeNotebook } from '@/lib/database/repositories/notebook';
import { createNotebook, type Notebook } from '@/lib/domain/notebook';

import { createTemporaryDirectory } from './createTemporaryDirectory';
import { openNodeConnection } from './openNodeConnection';

/** Opens a migrated database in a temporary file, filled with `notebook`. */
export async function createTestDatabase(notebook: Notebook = createNotebook()): Promise<Database> {
  const filePath = join(createTemporaryDirectory(), DATABASE_FILE_NAME);
  const database = await openDatabase(openNodeConnection(filePath));
  await database.transaction().execute((transaction) => writeNotebook(transaction, notebook));
  return database;
}
