import type { Era } from './eraTable';

export type Calendar = 'japanese' | 'western';

/** A historical date as its source wrote it. It is never converted through `Date`. */
export interface HistDate {
  year: number;
  month?: number;
  day?: number;
  isLeapMonth: boolean;
  approx: boolean;
  calendar: Calendar;
  /** An era year such as "天正元年" that replaces the derived one. */
  eraText?: string;
}

/** What one date, without its brackets, states. Nothing is validated yet. */
export interface DateFields {
  year?: number;
  /** Every era with the typed name; more than one for homophones. */
  eras?: Era[];
  eraYear?: number;
  month?: number;
  day?: number | 'last';
  isLeapMonth?: boolean;
  calendar?: Calendar;
  hasWeekday?: boolean;
}

export type HistDateErrorCode =
  | 'yearOutOfRange'
  | 'monthOutOfRange'
  | 'dayOutOfRange'
  | 'dayWithoutMonth'
  | 'leapWithoutMonth'
  | 'leapInWesternCalendar'
  | 'dayNotInWesternMonth'
  | 'dayNotInLunisolarMonth'
  | 'leapMonthNotInYear';

export type ParseHistDateErrorCode =
  | HistDateErrorCode
  | 'empty'
  | 'tooLong'
  | 'unrecognizedFormat'
  | 'missingYear'
  | 'incompleteYear'
  | 'ambiguousDayMonthOrder'
  | 'dateRange'
  | 'unknownEra'
  | 'ambiguousEra'
  | 'eraYearOutOfRange'
  | 'eraYearMismatch';

export type Language = 'en' | 'ja';
