import type { StorageServices } from '@/lib/services/StorageServices';

import { BackupError } from './BackupError';
import { parseEnvelope, verifyContent, type BackupEnvelope } from './format/backupJson';
import { checkReferences } from './format/checkReferences';
import {
  JSON_ENTRY_NAME,
  MAX_JSON_BYTES,
  MAX_PHOTO_BYTES,
  PHOTO_ENTRY_PREFIX,
} from './format/constants';
import type { BackupContent, BackupFile } from './format/version1';
import type { ReportProgress } from './progress';
import { readZipDirectory, type ZipEntry, type ZipFile } from './zip/readZipDirectory';
import { readEntryBytes, readEntryText } from './zip/readZipEntry';

/** An absolute path, a drive letter, or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ArchivedFile extends BackupFile {
  entry: ZipEntry;
}

/** A backup that has passed every check. */
export interface VerifiedBackup {
  content: BackupContent;
  files: ArchivedFile[];
}

interface BackupEntries {
  jsonEntries: ZipEntry[];
  photoEntries: Map<string, ZipEntry>;
}

function exceedsLimit(entry: ZipEntry, maxByteCount: number): boolean {
  // DEFLATE makes a photo slightly larger.
  return entry.byteCount > maxByteCount || entry.compressedByteCount > 1.01 * maxByteCount;
}

/** Finds the backup's entries under any enclosing directory, and ignores all others. */
async function findEntries(zipFiles: ZipFile[]): Promise<BackupEntries> {
  const found: BackupEntries = { jsonEntries: [], photoEntries: new Map() };
  for (const zipFile of zipFiles) {
    const entries = await readZipDirectory(zipFile);
    const jsonEntries = entries.filter(({ name }) => `/${name}`.endsWith(`/${JSON_ENTRY_NAME}`));
    if (jsonEntries.length === 0) throw new BackupError('foreignArchive', { name: zipFile.name });
    const unsafeEntry = entries.find(({ name }) => UNSAFE_PATH_PATTERN.test(name));
    if (unsafeEntry) throw new BackupError('unsafePath', { name: unsafeEntry.name });

    for (const jsonEntry of jsonEntries) {
      if (exceedsLimit(jsonEntry, MAX_JSON_BYTES)) throw new BackupError('jsonTooLarge');
      found.jsonEntries.push(jsonEntry);
      const prefix = jsonEntry.name.slice(0, -JSON_ENTRY_NAME.length) + PHOTO_ENTRY_PREFIX;
      for (const entry of entries.filter(({ name }) => name.startsWith(prefix))) {
        const name = entry.name.slice(prefix.length);
        if (exceedsLimit(entry, MAX_PHOTO_BYTES)) throw new BackupError('photoTooLarge', { name });
        found.photoEntries.set(name, entry);
      }
    }
  }
  return found;
}

/** Every part holds the same JSON, so a differing checksum means another backup. */
async function readEnvelope(
  jsonEntries: ZipEntry[],
  report: ReportProgress,
): Promise<BackupEnvelope> {
  let firstEnvelope: BackupEnvelope | undefined;
  for (const entry of jsonEntries) {
    const json = await readEntryText(entry, (length) =>
      report('readingArchive', length, entry.byteCount),
    );
    const envelope = parseEnvelope(json, entry.zipFile.name);
    firstEnvelope ??= envelope;
    if (envelope.checksum !== firstEnvelope.checksum) throw new BackupError('mixedBackups');
  }
  if (!firstEnvelope) throw new RangeError('jsonEntries is empty');
  return firstEnvelope;
}

function locateFiles(
  { files, partCount }: BackupContent,
  photoEntries: Map<string, ZipEntry>,
): ArchivedFile[] {
  // A part is recognized by its photos, because its file may have been renamed.
  const missingPartNumbers = new Set(files.map((file) => file.partNumber));
  for (const file of files) {
    if (photoEntries.has(file.name)) missingPartNumbers.delete(file.partNumber);
  }
  if (partCount > 1 && missingPartNumbers.size > 0) {
    throw new BackupError('missingPart', { partNumbers: [...missingPartNumbers], partCount });
  }
  return files.map((file) => {
    const entry = photoEntries.get(file.name);
    if (!entry) throw new BackupError('missingEntry', { name: file.name });
    return { ...file, entry };
  });
}

export async function readArchivedFile(
  services: StorageServices,
  { name, entry, byteCount, sha256 }: ArchivedFile,
): Promise<Uint8Array> {
  const bytes = await readEntryBytes(entry);
  if (bytes.length !== byteCount || (await services.computeSha256(bytes)) !== sha256) {
    throw new BackupError('damagedEntry', { name });
  }
  return bytes;
}

/** Checks the parts of one backup completely, with the cheap checks first. Writes nothing. */
export async function readBackup(
  services: StorageServices,
  zipFiles: ZipFile[],
  report: ReportProgress,
): Promise<VerifiedBackup> {
  await report('readingArchive');
  const { jsonEntries, photoEntries } = await findEntries(zipFiles);
  const content = await verifyContent(services, await readEnvelope(jsonEntries, report), report);
  checkReferences(content);
  const files = locateFiles(content, photoEntries);
  for (const [index, file] of files.entries()) {
    await report('checkingPhotos', index, files.length);
    await readArchivedFile(services, file);
  }
  return { content, files };
}
