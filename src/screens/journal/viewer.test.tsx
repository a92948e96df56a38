import { screen, waitFor } from '@testing-library/react-native';

import { MAX_PHOTO_EDGE } from '@/lib/photos/photoSize';
import { readTestImage } from '@dev/testing/createTestPhotoServices';
import { renderJournalWithPhotos } from '@dev/testing/journalActions';
import { press } from '@dev/testing/userActions';

async function openSecondPhoto(overrides) {
  await renderJournalWithPhotos(['a', 'b', 'c'], overrides);
  await press(/Azuchi/);
  await press('Photo 2 of 3');
}

test('Share hands over the full-size file of the photo on screen', async () => {
  const shareFile = jest.fn(async () => undefined);
  await openSecondPhoto({ shareFile });
  await press('Photo 3 of 3', 'tab');
  await press('Share');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(readTestImage(shareFile.mock.calls[0][0])).toMatchObject({
    name: 'c',
    width: MAX_PHOTO_EDGE,
  });
});

test('Save to photos saves the photo that was tapped, and says so', async () => {
  const saveToPhotoLibrary = jest.fn(async () => 'saved');
  await openSecondPhoto({ saveToPhotoLibrary });
  await press('Save to photos');

  await screen.findByText('Saved to your photo library');
  expect(readTestImage(saveToPhotoLibrary.mock.calls[0][0]).name).toBe('b');
});

test('a denied library permission leads to the system settings', async () => {
  const openSystemSettings = jest.fn(async () => undefined);
  await openSecondPhoto({ saveToPhotoLibrary: async () => 'permissionDenied', openSystemSettings });
  await press('Save to photos');
  await press('Open system settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a failed save is reported', async () => {
  await openSecondPhoto({ saveToPhotoLibrary: () => Promise.reject(new Error('Write failed')) });
  await press('Save to photos');

  expect(await screen.findByText('The photo could not be saved to your library.')).toBeVisible();
});
