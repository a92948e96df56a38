// Usage: npx tsx dev/scripts/writeVersion1Fixtures.ts
// Run it only while version 1 is unreleased. From then on the fixtures stand for users' files.
import { sql } from 'kysely';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';

import { exportBackup } from '@/lib/backup/exportBackup';
import { getDatabasePath } from '@/lib/backup/restorePoints/databaseFiles';
import { DATABASE_FILE_NAME, openDatabase } from '@/lib/database/openDatabase';
import { readNotebook, writeNotebook } from '@/lib/database/repositories/notebook';

import { buildLinkedNotebook } from '../fakes/buildLinkedNotebook';
import { writePhotoFiles } from '../fakes/buildPhotos';
import { removeTemporaryDirectories } from '../testing/createTemporaryDirectory';
import { createTestStorageServices } from '../testing/createTestStorageServices';

const OUTPUT_DIRECTORY = join(__dirname, '../fixtures/version1');

async function writeFixtures(): Promise<void> {
  const services = createTestStorageServices();
  const notebook = buildLinkedNotebook();
  const database = await openDatabase(await services.openConnection(DATABASE_FILE_NAME));
  await writePhotoFiles(services.documentFiles, notebook);
  await database.transaction().execute((transaction) => writeNotebook(transaction, notebook));

  const { paths } = await exportBackup(services, database, async () => undefined);
  const archive = await services.cacheFiles.readBytes(paths[0] ?? '');
  writeFileSync(join(OUTPUT_DIRECTORY, 'backup.zip'), archive);

  const filepath = join(OUTPUT_DIRECTORY, 'expectedNotebook.json');
  const json = JSON.stringify(await readNotebook(database));
  writeFileSync(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));

  await sql`vacuum`.execute(database);
  await database.destroy();
  const databaseBytes = await services.documentFiles.readBytes(getDatabasePath(DATABASE_FILE_NAME));
  writeFileSync(join(OUTPUT_DIRECTORY, DATABASE_FILE_NAME), databaseBytes);
}

void writeFixtures().finally(removeTemporaryDirectories);
