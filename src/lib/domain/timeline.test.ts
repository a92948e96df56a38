import fc from 'fast-check';

import { buildHistogram } from './timeline';

const yearsArbitrary = fc
  .uniqueArray(fc.integer({ min: 1, max: 2100 }), { minLength: 1 })
  .map((years) =>
    years.sort((first, second) => first - second).map((year) => ({ year, itemCount: 2 })),
  );

test('the histogram counts every item once', () => {
  fc.assert(
    fc.property(yearsArbitrary, (years) => {
      expect(buildHistogram(years).reduce((sum, bin) => sum + bin.itemCount, 0)).toBe(
        2 * years.length,
      );
    }),
    { seed: 1 },
  );
});

test('the histogram has at most 30 bins', () => {
  fc.assert(
    fc.property(yearsArbitrary, (years) => {
      expect(buildHistogram(years).length).toBeLessThanOrEqual(30);
    }),
    { seed: 2 },
  );
});
