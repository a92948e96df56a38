import { createDatabase, type Database } from '@/lib/database/driver';
import type { EditorContent } from '@/lib/domain/draft';
import type { StorageServices } from '@/lib/services/StorageServices';

import { getPhotoPath } from '../photos/photoFiles';
import { listPhotoFileNames } from './photoFileNames';
import { listDamagedDatabases } from './restorePoints/damagedDatabases';
import { withConnection } from './restorePoints/databaseFiles';
import { listRestorePoints } from './restorePoints/restorePoints';
import { runExclusively } from './storage';

/** Returns those of `fileNames` that no journal entry and no draft of `database` uses. */
export async function selectUnusedFiles(
  database: Database,
  fileNames: string[],
): Promise<string[]> {
  if (fileNames.length === 0) return [];
  // One transaction, because saving a draft moves its photos from one table to the other.
  const photos = await database.transaction().execute(async (transaction) => {
    const drafts = await transaction
      .selectFrom('drafts')
      .select('content')
      .where('kind', '=', 'journalEntry')
      .execute();
    const draftPhotos = drafts.flatMap(({ content }) => [
      ...(JSON.parse(content) as EditorContent<'journalEntry'>).values.photos,
    ]);
    const rows = await transaction
      .selectFrom('photos')
      .select(['fileName', 'thumbnailFileName'])
      .execute();
    return [...draftPhotos, ...rows];
  });
  const usedNames = new Set(listPhotoFileNames(photos));
  return fileNames.filter((name) => !usedNames.has(name));
}

/**
 * Deletes those of `candidateNames` that the notebook, its drafts and its restore points do not
 * use. If one of them is unreadable, it rejects before deleting anything.
 *
 * `candidateNames` must have been listed and found unused before the first screen appeared. Then
 * they include no photo that an editor is adding, and none that Undo can bring back.
 */
export function cleanUpPhotos(
  services: StorageServices,
  database: Database,
  candidateNames: string[],
): Promise<void> {
  return runExclusively(services, async () => {
    let unusedNames = await selectUnusedFiles(database, candidateNames);
    if (unusedNames.length === 0 || (await listDamagedDatabases(services)).length > 0) return;
    for (const { fileName } of await listRestorePoints(services)) {
      unusedNames = await withConnection(services, fileName, (connection) =>
        selectUnusedFiles(createDatabase(connection), unusedNames),
      );
    }
    for (const name of unusedNames) await services.documentFiles.deleteFile(getPhotoPath(name));
  });
}
