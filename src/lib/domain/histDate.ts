import { findLunisolarMonth, getLunisolarMonths } from './date/lunisolarCalendar';
import type { Calendar, HistDate, HistDateErrorCode } from './date/types';
import { getWesternDayNumber, getWesternMonthLength } from './date/westernCalendar';

export type { Calendar, HistDate, HistDateErrorCode };

const MIN_YEAR = 1;
export const MAX_YEAR = 2100;

/** Japan adopted the Gregorian calendar on 1 January of this year. */
const CALENDAR_REFORM_YEAR = 1873;

/** Upper bound of the days by which a lunisolar date trails the Western date of its numbers. */
const MAX_LUNISOLAR_LAG_DAYS = 90;

export function getDefaultCalendar(year: number): Calendar {
  return year < CALENDAR_REFORM_YEAR ? 'japanese' : 'western';
}

/** Orders by year, month, leap month and day as written; a missing part sorts first. */
export function getHistDateSortKey({ year, month, day, isLeapMonth }: HistDate): number {
  return year * 10000 + (month ?? 0) * 100 + (isLeapMonth ? 50 : 0) + (day ?? 0);
}

export function compareHistDates(a: HistDate, b: HistDate): number {
  return getHistDateSortKey(a) - getHistDateSortKey(b);
}

/** Returns the first and last Julian day number that `date` can denote. */
function getDayNumberRange(date: HistDate): { first: number; last: number } {
  const { year, month, day, isLeapMonth, calendar } = date;
  const lastMonth = month ?? 12;
  const first = getWesternDayNumber(year, month ?? 1, day ?? 1);
  const last = getWesternDayNumber(year, lastMonth, day ?? getWesternMonthLength(year, lastMonth));
  if (calendar === 'western') return { first, last };

  const lunisolarMonth = month ? findLunisolarMonth(year, month, isLeapMonth) : undefined;
  if (!lunisolarMonth) return { first, last: last + MAX_LUNISOLAR_LAG_DAYS };
  const { firstDayNumber, dayCount } = lunisolarMonth;
  return { first: firstDayNumber + (day ?? 1) - 1, last: firstDayNumber + (day ?? dayCount) - 1 };
}

/** True only if `a` ends before `b` begins: 1582 alone is not before 1582/6/2. Ignores `approx`. */
export function isHistDateBefore(a: HistDate, b: HistDate): boolean {
  if (a.calendar !== b.calendar && (a.month || b.month)) {
    return getDayNumberRange(a).last < getDayNumberRange(b).first;
  }
  if (a.year !== b.year || !a.month || !b.month) return a.year < b.year;
  const isSameMonth = a.month === b.month && a.isLeapMonth === b.isLeapMonth;
  if (isSameMonth && (!a.day || !b.day)) return false;
  return compareHistDates(a, b) < 0;
}

function isIntegerBetween(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

/** Day 30 is accepted in every lunisolar month, because regional calendars differed. */
export function findHistDateError(date: HistDate): HistDateErrorCode | null {
  const { year, month, day, isLeapMonth, calendar } = date;
  if (!isIntegerBetween(year, MIN_YEAR, MAX_YEAR)) return 'yearOutOfRange';
  if (month !== undefined && !isIntegerBetween(month, 1, 12)) return 'monthOutOfRange';
  if (day !== undefined && !isIntegerBetween(day, 1, 31)) return 'dayOutOfRange';
  if (month === undefined) {
    if (day !== undefined) return 'dayWithoutMonth';
    return isLeapMonth ? 'leapWithoutMonth' : null;
  }
  if (calendar === 'western') {
    if (isLeapMonth) return 'leapInWesternCalendar';
    return (day ?? 1) > getWesternMonthLength(year, month) ? 'dayNotInWesternMonth' : null;
  }
  if (day === 31) return 'dayNotInLunisolarMonth';
  if (isLeapMonth && getLunisolarMonths(year) && !findLunisolarMonth(year, month, true)) {
    return 'leapMonthNotInYear';
  }
  return null;
}

/** The traditional age: 1 in the year of birth. Null if the birth is unknown or after `at`. */
export function getKazoeAge(
  birthDate: HistDate | null,
  at: { year: number; approx?: boolean },
): { years: number; approx: boolean } | null {
  if (!birthDate || at.year < birthDate.year) return null;
  return { years: at.year - birthDate.year + 1, approx: birthDate.approx || (at.approx ?? false) };
}
