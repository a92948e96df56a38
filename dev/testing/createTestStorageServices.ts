import BetterSqlite from 'better-sqlite3';
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { DATABASE_DIRECTORY, type StorageServices } from '@/lib/services/StorageServices';

import { createNodeFileStore } from './createNodeFileStore';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { openNodeConnection } from './openNodeConnection';

const FREE_BYTES = 64e9;

/** Real files in a temporary directory. The user cancels every picker and share sheet. */
export function createTestStorageServices(
  rootDirectory = createTemporaryDirectory(),
): StorageServices {
  const documentDirectory = join(rootDirectory, 'documents');

  function prepareDatabasePath(fileName: string): string {
    mkdirSync(join(documentDirectory, DATABASE_DIRECTORY), { recursive: true });
    return join(documentDirectory, DATABASE_DIRECTORY, fileName);
  }

  return {
    documentFiles: createNodeFileStore(documentDirectory),
    cacheFiles: createNodeFileStore(join(rootDirectory, 'cache')),
    getFreeBytes: async () => FREE_BYTES,
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    shareFile: async () => undefined,
    pickFiles: async () => [],
    pickDirectory: async () => null,
    openConnection: async (fileName) => openNodeConnection(prepareDatabasePath(fileName)),
    async copyDatabase(sourceFileName, destinationFileName) {
      const source = new BetterSqlite(prepareDatabasePath(sourceFileName));
      try {
        await source.backup(prepareDatabasePath(destinationFileName));
      } finally {
        source.close();
      }
    },
  };
}
