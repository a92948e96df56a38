import { openDatabaseAsync } from 'expo-sqlite';

import type { StorageServices } from '@/lib/services/StorageServices';

export async function createPreviewStorageServices(): Promise<StorageServices> {
  return { openConnection: (fileName) => openDatabaseAsync(fileName) };
}
