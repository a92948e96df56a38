import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord } from '@dev/fakes/buildRecords';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { deleteRecord } from '../commands/deleteRecord';
import { readSummaries } from './records';

test('an event summary names the next warlord after an earlier one was deleted', async () => {
  const warlordIds = ['A', 'B', 'C', 'D', 'E', 'F'];
  const database = await createTestDatabase(
    createNotebook({
      warlord: warlordIds.map((id) => buildRecord('warlord', id)),
      event: [buildRecord('event', 'event', { warlordIds })],
    }),
  );
  await deleteRecord(database, { kind: 'warlord', id: 'A' });

  expect(await readSummaries(database, [{ kind: 'event', id: 'event' }])).toMatchObject([
    { warlordNames: ['B', 'C', 'D', 'E'] },
  ]);
});
