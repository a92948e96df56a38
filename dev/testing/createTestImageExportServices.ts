import type { ImageExportServices } from '@/lib/services/ImageExportServices';

export const CAPTURED_IMAGE_URI = 'file:///cache/capture.png';

export function createTestImageExportServices(): ImageExportServices {
  return {
    captureViewAsPng: async () => CAPTURED_IMAGE_URI,
    saveToPhotoLibrary: async () => 'saved',
  };
}
