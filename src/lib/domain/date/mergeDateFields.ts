import type { DateFields, ParseHistDateErrorCode } from './types';

function isJapanese({ eras, calendar }: DateFields): boolean {
  return calendar === 'japanese' || (eras !== undefined && calendar !== 'western');
}

function listYearsOfEra({ eras = [], eraYear = 1 }: DateFields): number[] {
  return eras.map((era) => era.firstYear + eraYear - 1);
}

/** 元亀4年 and 天正元年 name the same year; 天正10年 and 慶長5年 do not. */
function haveDifferentEraYears(a: DateFields, b: DateFields): boolean {
  if (!a.eras || !b.eras) return false;
  return !listYearsOfEra(a).some((year) => listYearsOfEra(b).includes(year));
}

/** Of two dates for one day, the one in the Japanese calendar is kept. */
function mergeEquivalentDates(main: DateFields, note: DateFields): DateFields | 'dateRange' {
  const [kept, other] = isJapanese(note) && !isJapanese(main) ? [note, main] : [main, note];
  const isSameDay = kept.month === other.month && kept.day === other.day;
  const canBeOtherCalendar = isJapanese(kept) ? !isJapanese(other) : other.calendar === 'western';
  if (!isSameDay && !canBeOtherCalendar) return 'dateRange';

  if (kept.eras) return { ...kept, year: kept.year ?? other.year };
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
  if (haveDifferentEraYears(main, note)) return 'dateRange';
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
    hasWeekday: detailed.hasWeekday || other.hasWeekday,
    isLeapMonth: detailed.isLeapMonth || other.isLeapMonth,
    calendar: (isCalendarNote ? other.calendar : undefined) ?? detailed.calendar ?? impliedCalendar,
  };
}
