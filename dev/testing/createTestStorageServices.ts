import { join } from 'node:path';

import type { StorageServices } from '@/lib/services/StorageServices';

import { createTemporaryDirectory } from './createTemporaryDirectory';
import { openNodeConnection } from './openNodeConnection';

export function createTestStorageServices(): StorageServices {
  const directory = createTemporaryDirectory();
  return { openConnection: async (fileName) => openNodeConnection(join(directory, fileName)) };
}
