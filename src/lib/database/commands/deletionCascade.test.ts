import { sql } from 'kysely';

import { createSampleNotebook } from '@dev/fakes/sample/createSampleNotebook';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { readNotebook } from '../repositories/notebook';
import { deleteRecord } from './deleteRecord';

const WARLORD = { kind: 'warlord', id: '織田信長' };

/** Returns the tables in which some column holds exactly `id`. */
async function findTablesWithId(database, id) {
  const tableNames = [];
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(database);
    if (rows.some((row) => Object.values(row).includes(id))) tableNames.push(name);
  }
  return tableNames;
}

test('deleting a fully linked warlord leaves no orphan row', async () => {
  const notebook = createSampleNotebook();
  notebook.diagrams[1].rootWarlordId = WARLORD.id;
  const database = await createTestDatabase(notebook);
  expect(await findTablesWithId(database, WARLORD.id)).toEqual([
    'aliases',
    'battleParticipants',
    'castleLords',
    'diagramNodes',
    'diagrams',
    'eventWarlords',
    'journalLinks',
    'recordTags',
    'records',
    'relations',
    'timelineItems',
    'warlords',
    'workCharacters',
  ]);

  await deleteRecord(database, WARLORD);

  expect(await findTablesWithId(database, WARLORD.id)).toEqual([]);
});

test('deleting a warlord keeps every other record', async () => {
  const database = await createTestDatabase(createSampleNotebook());
  const readIds = async () =>
    Object.values((await readNotebook(database)).records)
      .flat()
      .map(({ id }) => id);
  const expectedIds = (await readIds()).filter((id) => id !== WARLORD.id);

  await deleteRecord(database, WARLORD);

  expect(await readIds()).toEqual(expectedIds);
});

test('deleting a castle keeps the battle that was fought there', async () => {
  const database = await createTestDatabase(createSampleNotebook());

  await deleteRecord(database, { kind: 'castle', id: '小谷城' });

  expect((await readNotebook(database)).records.battle).toContainEqual(
    expect.objectContaining({ name: '小谷城の戦い', castleId: null }),
  );
});
