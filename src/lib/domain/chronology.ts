import type { Period } from './fieldSchemas';
import { getDefaultCalendar, getHistDateSortKey, type HistDate } from './histDate';
import type { EventSummary, WarlordSummary } from './records/recordSummary';
import type { Alias, Warlord } from './records/warlord';
import type { Lordship, Participation, RelatedWarlord, WarlordLinks } from './warlordLinks';

/** What the other warlord of a relation is to the one whose life is told. */
export type TieRole =
  | 'lord'
  | 'vassal'
  | 'alliance'
  | 'hostility'
  | 'spouse'
  | 'adoptedChild'
  | 'adoptiveParent'
  | 'other';

export type LifeEntry = { date: HistDate } & (
  | { type: 'birth' | 'death' }
  | { type: 'alias'; alias: Alias }
  | { type: 'lordship' | 'lordshipEnd'; lordship: Lordship }
  | { type: 'battle'; participation: Participation }
  | { type: 'event'; event: EventSummary }
  | { type: 'childBirth'; warlord: WarlordSummary }
  | { type: 'tie'; role: TieRole; warlord: WarlordSummary; label: string; period: Period }
);

function createYearDate(year: number): HistDate {
  return { year, isLeapMonth: false, approx: false, calendar: getDefaultCalendar(year) };
}

function getRelationEntries({ relation, warlord }: RelatedWarlord): LifeEntry[] {
  const isOtherSuperior = relation.fromId === warlord.id;
  let role: TieRole;
  if (relation.kind === 'lordVassal') {
    role = isOtherSuperior ? 'lord' : 'vassal';
  } else if (relation.kind !== 'parentChild') {
    role = relation.kind;
  } else if (relation.subtype === 'adoptive') {
    role = isOtherSuperior ? 'adoptiveParent' : 'adoptedChild';
  } else {
    const date = isOtherSuperior ? null : warlord.birthDate;
    return date ? [{ type: 'childBirth', date, warlord }] : [];
  }
  return relation.periods.flatMap((period) =>
    period.fromYear === null
      ? []
      : {
          type: 'tie',
          date: createYearDate(period.fromYear),
          role,
          warlord,
          label: relation.label,
          period,
        },
  );
}

function getLordshipEntries(lordship: Lordship): LifeEntry[] {
  const year = lordship.fromYear ?? lordship.toYear;
  const type = lordship.fromYear === null ? 'lordshipEnd' : 'lordship';
  return year === null ? [] : [{ type, date: createYearDate(year), lordship }];
}

/** Timeline order, except that a birth opens its year, and a death without a month closes it. */
function getLifeSortKey({ type, date }: LifeEntry): number {
  const yearStartKey = getHistDateSortKey(createYearDate(date.year));
  if (type === 'birth') return yearStartKey - 0.5;
  if (type !== 'death') return getHistDateSortKey(date);
  if (date.month === undefined) return getHistDateSortKey(createYearDate(date.year + 1)) - 1;
  return getHistDateSortKey({ ...date, day: date.day ?? 31 }) + 0.5;
}

/** Returns everything dated in a warlord's life, in order. */
export function buildChronology(
  { birthDate, deathDate, aliases }: Pick<Warlord, 'birthDate' | 'deathDate' | 'aliases'>,
  links: WarlordLinks,
): LifeEntry[] {
  const entries: LifeEntry[] = [
    ...links.relatedWarlords.flatMap(getRelationEntries),
    ...links.lordships.flatMap(getLordshipEntries),
  ];
  if (birthDate) entries.push({ type: 'birth', date: birthDate });
  if (deathDate) entries.push({ type: 'death', date: deathDate });
  for (const alias of aliases) {
    if (alias.fromYear !== null)
      entries.push({ type: 'alias', date: createYearDate(alias.fromYear), alias });
  }
  for (const participation of links.participations) {
    const { date } = participation.battle;
    if (date) entries.push({ type: 'battle', date, participation });
  }
  for (const event of links.events) {
    if (event.date) entries.push({ type: 'event', date: event.date, event });
  }
  return entries.sort((first, second) => getLifeSortKey(first) - getLifeSortKey(second));
}
