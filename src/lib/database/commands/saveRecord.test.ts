import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord, buildRelation, buildTag } from '@dev/fakes/buildRecords';
import { createSampleNotebook } from '@dev/fakes/sample/createSampleNotebook';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { readWarlordLinks } from '../queries/warlordLinks';
import { readNotebook } from '../repositories/notebook';
import { readRecord } from '../repositories/records';
import { mergeTags } from '../repositories/tags';
import { deleteRecord } from './deleteRecord';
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

test('an addition that has been stored since is not overwritten', async () => {
  const storedWarlord = buildRecord('warlord', 'A', { memo: 'edited since' });
  const database = await createTestDatabase(createNotebook({ warlord: [storedWarlord] }));

  await saveRecord(database, {
    kind: 'event',
    record: buildRecord('event', 'event', { warlordIds: ['A'] }),
    additions: createNotebook({ warlord: [buildRecord('warlord', 'A')] }),
  });

  expect((await readNotebook(database)).records.warlord).toEqual([storedWarlord]);
});

describe('a save with a baseRecord', () => {
  const [oldTag, newTag] = [buildTag('old'), buildTag('new')];
  const event = buildRecord('event', 'event', { warlordIds: ['A'], tagIds: [oldTag.id] });
  const notebook = createNotebook({
    warlord: [buildRecord('warlord', 'A')],
    event: [event],
    tags: [oldTag, newTag],
  });

  test('is refused after a tag of the record was merged into another', async () => {
    const database = await createTestDatabase(notebook);
    await mergeTags(database, oldTag.id, newTag.id);

    expect(await saveRecord(database, { kind: 'event', record: event, baseRecord: event })).toBe(
      'outdated',
    );
  });

  test('is refused if a record that was new has been stored since', async () => {
    const database = await createTestDatabase(notebook);

    expect(await saveRecord(database, { kind: 'event', record: event, baseRecord: null })).toBe(
      'outdated',
    );
  });

  test('succeeds after a linked record was deleted', async () => {
    const database = await createTestDatabase(notebook);
    await deleteRecord(database, { kind: 'warlord', id: 'A' });
    const record = { ...event, warlordIds: [] };

    expect(await saveRecord(database, { kind: 'event', record, baseRecord: event })).toBe('saved');
  });
});
