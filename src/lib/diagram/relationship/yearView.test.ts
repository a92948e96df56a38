import { createNodeDescriber } from '@/lib/i18n/describeRelation';
import { createTranslator } from '@dev/e2e/createTranslator';
import { buildAlias, buildDate, buildRecord } from '@dev/fakes/buildRecords';

import { isAlive, isInForce } from './yearView';

const describeNode = createNodeDescriber({ t: createTranslator('ja'), language: 'ja' });
const nobunaga = buildRecord('warlord', '織田信長', {
  birthDate: buildDate(1534),
  deathDate: buildDate(1582),
});
const hideyoshi = buildRecord('warlord', '豊臣秀吉', {
  aliases: [
    buildAlias('羽柴秀吉', { fromYear: 1573 }),
    buildAlias('木下秀吉', { fromYear: 1565 }),
    buildAlias('日吉丸'),
  ],
});
const alliance = {
  periods: [
    { fromYear: 1554, toYear: 1568 },
    { fromYear: 1571, toYear: 1573 },
  ],
};

test('year slider: 織田信長, born in 1534, is 49 in 1582', () => {
  expect(describeNode(nobunaga, 1582)).toBe('49歳');
});

test('year slider: an unknown birth year shows no age', () => {
  expect(describeNode({ ...nobunaga, birthDate: null }, 1582)).toBe('');
});

test('year slider: an approximate birth year shows an approximate age', () => {
  expect(describeNode({ ...nobunaga, birthDate: buildDate('1534頃') }, 1582)).toBe('49歳頃');
});

test.each([
  [1564, ''],
  [1572, '木下秀吉'],
  [1573, '羽柴秀吉'],
])('year slider: in %i, 豊臣秀吉 is captioned "%s"', (year, expected) => {
  expect(describeNode(hideyoshi, year)).toBe(expected);
});

test('year slider: all years shows the lifespan', () => {
  expect(describeNode(nobunaga, null)).toBe('1534–1582');
});

test('year slider: an alliance of 1554–68 and 1571–73 is absent in 1570', () => {
  expect([1568, 1570, 1571].map((year) => isInForce(alliance, year))).toEqual([true, false, true]);
});

test('year slider: an undated tie always shows', () => {
  expect(isInForce({ periods: [] }, 1570)).toBe(true);
});

test('year slider: a tie without an end year shows from its start on', () => {
  const tie = { periods: [{ fromYear: 1562, toYear: null }] };
  expect([1561, 1600].map((year) => isInForce(tie, year))).toEqual([false, true]);
});

test('year slider: the unborn and the dead are not alive', () => {
  expect([1533, 1534, 1582, 1583].map((year) => isAlive(nobunaga, year))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
