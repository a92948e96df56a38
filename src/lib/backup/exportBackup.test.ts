import JSZip from 'jszip';

import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import {
  createPhone,
  dumpPhone,
  dumpRows,
  exportArchives,
  ignoreProgress,
  importArchives,
} from '@dev/testing/testPhone';

import { exportBackup } from './exportBackup';

/** Room for one photo and its thumbnail. */
const SMALL_PART_BYTES = 3500;

const createLinkedPhone = () => createPhone(buildLinkedNotebook());

test('the archive holds the JSON, the photos and their thumbnails, with valid CRCs', async () => {
  const [archive] = await exportArchives(await createLinkedPhone());

  const zip = await JSZip.loadAsync(archive, { checkCRC32: true });
  expect(Object.keys(zip.files)).toEqual([
    'notebook.json',
    'photos/gate.jpg',
    'photos/gate.thumbnail.jpg',
    'photos/keep.jpg',
    'photos/keep.thumbnail.jpg',
  ]);
});

test('a large backup is written as numbered parts', async () => {
  const { services, database } = await createLinkedPhone();
  const { paths } = await exportBackup(services, database, ignoreProgress, SMALL_PART_BYTES);

  expect(paths).toEqual([
    expect.stringMatching(/-part1of2\.zip$/),
    expect.stringMatching(/-part2of2\.zip$/),
  ]);
});

test('parts import together in any order', async () => {
  const [source, destination] = [await createLinkedPhone(), await createPhone()];
  const parts = await exportArchives(source, SMALL_PART_BYTES);
  await importArchives(destination, parts.reverse(), 'replace');

  expect(await dumpPhone(destination)).toEqual(await dumpPhone(source));
});

test('a missing part is named', async () => {
  const [firstPart] = await exportArchives(await createLinkedPhone(), SMALL_PART_BYTES);

  await expect(importArchives(await createPhone(), [firstPart], 'merge')).rejects.toMatchObject({
    code: 'missingPart',
    details: { partNumbers: [2], partCount: 2 },
  });
});

test('a missing photo is reported by the title of its entry', async () => {
  const { services, database } = await createLinkedPhone();
  await services.documentFiles.deleteFile('photos/gate.jpg');

  expect(await exportBackup(services, database, ignoreProgress)).toMatchObject({
    photoCount: 1,
    missingPhotoTitles: ['清洲を歩く'],
  });
});

test('a backup with a missing photo imports, and says so', async () => {
  const [source, destination] = [await createLinkedPhone(), await createPhone()];
  await source.services.documentFiles.deleteFile('photos/gate.jpg');
  const preview = await importArchives(destination, await exportArchives(source), 'replace');

  expect(preview.missingPhotoTitles).toEqual(['清洲を歩く']);
  expect(await dumpPhone(destination)).toEqual(await dumpPhone(source));
});

test('a photo that has decayed on disk does not make the backup unusable', async () => {
  const [source, destination] = [await createLinkedPhone(), await createPhone()];
  await source.services.documentFiles.writeBytes('photos/gate.jpg', new Uint8Array());
  await importArchives(destination, await exportArchives(source), 'replace');

  expect(await dumpRows(destination.database)).toEqual(await dumpRows(source.database));
});

test('cancelling while the archive is written leaves no file', async () => {
  const { services, database } = await createLinkedPhone();
  const cancelWriting = async (phase) => {
    if (phase === 'writingArchive') throw new Error('cancelled');
  };

  await expect(exportBackup(services, database, cancelWriting)).rejects.toThrow('cancelled');
  expect(await services.cacheFiles.listFiles('export')).toEqual([]);
});

test('too little free space is refused before a photo is read', async () => {
  const { services, database } = await createLinkedPhone();
  const readBytes = jest.spyOn(services.documentFiles, 'readBytes');
  services.getFreeBytes = async () => 1000;

  await expect(exportBackup(services, database, ignoreProgress)).rejects.toMatchObject({
    code: 'insufficientSpace',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a photo above 50 MB is refused', async () => {
  const { services, database } = await createLinkedPhone();
  await services.documentFiles.writeBytes('photos/gate.jpg', new Uint8Array(50e6 + 1));

  await expect(exportBackup(services, database, ignoreProgress)).rejects.toMatchObject({
    code: 'photoTooLarge',
    details: { name: 'gate.jpg' },
  });
});
