import { File } from 'expo-file-system';

import type { PhotoServices } from '@/lib/services/PhotoServices';

import { encodeJpeg } from './encodeJpeg';
import { pickPhotos, takePendingPhotos } from './photoPicker';
import { SystemDatePicker } from './SystemDatePicker';

export function createPhotoServices(): PhotoServices {
  return {
    pickPhotos,
    takePendingPhotos,
    deletePickedPhoto: async (uri) => new File(uri).delete(),
    encodeJpeg,
    DatePicker: SystemDatePicker,
  };
}
