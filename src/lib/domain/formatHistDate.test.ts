import {
  formatEraDate,
  formatHistDate,
  formatLifespan,
  formatMonthDay,
  formatYear,
  formatYearRange,
} from './formatHistDate';

const YEAR_ONLY = { year: 1582, isLeapMonth: false, approx: false, calendar: 'japanese' };
const APPROX = { ...YEAR_ONLY, year: 1528, approx: true };
const LUNISOLAR = { ...YEAR_ONLY, month: 6, day: 2 };
const LEAP = { ...YEAR_ONLY, year: 1585, month: 8, day: 2, isLeapMonth: true };
const WESTERN = { ...YEAR_ONLY, year: 1600, month: 10, day: 21, calendar: 'western' };

it.each([
  [formatYear, [LUNISOLAR], '1582', '1582'],
  [formatYear, [APPROX], 'c. 1528', '1528頃'],
  [formatHistDate, [APPROX], 'c. 1528', '1528年頃'],
  [formatHistDate, [LUNISOLAR], '1582, month 6, day 2', '1582年6月2日'],
  [formatHistDate, [LEAP], '1585, leap month 8, day 2', '1585年閏8月2日'],
  [formatHistDate, [WESTERN], '21 October 1600', '西暦1600年10月21日'],
  [formatMonthDay, [YEAR_ONLY], '', ''],
  [formatMonthDay, [{ ...YEAR_ONLY, month: 6 }], 'mo. 6', '6月'],
  [formatMonthDay, [LUNISOLAR], '6/2', '6/2'],
  [formatMonthDay, [LEAP], '閏8/2', '閏8/2'],
  [formatMonthDay, [WESTERN], '21 Oct', '10/21'],
  [formatLifespan, [APPROX, LUNISOLAR], 'c. 1528–1582', '1528頃–1582'],
  [formatLifespan, [YEAR_ONLY, null], '1582–?', '1582–?'],
  [formatLifespan, [null, null], '', ''],
  [formatYearRange, [1576, 1582], '1576–1582', '1576–1582'],
  [formatYearRange, [1582, 1582], '1582', '1582'],
  [formatYearRange, [1576, null], 'from 1576', '1576年から'],
  [formatYearRange, [null, 1582], 'until 1582', '1582年まで'],
  [formatYearRange, [null, null], '', ''],
])('%p formats %j as "%s" and "%s"', (format, values, english, japanese) => {
  expect([format(...values, 'en'), format(...values, 'ja')]).toEqual([english, japanese]);
});

it.each([
  [LUNISOLAR, '天正10年6月2日'],
  [LEAP, '天正13年閏8月2日'],
  [WESTERN, '慶長5年'],
  [{ ...WESTERN, year: 2020 }, '令和2年10月21日'],
  [{ ...LUNISOLAR, eraText: '天正十年六月二日' }, '天正十年六月二日'],
  [{ ...LUNISOLAR, year: 1200 }, null],
])('formats the era date of %j as %s', (date, expected) => {
  expect(formatEraDate(date)).toBe(expected);
});
