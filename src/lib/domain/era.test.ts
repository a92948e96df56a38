import { formatEraYear } from './era';

it.each([
  [{ year: 1582 }, '天正10年'],
  [{ year: 1573 }, '天正元年'],
  [{ year: 1573, month: 4 }, '元亀4年'],
  [{ year: 1573, month: 7 }, '天正元年'],
  [{ year: 1573, month: 7, day: 27 }, '元亀4年'],
  [{ year: 1573, month: 7, day: 28 }, '天正元年'],
  [{ year: 1573, month: 4, eraText: '天正元年' }, '天正元年'],
  [{ year: 1582, eraText: ' ' }, '天正10年'],
  [{ year: 1543, month: 1, day: 31, calendar: 'western' }, '天文11年'],
  [{ year: 1600, month: 10, day: 21, calendar: 'western' }, '慶長5年'],
  [{ year: 1393 }, null],
  [{ year: 1394 }, '応永元年'],
  [{ year: 1394, month: 1 }, '明徳5年'],
  [{ year: 1989, month: 1, day: 7, calendar: 'western' }, '昭和64年'],
  [{ year: 2019, month: 5, day: 1, calendar: 'western' }, '令和元年'],
])('formats the era year of %j as %s', (date, expected) => {
  expect(formatEraYear(date)).toBe(expected);
});
