import type { Services } from '@/lib/services/Services';

import { createImageExportServices } from './createImageExportServices';
import { createPhotoServices } from './createPhotoServices';
import { createReferenceServices } from './createReferenceServices';
import { createStorageServices } from './createStorageServices';
import { createSystemServices } from './createSystemServices';

export function createDeviceServices(): Services {
  return {
    ...createSystemServices(),
    ...createStorageServices(),
    ...createPhotoServices(),
    ...createImageExportServices(),
    ...createReferenceServices(),
  };
}
