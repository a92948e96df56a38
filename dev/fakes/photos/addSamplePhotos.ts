import type { JournalEntry, Photo } from '@/lib/domain/records/journalEntry';
import { storePhoto } from '@/lib/photos/photoFiles';
import type { Services } from '@/lib/services/Services';

import { drawScene, getNumberedScene, type Scene } from './drawScene';

const SCENES_BY_VISIT_DATE: Record<string, Scene[]> = {
  '2026-11-14': [
    { palette: 'autumn', keepScale: 1.1, seed: 1 },
    { palette: 'sunset', keepScale: 0, seed: 2 },
    { palette: 'dawn', keepScale: 0.6, seed: 3 },
    { palette: 'night', keepScale: 0.9, seed: 4 },
  ],
  '2026-11-03': [{ palette: 'dawn', keepScale: 0, seed: 5 }],
  '2026-10-18': [
    { palette: 'sunset', keepScale: 0.65, seed: 6 },
    { palette: 'summer', keepScale: 0, seed: 7 },
  ],
  '2026-04-05': [{ palette: 'spring', keepScale: 1.2, seed: 8 }],
};

function storeScenes(services: Services, scenes: Scene[]): Promise<Photo[]> {
  return Promise.all(scenes.map(async (scene) => storePhoto(services, await drawScene(scene))));
}

export function addSamplePhotos(
  services: Services,
  entries: JournalEntry[],
): Promise<JournalEntry[]> {
  return Promise.all(
    entries.map(async (entry) => ({
      ...entry,
      photos: await storeScenes(services, SCENES_BY_VISIT_DATE[entry.visitDate] ?? []),
    })),
  );
}

/** Gives every entry `photoCount` photos that share their thumbnails and have no full-size file. */
export async function addThumbnails(
  services: Services,
  entries: JournalEntry[],
  photoCount: number,
): Promise<JournalEntry[]> {
  const scenes = Array.from({ length: photoCount }, (_, index) => getNumberedScene(index));
  const photos = await storeScenes(services, scenes);
  return entries.map((entry) => ({
    ...entry,
    photos: photos.map((photo) => ({ ...photo, fileName: `${entry.id}-${photo.fileName}` })),
  }));
}
