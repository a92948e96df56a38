import type { ImageExportServices } from '@/lib/services/ImageExportServices';

export function createPreviewImageExportServices(): ImageExportServices {
  return {};
}
