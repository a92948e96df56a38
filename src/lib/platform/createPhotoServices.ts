import type { PhotoServices } from '@/lib/services/PhotoServices';

export function createPhotoServices(): PhotoServices {
  return {};
}
