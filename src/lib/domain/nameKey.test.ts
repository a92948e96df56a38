import { getNameKey } from './search';

test.each([
  ['織田信長', '織田　信長'],
  ['斎藤道三', '齋藤道三'],
  ['Hōjō Ujiyasu', 'HOUJOU UJIYASU'],
])('%s and %s have the same name key', (name, variant) => {
  expect(getNameKey(variant)).toBe(getNameKey(name));
});

test.each([
  ['Shogun 2', 'Kagemusha 2'],
  ['国盗り物語 part one', '国盗り物語 part two'],
])('%s and %s have different name keys', (name, otherName) => {
  expect(getNameKey(otherName)).not.toBe(getNameKey(name));
});
