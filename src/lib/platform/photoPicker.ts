import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { parseCaptureDate } from '@/lib/photos/parseCaptureDate';
import type { PhotoSource, PickedPhoto, PickResult } from '@/lib/services/PhotoServices';

const ANDROID_13_API_LEVEL = 33;
const NO_SELECTION_LIMIT = 0;

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    captureDate: parseCaptureDate(exif?.DateTimeOriginal),
  }));
}

async function takePhoto(): Promise<PickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return 'permissionDenied';
  try {
    return toPickedPhotos(await launchCameraAsync({ mediaTypes: 'images' }));
  } catch (error) {
    // Up to Android 9, launchCameraAsync also asks for the storage permission.
    const isDenied = (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
    if (isDenied) return 'permissionDenied';
    throw error;
  }
}

/** The system's picker runs outside the app, and needs no permission on either platform. */
async function choosePhotos(selectionLimit: number): Promise<PickResult> {
  // Older versions can fall back to a file picker, whose surplus the library drops silently.
  const isLimitEnforced = Platform.OS !== 'android' || Platform.Version >= ANDROID_13_API_LEVEL;
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: isLimitEnforced ? selectionLimit : NO_SELECTION_LIMIT,
    exif: true,
  });
  return toPickedPhotos(result);
}

export function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<PickResult> {
  return source === 'camera' ? takePhoto() : choosePhotos(selectionLimit);
}

export async function takePendingPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(`${result.code}: ${result.message}`);
  return result ? toPickedPhotos(result) : [];
}
