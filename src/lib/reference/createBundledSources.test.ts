import { createBundledSources } from './createBundledSources';
import { loadEntries } from './loadEntries';

const { referenceCatalog, bookSource } = createBundledSources();

async function searchIds(kind, query) {
  return (await referenceCatalog.search(kind, query)).map(({ entry }) => entry.id);
}

test.each([
  ['warlord', '長宗我部元親', '長宗我部元親'],
  ['warlord', '長宗我部　元親', '長宗我部元親'],
  ['warlord', 'ちょうそかべもとちか', '長宗我部元親'],
  ['warlord', 'Chosokabe Motochika', '長宗我部元親'],
  ['warlord', 'Motochika Chōsokabe', '長宗我部元親'],
  ['warlord', '真田幸村', '真田信繁'],
  ['warlord', 'yukimura', '真田信繁'],
  ['warlord', '斉藤道三', '斎藤道三'],
  ['warlord', '信玄公', '武田信玄'],
  ['castle', '稲葉山城', '岐阜城'],
  ['castle', 'Himeji Castle', '姫路城'],
  ['castle', '安土城跡', '安土城'],
  ['battle', '関ケ原', '関ヶ原の戦い'],
  ['battle', '長篠合戦', '長篠の戦い'],
  ['event', 'honnoji', '本能寺の変'],
])('the best %s for "%s" is %s', async (kind, query, expectedTitle) => {
  expect((await searchIds(kind, query))[0]).toBe(`${kind}/${expectedTitle}`);
});

test('an exact name outranks the alias of a better known person', async () => {
  expect((await searchIds('warlord', 'ねね')).slice(0, 2)).toEqual([
    'warlord/禰々',
    'warlord/高台院',
  ]);
});

test('a famous person outranks an obscure one', async () => {
  expect((await searchIds('warlord', '織田'))[0]).toBe('warlord/織田信長');
});

test('a search returns at most 10 matches', async () => {
  expect(await searchIds('warlord', '信')).toHaveLength(10);
});

test.each(['坂本龍馬', '', ' ・ '])('"%s" has no match', async (query) => {
  expect(await searchIds('warlord', query)).toEqual([]);
});

test('a marriage that the files state on one spouse is returned for the other too', async () => {
  const warlords = loadEntries('warlord');
  const [owner, spouseId] = warlords
    .flatMap((entry) => entry.spouses.map(({ warlordId }) => [entry, warlordId]))
    .find(([, id]) => warlords.find((entry) => entry.id === id).spouses.length === 0);

  const { entry } = await referenceCatalog.get(spouseId);

  expect(entry.spouses.map(({ warlordId }) => warlordId)).toContain(owner.id);
});

test('get rejects an unknown id', async () => {
  await expect(referenceCatalog.get('warlord/nobody')).rejects.toThrow('id=warlord/nobody');
});

test('the book source ranks an exact title first', async () => {
  const [work] = await bookSource.searchByTitleOrIsbn('Kagemusha');

  expect(work).toMatchObject({ title: '影武者', type: 'film' });
});

test.each([
  ['without hyphens', (isbn) => isbn],
  ['with hyphens', (isbn) => `ISBN ${isbn.slice(0, 1)}-${isbn.slice(1, 5)}-${isbn.slice(5)}`],
])('the book source finds a work by its ISBN %s', async (_, formatIsbn) => {
  const work = loadEntries('work').find(({ isbn }) => isbn);

  expect(await bookSource.searchByTitleOrIsbn(formatIsbn(work.isbn))).toEqual([work]);
});
