import type { TFunction } from 'i18next';

import { formatEraYear } from '@/lib/domain/era';
import {
  formatEraDate,
  formatHistDate,
  formatLifespan,
  formatYear,
} from '@/lib/domain/formatHistDate';
import { getKazoeAge, type HistDate } from '@/lib/domain/histDate';
import { TOP_CASTLE_LIST_SIZE } from '@/lib/domain/records/castle';
import type {
  CastleSummary,
  RecordSummary,
  WarlordSummary,
} from '@/lib/domain/records/recordSummary';
import { matchesSearchTerms } from '@/lib/domain/search';
import type { Participation } from '@/lib/domain/warlordLinks';

import { formatCalendarDate } from './formatCalendarDate';
import type { Language } from './resources';

export interface Localization {
  t: TFunction;
  language: Language;
}

type Lifespan = Pick<WarlordSummary, 'birthDate' | 'deathDate'>;

/** Joins the non-empty `parts` of a caption. */
export function joinCaption(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns '' if the birth year is unknown, or if the warlord was not alive in that year. */
export function formatAge(
  { birthDate, deathDate }: Lifespan,
  date: Pick<HistDate, 'year' | 'approx'> | null,
  t: TFunction,
): string {
  const age = date && date.year <= (deathDate?.year ?? Infinity) && getKazoeAge(birthDate, date);
  return age ? t(age.approx ? 'records.approximateAge' : 'records.age', { count: age.years }) : '';
}

export function formatAgeAtDeath({ birthDate, deathDate }: Lifespan, t: TFunction): string {
  const age = deathDate && getKazoeAge(birthDate, deathDate);
  if (!age) return '';
  return t(age.approx ? 'records.approximateAgeAtDeath' : 'records.ageAtDeath', {
    count: age.years,
  });
}

function formatTopCastleNumber(number: number | null, t: TFunction): string {
  if (number === null) return '';
  const isContinued = number > TOP_CASTLE_LIST_SIZE;
  return t(isContinued ? 'records.continuedTopCastleNumber' : 'records.topCastleNumber', {
    number,
  });
}

/** "1582, month 6, day 2 · 天正10年6月2日", or "1582年（天正10年）6月2日" in Japanese. */
export function formatDateWithEra(date: HistDate | null, language: Language): string {
  if (!date) return '';
  const text = formatHistDate(date, language);
  const eraYear = formatEraYear(date);
  const eraDate = formatEraDate(date);
  const isMonthRepeated = language === 'ja' && eraDate !== eraYear;
  return isMonthRepeated
    ? text.replace('年', () => `年（${eraYear}）`)
    : joinCaption([text, eraDate]);
}

export function describeParticipation(
  { sideLabel, role, defectedToLabel }: Participation,
  t: TFunction,
): string {
  return joinCaption([
    sideLabel,
    role,
    defectedToLabel && t('warlords.defection', { side: defectedToLabel }),
  ]);
}

export function describeVisits(
  { visitCount, isMarkedVisited }: CastleSummary,
  t: TFunction,
): string {
  if (visitCount > 0) return t('records.visitCount', { count: visitCount });
  return isMarkedVisited ? t('castles.markedVisited') : '';
}

/** Returns the line under a record's name, which tells namesakes apart. */
export function describeRecord(record: RecordSummary, { t, language }: Localization): string {
  switch (record.kind) {
    case 'warlord':
      return joinCaption([
        formatLifespan(record.birthDate, record.deathDate, language),
        record.clan,
      ]);
    case 'castle':
      return joinCaption([record.location, formatTopCastleNumber(record.topCastleNumber, t)]);
    case 'battle':
      return joinCaption([
        record.date && formatYear(record.date, language),
        record.sideLabels.join(t('records.versus')) || record.place,
      ]);
    case 'event':
      return joinCaption([
        record.date && formatYear(record.date, language),
        t(`records.eventKinds.${record.eventKind}`),
      ]);
    case 'work':
      return joinCaption([t(`records.workTypes.${record.type}`), record.creator, record.year]);
    case 'journalEntry':
      return joinCaption([
        t(`records.journalTypes.${record.type}`),
        formatCalendarDate(record.visitDate, language),
      ]);
  }
}

/** Names the alias or former name that `terms` matched, if the record's own name did not. */
export function describeOtherNameMatch(
  record: RecordSummary,
  terms: string[],
  t: TFunction,
): string {
  const unmatchedTerms = terms.filter(
    (term) => !matchesSearchTerms([record.name, record.kana], [term]),
  );
  const isMatch = (...texts: string[]): boolean =>
    unmatchedTerms.some((term) => matchesSearchTerms(texts, [term]));

  if (record.kind === 'warlord') {
    const alias = record.aliases.find(({ name, kana }) => isMatch(name, kana));
    return alias ? t('records.matchedAlias', { name: alias.name }) : '';
  }
  const name = record.kind === 'castle' && record.formerNames.find((text) => isMatch(text));
  return name ? t('records.matchedFormerName', { name }) : '';
}
