import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DATABASE_DIRECTORY, type StorageServices } from '@/lib/services/StorageServices';

import { computeSha256 } from './computeSha256';
import { copyDatabase } from './copyDatabase';
import { createFileStore } from './createFileStore';
import { pickDirectory, pickFiles } from './filePickers';

function openConnection(fileName: string): Promise<SQLiteDatabase> {
  const directory = new Directory(Paths.document, DATABASE_DIRECTORY);
  return openDatabaseAsync(fileName, { useNewConnection: true }, directory.uri);
}

export function createStorageServices(): StorageServices {
  return {
    documentFiles: createFileStore(Paths.document),
    cacheFiles: createFileStore(Paths.cache),
    getFreeBytes: async () => Paths.availableDiskSpace,
    computeSha256,
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    pickFiles,
    pickDirectory,
    openConnection,
    copyDatabase: (source, destination) => copyDatabase(openConnection, source, destination),
  };
}
