import { DATABASE_FILE_NAME } from '@/lib/database/openDatabase';
import { toCalendarDate } from '@/lib/domain/calendarDate';
import { DATABASE_DIRECTORY, type StorageServices } from '@/lib/services/StorageServices';

import { runExclusively } from '../storage';
import {
  checkIntegrity,
  deleteDatabaseFile,
  getDatabasePath,
  withConnection,
  withScratchDatabase,
} from './databaseFiles';

/** How many restore points are kept for each reason. */
const RETAINED_COUNTS = { daily: 7, import: 5, restore: 5, migration: 3 };
const FILE_NAME_PATTERN = /^restore-point-(\d+)-(daily|import|restore|migration)\.db$/;
const PENDING_FILE_NAME = 'pending-restore-point.db';

export type RestorePointReason = keyof typeof RETAINED_COUNTS;

/** A copy of the database. It shares the photo files, which the clean-up spares for it. */
export interface RestorePoint {
  fileName: string;
  reason: RestorePointReason;
  createdAt: Date;
}

export interface DescribedRestorePoint extends RestorePoint {
  /** Null if the restore point cannot be read. */
  recordCount: number | null;
}

/** Newest first. */
export async function listRestorePoints(services: StorageServices): Promise<RestorePoint[]> {
  const fileNames = await services.documentFiles.listFiles(DATABASE_DIRECTORY);
  return fileNames
    .flatMap((fileName) => {
      const [, time, reason] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      if (!reason) return [];
      return { fileName, reason: reason as RestorePointReason, createdAt: new Date(Number(time)) };
    })
    .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime());
}

function countRecords(
  services: StorageServices,
  { fileName }: RestorePoint,
): Promise<number | null> {
  return withConnection(services, fileName, (connection) =>
    connection.getAllAsync<{ count: number }>('SELECT count(*) AS count FROM records', []),
  ).then(
    ([row]) => row?.count ?? null,
    () => null,
  );
}

/** Exclusive, because opening a point that has just been pruned would create it anew. */
export function describeRestorePoints(services: StorageServices): Promise<DescribedRestorePoint[]> {
  return runExclusively(services, async () => {
    const points: DescribedRestorePoint[] = [];
    for (const point of await listRestorePoints(services)) {
      points.push({ ...point, recordCount: await countRecords(services, point) });
    }
    return points;
  });
}

/** The new point is never among them, even if the phone's clock has been set back. */
function selectObsoletePoints(
  earlierPoints: RestorePoint[],
  { reason, createdAt }: Omit<RestorePoint, 'fileName'>,
): RestorePoint[] {
  const peers = earlierPoints.filter((point) => point.reason === reason);
  const day = toCalendarDate(createdAt);
  const retainedPoints = peers
    .filter((point) => reason !== 'daily' || toCalendarDate(point.createdAt) !== day)
    .slice(0, RETAINED_COUNTS[reason] - 1);
  return peers.filter((point) => !retainedPoints.includes(point));
}

interface CreateOptions {
  createdAt?: Date;
  /** A point that is in use, and is kept even if it is one too many. */
  sparedFileName?: string;
}

/** Copies the committed state of the notebook, on a connection of its own. */
export async function createRestorePoint(
  services: StorageServices,
  reason: RestorePointReason,
  { createdAt = new Date(), sparedFileName }: CreateOptions = {},
): Promise<void> {
  const earlierPoints = await listRestorePoints(services);
  const takenTimes = new Set(earlierPoints.map((point) => point.createdAt.getTime()));
  let time = createdAt.getTime();
  while (takenTimes.has(time)) time += 1;

  const copyNotebook = async (pendingFileName: string): Promise<void> => {
    await services.copyDatabase(DATABASE_FILE_NAME, pendingFileName);
    // A damaged notebook must not displace the sound points, day after day.
    if (reason === 'daily') await withConnection(services, pendingFileName, checkIntegrity);
    await services.documentFiles.moveFile(
      getDatabasePath(pendingFileName),
      getDatabasePath(`restore-point-${time}-${reason}.db`),
    );
  };
  await withScratchDatabase(services, copyNotebook, PENDING_FILE_NAME);

  for (const { fileName } of selectObsoletePoints(earlierPoints, { reason, createdAt })) {
    if (fileName !== sparedFileName) await deleteDatabaseFile(services, fileName);
  }
}
