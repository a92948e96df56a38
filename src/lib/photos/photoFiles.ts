import type { Photo } from '@/lib/domain/records/journalEntry';
import type { Services } from '@/lib/services/Services';

import { MAX_PHOTO_EDGE, MAX_THUMBNAIL_EDGE } from './photoSize';

export const PHOTO_DIRECTORY = 'photos';

/** Returns the path of a photo or a thumbnail in `documentFiles`. */
export function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

/**
 * Writes a photo and its thumbnail under new names. The files of a failed or discarded edit are
 * left to the clean-up at the next launch.
 */
export async function storePhoto(services: Services, sourceUri: string): Promise<Photo> {
  const { documentFiles, encodeJpeg, computeSha256, createId } = services;
  const id = createId();
  const fileName = `${id}.jpg`;
  const thumbnailFileName = `${id}.thumbnail.jpg`;

  const { bytes, width, height } = await encodeJpeg(sourceUri, MAX_PHOTO_EDGE);
  await documentFiles.writeBytes(getPhotoPath(fileName), bytes);
  // The stored copy decodes faster than the original.
  const storedUri = documentFiles.getUri(getPhotoPath(fileName));
  const thumbnail = await encodeJpeg(storedUri, MAX_THUMBNAIL_EDGE);
  await documentFiles.writeBytes(getPhotoPath(thumbnailFileName), thumbnail.bytes);

  const sha256 = await computeSha256(bytes);
  return { fileName, thumbnailFileName, byteCount: bytes.length, sha256, width, height };
}
