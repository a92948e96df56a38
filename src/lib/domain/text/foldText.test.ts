import fc from 'fast-check';

import { foldCharacters, foldText } from './foldText';

const unit = fc.constantFrom(
  ...'aZ1 -.ōē関齋𠮷かづゖヶケｹカｶﾞﾟ゛ーｰ々ゝヽヾ〻㌔\u3099\u200b\u{e0100}',
);
const text = fc.oneof(fc.string({ unit }), fc.string({ unit: 'binary' }));
const SEED = { seed: 1573, numRuns: 2000 };

it('gives one folded unit for each UTF-16 offset', () => {
  const property = fc.property(text, (input) => foldCharacters(input).length === input.length);
  fc.assert(property, SEED);
});

it('folds a whole text as it folds its characters', () => {
  const property = fc.property(text, (input) => foldText(input) === foldCharacters(input).join(''));
  fc.assert(property, SEED);
});

test('both spellings of Kiyosu fold to one', () => {
  expect(foldText('清須会議')).toBe(foldText('清洲会議'));
});
