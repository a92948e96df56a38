import type { Language } from './date/types';
import { MONTH_NAMES } from './date/westernCalendar';
import { formatEraYear } from './era';
import { getDefaultCalendar, type HistDate } from './histDate';

type HistYear = Pick<HistDate, 'year'> & Partial<HistDate>;

const CALENDAR_PREFIXES = { japanese: '旧暦', western: '西暦' };

function markApprox(text: string, approx: boolean | undefined, language: Language): string {
  if (!approx) return text;
  return language === 'ja' ? `${text}頃` : `c. ${text}`;
}

function formatKanjiMonthDay({ month, day, isLeapMonth }: HistDate): string {
  if (!month) return '';
  return `${isLeapMonth ? '閏' : ''}${month}月${day ? `${day}日` : ''}`;
}

function formatInJapanese(date: HistDate): string {
  const hasUnusualCalendar = date.month && date.calendar !== getDefaultCalendar(date.year);
  const prefix = hasUnusualCalendar ? CALENDAR_PREFIXES[date.calendar] : '';
  return `${prefix}${date.year}年${formatKanjiMonthDay(date)}`;
}

function formatInEnglish({ year, month, day, isLeapMonth, calendar }: HistDate): string {
  if (!month) return `${year}`;
  if (calendar === 'western') return `${day ? `${day} ` : ''}${MONTH_NAMES[month - 1]} ${year}`;
  return `${year}, ${isLeapMonth ? 'leap ' : ''}month ${month}${day ? `, day ${day}` : ''}`;
}

/** "1528", "c. 1528" or "1528頃". */
export function formatYear(date: HistYear, language: Language): string {
  return markApprox(`${date.year}`, date.approx, language);
}

/** "1582, month 6, day 2" and "21 October 1600", or "1582年6月2日" and "西暦1600年10月21日". */
export function formatHistDate(date: HistDate, language: Language): string {
  const text = language === 'ja' ? formatInJapanese(date) : formatInEnglish(date);
  return markApprox(text, date.approx, language);
}

/** A short form without the year: "6/2", "閏8/2", "21 Oct", "6月"; empty without a month. */
export function formatMonthDay(date: HistDate, language: Language): string {
  const { month, day, isLeapMonth, calendar } = date;
  if (!month) return '';
  if (language === 'en' && calendar === 'western') {
    return `${day ? `${day} ` : ''}${MONTH_NAMES[month - 1]?.slice(0, 3)}`;
  }
  const monthText = `${isLeapMonth ? '閏' : ''}${month}`;
  if (day) return `${monthText}/${day}`;
  return language === 'ja' ? `${monthText}月` : `mo. ${monthText}`;
}

/**
 * "天正10年6月2日", or null without an era. A Western date from before the calendar reform gives
 * the era year alone, because its month and day would read as lunisolar ones.
 */
export function formatEraDate(date: HistDate): string | null {
  const eraYear = formatEraYear(date);
  if (eraYear === null) return null;
  const isOfficialCalendar = date.calendar === getDefaultCalendar(date.year);
  const hasMonthInEraText = eraYear.includes('月');
  return isOfficialCalendar && !hasMonthInEraText ? eraYear + formatKanjiMonthDay(date) : eraYear;
}

/** "1534–1582", "1534–?" or "?–1582"; empty if both dates are unknown. */
export function formatLifespan(
  birthDate: HistYear | null,
  deathDate: HistYear | null,
  language: Language,
): string {
  if (!birthDate && !deathDate) return '';
  return [birthDate, deathDate].map((date) => (date ? formatYear(date, language) : '?')).join('–');
}

/** "1576–1582", "1582", "from 1576" or "until 1582"; empty if both years are unknown. */
export function formatYearRange(
  fromYear: number | null,
  toYear: number | null,
  language: Language,
): string {
  if (fromYear === null && toYear === null) return '';
  if (toYear === null) return language === 'ja' ? `${fromYear}年から` : `from ${fromYear}`;
  if (fromYear === null) return language === 'ja' ? `${toYear}年まで` : `until ${toYear}`;
  return fromYear === toYear ? `${fromYear}` : `${fromYear}–${toYear}`;
}
