import { createNotebook } from '@/lib/domain/notebook';
import { buildAlias, buildDate } from '@dev/fakes/buildRecords';
import { FAKE_WORKS, getFakeRecord } from '@dev/fakes/fakeReferenceData';
import { buildContent, reviewRecord } from '@dev/testing/reviewRecord';

const nobunaga = getFakeRecord('warlord/織田信長');
const ieyasu = getFakeRecord('warlord/徳川家康');
const edict = getFakeRecord('event/楽市令');

function findField({ fields }, id) {
  return fields.find((field) => field.id === id);
}

test('a field that the user has filled starts unticked, and shows both values', async () => {
  const content = buildContent('warlord', '織田信長', { clan: '平氏' });

  expect(findField(await reviewRecord(nobunaga, content), 'clan')).toMatchObject({
    isChecked: false,
    text: '織田氏',
    currentText: '平氏',
  });
});

test('a date that the user left unfinished counts as filled', async () => {
  const content = buildContent('warlord', '織田信長', { birthDate: { year: '天文' } });

  expect(findField(await reviewRecord(nobunaga, content), 'birthDate').isChecked).toBe(false);
});

test('a value that is already equal is not offered, however it was typed', async () => {
  const content = buildContent('warlord', '織田 信長', {
    kana: 'おだのぶなが',
    birthDate: { year: '天文3年' },
    deathDate: buildDate(1582),
  });

  const { fields } = await reviewRecord(nobunaga, content);

  expect(fields.map(({ id }) => id)).toEqual(['aliases', 'summary', 'clan']);
});

test('the default kind of a new event is not the user’s choice', async () => {
  const review = await reviewRecord(edict, buildContent('event'));

  expect(findField(review, 'kind')).toMatchObject({ isChecked: true, currentText: '' });
});

test('the kind of a stored event is the user’s choice', async () => {
  const content = buildContent('event', '楽市令');
  const notebook = createNotebook({ event: [content.values] });

  expect(findField(await reviewRecord(edict, content, { notebook }), 'kind').isChecked).toBe(false);
});

test('Apply marks the fields that it fills, and no others', async () => {
  const { appliedContent } = await reviewRecord(nobunaga, buildContent('warlord', '織田信長'), {
    checkedStates: { summary: false, aliases: false },
  });

  expect(appliedContent.fetchedFields).toEqual(['kana', 'birthDate', 'deathDate', 'clan']);
});

test('Apply records where the values came from', async () => {
  const { appliedContent } = await reviewRecord(nobunaga, buildContent('warlord'));

  expect(appliedContent.values.fetchedFrom).toBe('warlord/織田信長');
});

test('ticked aliases join the user’s own without a duplicate', async () => {
  const content = buildContent('warlord', '織田信長', {
    aliases: [buildAlias('上総介'), buildAlias('三郎')],
  });

  const { appliedContent } = await reviewRecord(nobunaga, content, {
    checkedStates: { aliases: true },
  });

  expect(appliedContent.values.aliases.map(({ name }) => name)).toEqual([
    '上総介',
    '三郎',
    '吉法師',
  ]);
});

test.each(['松平元康', 'Matsudaira Motoyasu'])(
  'a warlord who stays under the alias %s gets the reading of that alias',
  async (name) => {
    const { appliedContent } = await reviewRecord(ieyasu, buildContent('warlord', name));

    expect(appliedContent.values.kana).toBe('まつだいら もとやす');
  },
);

test('a romanised name keeps the Japanese one as an alias', async () => {
  const { appliedContent } = await reviewRecord(ieyasu, buildContent('warlord'), {
    script: 'romanized',
  });

  expect(appliedContent.values).toMatchObject({
    name: 'Tokugawa Ieyasu',
    aliases: [{ name: '徳川家康' }, { name: '松平元康' }],
  });
});

test('the summary follows the app’s language', async () => {
  const review = await reviewRecord(nobunaga, buildContent('warlord'), { language: 'ja' });

  expect(review.appliedContent.values.summary).toBe('尾張の戦国大名。');
});

test('a work’s summary stays out of the impressions', async () => {
  const review = await reviewRecord({ kind: 'work', entry: FAKE_WORKS[0] }, buildContent('work'));

  expect(review.appliedContent.values).toMatchObject({ title: 'Taikoki', impressions: '' });
});
