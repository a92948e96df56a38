// Android can kill the app while a picker is open, and delivers the result at the next launch
// without saying who asked for it. The draft and REQUEST_KEY hold the same request id to tell.

import type { PickedPhoto } from '@/lib/services/PhotoServices';
import type { Services } from '@/lib/services/Services';

const REQUEST_KEY = 'lastPickerRequestId';
const RESULT_KEY_PREFIX = 'pendingPhotos:';

/** A failed write only gives up the recovery, so it does not keep the picker from opening. */
export function recordPickerRequest(services: Services, requestId: string): Promise<void> {
  return services.preferenceStorage.setItem(REQUEST_KEY, requestId).catch(() => undefined);
}

/** Android holds the result in memory only, and the user may resume the draft on a later launch. */
export async function storePendingPhotos(services: Services): Promise<void> {
  const photos = await services.takePendingPhotos();
  if (photos.length === 0) return;
  const requestId = await services.preferenceStorage.getItem(REQUEST_KEY);
  await services.preferenceStorage.setItem(RESULT_KEY_PREFIX + requestId, JSON.stringify(photos));
}

/** Returns the photos that answered `requestId` while the app was not running. */
export async function recoverPickedPhotos(
  services: Services,
  requestId: string | undefined,
): Promise<PickedPhoto[]> {
  await storePendingPhotos(services);
  const json = await services.preferenceStorage.getItem(RESULT_KEY_PREFIX + requestId);
  return json === null ? [] : (JSON.parse(json) as PickedPhoto[]);
}
