import { mergeDateFields } from './date/mergeDateFields';
import { normalizeDateText } from './date/normalizeDateText';
import {
  hasUnknownDigits,
  isBeforeCommonEra,
  isPeriod,
  removeAnnotations,
  removeApproxMarks,
} from './date/qualifiers';
import { readDateFields } from './date/readDateFields';
import { resolveDate } from './date/resolveDate';
import type { DateFields, HistDate, ParseHistDateErrorCode } from './date/types';

export type { ParseHistDateErrorCode };

export type ParseHistDateResult =
  { success: true; date: HistDate } | { success: false; errorCode: ParseHistDateErrorCode };

const MAX_TEXT_LENGTH = 200;

const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const BRACKETED_NOTE = /\(([^()]*)\)?/g;
// Between two full dates, or between two era years: "慶長20年/元和1年".
const GAP_BETWEEN_DATES = /(?<=日)[ /=]+(?=.*\d月)|(?<=年)[ /.=]+(?=\D{2}\d\d?年)/;

/** Returns the date outside the brackets, followed by each note and equivalent date. */
function splitParts(text: string): string[] {
  const notes = Array.from(text.matchAll(BRACKETED_NOTE), (match) => match[1] ?? '');
  const main = text.replace(BRACKETED_NOTE, ' ').replace(/\)/g, ' ');
  return [main, ...notes]
    .flatMap((part) => part.split(GAP_BETWEEN_DATES))
    .filter((part) => part.trim() !== '');
}

function parseNormalizedText(text: string): HistDate | ParseHistDateErrorCode {
  if (isBeforeCommonEra(text)) return 'yearOutOfRange';
  if (isPeriod(text)) return 'dateRange';

  let fields: DateFields | undefined;
  for (const part of splitParts(text.replace(COMPACT_DATE, '$1-$2-$3'))) {
    const partFields = readDateFields(part);
    if (typeof partFields === 'string') return partFields;
    const merged = fields ? mergeDateFields(fields, partFields) : partFields;
    if (typeof merged === 'string') return merged;
    fields = merged;
  }
  return resolveDate(fields ?? {});
}

/** Reads a date as people type it and as books and websites print it, in Japanese or English. */
export function parseHistDate(text: string): ParseHistDateResult {
  if (text.length > MAX_TEXT_LENGTH) return { success: false, errorCode: 'tooLong' };
  const normalizedText = normalizeDateText(text);
  if (normalizedText === '') return { success: false, errorCode: 'empty' };
  if (hasUnknownDigits(normalizedText)) return { success: false, errorCode: 'incompleteYear' };

  const exactText = removeApproxMarks(normalizedText);
  const date = parseNormalizedText(removeAnnotations(exactText));
  if (typeof date === 'string') return { success: false, errorCode: date };
  return { success: true, date: { ...date, approx: exactText !== normalizedText } };
}
