// Android can kill the app while a picker is open, and delivers the result at the next launch
// without saying who asked for it. The draft and this key hold the same request id to tell.

import type { PickedPhoto } from '@/lib/services/PhotoServices';
import type { Services } from '@/lib/services/Services';

const STORAGE_KEY = 'lastPickerRequestId';

/** A failed write only gives up the recovery, so it does not keep the picker from opening. */
export function recordPickerRequest(services: Services, requestId: string): Promise<void> {
  return services.preferenceStorage.setItem(STORAGE_KEY, requestId).catch(() => undefined);
}

/** Returns the pending photos if they answer `requestId`, and leaves those of a later request. */
export async function recoverPickedPhotos(
  services: Services,
  requestId: string | undefined,
): Promise<PickedPhoto[]> {
  const lastRequestId = await services.preferenceStorage.getItem(STORAGE_KEY);
  return requestId === lastRequestId ? services.takePendingPhotos() : [];
}
