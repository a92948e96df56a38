// The files in dev/fixtures/version1 are what version 1 wrote. Never regenerate them after release.
import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readNotebook } from '@/lib/database/repositories/notebook';
import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import expectedNotebook from '@dev/fixtures/version1/expectedNotebook.json';
import { createTestServices } from '@dev/testing/createTestServices';
import { createPhone, dumpPhotos, importArchives } from '@dev/testing/testPhone';

import { openNotebook } from './openNotebook';

const readFixture = (name) => readFileSync(join(__dirname, '../../../dev/fixtures/version1', name));

test('a database of version 1 opens with all its content', async () => {
  const services = createTestServices();
  await services.documentFiles.writeBytes('SQLite/notebook.db', readFixture('notebook.db'));
  const { database } = await openNotebook(services);

  expect(await readNotebook(database)).toMatchObject(expectedNotebook);
});

test('a database of version 1 migrates to the schema of a new one', async () => {
  const services = createTestServices();
  await services.documentFiles.writeBytes('SQLite/notebook.db', readFixture('notebook.db'));
  const readSchema = async ({ database }) =>
    (await sql`select sql from sqlite_schema order by name`.execute(database)).rows;

  expect(await readSchema(await openNotebook(services))).toEqual(
    await readSchema(await createPhone()),
  );
});

test('a backup of version 1 imports with all its content', async () => {
  const phone = await createPhone();
  await importArchives(phone, [readFixture('backup.zip')], 'replace');

  expect(await readNotebook(phone.database)).toMatchObject(expectedNotebook);
  const source = await createPhone(buildLinkedNotebook());
  expect(await dumpPhotos(phone.services)).toEqual(await dumpPhotos(source.services));
});
