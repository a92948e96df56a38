import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import { buildRecord, buildRelation } from '@dev/fakes/buildRecords';
import { createTestDatabase } from '@dev/testing/createTestDatabase';
import { dumpRows } from '@dev/testing/testPhone';

import { readRecord } from '../repositories/records';
import { readAllRelations, saveRelation } from '../repositories/relations';
import { deleteTag } from '../repositories/tags';
import { deleteRecord } from './deleteRecord';
import { saveRecord } from './saveRecord';
import { undoDeletion } from './undoDeletion';

const NOBUNAGA = { kind: 'warlord', id: '信長' };
const CASTLE = { kind: 'castle', id: '清洲城' };
const BATTLE = { kind: 'battle', id: '桶狭間' };

let database;

beforeEach(async () => {
  database = await createTestDatabase(buildLinkedNotebook());
});

async function editBattle(edit) {
  const battle = await readRecord(database, BATTLE);
  await saveRecord(database, { kind: 'battle', record: { ...battle, ...edit(battle) } });
}

test.each([
  NOBUNAGA,
  CASTLE,
  BATTLE,
  { kind: 'event', id: '楽市楽座' },
  { kind: 'work', id: '信長公記' },
  { kind: 'journalEntry', id: '清洲を歩く' },
])('Undo restores every row of a $kind', async (link) => {
  const before = await dumpRows(database);

  expect(await undoDeletion(database, await deleteRecord(database, link))).toBe(0);
  expect(await dumpRows(database)).toEqual(before);
});

test('links to what was deleted meanwhile are left out and counted', async () => {
  const deleted = await deleteRecord(database, NOBUNAGA);
  await deleteRecord(database, CASTLE);
  await deleteRecord(database, { kind: 'warlord', id: '義元' });
  await deleteTag(database, 'tag:旅');

  expect(await undoDeletion(database, deleted)).toBe(3);
  expect(await readRecord(database, NOBUNAGA)).toMatchObject({ name: '信長', tagIds: [] });
});

test('a battle returns without a participant who was deleted meanwhile', async () => {
  const deleted = await deleteRecord(database, BATTLE);
  await deleteRecord(database, NOBUNAGA);
  await undoDeletion(database, deleted);

  expect((await readRecord(database, BATTLE)).sides[0].participants).toMatchObject([
    { warlordId: '信秀' },
  ]);
});

test('a warlord rejoins a battle that was edited meanwhile, and the edit stays', async () => {
  const deleted = await deleteRecord(database, NOBUNAGA);
  await editBattle(({ sides }) => ({ memo: 'Edited', sides: sides.slice(0, 1) }));
  await undoDeletion(database, deleted);

  const battle = await readRecord(database, BATTLE);
  expect(battle.memo).toBe('Edited');
  expect(battle.sides[0].participants).toContainEqual(
    expect.objectContaining({ warlordId: '信長', defectedToSideId: null }),
  );
});

test('a castle that was chosen for a battle meanwhile stays', async () => {
  const deleted = await deleteRecord(database, CASTLE);
  await saveRecord(database, { kind: 'castle', record: buildRecord('castle', '大高城') });
  await editBattle(() => ({ castleId: '大高城' }));
  await undoDeletion(database, deleted);

  expect((await readRecord(database, BATTLE)).castleId).toBe('大高城');
});

test('a relation that would now close an ancestry cycle is left out', async () => {
  const deleted = await deleteRecord(database, NOBUNAGA);
  await saveRelation(database, buildRelation('parentChild', '信忠', '信秀'));

  expect(await undoDeletion(database, deleted)).toBe(1);
  expect(
    (await readAllRelations(database)).filter(({ kind }) => kind === 'parentChild'),
  ).toHaveLength(2);
});

test('a record that exists again is not overwritten', async () => {
  const deleted = await deleteRecord(database, NOBUNAGA);
  await saveRecord(database, { kind: 'warlord', record: { ...deleted.record, memo: 'Newer' } });
  await undoDeletion(database, deleted);

  expect((await readRecord(database, NOBUNAGA)).memo).toBe('Newer');
});
