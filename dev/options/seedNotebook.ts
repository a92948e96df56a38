import { DATABASE_FILE_NAME, openDatabase } from '@/lib/database/openDatabase';
import { writeNotebook } from '@/lib/database/repositories/notebook';
import type { Services } from '@/lib/services/Services';

import { generateNotebook } from '../fakes/generateNotebook';
import { createSampleNotebook } from '../fakes/sample/createSampleNotebook';

const DEFAULT_WARLORD_COUNT = 10_000;

/** `notebook=sample`, or `notebook=large` with `size` warlords, fills a notebook that is empty. */
export async function seedNotebook(services: Services, options: URLSearchParams): Promise<void> {
  const name = options.get('notebook');
  if (name === null) return;

  const database = await openDatabase(await services.openConnection(DATABASE_FILE_NAME));
  const existingRecord = await database
    .selectFrom('records')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!existingRecord) {
    const notebook =
      name === 'large'
        ? generateNotebook(Number(options.get('size') ?? DEFAULT_WARLORD_COUNT))
        : createSampleNotebook(services.getLanguageCodes()[0] === 'ja' ? 'ja' : 'en');
    await database.transaction().execute((transaction) => writeNotebook(transaction, notebook));
  }
  await database.destroy();
}
