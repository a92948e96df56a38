import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageExportServices } from '@/lib/services/ImageExportServices';

export function createImageExportServices(): ImageExportServices {
  return {
    async captureViewAsPng(view) {
      // Without useRenderInContext, iOS returns a blank image for a view larger than the screen.
      const location = await captureRef(view, { format: 'png', useRenderInContext: true });
      // iOS returns a path, and Android a URI.
      return Platform.OS === 'ios' ? `file://${location}` : location;
    },
    async saveToPhotoLibrary(uri) {
      const isWriteOnly = true;
      const permission = await requestPermissionsAsync(isWriteOnly, []);
      if (!permission.granted) return 'permissionDenied';
      await Asset.create(uri);
      return 'saved';
    },
  };
}
