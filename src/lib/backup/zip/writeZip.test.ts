import JSZip from 'jszip';

import { buildPhotoBytes } from '@dev/fakes/buildPhotos';
import { createTestStorageServices } from '@dev/testing/createTestStorageServices';

import { readZipDirectory } from './readZipDirectory';
import { readEntryBytes } from './readZipEntry';
import { writeZip } from './writeZip';

// This is the build that Metro ships, through the package's "browser" field.
jest.mock('jszip', () => jest.requireActual('jszip/dist/jszip.min.js'));

const SOURCE_BYTES = 700_000;
const NAMES = ['a', 'b', 'c', 'd', 'e'];
const createSources = (onRead = () => undefined) =>
  NAMES.map((name) => ({
    name,
    readBytes: async () => {
      onRead();
      return buildPhotoBytes(name, SOURCE_BYTES);
    },
  }));

test('no more than two sources are read ahead of the output', async () => {
  let pendingByteCount = 0;
  let maxPendingByteCount = 0;
  const sources = createSources(() => {
    pendingByteCount += SOURCE_BYTES;
    maxPendingByteCount = Math.max(maxPendingByteCount, pendingByteCount);
  });
  await writeZip(sources, async (bytes) => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    pendingByteCount -= bytes.length;
  });

  expect(maxPendingByteCount).toBeLessThan(2 * SOURCE_BYTES);
});

test('jszip holds no entry once it is written', async () => {
  const generate = jest.spyOn(JSZip.prototype, 'generateInternalStream');
  await writeZip(createSources(), async () => undefined);

  expect(generate.mock.contexts.at(-1).files).toEqual({});
});

test('each entry can be read back alone', async () => {
  const files = createTestStorageServices().cacheFiles;
  await writeZip(createSources(), (bytes) => files.appendBytes('test.zip', bytes));
  const entries = await readZipDirectory({ files, path: 'test.zip', name: 'test.zip' });

  expect(entries.map(({ name }) => name)).toEqual(NAMES);
  for (const entry of entries) {
    const expectedBytes = buildPhotoBytes(entry.name, SOURCE_BYTES);
    expect(Buffer.compare(await readEntryBytes(entry), expectedBytes)).toBe(0);
  }
});

test('a source that cannot be read fails the archive', async () => {
  const sources = [{ name: 'a', readBytes: () => Promise.reject(new Error('unreadable')) }];

  await expect(writeZip(sources, async () => undefined)).rejects.toThrow('unreadable');
});
