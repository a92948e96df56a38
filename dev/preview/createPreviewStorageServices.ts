import { getDocumentAsync } from 'expo-document-picker';
import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DATABASE_FILE_NAME } from '@/lib/database/openDatabase';
import { computeSha256 } from '@/lib/platform/computeSha256';
import { copyDatabase } from '@/lib/platform/copyDatabase';
import type { FileStore } from '@/lib/services/FileStore';
import { DATABASE_DIRECTORY, type StorageServices } from '@/lib/services/StorageServices';

import { createBrowserFileStore } from './createBrowserFileStore';

const FREE_BYTES = 64e9;

function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** expo-sqlite holds only six files in a browser, so the others run in memory between saves. */
async function openStoredDatabase(files: FileStore, fileName: string): Promise<SQLiteDatabase> {
  const path = `${DATABASE_DIRECTORY}/${fileName}`;
  const options = { useNewConnection: true };
  const database = (await files.getFileSize(path))
    ? await deserializeDatabaseAsync(await files.readBytes(path), options)
    : await openDatabaseAsync(':memory:', options);
  const closeDatabase = database.closeAsync.bind(database);
  database.closeAsync = async () => {
    await files.writeBytes(path, await database.serializeAsync());
    await closeDatabase();
  };
  return database;
}

/** Sharing a file, or saving it to a directory, downloads it. */
export async function createPreviewStorageServices(): Promise<StorageServices> {
  const documentFiles = await createBrowserFileStore(await caches.open('documents'));
  const cacheFiles = await createBrowserFileStore();
  const openConnection = (fileName: string): Promise<SQLiteDatabase> =>
    fileName === DATABASE_FILE_NAME
      ? openDatabaseAsync(fileName, { useNewConnection: true })
      : openStoredDatabase(documentFiles, fileName);

  return {
    documentFiles,
    cacheFiles,
    getFreeBytes: async () => FREE_BYTES,
    computeSha256,
    shareFile: async (uri, mimeType) => downloadFile(uri, `shared.${mimeType.split('/')[1]}`),
    async pickFiles() {
      const { assets } = await getDocumentAsync({ multiple: true, base64: false });
      return (assets ?? []).map(({ name, size = 0, uri }) => ({
        name,
        size,
        storeInCache: (path) => cacheFiles.copyFromUri(uri, path),
      }));
    },
    pickDirectory: async () => ({
      saveFile: async (path) => downloadFile(cacheFiles.getUri(path), path.replace(/.*\//, '')),
    }),
    openConnection,
    copyDatabase: (source, destination) => copyDatabase(openConnection, source, destination),
  };
}
