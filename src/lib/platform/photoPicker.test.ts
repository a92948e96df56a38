import * as ImagePicker from 'expo-image-picker';

import { pickPhotos } from './photoPicker';

jest.mock('expo-image-picker');

beforeEach(() => jest.resetAllMocks());

test('the library opens without a permission request', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos('library', 10)).toEqual([]);
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('of the EXIF data only the capture day is kept', async () => {
  const exif = { DateTimeOriginal: '2026:04:01 00:30:00', GPSLatitude: 35.156 };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.heic', exif }],
  });

  expect(await pickPhotos('library', 10)).toEqual([
    { uri: 'file:///a.heic', captureDate: '2026-04-01' },
  ]);
});

test('a denied camera permission is a result, not an error', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhotos('camera', 10)).toBe('permissionDenied');
});

test('a denied storage permission on Android 9 counts as a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await pickPhotos('camera', 10)).toBe('permissionDenied');
});
