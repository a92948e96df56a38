import type { PhotoServices } from '@/lib/services/PhotoServices';
import type { StorageServices } from '@/lib/services/StorageServices';

export function createPreviewPhotoServices(_storage: StorageServices): PhotoServices {
  return {};
}
