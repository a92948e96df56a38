import type { ImageExportServices } from '@/lib/services/ImageExportServices';

export function createTestImageExportServices(): ImageExportServices {
  return {};
}
