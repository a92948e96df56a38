import { captureRef } from 'react-native-view-shot';

import type { ImageExportServices } from '@/lib/services/ImageExportServices';

/** The browser's download directory stands in for the photo library. */
export function createPreviewImageExportServices(): ImageExportServices {
  return {
    captureViewAsPng: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
    async saveToPhotoLibrary(uri) {
      Object.assign(document.createElement('a'), { href: uri, download: 'image' }).click();
      return 'saved';
    },
  };
}
