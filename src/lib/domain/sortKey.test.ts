import fc from 'fast-check';

import { buildSortKey, getIndexLabel } from './sortKey';

function sortNames(names) {
  const compareKeys = (a, b) =>
    Buffer.compare(Buffer.from(buildSortKey(a, '')), Buffer.from(buildSortKey(b, '')));
  return [...names].sort(compareKeys);
}

describe('buildSortKey', () => {
  it.each([
    ['voicing only breaks ties', ['かとう', 'かどう', 'がもう', 'かわじり']],
    ['small kana count as large', ['しもま', 'しょうに', 'しよく', 'しらい']],
    ['surnames come first', ['おだ のぶなが', 'おだ わかさ', 'おだか あきら']],
    ['kana type is ignored', ['あさい', 'ｲﾏｶﾞﾜ', 'ウエスギ', 'おだ']],
    ['a long vowel mark counts as its vowel', ['かあい', 'カード', 'かい']],
    ['macrons and case are ignored', ['oda', 'Ōtomo', 'Oyamada']],
    ['kana precede Latin letters and the rest', ['わだ', 'Akechi', 'Zeze', '47士', '織田']],
    ['leading punctuation is ignored', ['あ', '『い』', 'う']],
  ])('%s', (_, expected) => {
    expect(sortNames([...expected].reverse())).toEqual(expected);
  });

  it('prefers the reading to the name', () => {
    expect(buildSortKey('織田信長', 'おだ のぶなが')).toBe(buildSortKey('オダ・ノブナガ', ' '));
  });
});

describe('getIndexLabel', () => {
  it.each([
    ['織田信長', 'おだ のぶなが', 'あ'],
    ['蒲生氏郷', 'ｶﾞﾓｳ', 'か'],
    ['ヴァリニャーノ', '', 'あ'],
    ['ん', '', 'わ'],
    ['Ōtomo', '', 'O'],
    ['織田信長', '', '#'],
    ['', '', '#'],
  ])('labels "%s" read "%s" as %s', (name, kana, expected) => {
    expect(getIndexLabel(name, kana)).toBe(expected);
  });

  it('gives labels that follow the order of the sort keys', () => {
    const labelOrder = 'あかさたなはまやらわABCDEFGHIJKLMNOPQRSTUVWXYZ#';
    const unit = fc.constantFrom(...'あぁおヴがゕこッぱゃわをんーゞ aŌzßʼ1織𠮷・\u3099');
    const name = fc.oneof(fc.string({ unit }), fc.string({ unit: 'grapheme' }));
    const property = fc.property(fc.array(name), (names) => {
      const ranks = sortNames(names).map((text) => labelOrder.indexOf(getIndexLabel(text, '')));
      expect(ranks).toEqual([...ranks].sort((a, b) => a - b));
    });
    fc.assert(property, { seed: 1534, numRuns: 500 });
  });
});
