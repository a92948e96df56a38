import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import type { Alias } from '@/lib/domain/records/warlord';
import type { Relation } from '@/lib/domain/relation';

import type { RelationshipScene } from './types';

export interface YearRange {
  first: number;
  last: number;
}

/** A null `year` means all years. An undated relation is always in force. */
export function isInForce({ periods }: Pick<Relation, 'periods'>, year: number | null): boolean {
  if (year === null || periods.length === 0) return true;
  return periods.some(
    ({ fromYear, toYear }) => (fromYear ?? year) <= year && year <= (toYear ?? year),
  );
}

/** An unknown birth or death does not limit a life. */
export function isAlive({ birthDate, deathDate }: WarlordSummary, year: number | null): boolean {
  return year === null || ((birthDate?.year ?? year) <= year && year <= (deathDate?.year ?? year));
}

/** Returns the alias with the latest `fromYear` up to `year`. */
export function findAliasInUse({ aliases }: WarlordSummary, year: number): Alias | undefined {
  let latestAlias: Alias | undefined;
  for (const alias of aliases) {
    if (alias.fromYear === null || alias.fromYear > year) continue;
    if (alias.fromYear >= (latestAlias?.fromYear ?? 0)) latestAlias = alias;
  }
  return latestAlias;
}

/** Spans all lives and periods. Null if they hold fewer than two different years. */
export function getYearRange({ nodes, edges }: RelationshipScene): YearRange | null {
  const years = [
    ...nodes.flatMap(({ warlord }) => [warlord.birthDate?.year, warlord.deathDate?.year]),
    ...edges.flatMap(({ relation }) =>
      relation.periods.flatMap(({ fromYear, toYear }) => [fromYear, toYear]),
    ),
  ].filter((year) => typeof year === 'number');
  const distinctYears = new Set(years);
  if (distinctYears.size < 2) return null;
  return { first: Math.min(...distinctYears), last: Math.max(...distinctYears) };
}
