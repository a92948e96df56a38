import { createHash } from 'node:crypto';

import { listPhotos } from '@/lib/backup/photoFileNames';
import type { Notebook } from '@/lib/domain/notebook';
import type { Photo } from '@/lib/domain/records/journalEntry';
import { getPhotoPath } from '@/lib/photos/photoFiles';
import type { FileStore } from '@/lib/services/FileStore';

/** Bytes that are particular to `fileName`. */
export function buildPhotoBytes(fileName: string, byteCount = 2000): Uint8Array {
  const hash = createHash('shake128', { outputLength: byteCount }).update(fileName);
  return new Uint8Array(hash.digest());
}

export function buildPhoto(name: string, byteCount = 2000): Photo {
  const fileName = `${name}.jpg`;
  const sha256 = createHash('sha256').update(buildPhotoBytes(fileName, byteCount)).digest('hex');
  const thumbnailFileName = `${name}.thumbnail.jpg`;
  return { fileName, thumbnailFileName, byteCount, sha256, width: 400, height: 300 };
}

/** Writes the files of the photos in `notebook`, as `buildPhoto` describes them. */
export async function writePhotoFiles(files: FileStore, notebook: Notebook): Promise<void> {
  for (const { fileName, thumbnailFileName, byteCount } of listPhotos(notebook)) {
    await files.writeBytes(getPhotoPath(fileName), buildPhotoBytes(fileName, byteCount));
    await files.writeBytes(
      getPhotoPath(thumbnailFileName),
      buildPhotoBytes(thumbnailFileName, 200),
    );
  }
}
