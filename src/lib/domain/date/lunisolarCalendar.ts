import { FIRST_TABLE_DAY_NUMBER, FIRST_TABLE_YEAR, YEAR_CODES } from './lunisolarTable';

export interface LunisolarMonth {
  month: number;
  isLeapMonth: boolean;
  /** Julian day number of day 1. */
  firstDayNumber: number;
  dayCount: number;
}

export interface LunisolarDate {
  year: number;
  month: number;
  isLeapMonth: boolean;
  day: number;
}

function decodeYear(code: string, newYearDayNumber: number): LunisolarMonth[] {
  const leapMonth = parseInt(code.slice(0, 1), 16);
  const longMonthMask = parseInt(code.slice(1), 16);
  const months: LunisolarMonth[] = [];
  let firstDayNumber = newYearDayNumber;
  for (let month = 1; month <= 12; month++) {
    for (const isLeapMonth of month === leapMonth ? [false, true] : [false]) {
      const dayCount = 29 + ((longMonthMask >> months.length) & 1);
      months.push({ month, isLeapMonth, firstDayNumber, dayCount });
      firstDayNumber += dayCount;
    }
  }
  return months;
}

// Filled on demand: each year starts where the previous one ends.
const decodedYears: LunisolarMonth[][] = [];

/** Returns the months of `year` in order, or undefined outside 1000–1872. */
export function getLunisolarMonths(year: number): LunisolarMonth[] | undefined {
  const yearIndex = year - FIRST_TABLE_YEAR;
  if (YEAR_CODES[yearIndex] === undefined) return undefined;
  for (const code of YEAR_CODES.slice(decodedYears.length, yearIndex + 1)) {
    const previous = decodedYears.at(-1)?.at(-1);
    const newYearDayNumber = previous
      ? previous.firstDayNumber + previous.dayCount
      : FIRST_TABLE_DAY_NUMBER;
    decodedYears.push(decodeYear(code, newYearDayNumber));
  }
  return decodedYears[yearIndex];
}

export function findLunisolarMonth(
  year: number,
  month: number,
  isLeapMonth: boolean,
): LunisolarMonth | undefined {
  return getLunisolarMonths(year)?.find(
    (candidate) => candidate.month === month && candidate.isLeapMonth === isLeapMonth,
  );
}

/** Converts the Julian day number of a day in `westernYear`; undefined outside the table. */
export function findLunisolarDate(
  dayNumber: number,
  westernYear: number,
): LunisolarDate | undefined {
  for (const year of [westernYear, westernYear - 1]) {
    for (const { month, isLeapMonth, firstDayNumber, dayCount } of getLunisolarMonths(year) ?? []) {
      const day = dayNumber - firstDayNumber + 1;
      if (day >= 1 && day <= dayCount) return { year, month, isLeapMonth, day };
    }
  }
  return undefined;
}
