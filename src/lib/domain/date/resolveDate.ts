import { formatEraYear, formatYearOfEra } from '../era';
import { findHistDateError, getDefaultCalendar } from '../histDate';
import { EARLY_ERAS, type Era } from './eraTable';
import { findLunisolarMonth } from './lunisolarCalendar';
import type { DateFields, HistDate, ParseHistDateErrorCode } from './types';
import { getWesternMonthLength } from './westernCalendar';

/** Lunisolar months from this one can fall in the next Western year. */
const FIRST_OVERLAPPING_LUNISOLAR_MONTH = 11;
/** Western months up to this one can fall in the previous lunisolar year. */
const LAST_OVERLAPPING_WESTERN_MONTH = 2;

/** Among homophones, a Western year decides; without one, eras since 1390 take precedence. */
function selectEra(eras: Era[], eraYear: number, year?: number): Era | ParseHistDateErrorCode {
  const erasOfYear = eras.filter(
    (era) => year !== undefined && Math.abs(era.firstYear + eraYear - 1 - year) <= 1,
  );
  const laterEras = eras.filter((era) => !EARLY_ERAS.includes(era));
  const candidates = [erasOfYear, laterEras].find((list) => list.length > 0) ?? eras;
  const [era, homophone] = candidates.filter(
    ({ firstYear, lastYear }) => eraYear >= 1 && firstYear + eraYear - 1 <= lastYear,
  );
  if (homophone) return 'ambiguousEra';
  return era ?? 'eraYearOutOfRange';
}

function getLastDay({ year, month = 1, isLeapMonth, calendar }: HistDate): number {
  if (calendar === 'western') return getWesternMonthLength(year, month);
  return findLunisolarMonth(year, month, isLeapMonth)?.dayCount ?? 30;
}

function buildDate(fields: DateFields, year: number): HistDate {
  const { month, day, isLeapMonth = false } = fields;
  const date: HistDate = { year, isLeapMonth, approx: false, calendar: getDefaultCalendar(year) };
  if (month !== undefined) {
    date.month = month;
    date.calendar = fields.calendar ?? (isLeapMonth ? 'japanese' : date.calendar);
  }
  if (day !== undefined) date.day = day === 'last' ? getLastDay(date) : day;
  return date;
}

function resolveEraDate(fields: DateFields, era: Era): HistDate | ParseHistDateErrorCode {
  const yearOfEra = era.firstYear + (fields.eraYear ?? 1) - 1;
  const { year = yearOfEra, month } = fields;
  let date = buildDate(fields, yearOfEra);

  if (year !== yearOfEra) {
    const canOverlap = year === yearOfEra + 1 && getDefaultCalendar(yearOfEra) === 'japanese';
    if (!canOverlap || month === undefined) return 'eraYearMismatch';
    if (month <= LAST_OVERLAPPING_WESTERN_MONTH && fields.calendar !== 'japanese') {
      date = buildDate({ ...fields, calendar: 'western' }, year);
      if (formatEraYear(date) !== formatYearOfEra(era, yearOfEra)) return 'eraYearMismatch';
    } else if (month < FIRST_OVERLAPPING_LUNISOLAR_MONTH || date.calendar === 'western') {
      return 'eraYearMismatch';
    }
  }

  const eraText = formatYearOfEra(era, yearOfEra);
  return eraText === formatEraYear(date) ? date : { ...date, eraText };
}

function resolveYear(fields: DateFields): HistDate | ParseHistDateErrorCode {
  const { eras, eraYear, year, month, day } = fields;
  if (eras && eraYear !== undefined) {
    const era = selectEra(eras, eraYear, year);
    return typeof era === 'string' ? era : resolveEraDate(fields, era);
  }
  if (year === undefined)
    return (month ?? day) === undefined ? 'unrecognizedFormat' : 'missingYear';
  if (year < 100 && month !== undefined) return 'incompleteYear';
  // Only Western dates have a day 31 or are printed with a weekday.
  const isWestern =
    (day === 31 || fields.hasWeekday) && !fields.isLeapMonth && fields.calendar === undefined;
  return buildDate(isWestern ? { ...fields, calendar: 'western' } : fields, year);
}

/** Turns the fields that were read into a valid date. */
export function resolveDate(fields: DateFields): HistDate | ParseHistDateErrorCode {
  const date = resolveYear(fields);
  return typeof date === 'string' ? date : (findHistDateError(date) ?? date);
}
