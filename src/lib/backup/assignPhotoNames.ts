import type { Notebook } from '@/lib/domain/notebook';
import type { JournalEntry } from '@/lib/domain/records/journalEntry';
import type { StorageServices } from '@/lib/services/StorageServices';

import { getPhotoPath } from '../photos/photoFiles';
import { convertToNotebook } from './format/convertContent';
import type { ReportProgress } from './progress';
import type { ArchivedFile, VerifiedBackup } from './readBackup';

/** A backup whose photos have the names under which this phone will store them. */
export interface LocalizedBackup {
  notebook: Notebook;
  filesByName: Map<string, ArchivedFile>;
  /** The keys of `filesByName` that have no file on this phone. */
  absentFileNames: Set<string>;
}

async function compareLocalFile(
  services: StorageServices,
  name: string,
  file: ArchivedFile,
): Promise<'absent' | 'equal' | 'different'> {
  const byteCount = await services.documentFiles.getFileSize(getPhotoPath(name));
  if (byteCount === null) return 'absent';
  if (byteCount !== file.byteCount) return 'different';
  const bytes = await services.documentFiles.readBytes(getPhotoPath(name));
  return (await services.computeSha256(bytes)) === file.sha256 ? 'equal' : 'different';
}

/**
 * Renames an imported photo whose name is taken here, by other bytes or by another journal entry.
 * The new name is derived from the content, so that a second import arrives at the same one.
 */
export async function assignPhotoNames(
  services: StorageServices,
  local: Notebook,
  { content, files }: VerifiedBackup,
  report: ReportProgress,
): Promise<LocalizedBackup> {
  const archivedFiles = new Map(files.map((file) => [file.name, file]));
  const ownerIds = new Map(
    local.records.journalEntry.flatMap(({ id, photos }) =>
      photos.map((photo) => [photo.fileName, id]),
    ),
  );
  const filesByName: LocalizedBackup['filesByName'] = new Map();
  const absentFileNames = new Set<string>();

  async function assignName(archivedName: string, entryId: string): Promise<string> {
    await report('comparing', filesByName.size, files.length);
    const file = archivedFiles.get(archivedName);
    const prefix = file?.sha256.slice(0, 8) ?? 'missing';
    for (let name = archivedName; ; name = `${prefix}-${name}`) {
      if ((ownerIds.get(name) ?? entryId) !== entryId) continue;
      if (!file) return name;
      if (name !== archivedName && archivedFiles.has(name)) continue;
      const comparison = await compareLocalFile(services, name, file);
      if (comparison === 'different') continue;
      if (comparison === 'absent') absentFileNames.add(name);
      filesByName.set(name, file);
      return name;
    }
  }

  const journalEntries: JournalEntry[] = [];
  for (const entry of content.journalEntries) {
    const photos: JournalEntry['photos'] = [];
    for (const photo of entry.photos) {
      const fileName = await assignName(photo.fileName, entry.id);
      const thumbnailFileName = await assignName(photo.thumbnailFileName, entry.id);
      photos.push({ ...photo, fileName, thumbnailFileName });
    }
    journalEntries.push({ ...entry, photos });
  }
  const notebook = convertToNotebook({ ...content, journalEntries });
  return { notebook, filesByName, absentFileNames };
}
