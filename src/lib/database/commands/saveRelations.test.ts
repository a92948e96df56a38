import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord, buildRelation } from '@dev/fakes/buildRecords';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { readRecord } from '../repositories/records';
import { readAllRelations } from '../repositories/relations';
import { restoreRelations, saveRelations } from './saveRelations';

const warlord = ['a', 'b', 'c', 'd'].map((name) => buildRecord('warlord', name));
const lineage = [
  buildRelation('parentChild', 'a', 'b'),
  buildRelation('parentChild', 'b', 'c'),
  buildRelation('parentChild', 'c', 'd'),
];

function createDatabase(relations = []) {
  return createTestDatabase(createNotebook({ warlord, relations }));
}

function buildAlliance(id, fromYear, toYear, label = '') {
  return buildRelation('alliance', 'a', 'b', { id, label, periods: [{ fromYear, toYear }] });
}

async function saveAndReadAll(existing, relation) {
  const database = await createDatabase(existing);
  await saveRelations(database, { relations: [relation] });
  return readAllRelations(database);
}

test('a cycle over four generations is refused', async () => {
  await expect(
    saveAndReadAll(lineage, buildRelation('parentChild', 'd', 'a')),
  ).rejects.toMatchObject({ code: 'ancestryCycle' });
});

test('adopting a grandchild is no cycle', async () => {
  const adoption = buildRelation('parentChild', 'a', 'c', { subtype: 'adoptive' });
  expect(await saveAndReadAll(lineage, adoption)).toHaveLength(4);
});

test('a self relation is refused', async () => {
  await expect(saveAndReadAll([], buildRelation('alliance', 'a', 'a'))).rejects.toMatchObject({
    code: 'selfRelation',
  });
});

test('alliances of 1554–68 and 1571–73 are one relation with two periods', async () => {
  const reversed = { ...buildAlliance('second', 1571, 1573), fromId: 'b', toId: 'a' };
  expect(await saveAndReadAll([buildAlliance('first', 1554, 1568)], reversed)).toMatchObject([
    {
      id: 'first',
      periods: [
        { fromYear: 1554, toYear: 1568 },
        { fromYear: 1571, toYear: 1573 },
      ],
    },
  ]);
});

test('overlapping periods are joined', async () => {
  const [merged] = await saveAndReadAll(
    [buildAlliance('first', 1554, 1568)],
    buildAlliance('second', 1560, 1573),
  );
  expect(merged.periods).toEqual([{ fromYear: 1554, toYear: 1573 }]);
});

test('an undated duplicate adds no period', async () => {
  const [merged] = await saveAndReadAll(
    [buildAlliance('first', 1554, 1568)],
    buildAlliance('second', null, null),
  );
  expect(merged.periods).toEqual([{ fromYear: 1554, toYear: 1568 }]);
});

test('a merge keeps both labels', async () => {
  const [merged] = await saveAndReadAll(
    [buildAlliance('first', 1554, 1568, '三国同盟')],
    buildAlliance('second', 1571, 1573, '甲相同盟'),
  );
  expect(merged.label).toBe('三国同盟 / 甲相同盟');
});

test('lord and vassal in the opposite direction is a relation of its own', async () => {
  const existing = [buildRelation('lordVassal', 'a', 'b')];
  expect(await saveAndReadAll(existing, buildRelation('lordVassal', 'b', 'a'))).toHaveLength(2);
});

test('an edit can swap parent and child', async () => {
  const swapped = { ...lineage[0], fromId: 'b', toId: 'a' };
  expect(await saveAndReadAll([lineage[0]], swapped)).toMatchObject([{ fromId: 'b', toId: 'a' }]);
});

test('a change of kind drops the subtype of the former kind', async () => {
  const marriage = buildRelation('spouse', 'a', 'b', { subtype: 'concubine' });
  const [edited] = await saveAndReadAll([marriage], { ...marriage, kind: 'alliance' });
  expect(edited.subtype).toBeNull();
});

test('a refused change stores neither its other relations nor its new warlord', async () => {
  const database = await createDatabase(lineage);
  const change = {
    relations: [buildRelation('spouse', 'd', 'e'), buildRelation('parentChild', 'd', 'a')],
    additions: createNotebook({ warlord: [buildRecord('warlord', 'e')] }),
  };
  await expect(saveRelations(database, change)).rejects.toThrow();

  expect(await readAllRelations(database)).toEqual(lineage);
  expect(await readRecord(database, { kind: 'warlord', id: 'e' })).toBeNull();
});

test('restoring a pair leaves the relations of other pairs alone', async () => {
  const database = await createDatabase(lineage);
  await restoreRelations(database, ['a', 'b'], []);
  expect(await readAllRelations(database)).toEqual(lineage.slice(1));
});
