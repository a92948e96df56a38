import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { limitSize } from '@/lib/photos/photoSize';
import type { EncodedImage } from '@/lib/services/PhotoServices';

const JPEG_QUALITY = 0.85;

/**
 * Both platforms apply the EXIF orientation while they decode, HEIC included, and encode from the
 * pixels alone, so the result has no GPS position or other metadata of the source.
 */
export async function encodeJpeg(sourceUri: string, maxEdge: number): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The garbage collector would free these bitmaps, of up to 200 MB, too late.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context.resize(limitSize(original, maxEdge)).renderAsync();
    nativeObjects.push(resized);

    const { uri, width, height } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    // On a full disk, Android's Bitmap.compress truncates the file without throwing.
    if (!hasEndOfImageMarker(bytes)) throw new Error(`ENOSPC: the JPEG at ${uri} is truncated`);
    return { bytes, width, height };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

function hasEndOfImageMarker(bytes: Uint8Array): boolean {
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}
