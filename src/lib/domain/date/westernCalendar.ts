export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** 15 October 1582 as yyyymmdd. Western dates before it are Julian, as in history books. */
const FIRST_GREGORIAN_DATE = 15821015;

function isLeapYear(year: number): boolean {
  const isSkippedCentury = year > 1582 && year % 100 === 0 && year % 400 !== 0;
  return year % 4 === 0 && !isSkippedCentury;
}

export function getWesternMonthLength(year: number, month: number): number {
  if (month === 2) return isLeapYear(year) ? 29 : 28;
  return [4, 6, 9, 11].includes(month) ? 30 : 31;
}

/** Returns the Julian day number of a Western date. */
export function getWesternDayNumber(year: number, month: number, day: number): number {
  // Years start in March here, which puts the leap day last.
  const yearCount = year + 4800 - (month < 3 ? 1 : 0);
  const monthIndex = (month + 9) % 12;
  const dayCount =
    day + Math.floor((153 * monthIndex + 2) / 5) + 365 * yearCount + Math.floor(yearCount / 4);
  if (year * 10000 + month * 100 + day < FIRST_GREGORIAN_DATE) return dayCount - 32083;
  return dayCount - Math.floor(yearCount / 100) + Math.floor(yearCount / 400) - 32045;
}
