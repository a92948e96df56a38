import { deleteRecord } from '@/lib/database/commands/deleteRecord';
import { saveRecord } from '@/lib/database/commands/saveRecord';
import { MIGRATIONS } from '@/lib/database/migrations/migrateDatabase';
import { writeDraft } from '@/lib/database/repositories/drafts';
import { toCalendarDate } from '@/lib/domain/calendarDate';
import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import { buildRecord } from '@dev/fakes/buildRecords';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  createPhone,
  dumpPhone,
  dumpRows,
  exportArchives,
  importArchives,
  openPhone,
} from '@dev/testing/testPhone';

import { openNotebook } from '../openNotebook';
import { listDamagedDatabases } from './damagedDatabases';
import { restoreNotebook } from './restoreNotebook';
import { createRestorePoint, describeRestorePoints, listRestorePoints } from './restorePoints';

const MINUTE_MS = 60_000;
const UPGRADE = [...MIGRATIONS, 'ALTER TABLE warlords ADD COLUMN crest TEXT'];
const GARBAGE = Buffer.from('This is not a database. '.repeat(100));

describe('daily restore points', () => {
  beforeEach(() =>
    jest.useFakeTimers({ now: new Date(2027, 0, 10, 12), doNotFake: ['setImmediate', 'nextTick'] }),
  );
  afterEach(() => jest.useRealTimers());

  const addWarlord = ({ database }, name) =>
    saveRecord(database, { kind: 'warlord', record: buildRecord('warlord', name) });
  const listDays = async (services) =>
    (await describeRestorePoints(services)).map(
      ({ createdAt, recordCount }) => `${toCalendarDate(createdAt)}: ${recordCount}`,
    );

  /** Advances the clock, and waits for the restore point that a timer may have started. */
  async function waitMinutes(services, minuteCount) {
    jest.advanceTimersByTime(minuteCount * MINUTE_MS);
    await describeRestorePoints(services);
  }

  test('an app that is never quit keeps the last seven days with changes', async () => {
    const services = createTestServices();
    const session = await openNotebook(services);
    for (let index = 0; index < 9; index++) {
      await addWarlord(session, `Warlord ${index}`);
      await waitMinutes(services, 2 * 24 * 60);
    }

    expect(await listDays(services)).toEqual(
      [9, 8, 7, 6, 5, 4, 3].map((count) => `2027-01-${8 + 2 * count}: ${count}`),
    );
  });

  test('a day has one point, with its last state', async () => {
    const services = createTestServices();
    const session = await openNotebook(services);
    for (const name of ['A', 'B']) {
      await addWarlord(session, name);
      await waitMinutes(services, 5);
    }

    expect(await listDays(services)).toEqual(['2027-01-10: 2']);
  });

  test('changes on both sides of midnight get a point each', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59));
    const services = createTestServices();
    const session = await openNotebook(services);
    await addWarlord(session, 'A');
    await waitMinutes(services, 2);
    await addWarlord(session, 'B');
    await waitMinutes(services, 5);

    expect(await listDays(services)).toEqual(['2027-01-11: 2', '2027-01-10: 1']);
  });

  test('changes made just before the app was stopped get their point at the next launch', async () => {
    const services = createTestServices();
    const session = await openNotebook(services);
    await addWarlord(session, 'A');
    await session.close();
    await waitMinutes(services, 3 * 24 * 60);
    await (await openNotebook(services)).runMaintenance();

    expect(await listDays(services)).toEqual(['2027-01-10: 1']);
  });

  test('a launch and a draft are not changes', async () => {
    const { services } = await createPhone(buildLinkedNotebook());
    const session = await openNotebook(services);
    await writeDraft(session.database, {
      kind: 'warlord',
      recordId: null,
      baseRecord: null,
      content: {},
    });
    await session.runMaintenance();

    expect(await listDays(services)).toEqual([]);
  });
});

test('an import can be undone from its restore point', async () => {
  const phone = await createPhone(buildLinkedNotebook());
  const before = await dumpPhone(phone);
  await importArchives(phone, await exportArchives(await createPhone()), 'replace');
  const [point] = await listRestorePoints(phone.services);
  await restoreNotebook(phone.services, phone.database, point);

  expect(point.reason).toBe('import');
  expect(await dumpPhone(phone)).toEqual(before);
});

test('a restore can itself be undone', async () => {
  const { services, database } = await createPhone(buildLinkedNotebook());
  await createRestorePoint(services, 'daily', { createdAt: new Date(0) });
  await deleteRecord(database, { kind: 'warlord', id: '信長' });
  const before = await dumpRows(database);
  for (let count = 0; count < 2; count++) {
    await restoreNotebook(services, database, (await listRestorePoints(services))[0]);
  }

  expect(await dumpRows(database)).toEqual(before);
});

test('the point taken before a migration is migrated when it is restored', async () => {
  const { services } = await createPhone(buildLinkedNotebook());
  const session = await openNotebook(services, { migrations: UPGRADE });
  const migratedRows = await dumpRows(session.database);
  await deleteRecord(session.database, { kind: 'warlord', id: '信長' });
  const [point] = await listRestorePoints(services);
  await restoreNotebook(services, session.database, point, UPGRADE);

  expect(point.reason).toBe('migration');
  expect(await dumpRows(session.database)).toEqual(migratedRows);
  await session.close();
});

test.each([
  ['overwritten', GARBAGE],
  ['emptied', new Uint8Array()],
])('a restore point that was %s is refused', async (_, bytes) => {
  const { services, database } = await createPhone(buildLinkedNotebook());
  const before = await dumpRows(database);
  await createRestorePoint(services, 'daily');
  const [point] = await listRestorePoints(services);
  await services.documentFiles.writeBytes(`SQLite/${point.fileName}`, bytes);

  await expect(restoreNotebook(services, database, point)).rejects.toMatchObject({
    code: 'damagedRestorePoint',
  });
  expect(await dumpRows(database)).toEqual(before);
});

describe('a damaged database', () => {
  async function createDamagedPhone() {
    const { services, database } = await createPhone(buildLinkedNotebook());
    const rows = await dumpRows(database);
    await createRestorePoint(services, 'daily');
    await database.destroy();
    await services.documentFiles.writeBytes('SQLite/notebook.db', GARBAGE);
    return { services, rows, point: (await listRestorePoints(services))[0] };
  }

  test('is kept when a restore point replaces it', async () => {
    const { services, rows, point } = await createDamagedPhone();
    await restoreNotebook(services, null, point);

    const [{ fileName }] = await listDamagedDatabases(services);
    expect(Buffer.from(await services.documentFiles.readBytes(`SQLite/${fileName}`))).toEqual(
      GARBAGE,
    );
    expect(await dumpRows((await openPhone(services)).database)).toEqual(rows);
  });

  test('stays in place when the swap fails, so that no empty notebook appears', async () => {
    const { services, point } = await createDamagedPhone();
    const copyDatabase = (source, destination) =>
      destination === 'notebook.db'
        ? Promise.reject(new Error('disk is full'))
        : services.copyDatabase(source, destination);

    await expect(restoreNotebook({ ...services, copyDatabase }, null, point)).rejects.toThrow(
      'disk is full',
    );
    await expect(openNotebook(services)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  });
});
