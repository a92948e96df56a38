import { assignNumbers } from './assignNumbers';
import { findEras } from './findEras';
import type { DateFields, ParseHistDateErrorCode } from './types';
import { MONTH_NAMES } from './westernCalendar';

const JAPANESE_CALENDAR =
  /旧暦|和暦|太陰太陽暦|太?陰暦|旧(?= ?閏?\d)|\b(?:lunar|lunisolar|japanese)\b/;
const WESTERN_CALENDAR =
  /西暦|新暦|太?陽暦|(?:先発)?グレゴリオ暦|ユリウス暦|\b(?:gregorian|julian|western|[on]\.?s\b\.?)|\b(?:a\.?d|c\.?e)(?![a-z])\.?/;
const WEEKDAY =
  /[日月火水木金土]曜日?|^[日月火水木金土]$|\b(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?\b/;
const MONTH_NAME = new RegExp(
  `(?:^|[^a-z])(${MONTH_NAMES.map((name) => `${name}|${name.slice(0, 3)}`).join('|')}|sept)(?![a-z])`,
  'i',
);
const FILLER_WORD = /\b(?:the|of|in|on|era|calendar)\b|の(?=\s*閏?\d)/g;
const NAME = '[a-zぁ-ヺー\\u3400-\\u9fff]';
const YEAR_BEFORE_ERA = new RegExp(`(\\d+) year +(${NAME}+(?: ${NAME}+)?)`);
const YEAR_AFTER_ERA = new RegExp(
  `((?:(?![年月日])${NAME})+(?: (?!year)[a-z]+)?)[ .]*(?:year +)?(\\d+) *年?`,
);

// "month 6, day 2" rather than "6th month, 2nd day": a number follows the last label.
const NUMBER_AFTER_LABEL = /\b(?:month|day) +\d{1,2}\b(?!.*\b(?:year|month|day)\b)/;

/** Text from which recognised pieces are removed one at a time. */
class Remainder {
  constructor(public text: string) {}

  take(pattern: RegExp): RegExpExecArray | null {
    const match = pattern.exec(this.text);
    if (match) this.text = this.text.replace(pattern, ' ');
    return match;
  }

  takeNumber(pattern: RegExp): number | undefined {
    const match = this.take(pattern);
    return match ? Number(match[1]) : undefined;
  }
}

function takeLabelledFields(remainder: Remainder): DateFields {
  const fields: DateFields = {};
  if (remainder.take(WESTERN_CALENDAR)) fields.calendar = 'western';
  if (remainder.take(JAPANESE_CALENDAR)) fields.calendar = 'japanese';
  fields.hasWeekday = remainder.take(WEEKDAY) !== null;
  fields.isLeapMonth = remainder.take(/閏/) !== null;

  const isLabelFirst = NUMBER_AFTER_LABEL.test(remainder.text);
  const countedMonth = remainder.takeNumber(
    isLabelFirst ? /month +(\d+)/ : /(\d+) +(?:month|moon)/,
  );
  const countedDay = remainder.takeNumber(isLabelFirst ? /day +(\d+)/ : /(\d+) +day/);
  if (countedMonth !== undefined) fields.calendar ??= 'japanese';
  fields.month = countedMonth ?? remainder.takeNumber(/(\d+) *月/);
  fields.day = remainder.take(/晦日/) ? 'last' : (countedDay ?? remainder.takeNumber(/(\d+) *日/));
  return fields;
}

function takeMonthName(remainder: Remainder): number | undefined {
  const name = MONTH_NAME.exec(remainder.text)?.[1];
  if (name === undefined) return undefined;
  remainder.text = remainder.text.replace(name, ' ');
  return MONTH_NAMES.findIndex((candidate) => candidate.toLowerCase().startsWith(name)) + 1;
}

function takeEra(remainder: Remainder): { name: string; year: number } | undefined {
  const yearFirst = remainder.take(YEAR_BEFORE_ERA);
  if (yearFirst) return { name: yearFirst[2] ?? '', year: Number(yearFirst[1]) };
  const nameFirst = remainder.take(YEAR_AFTER_ERA);
  return nameFirst ? { name: nameFirst[1] ?? '', year: Number(nameFirst[2]) } : undefined;
}

/** Reads normalised text that holds one date and no brackets. */
export function readDateFields(text: string): DateFields | ParseHistDateErrorCode {
  const remainder = new Remainder(text.replace(FILLER_WORD, ' ').trim());
  const fields = takeLabelledFields(remainder);

  const namedMonth = takeMonthName(remainder);
  if (namedMonth !== undefined) {
    if (fields.month !== undefined || MONTH_NAME.test(remainder.text)) return 'dateRange';
    fields.month = namedMonth;
    fields.calendar ??= 'western';
  }

  remainder.take(/\byear(?= +\d{3})/);
  const era = takeEra(remainder);
  if (era) {
    fields.eras = findEras(era.name);
    fields.eraYear = era.year;
    if (fields.eras.length === 0) return era.year < 100 ? 'unknownEra' : 'unrecognizedFormat';
  }
  fields.year = remainder.takeNumber(/(\d+) *年/);
  // A second era year, with or without its name: "天正6-8年".
  if (era && fields.year !== undefined && fields.year < 100) return 'dateRange';

  if (/\d *[年月日]/.test(remainder.text)) return 'dateRange';
  if (/[^\d ./-]/.test(remainder.text)) {
    const name = remainder.text.replace(/[\d ./年-]/g, '');
    return !era && findEras(name).length > 0 ? 'missingYear' : 'unrecognizedFormat';
  }
  return assignNumbers(fields, (remainder.text.match(/\d+/g) ?? []).map(Number));
}
