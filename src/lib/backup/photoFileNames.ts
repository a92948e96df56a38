import type { Notebook } from '@/lib/domain/notebook';
import type { Photo } from '@/lib/domain/records/journalEntry';

export function listPhotos(notebook: Notebook): Photo[] {
  return notebook.records.journalEntry.flatMap((entry) => entry.photos);
}

/** The distinct names of the images and thumbnails of `photos`. */
export function listPhotoFileNames(
  photos: readonly Pick<Photo, 'fileName' | 'thumbnailFileName'>[],
): string[] {
  return [...new Set(photos.flatMap((photo) => [photo.fileName, photo.thumbnailFileName]))];
}

/** The titles of the journal entries that have a photo in `fileNames`, once for each photo. */
export function listEntryTitles(notebook: Notebook, fileNames: readonly string[]): string[] {
  const names = new Set(fileNames);
  return notebook.records.journalEntry.flatMap(({ title, photos }) =>
    photos.filter((photo) => names.has(photo.fileName)).map(() => title),
  );
}
