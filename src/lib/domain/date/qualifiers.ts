// Words around a date. Every function here takes the output of normalizeDateText.

const APPROX_MARKS = [
  /\b(?:circa|ca?(?!\.?e\b)|about|abt|around|approx(?:imately)?|probably)(?![a-z])\.?/g,
  /頃|ごろ|ころ|約|およそ|前後|推定|[かカ](?=\)|$)/g,
  /^[~≈]|\?/g,
];

const ANNOTATIONS = [
  // What happened on the date.
  /^[bd]\.|\b(?:born|died)\b:?|^(?:生誕|死没|生年|没年):?/g,
  // The age at death.
  /\baged? \d+(?:-\d+)?|享年 ?\d+歳?|満?\d+歳/g,
  /(?:生まれ|生|没|死去)(?= *(?:$|[()]))/g,
  // A part of the year, month or day, which a HistDate cannot hold.
  /\b(?:early|mid|late|spring|summer|autumn|fall|winter)\b/g,
  /[上中下初]旬|[初晩]?[春夏秋冬]|初頭|初め|末|未明|早朝|吉日|t?\d\d:\d\d(?::[\d.]+)?z?/g,
  // An unknown month or day.
  /(?:-00)+$|某[月日]|(?:月?日)不[詳明]/g,
  // A reading in brackets, and a particle copied from the end of a phrase.
  /\([ぁ-ゖ ]+\)|(?<=[年月日)])(?:には?|の|は)\.?$/g,
];

const PERIOD_MARKS = [
  /~|年間|年代|世紀|以[前後降]|から|まで|または|又は|もしくは|あるいは/,
  /\d0s\b|\b(?:century|to|or|and|before|after|between|until|since)\b/,
  // A dash after a complete part, or between two days.
  /\d *-$|[年月日)] *-/,
  /\d-\d+日|^\d\d?-\d\d? [a-z]|[a-z]{3} \d\d?-\d\d? \d/,
];

const SHORT_YEAR_RANGE = /^\d\d(\d\d) *[-/] *(\d\d)年?$/;
const BEFORE_COMMON_ERA = /紀元前|^前\d|\bb\.?c\.?e?(?![a-z])|^-\d+$/;

function removeAll(text: string, patterns: RegExp[]): string {
  return patterns.reduce((result, pattern) => result.replace(pattern, ' '), text).trim();
}

export function removeApproxMarks(text: string): string {
  return removeAll(text, APPROX_MARKS);
}

export function removeAnnotations(text: string): string {
  return removeAll(text, ANNOTATIONS);
}

/** Recognises "15??" and "158?", where a question mark stands for a digit. */
export function hasUnknownDigits(text: string): boolean {
  return /\b1\d(?:\d\?|\?\?)/.test(text);
}

export function isBeforeCommonEra(text: string): boolean {
  return BEFORE_COMMON_ERA.test(text);
}

/** Recognises "1578-80", whose second number is a later year and cannot be a month. */
function isShortYearRange(text: string): boolean {
  const [, first, second] = SHORT_YEAR_RANGE.exec(text) ?? [];
  return Number(second) > Math.max(12, Number(first));
}

export function isPeriod(text: string): boolean {
  return PERIOD_MARKS.some((mark) => mark.test(text)) || isShortYearRange(text);
}
