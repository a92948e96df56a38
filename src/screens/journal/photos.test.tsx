import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readDrafts } from '@/lib/database/repositories/drafts';
import { MAX_PHOTO_EDGE } from '@/lib/photos/photoSize';
import { createNodeFileStore } from '@dev/testing/createNodeFileStore';
import { createTemporaryDirectory } from '@dev/testing/createTemporaryDirectory';
import { createPickedPhoto, readTestImage } from '@dev/testing/createTestPhotoServices';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  findShownImages,
  readStoredEntry,
  readStoredPhotoNames,
  renderJournalWithPhotos,
  renderNewEntry,
  saveEntry,
} from '@dev/testing/journalActions';
import { renderApp, restartApp, withDatabase } from '@dev/testing/renderApp';
import { fillField, openTab, press } from '@dev/testing/userActions';

const neverResolve = () => new Promise(() => undefined);

function createServicesPicking(names) {
  return createTestServices({
    pickPhotos: async () => names.map((name) => createPickedPhoto(name)),
  });
}

/** Returns services that await `interrupt` before they encode the photo with this name. */
function interruptCopy(services, name, interrupt) {
  return {
    ...services,
    encodeJpeg: async (uri, maxEdge) => {
      if (readTestImage(uri).name === name) await interrupt();
      return services.encodeJpeg(uri, maxEdge);
    },
  };
}

/** Picks the photos a, b and c, and stalls the copy of b until `finishCopy` is called. */
async function renderStalledCopy() {
  const services = createServicesPicking(['a', 'b', 'c']);
  let resolveStall;
  const stall = new Promise((resolve) => (resolveStall = resolve));
  await renderNewEntry(interruptCopy(services, 'b', () => stall));
  await press('From library');
  await screen.findByText('Adding photo 2 of 3…');
  return { services, finishCopy: () => act(async () => resolveStall()) };
}

/** Opens the camera, and kills the app before it answers. */
async function killInCamera(services) {
  services.pickPhotos.mockClear();
  await press('Take photo');
  await waitFor(() => expect(services.pickPhotos).toHaveBeenCalled());
  await restartApp(services);
}

/** A camera that never answers, and whose photo is pending at the next launch. */
function createInterruptedCamera(photoNames = ['pending']) {
  const pendingPhotos = [];
  return {
    pickPhotos: jest.fn(() => {
      pendingPhotos.push(createPickedPhoto(photoNames.shift()));
      return neverResolve();
    }),
    takePendingPhotos: async () => pendingPhotos.splice(0),
  };
}

describe('adding photos', () => {
  test('stores a copy of 2,560 pixels with the size and digest of its file', async () => {
    const services = await renderNewEntry(createServicesPicking(['gate']));
    await press('Take photo');
    await saveEntry();

    const [photo] = (await readStoredEntry(services)).photos;
    const bytes = await services.documentFiles.readBytes(`photos/${photo.fileName}`);
    expect(photo).toMatchObject({
      width: MAX_PHOTO_EDGE,
      height: 1920,
      byteCount: bytes.length,
      sha256: await services.computeSha256(bytes),
    });
  });

  test("deletes the picker's temporary file, which still has the photo's position", async () => {
    const source = createPickedPhoto('gate');
    await renderNewEntry(createTestServices({ pickPhotos: async () => [source] }));
    await press('From library');

    await waitFor(() => expect(existsSync(fileURLToPath(source.uri))).toBe(false));
  });

  test('of 12 picked photos 10 are kept, and a message says so', async () => {
    const services = await renderNewEntry(createServicesPicking([...'abcdefghijkl']));
    await press('From library');
    await screen.findByText('An entry holds up to 10 photos, so the last 2 were not added.');
    await saveEntry();

    expect(await readStoredPhotoNames(services)).toEqual([...'abcdefghij']);
  });

  test('an unreadable photo is reported, and the ones after it are added', async () => {
    const failDecoding = () => Promise.reject(new Error('Loading bitmap failed'));
    const services = await renderNewEntry(
      interruptCopy(createServicesPicking(['a', 'b', 'c']), 'b', failDecoding),
    );
    await press('From library');
    await screen.findByText('One photo could not be read and was not added.');
    await saveEntry();

    expect(await readStoredPhotoNames(services)).toEqual(['a', 'c']);
  });

  test("a library photo's capture date is offered as the visit date", async () => {
    const services = await renderNewEntry(
      createTestServices({ pickPhotos: async () => [createPickedPhoto('gate', '2019-04-01')] }),
    );
    await press('From library');
    await press(/Taken on 1 April 2019/);
    await saveEntry();

    expect((await readStoredEntry(services)).visitDate).toBe('2019-04-01');
  });

  test('acceptance 12: a denied permission is explained, and the entry still saves', async () => {
    const services = await renderNewEntry(
      createTestServices({ pickPhotos: async () => 'permissionDenied' }),
    );
    await press('Take photo');
    await screen.findByText(/allow access in the system settings/);
    await press('Open system settings');
    await saveEntry();

    expect(await readStoredEntry(services)).toMatchObject({ title: 'Azuchi', photos: [] });
  });

  test('a cancelled picker leaves the form unchanged, without a question or a draft', async () => {
    const services = await renderJournalWithPhotos(['a']);
    await press(/Azuchi/);
    await press('Edit');
    await press('Take photo');
    await screen.findByRole('button', { name: 'Take photo' });
    await press('Cancel');

    await screen.findByRole('button', { name: 'Edit' });
    expect(await withDatabase(services, readDrafts)).toEqual([]);
  });
});

describe('a disk that fills on the third of five photos', () => {
  async function renderFullDisk() {
    const services = createServicesPicking([...'abcde']);
    const disk = { freeFileCount: 4 };
    const writeBytes = async (path, bytes) => {
      if (disk.freeFileCount-- <= 0) throw new Error('ENOSPC (No space left on device)');
      await services.documentFiles.writeBytes(path, bytes);
    };
    await renderNewEntry({ ...services, documentFiles: { ...services.documentFiles, writeBytes } });
    await fillField('Notes', 'Steep stairs');
    await press('From library');
    await screen.findByText(/out of storage, so 3 photos were not added/);
    return { services, disk };
  }

  test('keeps the text and two photos', async () => {
    const { services } = await renderFullDisk();
    await saveEntry();

    expect((await readStoredEntry(services)).body).toBe('Steep stairs');
    expect(await readStoredPhotoNames(services)).toEqual(['a', 'b']);
  });

  test('adds the other three on Retry, once there is space', async () => {
    const { services, disk } = await renderFullDisk();
    disk.freeFileCount = Infinity;
    await press('Retry');
    await saveEntry();

    expect(await readStoredPhotoNames(services)).toEqual([...'abcde']);
  });
});

describe('while photos are being copied', () => {
  test('Save waits for all of them', async () => {
    const { services, finishCopy } = await renderStalledCopy();
    await press('Save');
    await finishCopy();
    await screen.findByRole('button', { name: 'Edit' });

    expect(await readStoredPhotoNames(services)).toEqual(['a', 'b', 'c']);
  });

  test('Stop keeps the finished ones', async () => {
    const { services, finishCopy } = await renderStalledCopy();
    await press('Stop');
    await finishCopy();
    await saveEntry();

    expect(await readStoredPhotoNames(services)).toEqual(['a']);
  });

  test('discarding leaves no draft, although a copy ends afterwards', async () => {
    const { services, finishCopy } = await renderStalledCopy();
    await press('Cancel');
    await press('Discard');
    await finishCopy();

    expect(await withDatabase(services, readDrafts)).toEqual([]);
  });

  test('a kill loses none: the resumed draft copies the rest', async () => {
    const { services } = await renderStalledCopy();
    await restartApp(services);
    await press('Resume');
    await saveEntry();

    expect(await readStoredPhotoNames(services)).toEqual(['a', 'b', 'c']);
  });
});

describe('a kill while the camera is open', () => {
  test('returns the draft and the pending photo', async () => {
    const services = await renderNewEntry(createTestServices(createInterruptedCamera()));
    await killInCamera(services);
    await press('Resume');
    await saveEntry();

    expect((await readStoredEntry(services)).title).toBe('Azuchi');
    expect(await readStoredPhotoNames(services)).toEqual(['pending']);
  });

  test('returns the photo to a form in which nothing was typed', async () => {
    const services = await renderApp({ services: createTestServices(createInterruptedCamera()) });
    await openTab('Journal');
    await press('Add');
    await killInCamera(services);
    await press('Resume');

    expect(await findShownImages()).toMatchObject([{ name: 'pending' }]);
  });

  test('does not give the photo to an older draft that was also interrupted', async () => {
    const services = await renderJournalWithPhotos(
      ['a'],
      createInterruptedCamera(['own', 'other']),
    );
    const openStoredEntry = async () => {
      await press(/Azuchi/);
      await press('Edit');
    };
    const postponeDraft = async () => {
      await press('Close');
      await openTab('Journal');
    };
    await openStoredEntry();
    await killInCamera(services);
    await postponeDraft();
    await press('Add');
    await killInCamera(services);
    await postponeDraft();
    await openStoredEntry();
    await press('Resume');
    await saveEntry();

    expect(await readStoredPhotoNames(services)).toEqual(['a', 'own']);
  });

  test('keeps the photo when the draft is put off until a later launch', async () => {
    const services = await renderNewEntry(createTestServices(createInterruptedCamera()));
    await killInCamera(services);
    await press('Close');
    await restartApp({ ...services, takePendingPhotos: async () => [] });
    await press('Resume');

    expect(await findShownImages()).toMatchObject([{ name: 'pending' }]);
  });
});

describe('stored photos', () => {
  async function editStoredEntry(photoNames) {
    const services = await renderJournalWithPhotos(photoNames);
    await press(/Azuchi/);
    await press('Edit');
    return services;
  }

  test('all load after the document directory has moved', async () => {
    const services = await renderJournalWithPhotos(['a', 'b']);
    const movedDirectory = createTemporaryDirectory();
    renameSync(
      fileURLToPath(services.documentFiles.getUri('photos')),
      join(movedDirectory, 'photos'),
    );
    await restartApp({ ...services, documentFiles: createNodeFileStore(movedDirectory) });
    await openTab('Journal');
    await press(/Azuchi/);
    await screen.findByRole('button', { name: 'Edit' });

    expect(await findShownImages()).toMatchObject([{ name: 'a' }, { name: 'b' }]);
  });

  test('the copy loads after the source photo is deleted', async () => {
    const source = createPickedPhoto('gate');
    const services = await renderNewEntry(createTestServices({ pickPhotos: async () => [source] }));
    await press('From library');
    await saveEntry();
    rmSync(fileURLToPath(source.uri), { force: true });
    await restartApp(services);
    await openTab('Journal');

    expect(await findShownImages()).toMatchObject([{ name: 'gate' }]);
  });

  test('a missing file shows a placeholder, and the entry opens', async () => {
    const services = await renderJournalWithPhotos(['a']);
    await services.documentFiles.deleteDirectory('photos');
    await press(/Azuchi/);
    await screen.findByRole('button', { name: 'Edit' });
    await fireEvent(screen.getByTestId('photo'), 'error', {
      nativeEvent: { error: 'No such file' },
    });

    expect(screen.getByText('Photo not found')).toBeVisible();
  });

  test('a removed photo stays in the saved entry if the edit is discarded', async () => {
    const services = await editStoredEntry(['a', 'b']);
    await press('Photo 1 of 2');
    await press('Remove photo');
    await press('Cancel');
    await press('Discard');
    await restartApp(services);
    await openTab('Journal');

    expect(await readStoredPhotoNames(services)).toEqual(['a', 'b']);
  });

  test('a photo can be made the cover', async () => {
    const services = await editStoredEntry(['a', 'b', 'c']);
    await press('Photo 3 of 3');
    await press('Use as cover');
    await saveEntry();

    expect(await readStoredPhotoNames(services)).toEqual(['c', 'a', 'b']);
  });

  test('an entry that a merge left with 12 photos still saves them all', async () => {
    const services = await editStoredEntry([...'abcdefghijkl']);
    await fillField('Notes', 'Merged');
    await saveEntry();

    expect(await readStoredPhotoNames(services)).toHaveLength(12);
  });
});
