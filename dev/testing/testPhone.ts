import { sql } from 'kysely';

import { applyImport } from '@/lib/backup/applyImport';
import { exportBackup } from '@/lib/backup/exportBackup';
import type { ImportMode } from '@/lib/backup/planImport';
import { prepareImport, type PreparedImport } from '@/lib/backup/prepareImport';
import type { ReportProgress } from '@/lib/backup/progress';
import type { Database } from '@/lib/database/driver';
import { DATABASE_FILE_NAME, openDatabase } from '@/lib/database/openDatabase';
import { writeNotebook } from '@/lib/database/repositories/notebook';
import { createNotebook, type Notebook } from '@/lib/domain/notebook';
import { getPhotoPath, PHOTO_DIRECTORY } from '@/lib/photos/photoFiles';
import type { Services } from '@/lib/services/Services';
import type { PickedFile } from '@/lib/services/StorageServices';

import { writePhotoFiles } from '../fakes/buildPhotos';
import { createTestServices } from './createTestServices';

export interface TestPhone {
  services: Services;
  database: Database;
}

export const ignoreProgress: ReportProgress = async () => undefined;

export async function openPhone(services: Services): Promise<TestPhone> {
  return {
    services,
    database: await openDatabase(await services.openConnection(DATABASE_FILE_NAME)),
  };
}

/** Stores `notebook`, with the files of its photos, which come from `buildPhoto`. */
export async function createPhone(
  notebook: Notebook = createNotebook(),
  services: Services = createTestServices(),
): Promise<TestPhone> {
  await writePhotoFiles(services.documentFiles, notebook);
  const phone = await openPhone(services);
  await phone.database.transaction().execute((transaction) => writeNotebook(transaction, notebook));
  return phone;
}

/** A historical date is stored as a JSON object, in which the order of keys has no meaning. */
function normalizeDate(column: string, value: unknown): unknown {
  const isHistDate = /date$/i.test(column) && typeof value === 'string' && value.startsWith('{');
  return isHistDate ? Object.entries(JSON.parse(value) as object).sort() : value;
}

/** Every row of every table, in an order that does not depend on the order of insertion. */
export async function dumpRows(database: Database): Promise<Record<string, string[]>> {
  const tables = await sql<{ name: string }>`
    select name from sqlite_schema where type = 'table'`.execute(database);
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(database);
    rowsByTable[name] = rows.map((row) => JSON.stringify(row, normalizeDate)).sort();
  }
  return rowsByTable;
}

/** The bytes of every photo file, in base64. */
export async function dumpPhotos({ documentFiles }: Services): Promise<Record<string, string>> {
  const photos: Record<string, string> = {};
  for (const name of await documentFiles.listFiles(PHOTO_DIRECTORY)) {
    photos[name] = Buffer.from(await documentFiles.readBytes(getPhotoPath(name))).toString(
      'base64',
    );
  }
  return photos;
}

export async function dumpPhone({ services, database }: TestPhone): Promise<object> {
  return { rows: await dumpRows(database), photos: await dumpPhotos(services) };
}

/** Returns the bytes of each part. */
export async function exportArchives(
  { services, database }: TestPhone,
  maxPhotoBytesPerPart?: number,
): Promise<Uint8Array[]> {
  const { paths } = await exportBackup(services, database, ignoreProgress, maxPhotoBytesPerPart);
  return Promise.all(paths.map((path) => services.cacheFiles.readBytes(path)));
}

export function createPickedFiles({ cacheFiles }: Services, archives: Uint8Array[]): PickedFile[] {
  return archives.map((bytes, index) => ({
    name: `picked-${index}`,
    size: bytes.length,
    storeInCache: (path) => cacheFiles.writeBytes(path, bytes),
  }));
}

export async function importArchives(
  { services, database }: { services: Services; database: Database | null },
  archives: Uint8Array[],
  mode: ImportMode,
  report = ignoreProgress,
): Promise<PreparedImport> {
  const pickedFiles = createPickedFiles(services, archives);
  const preparedImport = await prepareImport(services, database, pickedFiles, report);
  await applyImport(services, database, { backup: preparedImport.backup, mode }, report);
  return preparedImport;
}
