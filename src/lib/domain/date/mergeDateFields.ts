import type { DateFields } from './readDateFields';
import type { ParseHistDateErrorCode } from './types';

/** Of two complete dates of one day, the one in the Japanese calendar is kept. */
function mergeEquivalentDates(main: DateFields, note: DateFields): DateFields | 'dateRange' {
  const isJapanese = ({ eras, calendar }: DateFields): boolean =>
    calendar === 'japanese' || (eras !== undefined && calendar !== 'western');
  const [kept, other] = isJapanese(note) && !isJapanese(main) ? [note, main] : [main, note];

  if (kept.eras) {
    // Without a year of its own, the other date shares the year that was given.
    return other.eras ? kept : { ...kept, year: kept.year ?? other.year };
  }
  const { year = other.year } = kept;
  if (year === undefined || other.year === undefined) return { ...kept, year };
  if (Math.abs(year - other.year) > 1) return 'dateRange';
  // "1543年1月31日(旧暦12月26日)" lies in the lunisolar year before.
  const isPreviousYear = kept.year === undefined && (kept.month ?? 0) > (other.month ?? 0);
  return { ...kept, year: isPreviousYear ? year - 1 : year };
}

/** Combines a date with a note in brackets: its other year, its calendar or its equivalent. */
export function mergeDateFields(
  main: DateFields,
  note: DateFields,
): DateFields | ParseHistDateErrorCode {
  if (main.month !== undefined && note.month !== undefined) return mergeEquivalentDates(main, note);
  if (main.year !== undefined && note.year !== undefined && main.year !== note.year) {
    return 'dateRange';
  }

  const [detailed, other] = note.month === undefined ? [main, note] : [note, main];
  const { eras, eraYear } = detailed.eras ? detailed : other;
  // In "天正10年(西暦1582年)6月2日" the calendar's name applies to the year in brackets only.
  const isCalendarNote = other.year === undefined && !other.eras;
  // In "天正10年(1582年6月21日)" the month belongs to the Western date.
  const isWesternNote = detailed === note && note.year !== undefined && main.eras !== undefined;
  const impliedCalendar = isWesternNote && !note.eras ? 'western' : undefined;
  return {
    ...detailed,
    eras,
    eraYear,
    year: detailed.year ?? other.year,
    day: detailed.day ?? other.day,
    isLeapMonth: detailed.isLeapMonth || other.isLeapMonth,
    calendar: (isCalendarNote ? other.calendar : undefined) ?? detailed.calendar ?? impliedCalendar,
  };
}
