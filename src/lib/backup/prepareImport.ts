import type { Database } from '@/lib/database/driver';
import { readNotebook } from '@/lib/database/repositories/notebook';
import { createNotebook } from '@/lib/domain/notebook';
import type { PickedFile, StorageServices } from '@/lib/services/StorageServices';

import { assignPhotoNames, type LocalizedBackup } from './assignPhotoNames';
import { convertToNotebook } from './format/convertContent';
import { listEntryTitles } from './photoFileNames';
import { planImport, type ImportMode } from './planImport';
import type { ReportProgress } from './progress';
import { readBackup } from './readBackup';
import { checkFreeSpace, IMPORT_DIRECTORY } from './storage';
import { summarizeImport, type ImportSummary } from './summarizeImport';
import type { ZipFile } from './zip/readZipDirectory';

export interface PreparedImport {
  backup: LocalizedBackup;
  createdAt: string;
  /** For each photo that was already missing at export, the title of its journal entry. */
  missingPhotoTitles: string[];
  summaries: Record<ImportMode, ImportSummary>;
}

/** Deletes the cached copies of the picked files. The next launch repeats it after a failure. */
export async function discardImport({ cacheFiles }: StorageServices): Promise<void> {
  await cacheFiles.deleteDirectory(IMPORT_DIRECTORY).catch(() => undefined);
}

async function storePickedFiles(
  services: StorageServices,
  pickedFiles: PickedFile[],
  report: ReportProgress,
): Promise<ZipFile[]> {
  await discardImport(services);
  const byteCount = pickedFiles.reduce((total, file) => total + file.size, 0);
  await checkFreeSpace(services, byteCount);
  const zipFiles: ZipFile[] = [];
  for (const [index, pickedFile] of pickedFiles.entries()) {
    await report('copyingArchive', index, pickedFiles.length);
    const path = `${IMPORT_DIRECTORY}/${index}.zip`;
    await pickedFile.storeInCache(path);
    zipFiles.push({ files: services.cacheFiles, path, name: pickedFile.name });
  }
  return zipFiles;
}

/**
 * Checks the picked parts of a backup, and previews both modes. It writes only to the cache.
 * `database` is null if the notebook cannot be opened.
 */
export async function prepareImport(
  services: StorageServices,
  database: Database | null,
  pickedFiles: PickedFile[],
  report: ReportProgress,
): Promise<PreparedImport> {
  try {
    const zipFiles = await storePickedFiles(services, pickedFiles, report);
    const verifiedBackup = await readBackup(services, zipFiles, report);
    await report('comparing');
    const local = database ? await database.transaction().execute(readNotebook) : createNotebook();
    const backup = await assignPhotoNames(services, local, verifiedBackup, report);
    const summarizeMode = async (mode: ImportMode): Promise<ImportSummary> => {
      const plan = await planImport(local, backup.notebook, mode, report);
      return summarizeImport(local, plan, backup.absentFileNames);
    };
    const { content } = verifiedBackup;
    return {
      backup,
      createdAt: content.createdAt,
      missingPhotoTitles: listEntryTitles(convertToNotebook(content), content.missingFiles),
      summaries: { merge: await summarizeMode('merge'), replace: await summarizeMode('replace') },
    };
  } catch (error) {
    await discardImport(services);
    throw error;
  }
}
