import type { FileStore } from '@/lib/services/FileStore';
import { DATABASE_DIRECTORY, type StorageServices } from '@/lib/services/StorageServices';

import { PHOTO_DIRECTORY } from '../photos/photoFiles';
import { BackupError } from './BackupError';

/** Directories of `cacheFiles`. */
export const EXPORT_DIRECTORY = 'export';
export const IMPORT_DIRECTORY = 'import';

const RESERVED_BYTES = 20e6;

const lockQueues = new WeakMap<FileStore, Promise<unknown>>();

/** Serializes import, restore, restore point creation, photo clean-up and deletion of all data. */
export function runExclusively<Result>(
  { documentFiles }: StorageServices,
  action: () => Promise<Result>,
): Promise<Result> {
  const result = (lockQueues.get(documentFiles) ?? Promise.resolve()).then(action);
  lockQueues.set(
    documentFiles,
    result.catch(() => undefined),
  );
  return result;
}

export async function checkFreeSpace(services: StorageServices, byteCount: number): Promise<void> {
  const missingByteCount = byteCount + RESERVED_BYTES - (await services.getFreeBytes());
  if (missingByteCount > 0) {
    throw new BackupError('insufficientSpace', { byteCount: missingByteCount });
  }
}

export async function deleteCachedArchives({ cacheFiles }: StorageServices): Promise<void> {
  await cacheFiles.deleteDirectory(EXPORT_DIRECTORY);
  await cacheFiles.deleteDirectory(IMPORT_DIRECTORY);
}

export function sumByteCounts(files: readonly { byteCount: number }[]): number {
  return files.reduce((total, file) => total + file.byteCount, 0);
}

/** The bytes that the database, its restore points and the photos occupy. */
export async function measureStorage({ documentFiles }: StorageServices): Promise<number> {
  return (
    (await documentFiles.getDirectorySize(DATABASE_DIRECTORY)) +
    (await documentFiles.getDirectorySize(PHOTO_DIRECTORY))
  );
}
