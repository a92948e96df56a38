import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord, buildRelation, buildTag } from '@dev/fakes/buildRecords';
import { createSampleNotebook } from '@dev/fakes/sample/createSampleNotebook';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { readWarlordLinks } from '../queries/warlordLinks';
import { readNotebook } from '../repositories/notebook';
import { readRecord } from '../repositories/records';
import { saveRecord } from './saveRecord';

test('saving a warlord again keeps everything that links to them', async () => {
  const database = await createTestDatabase(createSampleNotebook());
  const expectedLinks = await readWarlordLinks(database, '織田信長');
  const warlord = await readRecord(database, { kind: 'warlord', id: '織田信長' });

  await saveRecord(database, { kind: 'warlord', record: { ...warlord, memo: 'changed' } });

  expect(await readWarlordLinks(database, '織田信長')).toEqual(expectedLinks);
});

test('a new record that the form no longer links to is not stored', async () => {
  const database = await createTestDatabase();
  const additions = createNotebook({
    warlord: [buildRecord('warlord', 'linked'), buildRecord('warlord', 'removed')],
  });

  await saveRecord(database, {
    kind: 'event',
    record: buildRecord('event', 'event', { warlordIds: ['linked'] }),
    additions,
  });

  expect((await readNotebook(database)).records.warlord).toMatchObject([{ name: 'linked' }]);
});

test('a new tag whose name has been taken since becomes the existing tag', async () => {
  const [storedTag, newTag] = [buildTag('Trip'), buildTag('ｔｒｉｐ')];
  const database = await createTestDatabase(createNotebook({ tags: [storedTag] }));
  const record = buildRecord('castle', '安土城', { tagIds: [newTag.id] });

  await saveRecord(database, {
    kind: 'castle',
    record,
    additions: createNotebook({ tags: [newTag] }),
  });

  expect(await readNotebook(database)).toMatchObject({
    tags: [storedTag],
    records: { castle: [{ tagIds: [storedTag.id] }] },
  });
});

test('a refused relation rolls back the record and its other additions', async () => {
  const database = await createTestDatabase();
  const additions = createNotebook({
    warlord: [buildRecord('warlord', 'B')],
    relations: [buildRelation('parentChild', 'A', 'B'), buildRelation('parentChild', 'B', 'A')],
  });

  await expect(
    saveRecord(database, { kind: 'warlord', record: buildRecord('warlord', 'A'), additions }),
  ).rejects.toThrow('ancestryCycle');
  expect(await readNotebook(database)).toEqual(createNotebook());
});
