import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord } from '@dev/fakes/buildRecords';
import { generateNotebook } from '@dev/fakes/generateNotebook';
import { createSampleNotebook } from '@dev/fakes/sample/createSampleNotebook';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { readNotebook } from './notebook';

function listById({ records, tags, relations, diagrams }) {
  return Object.fromEntries(
    [...Object.values(records).flat(), ...tags, ...relations, ...diagrams].map((item) => [
      item.id,
      item,
    ]),
  );
}

test.each([
  ['the sample notebook', createSampleNotebook()],
  ['a notebook of several insert batches', generateNotebook(1200)],
])('%s reads back as it was written', async (_, notebook) => {
  const database = await createTestDatabase(notebook);

  expect(listById(await readNotebook(database))).toEqual(listById(notebook));
});

test.each([
  `'); DROP TABLE records; --`,
  '{"a":[1]}',
  '007',
  '1e3',
  'null',
  '𠮷田 🏯\r\n\t\\"',
  'a\u0000b',
])('the text %j is stored as text', async (text) => {
  const notebook = createNotebook({
    warlord: [buildRecord('warlord', 'id', { name: text, memo: text })],
  });

  expect(await readNotebook(await createTestDatabase(notebook))).toEqual(notebook);
});
