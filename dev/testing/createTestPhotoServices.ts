import type { PhotoServices } from '@/lib/services/PhotoServices';
import type { StorageServices } from '@/lib/services/StorageServices';

export function createTestPhotoServices(_storage: StorageServices): PhotoServices {
  return {};
}
