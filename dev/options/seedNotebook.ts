import { Platform } from 'react-native';

import { DATABASE_FILE_NAME, openDatabase } from '@/lib/database/openDatabase';
import { writeNotebook } from '@/lib/database/repositories/notebook';
import type { Notebook } from '@/lib/domain/notebook';
import type { Services } from '@/lib/services/Services';

import { createLongContentNotebook } from '../fakes/createLongContentNotebook';
import { generateDiagramNotebook } from '../fakes/generateDiagramNotebook';
import { generateNotebook } from '../fakes/generateNotebook';
import { addSamplePhotos, addThumbnails } from '../fakes/photos/addSamplePhotos';
import { createSampleNotebook } from '../fakes/sample/createSampleNotebook';

const DEFAULT_WARLORD_COUNT = 10_000;

async function createSeed(services: Services, options: URLSearchParams): Promise<Notebook> {
  if (options.get('notebook') === 'long') return createLongContentNotebook();
  if (options.get('notebook') === 'diagrams') return generateDiagramNotebook();
  const isLarge = options.get('notebook') === 'large';
  const notebook = isLarge
    ? generateNotebook(Number(options.get('size') ?? DEFAULT_WARLORD_COUNT))
    : createSampleNotebook(services.getLanguageCodes()[0] === 'ja' ? 'ja' : 'en');
  // The photos are drawn on a canvas, which a phone does not have.
  if (Platform.OS !== 'web') return notebook;

  const entries = notebook.records.journalEntry;
  const journalEntry = isLarge
    ? await addThumbnails(services, entries, Number(options.get('photosPerEntry')))
    : await addSamplePhotos(services, entries);
  return { ...notebook, records: { ...notebook.records, journalEntry } };
}

/** `notebook=sample`, `long`, `diagrams`, or `large` with `size` warlords, fills an empty notebook. */
export async function seedNotebook(services: Services, options: URLSearchParams): Promise<void> {
  if (!options.has('notebook')) return;

  const database = await openDatabase(await services.openConnection(DATABASE_FILE_NAME));
  const existingRecord = await database
    .selectFrom('records')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!existingRecord) {
    const notebook = await createSeed(services, options);
    await database.transaction().execute((transaction) => writeNotebook(transaction, notebook));
  }
  await database.destroy();
}
