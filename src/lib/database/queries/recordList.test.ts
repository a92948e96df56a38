import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord } from '@dev/fakes/buildRecords';
import { generateNotebook } from '@dev/fakes/generateNotebook';
import { createSampleNotebook } from '@dev/fakes/sample/createSampleNotebook';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { createRecordListSource } from './recordList';

async function readNames(database, query, range = { offset: 0, limit: 1000 }) {
  const rows = await createRecordListSource({ order: 'reading', ...query }).readRows(
    database,
    range,
  );
  return rows.map(({ name }) => name);
}

describe('search', () => {
  let database;
  beforeAll(async () => {
    database = await createTestDatabase(createSampleNotebook());
  });

  test.each([
    ['warlord', '信長', '織田信長'],
    ['warlord', 'のぶなが', '織田信長'],
    ['warlord', 'ﾉﾌﾞﾅｶﾞ', '織田信長'],
    ['warlord', 'nobunaga', '織田信長'],
    ['warlord', 'Nobunaga Oda', '織田信長'],
    ['warlord', 'Hojo', '北条氏康'],
    ['warlord', 'Hōjō', '北条氏康'],
    ['warlord', 'Houjou', '北条氏康'],
    ['warlord', '齋藤', '斎藤道三'],
    ['warlord', '羽柴', '豊臣秀吉'],
    ['battle', '関ケ原', '関ヶ原の戦い'],
    ['castle', '稲葉山', '岐阜城'],
    ['castle', '近江八幡', '安土城'],
    ['event', 'honnoji', '本能寺の変'],
    ['work', '司馬', '国盗り物語'],
  ])('a %s search for %s finds only %s', async (kind, searchText, name) => {
    expect(await readNames(database, { kind, searchText })).toEqual([name]);
  });

  test('SQL in the search text is searched for as text', async () => {
    expect(await readNames(database, { kind: 'warlord', searchText: `x') or 1=1 --` })).toEqual([]);
  });
});

test('a voiced kana sorts with its unvoiced one', async () => {
  const warlord = ['かわじり', 'がもう', 'かとう'].map((kana) =>
    buildRecord('warlord', kana, { kana }),
  );

  expect(
    await readNames(await createTestDatabase(createNotebook({ warlord })), { kind: 'warlord' }),
  ).toEqual(['かとう', 'がもう', 'かわじり']);
});

test('each section of the date order holds the rows of its decade', async () => {
  const database = await createTestDatabase(generateNotebook(200));
  const source = createRecordListSource({ kind: 'warlord', order: 'date' });

  const sections = await source.readSections(database);
  const rows = await source.readRows(database, { offset: 0, limit: 200 });

  expect(sections.flatMap(({ key, rowCount }) => Array(rowCount).fill(key))).toEqual(
    rows.map(({ birthDate }) => String(birthDate.year - (birthDate.year % 10))),
  );
});

test('consecutive pages list namesakes once each', async () => {
  const warlord = ['a', 'b', 'c', 'd'].map((id) =>
    buildRecord('warlord', id, { name: '北条氏康' }),
  );
  const database = await createTestDatabase(createNotebook({ warlord }));
  const source = createRecordListSource({ kind: 'warlord', order: 'reading' });

  const pages = await Promise.all(
    [0, 2].map((offset) => source.readRows(database, { offset, limit: 2 })),
  );

  expect(pages.flat().map(({ id }) => id)).toEqual(['a', 'b', 'c', 'd']);
});
