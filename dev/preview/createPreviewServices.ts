import { createReferenceServices } from '@/lib/platform/createReferenceServices';
import { createSystemServices } from '@/lib/platform/createSystemServices';
import type { Services } from '@/lib/services/Services';

import { createPreviewImageExportServices } from './createPreviewImageExportServices';
import { createPreviewPhotoServices } from './createPreviewPhotoServices';
import { createPreviewStorageServices } from './createPreviewStorageServices';

/** The phone's services where they run in a browser, and stand-ins for the rest. */
export async function createPreviewServices(): Promise<Services> {
  const storageServices = await createPreviewStorageServices();
  return {
    ...createSystemServices(),
    playHaptic: () => undefined,
    openSystemSettings: async () => undefined,
    setNativeAppearance: () => undefined,
    ...storageServices,
    ...createPreviewPhotoServices(),
    ...createPreviewImageExportServices(),
    ...createReferenceServices(),
  };
}
