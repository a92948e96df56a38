import { saveRecord } from '@/lib/database/commands/saveRecord';
import { readNotebook } from '@/lib/database/repositories/notebook';
import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord, buildRelation } from '@dev/fakes/buildRecords';
import { getFakeRecord } from '@dev/fakes/fakeReferenceData';
import { createTestDatabase } from '@dev/testing/createTestDatabase';
import { buildContent, reviewRecord } from '@dev/testing/reviewRecord';

const { entry } = getFakeRecord('event/楽市令');
const warlordIds = ['warlord/織田信長', 'warlord/織田信秀', 'warlord/濃姫'];
const event = { kind: 'event', entry: { ...entry, warlordIds } };

function buildFetchedWarlord(name) {
  return buildRecord('warlord', name, { fetchedFrom: `warlord/${name}` });
}

/** Reviews, applies and saves `event`, and returns the kinds of all stored relations. */
async function saveEvent(options = {}, editValues = (values) => values) {
  const { appliedContent } = await reviewRecord(event, buildContent('event'), options);
  const { values, additions } = appliedContent;
  const database = await createTestDatabase(options.notebook);
  await saveRecord(database, { kind: 'event', record: editValues(values), additions });
  return (await readNotebook(database)).relations.map(({ kind }) => kind).sort();
}

test('the relations among new linked warlords are saved with them', async () => {
  expect(await saveEvent()).toEqual(['lordVassal', 'parentChild', 'spouse']);
});

test('no relation is saved if their row is unticked', async () => {
  expect(await saveEvent({ checkedStates: { linkedRelations: false } })).toEqual([]);
});

test('an unticked warlord gets no relation', async () => {
  expect(await saveEvent({ checkedStates: { 'link:1': false } })).toEqual(['spouse']);
});

test('a warlord who is removed from the form after Apply gets no relation', async () => {
  const removeWife = (values) => ({ ...values, warlordIds: values.warlordIds.slice(0, 2) });

  expect(await saveEvent({}, removeWife)).toEqual(['lordVassal', 'parentChild']);
});

test('no relation is added between two stored warlords', async () => {
  const notebook = createNotebook({ warlord: ['織田信長', '織田信秀'].map(buildFetchedWarlord) });

  expect(await saveEvent({ notebook })).toEqual(['spouse']);
});

test('a relation between linked warlords that closes a cycle is skipped', async () => {
  const storedRelation = buildRelation('parentChild', 'A', 'B');
  const database = await createTestDatabase(
    createNotebook({
      warlord: [buildRecord('warlord', 'A'), buildRecord('warlord', 'B')],
      relations: [storedRelation],
    }),
  );

  await saveRecord(database, {
    kind: 'event',
    record: buildRecord('event', 'event', { warlordIds: ['A', 'B'] }),
    additions: createNotebook({ relations: [buildRelation('parentChild', 'B', 'A')] }),
  });

  expect((await readNotebook(database)).relations).toEqual([storedRelation]);
});
