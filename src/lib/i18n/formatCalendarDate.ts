import type { Language } from './resources';

const LOCALES: Record<Language, string> = { en: 'en-GB', ja: 'ja-JP' };

const FORMATS = {
  full: { year: 'numeric', month: 'long', day: 'numeric' },
  fullWithWeekday: { year: 'numeric', month: 'long', day: 'numeric', weekday: 'short' },
  dayInMonth: { month: 'short', day: 'numeric', weekday: 'short' },
  month: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Constructing a formatter is slow on Hermes. */
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats a YYYY-MM-DD day. The result does not depend on the phone's time zone. */
export function formatCalendarDate(
  calendarDate: string,
  language: Language,
  format: keyof typeof FORMATS = 'full',
): string {
  const key = `${language}:${format}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], { ...FORMATS[format], timeZone: 'UTC' });
  formatters.set(key, formatter);
  return formatter.format(new Date(`${calendarDate}T12:00:00Z`));
}
