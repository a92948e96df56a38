import { createNotebook } from '@/lib/domain/notebook';
import { buildDate, buildRecord, buildRelation } from '@dev/fakes/buildRecords';
import { FAKE_WORKS, getFakeRecord } from '@dev/fakes/fakeReferenceData';
import { buildContent, reviewRecord } from '@dev/testing/reviewRecord';

const nobunaga = getFakeRecord('warlord/織田信長');
const kiyosu = getFakeRecord('castle/清洲城');
const okehazama = getFakeRecord('battle/桶狭間の戦い');
const edict = getFakeRecord('event/楽市令');

/** Returns the row for 織田信長 in the review of an event, given the stored `warlords`. */
async function reviewNobunagaLink(...warlords) {
  const notebook = createNotebook({ warlord: warlords });
  return (await reviewRecord(edict, buildContent('event'), { notebook })).links[0];
}

function getNewNames({ additions }) {
  return additions.records.warlord.map(({ name }) => name);
}

function buildSide(label, warlordId) {
  const participant = { id: `row:${warlordId}`, warlordId, role: '', defectedToSideId: null };
  return { id: label, label, participants: [participant] };
}

describe('matching', () => {
  test('a warlord fetched from the same entry is linked, even after a rename', async () => {
    const stored = buildRecord('warlord', '魔王', { fetchedFrom: 'warlord/織田信長' });

    expect(await reviewNobunagaLink(stored)).toMatchObject({
      target: { id: '魔王' },
      suggestion: undefined,
    });
  });

  test.each(['織田信長', '織田 信長', 'おだのぶなが', 'Oda Nobunaga', 'Nobunaga Oda'])(
    'a warlord called %s is suggested',
    async (name) => {
      expect((await reviewNobunagaLink(buildRecord('warlord', name))).suggestion?.id).toBe(name);
    },
  );

  test.each([
    ['another birth year', { birthDate: buildDate(1560) }],
    ['another death year', { deathDate: buildDate(1600) }],
    ['another source', { fetchedFrom: 'warlord/other' }],
  ])('a namesake with %s is not suggested', async (_, fields) => {
    expect((await reviewNobunagaLink(buildRecord('warlord', '織田信長', fields))).isNew).toBe(true);
  });

  test('a shared common name is no reason for a suggestion', async () => {
    expect((await reviewNobunagaLink(buildRecord('warlord', '三郎'))).isNew).toBe(true);
  });

  test('a work that is named after a warlord is not suggested for them', async () => {
    const notebook = createNotebook({ work: [buildRecord('work', '織田信長')] });

    expect((await reviewRecord(edict, buildContent('event'), { notebook })).links[0].isNew).toBe(
      true,
    );
  });

  test('a castle of the same name in another prefecture is not suggested', async () => {
    const notebook = createNotebook({
      castle: [buildRecord('castle', '清洲城', { location: '京都府京都市' })],
    });

    const { links } = await reviewRecord(okehazama, buildContent('battle'), { notebook });

    expect(links.at(-1)).toMatchObject({ referenceId: 'castle/清洲城', isNew: true });
  });

  test('the edited warlord is not suggested as their own parent', async () => {
    const content = buildContent('warlord', '織田信秀');
    const notebook = createNotebook({ warlord: [content.values] });

    expect((await reviewRecord(nobunaga, content, { notebook })).links[0].isNew).toBe(true);
  });

  test('a rejected suggestion adds a new warlord instead', async () => {
    const { appliedContent } = await reviewRecord(edict, buildContent('event'), {
      notebook: createNotebook({ warlord: [buildRecord('warlord', '織田信長')] }),
      rejectedReferenceIds: ['warlord/織田信長'],
    });

    expect(appliedContent.values.warlordIds).toEqual([
      appliedContent.additions.records.warlord[0].id,
    ]);
  });
});

describe('applying', () => {
  test.each([
    ['warlord', nobunaga],
    ['castle', kiyosu],
    ['battle', okehazama],
    ['event', edict],
    ['work', { kind: 'work', entry: FAKE_WORKS[0] }],
  ])('applying a %s a second time changes nothing', async (kind, record) => {
    const { appliedContent } = await reviewRecord(record, buildContent(kind));

    expect(await reviewRecord(record, appliedContent)).toMatchObject({
      fields: [],
      links: [],
      appliedContent,
    });
  });

  test('a new warlord brings their fields and their source', async () => {
    const { appliedContent } = await reviewRecord(edict, buildContent('event'));

    expect(appliedContent.additions.records.warlord).toMatchObject([
      { name: '織田信長', birthDate: { year: 1534 }, fetchedFrom: 'warlord/織田信長' },
    ]);
  });

  test('a lord with two tenures is created once', async () => {
    const { appliedContent } = await reviewRecord(kiyosu, buildContent('castle'));

    expect(appliedContent.values.lords).toHaveLength(2);
    expect(getNewNames(appliedContent)).toEqual(['織田信長']);
  });

  test('a person who is both parent and lord is created once', async () => {
    const { appliedContent } = await reviewRecord(nobunaga, buildContent('warlord'));

    expect(appliedContent.additions.relations).toHaveLength(3);
    expect(getNewNames(appliedContent)).toEqual(['織田信秀', '濃姫']);
  });

  test('a later Apply reuses the new person of an earlier one', async () => {
    const first = await reviewRecord(kiyosu, buildContent('castle'), {
      checkedStates: { 'link:1': false },
    });

    const { appliedContent } = await reviewRecord(kiyosu, first.appliedContent);

    expect(appliedContent.values.lords.map(({ fromYear }) => fromYear)).toEqual([1555, 1567]);
    expect(getNewNames(appliedContent)).toEqual(['織田信長']);
  });

  test('a lord who was entered without years gets those of the first tenure', async () => {
    const content = buildContent('castle', '清洲城', {
      lords: [{ id: 'own', warlordId: '織田信長', fromYear: '', toYear: '' }],
    });
    const notebook = createNotebook({ warlord: [buildRecord('warlord', '織田信長')] });

    const { appliedContent } = await reviewRecord(kiyosu, content, { notebook });

    expect(appliedContent.values.lords).toMatchObject([
      { id: 'own', fromYear: 1555 },
      { fromYear: 1567 },
    ]);
  });

  test('participants join the user’s side that holds their allies, whatever its label', async () => {
    const content = buildContent('battle', '桶狭間', { sides: [buildSide('Suruga', '今川義元')] });
    const notebook = createNotebook({ warlord: [buildRecord('warlord', '今川義元')] });

    const { sides } = (await reviewRecord(okehazama, content, { notebook })).appliedContent.values;

    expect(sides.map(({ label, participants }) => [label, participants.length])).toEqual([
      ['Suruga', 2],
      ['Oda army', 1],
    ]);
  });

  test('a defection points to the side that the form gets', async () => {
    const { sides } = (await reviewRecord(okehazama, buildContent('battle'))).appliedContent.values;

    expect(sides[1].participants[1].defectedToSideId).toBe(sides[0].id);
  });

  test('a side without a named warlord is offered as a field', async () => {
    const sides = [{ label: { en: 'Ikkō-ikki', ja: '一向一揆' }, participants: [] }];
    const record = { kind: 'battle', entry: { ...okehazama.entry, sides } };

    const { appliedContent } = await reviewRecord(record, buildContent('battle'));

    expect(appliedContent.values.sides).toMatchObject([{ label: 'Ikkō-ikki' }]);
  });

  test('a castle that would replace the user’s starts unticked', async () => {
    const content = buildContent('battle', '桶狭間', { castleId: '大高城' });
    const notebook = createNotebook({ castle: [buildRecord('castle', '大高城')] });

    const { links } = await reviewRecord(okehazama, content, { notebook });

    expect(links.at(-1)).toMatchObject({ isChecked: false, currentText: '大高城' });
  });

  test('a stored relation is not offered again', async () => {
    const content = buildContent('warlord', '織田信長');
    const notebook = createNotebook({
      warlord: [content.values, buildRecord('warlord', '濃姫')],
      relations: [buildRelation('spouse', 'form', '濃姫')],
    });

    const { links } = await reviewRecord(nobunaga, content, { notebook });

    expect(links.map(({ groupTitle }) => groupTitle)).toEqual(['Parents', 'Served']);
  });

  test('a parent who is a descendant in the notebook cannot be ticked', async () => {
    const content = buildContent('warlord', '織田信長');
    const notebook = createNotebook({
      warlord: [content.values, buildRecord('warlord', '子'), buildRecord('warlord', '織田信秀')],
      relations: [
        buildRelation('parentChild', 'form', '子'),
        buildRelation('parentChild', '子', '織田信秀'),
      ],
    });

    const { links } = await reviewRecord(nobunaga, content, {
      notebook,
      checkedStates: { 'link:0': true },
    });

    expect(links[0]).toMatchObject({ closesCycle: true, isChecked: false });
  });
});
