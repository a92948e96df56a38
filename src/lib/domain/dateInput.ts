import { z } from 'zod';

import { replaceKanjiNumerals } from './date/kanjiNumerals';
import { findHistDateError, type HistDate } from './histDate';
import { parseHistDate } from './parseHistDate';

const numberTextSchema = z.union([z.string(), z.number()]);

/** A date as a form holds it: `year` may be a whole typed date. Every HistDate is a DateInput. */
export const dateInputSchema = z.object({
  year: numberTextSchema,
  month: numberTextSchema.optional(),
  day: numberTextSchema.optional(),
  isLeapMonth: z.boolean().optional(),
  approx: z.boolean().optional(),
  calendar: z.enum(['japanese', 'western']).optional(),
  eraText: z.string().optional(),
});

export type DateInput = z.infer<typeof dateInputSchema>;

export type DateInputResult =
  { success: true; date: HistDate | null } | { success: false; errorCode: string };

/** Matches a date such as 1600/10/21, whose text does not say which calendar it is in. */
const CALENDAR_NEUTRAL_PATTERN = /^[\d\s/.\-年月日]+$/;

/** Returns undefined for blank text, and NaN for text that is not a whole number. */
export function parseWholeNumber(value: string | number | null | undefined): number | undefined {
  const text = String(value ?? '')
    .normalize('NFKC')
    .trim();
  if (text === '') return undefined;
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

/** Reads the text of a month or day box: also 6月, 2日 and 二. */
function parseDatePart(value: DateInput['month'], unit: '月' | '日'): number | undefined {
  const text = replaceKanjiNumerals(String(value ?? '').trim());
  return parseWholeNumber(text.length > 1 && text.endsWith(unit) ? text.slice(0, -1) : text);
}

/** Combines the year text with the other controls. What the year text states takes precedence. */
export function resolveDateInput(input: DateInput): DateInputResult {
  const yearText = String(input.year).normalize('NFKC').trim();
  const month = parseDatePart(input.month, '月');
  const day = parseDatePart(input.day, '日');
  if (yearText === '') {
    return month === undefined && day === undefined
      ? { success: true, date: null }
      : { success: false, errorCode: 'yearRequired' };
  }

  const parsed = parseHistDate(yearText);
  if (!parsed.success) return parsed;

  const hasTypedMonth = parsed.date.month !== undefined;
  const hasTypedCalendar = hasTypedMonth && !CALENDAR_NEUTRAL_PATTERN.test(yearText);
  const date: HistDate = {
    ...parsed.date,
    approx: parsed.date.approx || input.approx === true,
    calendar: hasTypedCalendar ? parsed.date.calendar : (input.calendar ?? parsed.date.calendar),
  };
  if (!hasTypedMonth) {
    if (month !== undefined) date.month = month;
    if (day !== undefined) date.day = day;
    date.isLeapMonth = input.isLeapMonth === true;
  }
  const eraText = parsed.date.eraText ?? input.eraText?.trim();
  if (eraText) date.eraText = eraText;

  const errorCode = findHistDateError(date);
  return errorCode ? { success: false, errorCode } : { success: true, date };
}
