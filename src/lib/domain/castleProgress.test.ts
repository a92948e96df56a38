import { countVisitedCastles, getTopCastleRegion } from './castleProgress';

function buildCastle(topCastleNumber, visitCount) {
  return { topCastleNumber, visitCount, isMarkedVisited: false };
}

test('castle progress: two records with the same number count once', () => {
  expect(countVisitedCastles([buildCastle(39, 1), buildCastle(39, 2), buildCastle(39, 0)], 0)).toBe(
    1,
  );
});

test('castle progress: number 100 ends the first list, and 101 begins the second', () => {
  const castles = [buildCastle(100, 1), buildCastle(101, 1), buildCastle(200, 1)];

  expect([countVisitedCastles(castles, 0), countVisitedCastles(castles, 1)]).toEqual([1, 2]);
});

test.each([
  [1, 'tohoku'],
  [14, 'kanto'],
  [51, 'kinki'],
  [100, 'kyushu'],
  [101, 'tohoku'],
  [148, 'tokai'],
  [180, 'chugoku'],
])('castle progress: number %i is in the region %s', (number, region) => {
  expect(getTopCastleRegion(number)).toBe(region);
});
