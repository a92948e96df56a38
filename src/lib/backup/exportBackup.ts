import type { Database } from '@/lib/database/driver';
import { readNotebook } from '@/lib/database/repositories/notebook';
import { toCalendarDate } from '@/lib/domain/calendarDate';
import type { StorageServices } from '@/lib/services/StorageServices';

import { getPhotoPath } from '../photos/photoFiles';
import { BackupError } from './BackupError';
import { encodeBackupJson } from './format/backupJson';
import {
  JSON_ENTRY_NAME,
  MAX_JSON_BYTES,
  MAX_PART_BYTES,
  MAX_PART_FILE_COUNT,
  MAX_PHOTO_BYTES,
  PHOTO_ENTRY_PREFIX,
} from './format/constants';
import { convertToLists } from './format/convertContent';
import type { BackupContent, BackupFile } from './format/version1';
import { listEntryTitles, listPhotoFileNames, listPhotos } from './photoFileNames';
import type { ReportProgress } from './progress';
import { checkFreeSpace, EXPORT_DIRECTORY, sumByteCounts } from './storage';
import { writeZip } from './zip/writeZip';

/** An upper bound of the zip headers of one entry. */
const ENTRY_OVERHEAD_BYTES = 512;

export interface ExportedBackup {
  /** Paths in `cacheFiles`, one for each part. */
  paths: string[];
  byteCount: number;
  recordCount: number;
  photoCount: number;
  /** For each photo whose file is missing, the title of its journal entry. */
  missingPhotoTitles: string[];
}

type SizedFile = Pick<BackupFile, 'name' | 'byteCount'>;

async function measureFiles(
  { documentFiles }: StorageServices,
  names: string[],
  report: ReportProgress,
): Promise<{ sizedFiles: SizedFile[]; missingFiles: string[] }> {
  const sizedFiles: SizedFile[] = [];
  const missingFiles: string[] = [];
  for (const name of names) {
    await report('readingNotebook');
    const byteCount = await documentFiles.getFileSize(getPhotoPath(name));
    if (byteCount === null) missingFiles.push(name);
    else if (byteCount > MAX_PHOTO_BYTES) throw new BackupError('photoTooLarge', { name });
    else sizedFiles.push({ name, byteCount });
  }
  return { sizedFiles, missingFiles };
}

/** Hashes the bytes on disk, so that a file that has decayed there still passes the import. */
async function describeFiles(
  services: StorageServices,
  sizedFiles: SizedFile[],
  maxPhotoBytesPerPart: number,
  report: ReportProgress,
): Promise<BackupFile[]> {
  const files: BackupFile[] = [];
  let part = { number: 1, byteCount: 0, fileCount: 0 };
  for (const { name, byteCount } of sizedFiles) {
    await report('checkingPhotos', files.length, sizedFiles.length);
    const entryByteCount = byteCount + ENTRY_OVERHEAD_BYTES;
    const isPartFull =
      part.byteCount + entryByteCount > maxPhotoBytesPerPart ||
      part.fileCount === MAX_PART_FILE_COUNT;
    if (isPartFull && part.fileCount > 0) {
      part = { number: part.number + 1, byteCount: 0, fileCount: 0 };
    }
    part.byteCount += entryByteCount;
    part.fileCount += 1;
    const bytes = await services.documentFiles.readBytes(getPhotoPath(name));
    const sha256 = await services.computeSha256(bytes);
    files.push({ name, byteCount, sha256, partNumber: part.number });
  }
  return files;
}

function getPartPath({ createdAt, partCount }: BackupContent, partNumber: number): string {
  const date = new Date(createdAt);
  const time = date.toTimeString().slice(0, 8).replaceAll(':', '');
  const suffix = partCount > 1 ? `-part${partNumber}of${partCount}` : '';
  return `${EXPORT_DIRECTORY}/sengoku-notebook-${toCalendarDate(date)}-${time}${suffix}.zip`;
}

async function writeParts(
  services: StorageServices,
  content: BackupContent,
  report: ReportProgress,
): Promise<Pick<ExportedBackup, 'paths' | 'byteCount'>> {
  const json = await encodeBackupJson(services, content, report);
  if (json.length > MAX_JSON_BYTES) throw new BackupError('jsonTooLarge');
  const expectedByteCount = sumByteCounts(content.files) + json.length * content.partCount;
  await checkFreeSpace(services, expectedByteCount);

  const paths: string[] = [];
  let byteCount = 0;
  for (let partNumber = 1; partNumber <= content.partCount; partNumber++) {
    const path = getPartPath(content, partNumber);
    const photoSources = content.files
      .filter((file) => file.partNumber === partNumber)
      .map(({ name }) => ({
        name: PHOTO_ENTRY_PREFIX + name,
        readBytes: () => services.documentFiles.readBytes(getPhotoPath(name)),
      }));
    const jsonSource = { name: JSON_ENTRY_NAME, readBytes: async () => json };
    await writeZip([jsonSource, ...photoSources], async (bytes) => {
      await services.cacheFiles.appendBytes(path, bytes);
      byteCount += bytes.length;
      await report('writingArchive', Math.min(byteCount, expectedByteCount), expectedByteCount);
    });
    paths.push(path);
  }
  return { paths, byteCount };
}

/** Writes the backup to the cache, in place of the previous one. A failure leaves no file. */
export async function exportBackup(
  services: StorageServices,
  database: Database,
  report: ReportProgress,
  maxPhotoBytesPerPart = MAX_PART_BYTES - MAX_JSON_BYTES,
): Promise<ExportedBackup> {
  await report('readingNotebook');
  await services.cacheFiles.deleteDirectory(EXPORT_DIRECTORY);
  const notebook = await database.transaction().execute(readNotebook);
  const photos = listPhotos(notebook);
  const fileNames = listPhotoFileNames(photos);
  const { sizedFiles, missingFiles } = await measureFiles(services, fileNames, report);
  await checkFreeSpace(services, sumByteCounts(sizedFiles));

  const files = await describeFiles(services, sizedFiles, maxPhotoBytesPerPart, report);
  const content: BackupContent = {
    createdAt: new Date().toISOString(),
    partCount: files.at(-1)?.partNumber ?? 1,
    files,
    missingFiles,
    ...convertToLists(notebook),
  };
  const missingPhotoTitles = listEntryTitles(notebook, missingFiles);
  try {
    return {
      ...(await writeParts(services, content, report)),
      recordCount: Object.values(notebook.records).flat().length,
      photoCount: photos.length - missingPhotoTitles.length,
      missingPhotoTitles,
    };
  } catch (error) {
    await services.cacheFiles.deleteDirectory(EXPORT_DIRECTORY);
    throw error;
  }
}
