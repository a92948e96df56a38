import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord, buildRelation, buildTag } from '@dev/fakes/buildRecords';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { readAllRelations, writeRelations } from './repositories/relations';
import { readTags, writeTags } from './repositories/tags';

test('upsertRows rejects a tag whose name belongs to another id', async () => {
  const tag = buildTag('trip');
  const database = await createTestDatabase(createNotebook({ tags: [tag] }));

  await expect(writeTags(database, [buildTag('TRIP')])).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_UNIQUE',
  });
  expect(await readTags(database)).toEqual([tag]);
});

test('upsertRows rejects a relation whose pair belongs to another id', async () => {
  const relation = buildRelation('alliance', 'A', 'B', { label: 'stored' });
  const warlord = [buildRecord('warlord', 'A'), buildRecord('warlord', 'B')];
  const database = await createTestDatabase(createNotebook({ warlord, relations: [relation] }));

  await expect(
    writeRelations(database, [{ ...relation, id: 'other', label: '' }]),
  ).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_UNIQUE' });
  expect(await readAllRelations(database)).toEqual([relation]);
});
