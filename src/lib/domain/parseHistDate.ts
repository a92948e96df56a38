import { mergeDateFields } from './date/mergeDateFields';
import { normalizeDateText } from './date/normalizeDateText';
import { readDateFields, type DateFields } from './date/readDateFields';
import { resolveDate } from './date/resolveDate';
import type { HistDate, ParseHistDateErrorCode } from './date/types';

export type { ParseHistDateErrorCode };

export type ParseHistDateResult =
  { success: true; date: HistDate } | { success: false; errorCode: ParseHistDateErrorCode };

const MAX_TEXT_LENGTH = 200;

const APPROX_MARK =
  /\b(?:circa|ca?(?!\.?e\b)|about|abt|around|approx(?:imately)?|probably)(?![a-z])\.?|^[~≈]|\?|頃|ごろ|ころ|約|およそ|前後|推定/g;
// Words that say what happened, or a part of the year, month or day that a HistDate cannot hold.
const IGNORED_WORD =
  /^(?:b|d)\.|\b(?:born|died|early|mid|late|spring|summer|autumn|fall|winter)\b:?|^(?:生誕|死没|生年|没年):?|(?:生まれ|生|没|死去)(?=$|\))|[上中下初]旬|[初晩]?[春夏秋冬]|初頭|初め|末(?!日)|未明|吉日|t?\d\d:\d\d(?::[\d.]+)?z?/g;
const BEFORE_COMMON_ERA = /紀元前|^前\d|\bb\.?c\.?e?(?![a-z])|^-\d+$/;
const PERIOD =
  /~|年間|年代|世紀|以[前後降]|から|まで|または|又は|もしくは|あるいは|\d0s\b|\b(?:century|to|or|and|before|after|between|until|since)\b|\d *- *$|[年月日)] *-(?! *$)|\d-\d+ [a-z]|[a-z] \d\d?-\d/;
const SHORT_YEAR_RANGE = /^\d\d(\d\d) *[-/] *(\d\d)年?$/;
const BRACKETED_NOTE = /\(([^()]*)\)?/g;

/** Recognises "1578–80", whose second number is a later year and cannot be a month. */
function isShortYearRange(text: string): boolean {
  const [, first, second] = SHORT_YEAR_RANGE.exec(text) ?? [];
  return Number(second) > Math.max(12, Number(first));
}

/** Returns the date outside the brackets, followed by each note in brackets. */
function splitNotes(text: string): string[] {
  const notes = Array.from(text.matchAll(BRACKETED_NOTE), (match) => match[1] ?? '');
  const main = text.replace(BRACKETED_NOTE, ' ').replace(/\)/g, ' ');
  return [main, ...notes].filter((part) => part.trim() !== '');
}

function parseNormalizedText(text: string): HistDate | ParseHistDateErrorCode {
  if (BEFORE_COMMON_ERA.test(text)) return 'yearOutOfRange';
  if (PERIOD.test(text) || isShortYearRange(text)) return 'dateRange';

  let fields: DateFields | undefined;
  for (const part of splitNotes(text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))) {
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

  const exactText = normalizedText.replace(APPROX_MARK, ' ');
  const date = parseNormalizedText(exactText.replace(IGNORED_WORD, ' ').trim());
  if (typeof date === 'string') return { success: false, errorCode: date };
  return { success: true, date: { ...date, approx: exactText !== normalizedText } };
}
