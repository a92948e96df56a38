import { createDescents, createMarriages } from '@dev/testing/familyRelations';

import { selectRelatives } from './selectRelatives';

const relations = [
  ...createDescents(['father'], ['root', 'sister']),
  ...createMarriages('wife', ['root']),
  ...createDescents(['root', 'wife'], ['son']),
  ...createDescents(['sister'], ['nephew']),
  ...createMarriages('stranger', ['otherStranger']),
];

const selectWithin = (maxDistance) => selectRelatives({ rootId: 'root', relations, maxDistance });

it.each([
  [0, ['root']],
  [1, ['root', 'father', 'wife', 'son']],
  [2, ['root', 'father', 'wife', 'son', 'sister']],
  [Infinity, ['root', 'father', 'wife', 'son', 'sister', 'nephew']],
])('selects the people within distance %d', (maxDistance, expectedIds) => {
  expect([...selectWithin(maxDistance).warlordIds]).toEqual(expectedIds);
});

it.each([
  [0, ['root']],
  [1, ['father']],
  [2, ['sister']],
  [3, []],
])('marks the people with hidden relatives at distance %d', (maxDistance, expectedIds) => {
  expect([...selectWithin(maxDistance).idsWithHiddenRelatives]).toEqual(expectedIds);
});

it('selects a root without relations', () => {
  const { warlordIds } = selectRelatives({ rootId: 'hermit', relations, maxDistance: 3 });
  expect([...warlordIds]).toEqual(['hermit']);
});
