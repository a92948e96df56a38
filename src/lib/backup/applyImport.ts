import type { Database } from '@/lib/database/driver';
import { DATABASE_FILE_NAME, openDatabase } from '@/lib/database/openDatabase';
import { readNotebook } from '@/lib/database/repositories/notebook';
import type { Notebook } from '@/lib/domain/notebook';
import type { StorageServices } from '@/lib/services/StorageServices';

import { getPhotoPath } from '../photos/photoFiles';
import type { LocalizedBackup } from './assignPhotoNames';
import { selectUnusedFiles } from './cleanUpPhotos';
import { planImport, type ImportMode } from './planImport';
import type { ReportProgress } from './progress';
import { readArchivedFile, type ArchivedFile } from './readBackup';
import { replaceDamagedDatabase } from './restorePoints/damagedDatabases';
import { getDatabasePath, withScratchDatabase } from './restorePoints/databaseFiles';
import { createRestorePoint } from './restorePoints/restorePoints';
import { checkFreeSpace, runExclusively, sumByteCounts } from './storage';
import { writeImportPlan } from './writeImportPlan';

/** Not a valid photo name. If the app stops while it exists, the photo clean-up deletes it. */
const PARTIAL_PHOTO_PATH = getPhotoPath('.partial');
/** A generous estimate of what one record adds to the database and its write-ahead log. */
const BYTES_PER_RECORD = 6000;

async function findAbsentFiles(
  { documentFiles }: StorageServices,
  backup: LocalizedBackup,
  report: ReportProgress,
): Promise<Map<string, ArchivedFile>> {
  const absentFiles = new Map<string, ArchivedFile>();
  // The photo clean-up may have deleted a file since the preview.
  for (const [name, file] of backup.filesByName) {
    await report('comparing');
    if ((await documentFiles.getFileSize(getPhotoPath(name))) === null) absentFiles.set(name, file);
  }
  return absentFiles;
}

async function writePhotos(
  services: StorageServices,
  filesByName: Map<string, ArchivedFile>,
  report: ReportProgress,
): Promise<void> {
  let writtenCount = 0;
  for (const [name, file] of filesByName) {
    await report('writingPhotos', writtenCount++, filesByName.size);
    const bytes = await readArchivedFile(services, file);
    await services.documentFiles.writeBytes(PARTIAL_PHOTO_PATH, bytes);
    await services.documentFiles.moveFile(PARTIAL_PHOTO_PATH, getPhotoPath(name));
  }
}

async function removePhotos(
  { documentFiles }: StorageServices,
  database: Database | null,
  names: string[],
): Promise<void> {
  await documentFiles.deleteFile(PARTIAL_PHOTO_PATH);
  // A COMMIT that reported an I/O error may still have reached the disk.
  for (const name of database ? await selectUnusedFiles(database, names) : []) {
    await documentFiles.deleteFile(getPhotoPath(name));
  }
}

/** Plans anew inside the transaction, in case the notebook has changed since the preview. */
function writeRows(
  database: Database,
  imported: Notebook,
  mode: ImportMode,
  report: ReportProgress,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await report('comparing');
    const plan = await planImport(await readNotebook(transaction), imported, mode, report);
    await writeImportPlan(transaction, plan, mode, report);
  });
}

function rebuildDatabase(
  services: StorageServices,
  imported: Notebook,
  report: ReportProgress,
): Promise<void> {
  return withScratchDatabase(services, async (fileName) => {
    const database = await openDatabase(await services.openConnection(fileName));
    await writeRows(database, imported, 'replace', report).finally(() => database.destroy());
    await replaceDamagedDatabase(services, fileName);
  });
}

/**
 * Takes a restore point, writes the photo files, and then commits all rows in one transaction, so
 * no row ever lacks its file. If `database` is null, a new one replaces the damaged one.
 */
export function applyImport(
  services: StorageServices,
  database: Database | null,
  { backup, mode }: { backup: LocalizedBackup; mode: ImportMode },
  report: ReportProgress,
): Promise<void> {
  const { documentFiles } = services;
  return runExclusively(services, async () => {
    const absentFiles = await findAbsentFiles(services, backup, report);
    const restorePointBytes = await documentFiles.getFileSize(getDatabasePath(DATABASE_FILE_NAME));
    const rowBytes = Object.values(backup.notebook.records).flat().length * BYTES_PER_RECORD;
    const photoBytes = sumByteCounts([...absentFiles.values()]);
    await checkFreeSpace(services, (restorePointBytes ?? 0) + rowBytes + photoBytes);

    if (database) {
      await report('creatingRestorePoint');
      await createRestorePoint(services, 'import');
    }
    try {
      await writePhotos(services, absentFiles, report);
      if (database) await writeRows(database, backup.notebook, mode, report);
      else await rebuildDatabase(services, backup.notebook, report);
    } catch (error) {
      // Whatever remains is left to the photo clean-up of the next launch.
      await removePhotos(services, database, [...absentFiles.keys()]).catch(() => undefined);
      throw error;
    }
  });
}
