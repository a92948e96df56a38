import { deleteRecord } from '@/lib/database/commands/deleteRecord';
import { saveRecord } from '@/lib/database/commands/saveRecord';
import { undoDeletion } from '@/lib/database/commands/undoDeletion';
import { createDatabase } from '@/lib/database/driver';
import { MIGRATIONS, readSchemaVersion } from '@/lib/database/migrations/migrateDatabase';
import { DATABASE_FILE_NAME } from '@/lib/database/openDatabase';
import { createNotebook } from '@/lib/domain/notebook';
import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import { buildPhoto, buildPhotoBytes } from '@dev/fakes/buildPhotos';
import { buildRecord } from '@dev/fakes/buildRecords';
import { injectWriteFault } from '@dev/fakes/injectWriteFault';
import {
  createPhone,
  dumpRows,
  exportArchives,
  ignoreProgress,
  importArchives,
  openPhone,
} from '@dev/testing/testPhone';

import { deleteAllData } from './deleteAllData';
import { exportBackup } from './exportBackup';
import { openNotebook } from './openNotebook';
import { withConnection } from './restorePoints/databaseFiles';
import { restoreNotebook } from './restorePoints/restoreNotebook';
import {
  createRestorePoint,
  describeRestorePoints,
  listRestorePoints,
} from './restorePoints/restorePoints';

const UPGRADE = [
  ...MIGRATIONS,
  `ALTER TABLE warlords ADD COLUMN crest TEXT; UPDATE warlords SET crest = 'mokko'`,
];
const newPhoto = buildPhoto('moat');
const newEntry = buildRecord('journalEntry', 'The moat', { photos: [newPhoto] });

let archives;

beforeAll(async () => {
  jest.useFakeTimers({
    now: new Date('2027-01-10T12:00:00Z'),
    advanceTimers: false,
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  const notebook = createNotebook({
    warlord: [buildRecord('warlord', '家康')],
    journalEntry: [newEntry],
  });
  archives = await exportArchives(await createPhone(notebook));
});

afterAll(() => jest.useRealTimers());

/** A phone that also has a restore point, of an empty notebook. */
async function createClosedPhone() {
  const { services, database } = await createPhone();
  await createRestorePoint(services, 'import');
  await database.destroy();
  await (await createPhone(buildLinkedNotebook(), services)).database.destroy();
  return services;
}

const operations = {
  async save(services) {
    for (const name of [newPhoto.fileName, newPhoto.thumbnailFileName]) {
      await services.documentFiles.writeBytes(`photos/${name}`, buildPhotoBytes(name));
    }
    const { database } = await openPhone(services);
    await saveRecord(database, { kind: 'journalEntry', record: newEntry });
  },
  delete: async (services) =>
    deleteRecord((await openPhone(services)).database, { kind: 'journalEntry', id: '清洲を歩く' }),
  migration: (services) => openNotebook(services, { migrations: UPGRADE }),
  'import with Merge': async (services) =>
    importArchives(await openPhone(services), archives, 'merge'),
  'import with Replace': async (services) =>
    importArchives(await openPhone(services), archives, 'replace'),
  async restore(services) {
    const [point] = await listRestorePoints(services);
    await restoreNotebook(services, (await openPhone(services)).database, point);
  },
  'deletion of all data': async (services) =>
    deleteAllData(services, (await openPhone(services)).database),
};

/** Launches again, with the photo clean-up, and reads the rows and the photos that they name. */
async function readStateAfterLaunch(services) {
  const version = await withConnection(services, DATABASE_FILE_NAME, readSchemaVersion);
  const session = await openNotebook(services, { migrations: UPGRADE.slice(0, version) });
  await session.runMaintenance();
  const photoHashes = [];
  for (const photo of await session.database.selectFrom('photos').selectAll().execute()) {
    for (const name of [photo.fileName, photo.thumbnailFileName]) {
      photoHashes.push(
        await services.computeSha256(await services.documentFiles.readBytes(`photos/${name}`)),
      );
    }
  }
  const state = { version, rows: await dumpRows(session.database), photoHashes };
  await session.close();
  return state;
}

/** Yields the services of a phone on which `operation` failed, once for each of its writes. */
async function* failEachWrite(operation, mode) {
  for (let failingIndex = 0; ; failingIndex++) {
    const services = await createClosedPhone();
    const faulty = injectWriteFault(services, failingIndex, mode);
    const hasSucceeded = await operation(faulty.services).then(
      () => true,
      () => false,
    );
    await faulty.endProcess();
    if (!faulty.hasFailed()) return;
    yield { services, hasSucceeded };
  }
}

describe.each(['error', 'stop'])('%s', (mode) => {
  test.each(Object.keys(operations))(
    `fault injection: ${mode} at each write of %s leaves the old state or the new one`,
    async (name) => {
      const services = await createClosedPhone();
      const oldState = await readStateAfterLaunch(services);
      await operations[name](services);
      const newState = await readStateAfterLaunch(services);
      expect(newState).not.toEqual(oldState);

      let failureCount = 0;
      for await (const result of failEachWrite(operations[name], mode)) {
        const allowedStates = result.hasSucceeded ? [newState] : [oldState, newState];
        expect(allowedStates).toContainEqual(await readStateAfterLaunch(result.services));
        const points = await describeRestorePoints(result.services);
        expect(points.filter(({ recordCount }) => recordCount === null)).toEqual([]);
        failureCount += 1;
      }
      expect(failureCount).toBeGreaterThan(4);
    },
  );

  test(`fault injection: ${mode} at each write of Undo restores all of a warlord or none`, async () => {
    const link = { kind: 'warlord', id: '信長' };
    const { database } = await createPhone(buildLinkedNotebook());
    const wholeRows = await dumpRows(database);
    await deleteRecord(database, link);
    const allowedRows = [wholeRows, await dumpRows(database)];
    async function deleteAndUndo(services) {
      const phone = await openPhone(services);
      await undoDeletion(phone.database, await deleteRecord(phone.database, link));
    }

    for await (const { services } of failEachWrite(deleteAndUndo, mode)) {
      const rows = await withConnection(services, DATABASE_FILE_NAME, (connection) =>
        dumpRows(createDatabase(connection)),
      );
      expect(allowedRows).toContainEqual(rows);
    }
  });

  test(`fault injection: ${mode} at each write of export leaves no archive after a launch`, async () => {
    const runExport = async (services) =>
      exportBackup(services, (await openPhone(services)).database, ignoreProgress, 3500);

    for await (const { services } of failEachWrite(runExport, mode)) {
      await readStateAfterLaunch(services);
      expect(await services.cacheFiles.listFiles('export')).toEqual([]);
    }
  });
});
