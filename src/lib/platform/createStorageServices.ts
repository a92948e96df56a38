import { openDatabaseAsync } from 'expo-sqlite';

import type { StorageServices } from '@/lib/services/StorageServices';

export function createStorageServices(): StorageServices {
  return { openConnection: (fileName) => openDatabaseAsync(fileName) };
}
