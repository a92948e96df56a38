import { typesetName } from './typesetName';

const TALL_AREA = { width: 38, height: 82 };
const WIDE_AREA = { width: 94, height: 30 };

test('a Japanese name is set from top to bottom', () => {
  const { runs } = typesetName('織田信長', TALL_AREA);
  expect([...runs].sort((first, second) => first.y - second.y)).toMatchObject(
    [...'織田信長'].map((text) => ({ text, x: 0, isRotated: false })),
  );
});

test('the long vowel mark turns with the column', () => {
  const { runs } = typesetName('ヨーステン', TALL_AREA);
  expect(runs.filter(({ isRotated }) => isRotated)).toMatchObject([{ text: 'ー' }]);
});

test('two columns break between the words of a name', () => {
  const { runs } = typesetName('ヤン・ヨーステン', TALL_AREA);
  const leftColumn = runs.filter(({ x }) => x < 0).map(({ text }) => text);
  expect(leftColumn.join('')).toBe('ヨーステン');
});

test('a small kana moves to the top right of its cell', () => {
  const [small, regular] = ['ュ', 'ユ'].map((text) => typesetName(text, TALL_AREA).runs[0]);
  expect([small.x > regular.x, small.y < regular.y]).toEqual([true, true]);
});

test('a name of 40 characters ends with an ellipsis in the left column', () => {
  const { runs } = typesetName('長'.repeat(40), TALL_AREA);
  expect(runs.at(-1).text).toBe('…');
  expect(runs.at(-1).x).toBeLessThan(runs[0].x);
});

test('a Latin name in a tall card keeps its words, on their side', () => {
  expect(typesetName('William Adams', TALL_AREA).runs).toMatchObject([
    { text: 'William', isRotated: true },
    { text: 'Adams', isRotated: true },
  ]);
});

test('a Latin name in a wide card stays horizontal', () => {
  expect(typesetName('Oichi', WIDE_AREA).runs).toMatchObject([{ text: 'Oichi', isRotated: false }]);
});
