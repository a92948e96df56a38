import { createNotebook } from '@/lib/domain/notebook';
import { buildDate, buildRecord } from '@dev/fakes/buildRecords';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { saveRecord } from '../commands/saveRecord';
import { createTimelineSource } from './timeline';

async function readNames(database) {
  const source = createTimelineSource({ kinds: [], tagId: null, warlordId: null });
  return (await source.readRows(database, { offset: 0, limit: 100 })).map(
    ({ record }) => record.name,
  );
}

test('items sort by year, month and day, with missing parts first and a leap month after its number', async () => {
  const dates = [
    '1584/12/30',
    '1585',
    '1585/8',
    '1585/8/29',
    '天正13年閏8月2日',
    '1585/9/1',
    '1585/10',
  ];
  const event = [...dates]
    .reverse()
    .map((text) => buildRecord('event', text, { date: buildDate(text) }));

  expect(await readNames(await createTestDatabase(createNotebook({ event })))).toEqual(dates);
});

test('a death follows the battle of the same day', async () => {
  const date = buildDate('1560/5/19');
  const notebook = createNotebook({
    warlord: [buildRecord('warlord', '今川義元', { kana: 'いまがわ', deathDate: date })],
    battle: [buildRecord('battle', '桶狭間の戦い', { kana: 'おけはざま', date })],
  });

  expect(await readNames(await createTestDatabase(notebook))).toEqual(['桶狭間の戦い', '今川義元']);
});

test('clearing a record’s date takes it off the timeline', async () => {
  const event = buildRecord('event', '刀狩令', { date: buildDate(1588) });
  const database = await createTestDatabase(createNotebook({ event: [event] }));

  await saveRecord(database, { kind: 'event', record: { ...event, date: null } });

  expect(await readNames(database)).toEqual([]);
});
