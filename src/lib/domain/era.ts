import { PROCLAIMED_ERAS, type Era, type ProclaimedEra } from './date/eraTable';
import { findLunisolarDate } from './date/lunisolarCalendar';
import { getWesternDayNumber, getWesternMonthLength } from './date/westernCalendar';
import { getDefaultCalendar, type HistDate } from './histDate';

type PartialHistDate = Pick<HistDate, 'year'> & Partial<HistDate>;

/** Before this year two courts named eras in parallel, so no single name can be derived. */
const FIRST_DERIVED_YEAR = 1394;

const ERAS_NEWEST_FIRST = [...PROCLAIMED_ERAS].reverse();

/** Converts a Western date from before the calendar reform, since eras count lunisolar years. */
function convertToOfficialCalendar(date: PartialHistDate): PartialHistDate {
  const { year, month, day, calendar } = date;
  if (!month || calendar !== 'western' || getDefaultCalendar(year) === 'western') return date;
  const dayNumber = getWesternDayNumber(year, month, day ?? getWesternMonthLength(year, month));
  return findLunisolarDate(dayNumber, year) ?? date;
}

/** A date too coarse to lie on one side of the proclamation belongs to the new era. */
function hasEraBegun(era: ProclaimedEra, date: PartialHistDate): boolean {
  if (date.year !== era.firstYear || !date.month) return date.year >= era.firstYear;
  if (date.month !== era.month) return date.month > era.month;
  return date.isLeapMonth === true || !date.day || date.day >= era.day;
}

/** Writes `year` as a year of `era`: "天正10年", or "天正元年" for its first year. */
export function formatYearOfEra(era: Era, year: number): string {
  const eraYear = year - era.firstYear + 1;
  return `${era.name}${eraYear === 1 ? '元' : eraYear}年`;
}

/** Returns `eraText` if set, else the era year derived from the date; null before 1394. */
export function formatEraYear(date: PartialHistDate): string | null {
  const eraText = date.eraText?.trim();
  if (eraText) return eraText;
  if (date.year < FIRST_DERIVED_YEAR) return null;
  const officialDate = convertToOfficialCalendar(date);
  const era = ERAS_NEWEST_FIRST.find((candidate) => hasEraBegun(candidate, officialDate));
  return era ? formatYearOfEra(era, officialDate.year) : null;
}
