import { deleteRecord } from '@/lib/database/commands/deleteRecord';
import { writeDraft } from '@/lib/database/repositories/drafts';
import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import { buildPhoto } from '@dev/fakes/buildPhotos';
import { createPhone, exportArchives, importArchives } from '@dev/testing/testPhone';

import { openNotebook } from './openNotebook';
import { createRestorePoint } from './restorePoints/restorePoints';

const ENTRY = { kind: 'journalEntry', id: '清洲を歩く' };
const GATE_FILES = ['gate.jpg', 'gate.thumbnail.jpg'];
const ALL_FILES = [...GATE_FILES, 'keep.jpg', 'keep.thumbnail.jpg'];

async function createPhoneWithUnusedPhotos() {
  const phone = await createPhone(buildLinkedNotebook());
  await deleteRecord(phone.database, ENTRY);
  return phone;
}

/** Launches, runs `afterLaunch` and then the clean-up, and returns the photo files that remain. */
async function launchAndCleanUp(services, afterLaunch = async (_database) => undefined) {
  const session = await openNotebook(services);
  await afterLaunch(session.database);
  await session.runMaintenance();
  await session.close();
  return services.documentFiles.listFiles('photos');
}

function writePhotoDraft(database, values) {
  return writeDraft(database, {
    kind: 'journalEntry',
    recordId: null,
    baseRecord: null,
    content: { values },
  });
}

test('only files that nothing uses are deleted', async () => {
  const { services } = await createPhone(buildLinkedNotebook());
  await services.documentFiles.writeBytes('photos/unused.jpg', new Uint8Array(1));

  expect(await launchAndCleanUp(services)).toEqual(ALL_FILES);
});

test('the photos of a draft are spared', async () => {
  const { services, database } = await createPhoneWithUnusedPhotos();
  await writePhotoDraft(database, { photos: [buildPhoto('gate')] });

  expect(await launchAndCleanUp(services)).toEqual(GATE_FILES);
});

test('the photos of a restore point are spared', async () => {
  const { services, database } = await createPhone(buildLinkedNotebook());
  await createRestorePoint(services, 'daily');
  await deleteRecord(database, ENTRY);

  expect(await launchAndCleanUp(services)).toEqual(ALL_FILES);
});

test('nothing is deleted while a draft is unreadable', async () => {
  const { services, database } = await createPhoneWithUnusedPhotos();
  await writePhotoDraft(database, {});

  expect(await launchAndCleanUp(services)).toEqual(ALL_FILES);
});

test.each(['restore-point-1-daily.db', 'damaged-1.db'])(
  'nothing is deleted while %s is unreadable',
  async (fileName) => {
    const { services } = await createPhoneWithUnusedPhotos();
    await services.documentFiles.writeBytes(`SQLite/${fileName}`, Buffer.from('x'.repeat(500)));

    expect(await launchAndCleanUp(services)).toEqual(ALL_FILES);
  },
);

test('a photo that an editor writes after the launch is spared', async () => {
  const { services } = await createPhoneWithUnusedPhotos();
  const addPhoto = () => services.documentFiles.writeBytes('photos/new.jpg', new Uint8Array(1));

  expect(await launchAndCleanUp(services, addPhoto)).toEqual(['new.jpg']);
});

test('the photos of an entry that Undo can still bring back are spared', async () => {
  const { services } = await createPhone(buildLinkedNotebook());

  expect(await launchAndCleanUp(services, (database) => deleteRecord(database, ENTRY))).toEqual(
    ALL_FILES,
  );
});

test('an import that runs beside the clean-up keeps its photos', async () => {
  const archives = await exportArchives(await createPhone(buildLinkedNotebook()));
  const { services } = await createPhoneWithUnusedPhotos();
  const session = await openNotebook(services);
  let maintenance;
  const startMaintenance = async (phase) => {
    if (phase === 'creatingRestorePoint') maintenance = session.runMaintenance();
  };
  await importArchives(
    { services, database: session.database },
    archives,
    'merge',
    startMaintenance,
  );
  await maintenance;
  await session.close();

  expect(await services.documentFiles.listFiles('photos')).toEqual(ALL_FILES);
});
