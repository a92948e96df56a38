import type { DateFields, ParseHistDateErrorCode } from './types';

/** Reads "21/10/1600" and "10/21/1600", where only one of the numbers can be the month. */
function assignYearLast(
  fields: DateFields,
  first: number,
  second: number,
): DateFields | ParseHistDateErrorCode {
  if (first !== second && first <= 12 && second <= 12) return 'ambiguousDayMonthOrder';
  const [month, day] = first > 12 ? [second, first] : [first, second];
  return { ...fields, month, day, calendar: fields.calendar ?? 'western' };
}

/** Assigns numbers without a label to the fields that are still unset. */
export function assignNumbers(
  fields: DateFields,
  numbers: number[],
): DateFields | ParseHistDateErrorCode {
  const result = { ...fields };
  const [first = 0, second = 0] = numbers;
  const yearIndex = numbers.findIndex((number) => number >= 100);
  const smallNumbers = numbers.filter((_, index) => index !== yearIndex);
  if (yearIndex >= 0) {
    if (fields.year !== undefined || smallNumbers.some((number) => number >= 100))
      return 'dateRange';
    result.year = numbers[yearIndex];
  }

  if (result.year === undefined && !fields.eras) {
    const partCount = numbers.length + (fields.month === undefined ? 0 : 1);
    if (partCount === 1 && fields.month === undefined) return { ...result, year: first };
    if (partCount >= 3 || numbers.some((number) => number > 31)) return 'incompleteYear';
  } else if (fields.month === undefined && !fields.eras && smallNumbers.length === 2) {
    if (yearIndex === 2) return assignYearLast(result, first, second);
    if (yearIndex === 1) return 'unrecognizedFormat';
  }

  result.month ??= smallNumbers.shift();
  result.day ??= smallNumbers.shift();
  return smallNumbers.length > 0 ? 'unrecognizedFormat' : result;
}
