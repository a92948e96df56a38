import { writeDraft } from '@/lib/database/repositories/drafts';
import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import { createPhone, dumpPhone } from '@dev/testing/testPhone';

import { deleteAllData } from './deleteAllData';
import { createRestorePoint, listRestorePoints } from './restorePoints/restorePoints';

test('records, photos, drafts and restore points are removed', async () => {
  const { services, database } = await createPhone(buildLinkedNotebook());
  await writeDraft(database, { kind: 'warlord', recordId: null, baseRecord: null, content: {} });
  await createRestorePoint(services, 'daily');
  await deleteAllData(services, database);

  expect(await dumpPhone({ services, database })).toEqual(await dumpPhone(await createPhone()));
  expect(await listRestorePoints(services)).toEqual([]);
});

test('no database file still holds the deleted text', async () => {
  const { services, database } = await createPhone(buildLinkedNotebook());
  await deleteAllData(services, database);

  for (const fileName of await services.documentFiles.listFiles('SQLite')) {
    const bytes = await services.documentFiles.readBytes(`SQLite/${fileName}`);
    expect(Buffer.from(bytes).includes('信長')).toBe(false);
  }
});
