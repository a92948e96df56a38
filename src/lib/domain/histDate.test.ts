import fc from 'fast-check';

import {
  compareHistDates,
  findHistDateError,
  getDefaultCalendar,
  getHistDateSortKey,
  getKazoeAge,
  isHistDateBefore,
} from './histDate';

const SEED = { seed: 1600, numRuns: 1000 };
const WESTERN = { calendar: 'western' };
const LEAP = { isLeapMonth: true };

function createDate(year, month?, day?, overrides = {}) {
  return {
    year,
    month,
    day,
    isLeapMonth: false,
    approx: false,
    calendar: 'japanese',
    ...overrides,
  };
}

const validDate = fc
  .record({
    year: fc.integer({ min: 1582, max: 1585 }),
    month: fc.option(fc.integer({ min: 1, max: 12 }), { nil: undefined }),
    day: fc.option(fc.integer({ min: 1, max: 31 }), { nil: undefined }),
    isLeapMonth: fc.boolean(),
    approx: fc.boolean(),
    calendar: fc.constantFrom('japanese', 'western'),
  })
  .filter((date) => findHistDateError(date) === null);

it('defaults to the Western calendar from 1873', () => {
  expect([1872, 1873].map(getDefaultCalendar)).toEqual(['japanese', 'western']);
});

describe('ordering', () => {
  it('puts missing parts first and a leap month after the month of its number', () => {
    const expected = [
      createDate(1584, 12, 30),
      createDate(1585),
      createDate(1585, 8),
      createDate(1585, 8, 30),
      createDate(1585, 8, undefined, LEAP),
      createDate(1585, 8, 30, LEAP),
      createDate(1585, 9),
    ];
    expect([...expected].reverse().sort(compareHistDates)).toEqual(expected);
  });

  it('agrees with a comparison of year, month, leap flag and day', () => {
    const listParts = (date) => [date.year, date.month ?? 0, +date.isLeapMonth, date.day ?? 0];
    const property = fc.property(validDate, validDate, (a, b) => {
      const differences = listParts(a).map((part, index) => part - listParts(b)[index]);
      expect(Math.sign(compareHistDates(a, b))).toBe(Math.sign(differences.find(Boolean) ?? 0));
    });
    fc.assert(property, SEED);
  });

  it('keeps the year recoverable from the sort key', () => {
    const property = fc.property(validDate, (date) => {
      expect(Math.floor(getHistDateSortKey(date) / 10000)).toBe(date.year);
    });
    fc.assert(property, SEED);
  });
});

describe('isHistDateBefore', () => {
  it.each([
    [createDate(1500), createDate(1534), true],
    [createDate(1582), createDate(1582, 6, 2), false],
    [createDate(1582, 6), createDate(1582, 6, 2), false],
    [createDate(1582, 6, 1), createDate(1582, 6, 2), true],
    [createDate(1585, 8, 20), createDate(1585, 8, undefined, LEAP), true],
    [createDate(1600, 9, 15), createDate(1600, 10, 21, WESTERN), false],
    [createDate(1600, 9, 14), createDate(1600, 10, 21, WESTERN), true],
    [createDate(1600, 10, 20, WESTERN), createDate(1600, 9, 15), true],
    [createDate(1542, 12, 26), createDate(1543, 1, 31, WESTERN), false],
    [createDate(1542), createDate(1543, 1, 31, WESTERN), false],
    [createDate(1500), createDate(1543, 1, 31, WESTERN), true],
  ])('%j before %j is %s', (a, b, expected) => {
    expect(isHistDateBefore(a, b)).toBe(expected);
  });

  it('never holds in both directions', () => {
    const property = fc.property(validDate, validDate, (a, b) => {
      expect(isHistDateBefore(a, b) && isHistDateBefore(b, a)).toBe(false);
    });
    fc.assert(property, SEED);
  });
});

describe('findHistDateError', () => {
  it.each([
    [createDate(1582, 2, 30), null],
    [createDate(1583, 1, 2, LEAP), null],
    [createDate(900, 3, 2, LEAP), null],
    [createDate(1500, 2, 29, WESTERN), null],
    [createDate(0), 'yearOutOfRange'],
    [createDate(2101), 'yearOutOfRange'],
    [createDate(1582.5), 'yearOutOfRange'],
    [createDate(1582, 13), 'monthOutOfRange'],
    [createDate(1582, 6, 32), 'dayOutOfRange'],
    [createDate(1582, undefined, 2), 'dayWithoutMonth'],
    [createDate(1585, undefined, undefined, LEAP), 'leapWithoutMonth'],
    [createDate(1585, 8, 2, { ...LEAP, ...WESTERN }), 'leapInWesternCalendar'],
    [createDate(1900, 2, 29, WESTERN), 'dayNotInWesternMonth'],
    [createDate(1582, 7, 31), 'dayNotInLunisolarMonth'],
    [createDate(1585, 7, 2, LEAP), 'leapMonthNotInYear'],
  ])('%j gives %s', (date, expected) => {
    expect(findHistDateError(date)).toBe(expected);
  });
});

describe('getKazoeAge', () => {
  it.each([
    [createDate(1534), { year: 1582 }, { years: 49, approx: false }],
    [createDate(1534), { year: 1534 }, { years: 1, approx: false }],
    [createDate(1534), { year: 1560, approx: true }, { years: 27, approx: true }],
    [{ ...createDate(1528), approx: true }, { year: 1582 }, { years: 55, approx: true }],
    [createDate(1534), { year: 1533 }, null],
    [null, { year: 1582 }, null],
  ])('born %j, at %j gives %j', (birthDate, at, expected) => {
    expect(getKazoeAge(birthDate, at)).toEqual(expected);
  });
});
