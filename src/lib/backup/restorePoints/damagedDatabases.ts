import { DATABASE_FILE_NAME } from '@/lib/database/openDatabase';
import { DATABASE_DIRECTORY, type StorageServices } from '@/lib/services/StorageServices';

import { DATABASE_FILE_SUFFIXES, deleteDatabaseFile, getDatabasePath } from './databaseFiles';

const FILE_NAME_PATTERN = /^damaged-(\d+)\.db$/;

export interface DamagedDatabase {
  fileName: string;
  keptAt: Date;
}

export async function listDamagedDatabases(services: StorageServices): Promise<DamagedDatabase[]> {
  const fileNames = await services.documentFiles.listFiles(DATABASE_DIRECTORY);
  return fileNames.flatMap((fileName) => {
    const [, time] = FILE_NAME_PATTERN.exec(fileName) ?? [];
    return time ? { fileName, keptAt: new Date(Number(time)) } : [];
  });
}

/** Keeps the notebook's file under another name, and puts `sourceFileName` in its place. */
export async function replaceDamagedDatabase(
  services: StorageServices,
  sourceFileName: string,
): Promise<void> {
  const { documentFiles } = services;
  const keptFileName = `damaged-${Date.now()}.db`;
  const moves: [sourcePath: string, destinationPath: string][] = [];
  try {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const path = getDatabasePath(DATABASE_FILE_NAME + suffix);
      const keptPath = getDatabasePath(keptFileName + suffix);
      if ((await documentFiles.getFileSize(path)) === null) continue;
      await documentFiles.moveFile(path, keptPath);
      moves.push([path, keptPath]);
    }
    await services.copyDatabase(sourceFileName, DATABASE_FILE_NAME).catch(async (error) => {
      await deleteDatabaseFile(services, DATABASE_FILE_NAME);
      throw error;
    });
  } catch (error) {
    // Without its file, the next launch would start an empty notebook.
    for (const [path, keptPath] of moves) await documentFiles.moveFile(keptPath, path);
    throw error;
  }
}
