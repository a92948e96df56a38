import type { ImageExportServices } from '@/lib/services/ImageExportServices';

export function createImageExportServices(): ImageExportServices {
  return {};
}
