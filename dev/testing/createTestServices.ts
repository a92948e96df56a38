import { randomUUID } from 'node:crypto';

import type { Services } from '@/lib/services/Services';

import { createTestImageExportServices } from './createTestImageExportServices';
import { createTestPhotoServices } from './createTestPhotoServices';
import { createTestReferenceServices } from './createTestReferenceServices';
import { createTestStorageServices } from './createTestStorageServices';

/** One phone with an empty notebook. Rendering the app with them again is a restart. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const preferences = new Map<string, string>();
  const storageServices = { ...createTestStorageServices(), ...overrides };
  return {
    appVersion: '1.2.3',
    preferenceStorage: {
      getItem: async (key) => preferences.get(key) ?? null,
      setItem: async (key, value) => void preferences.set(key, value),
    },
    createId: randomUUID,
    getLanguageCodes: () => ['en'],
    hideSplashScreen: () => undefined,
    playHaptic: () => undefined,
    openSystemSettings: async () => undefined,
    setNativeAppearance: () => undefined,
    ...createTestPhotoServices(),
    ...createTestImageExportServices(),
    ...createTestReferenceServices(),
    ...storageServices,
  };
}
