import { MAX_PHOTO_EDGE } from '@/lib/photos/photoSize';
import type { PickedPhoto } from '@/lib/services/PhotoServices';
import type { Services } from '@/lib/services/Services';

import { drawScene, getNumberedScene } from '../fakes/photos/drawScene';

const SLOW_DELAY_MS = 2000;
const CAPTURE_DATE = '2026-04-01';
const PHOTO_COUNT_BEFORE_DISK_FULL = 2;

function drawPickedPhotos(count: number): Promise<PickedPhoto[]> {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      uri: await drawScene(getNumberedScene(index)),
      captureDate: CAPTURE_DATE,
    })),
  );
}

/**
 * - `pickedPhotos=N`: the picker returns N drawn scenes (browser only).
 * - `photos=denied`: the picker's permission is denied.
 * - `photos=slow`: each photo takes two seconds to copy.
 * - `photos=diskFull`: the disk is full from the third photo on.
 */
export function applyPhotoOptions(services: Services, options: URLSearchParams): Services {
  const mode = options.get('photos');
  const pickedCount = Number(options.get('pickedPhotos'));
  let encodedCount = 0;
  return {
    ...services,
    async pickPhotos(source, selectionLimit) {
      if (mode === 'denied') return 'permissionDenied';
      if (pickedCount > 0) return drawPickedPhotos(pickedCount);
      return services.pickPhotos(source, selectionLimit);
    },
    async encodeJpeg(sourceUri, maxEdge) {
      if (maxEdge === MAX_PHOTO_EDGE) {
        if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
        if (mode === 'diskFull' && ++encodedCount > PHOTO_COUNT_BEFORE_DISK_FULL) {
          throw new Error('ENOSPC (No space left on device)');
        }
      }
      return services.encodeJpeg(sourceUri, maxEdge);
    },
  };
}
