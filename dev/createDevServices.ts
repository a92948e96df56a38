import { Platform } from 'react-native';

import type { Services } from '@/lib/services/Services';

import { applyImageExportOptions } from './options/applyImageExportOptions';
import { applyPhotoOptions } from './options/applyPhotoOptions';
import { applyReferenceOptions } from './options/applyReferenceOptions';
import { applyStorageOptions } from './options/applyStorageOptions';
import { seedNotebook } from './options/seedNotebook';
import { createPreviewServices } from './preview/createPreviewServices';
import { keepHiddenScreensLaidOut } from './preview/keepHiddenScreensLaidOut';

/** The browser preview takes options from its URL, and a phone from EXPO_PUBLIC_DEV_OPTIONS. */
function readDevOptions(): URLSearchParams {
  const urlQuery = Platform.OS === 'web' ? window.location.search : '';
  return new URLSearchParams(urlQuery || (process.env.EXPO_PUBLIC_DEV_OPTIONS ?? ''));
}

async function createBaseServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    keepHiddenScreensLaidOut();
    return createPreviewServices();
  }
  // Some native packages throw when a browser imports them.
  const { createDeviceServices } = await import('@/lib/platform/createDeviceServices');
  return createDeviceServices();
}

export async function createDevServices(): Promise<Services> {
  const options = readDevOptions();
  const services = await createBaseServices();
  await seedNotebook(services, options);
  return [
    applyStorageOptions,
    applyPhotoOptions,
    applyImageExportOptions,
    applyReferenceOptions,
  ].reduce((current, applyOptions) => applyOptions(current, options), services);
}
