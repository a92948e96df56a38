import type { LinkCandidate } from '@/lib/database/queries/linkCandidates';
import { groupBy } from '@/lib/domain/collections';
import type { HistDate } from '@/lib/domain/histDate';
import type { CastleSummary, WarlordSummary } from '@/lib/domain/records/recordSummary';
import { getNameKey } from '@/lib/domain/search';

import {
  getEntryName,
  type CastleEntry,
  type ReferenceRecord,
  type WarlordEntry,
} from '../entries';
import { listNameKeys } from '../nameKeys';

/** The Japanese and the Western year of one date can differ by one. */
const YEAR_TOLERANCE = 1;
const APPROXIMATE_YEAR_TOLERANCE = 15;
const MAX_LIFESPAN_YEARS = 110;
const PREFECTURE = /^(?:京都府|.{2,3}?[都道府県])/;

export interface LinkMatch {
  record: LinkCandidate;
  /** True for a namesake; false for a record that was fetched from the same entry. */
  isSuggested: boolean;
}

/** Returns the keys of the names under which a user may have entered the record. */
export function listReferenceNameKeys({ kind, entry }: ReferenceRecord): string[] {
  const givenNameFirst = entry.nameEnglish.split(' ').reverse().join(' ');
  // Many people share a childhood name or a bare common name, such as 三郎.
  const fullAliases = (kind === 'warlord' ? entry.aliases : []).filter(
    ({ type, kana }) => type === 'formal' || type === 'other' || kana?.includes(' '),
  );
  const formerNames = kind === 'castle' ? entry.formerNames : [];
  return [
    ...listNameKeys({ name: getEntryName(entry), kana: entry.kana }),
    ...[entry.nameEnglish, givenNameFirst, ...formerNames].map(getNameKey),
    ...fullAliases.flatMap(listNameKeys),
  ];
}

type OptionalDate = HistDate | null | undefined;

function isDifferentYear(first: OptionalDate, second: OptionalDate): boolean {
  if (!first || !second) return false;
  const tolerance = first.approx || second.approx ? APPROXIMATE_YEAR_TOLERANCE : YEAR_TOLERANCE;
  return Math.abs(first.year - second.year) > tolerance;
}

function isImpossibleLifespan(birthDate: OptionalDate, deathDate: OptionalDate): boolean {
  if (!birthDate || !deathDate) return false;
  return deathDate.year < birthDate.year || deathDate.year - birthDate.year > MAX_LIFESPAN_YEARS;
}

function hasClashingYears(entry: WarlordEntry, warlord: WarlordSummary): boolean {
  return (
    isDifferentYear(entry.birthDate, warlord.birthDate) ||
    isDifferentYear(entry.deathDate, warlord.deathDate) ||
    isImpossibleLifespan(entry.birthDate, warlord.deathDate) ||
    isImpossibleLifespan(warlord.birthDate, entry.deathDate)
  );
}

function hasClashingLocation(entry: CastleEntry, castle: CastleSummary): boolean {
  const prefecture = PREFECTURE.exec(castle.location)?.[0] ?? '';
  const hasOtherNumber =
    castle.topCastleNumber !== null && castle.topCastleNumber !== entry.topCastleNumber;
  return hasOtherNumber || !entry.location.includes(prefecture);
}

function canBeSame({ kind, entry }: ReferenceRecord, candidate: LinkCandidate): boolean {
  if (kind === 'warlord' && candidate.kind === 'warlord') {
    return !hasClashingYears(entry, candidate);
  }
  return kind === 'castle' && candidate.kind === 'castle' && !hasClashingLocation(entry, candidate);
}

/**
 * Finds the candidate that each record stands for, by entry id. A candidate stands for one record
 * at most. Among equally good candidates the earliest wins.
 */
export function matchLinkedRecords(
  records: { record: ReferenceRecord; nameKeys: string[] }[],
  candidates: LinkCandidate[],
): Map<string, LinkMatch> {
  // A record that was fetched from another entry is known to be somebody else.
  const namesakesByKey = groupBy(
    candidates.filter(({ fetchedFrom }) => fetchedFrom === null),
    (candidate) => [getNameKey(candidate.name), candidate],
  );
  const matches = new Map<string, LinkMatch>();
  const suggestedIds = new Set<string>();
  for (const { record, nameKeys } of records) {
    const fetchedRecord = candidates.find(({ fetchedFrom }) => fetchedFrom === record.entry.id);
    const namesakes = new Set(nameKeys.flatMap((key) => namesakesByKey.get(key) ?? []));
    const namesake = candidates.find(
      (candidate) =>
        namesakes.has(candidate) && !suggestedIds.has(candidate.id) && canBeSame(record, candidate),
    );
    if (fetchedRecord) {
      matches.set(record.entry.id, { record: fetchedRecord, isSuggested: false });
    } else if (namesake) {
      matches.set(record.entry.id, { record: namesake, isSuggested: true });
      suggestedIds.add(namesake.id);
    }
  }
  return matches;
}
