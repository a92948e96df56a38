import type { TFunction } from 'i18next';

import { truncateText } from '@/lib/diagram/fitText';
import { CAPTION_FONT_SIZE, MAX_ALIAS_WIDTH } from '@/lib/diagram/relationship/dimensions';
import { findAliasInUse, isAlive } from '@/lib/diagram/relationship/yearView';
import type { DiagramType } from '@/lib/domain/diagram';
import { formatLifespan, formatYearRange } from '@/lib/domain/formatHistDate';
import { getKazoeAge } from '@/lib/domain/histDate';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import { isDirectedKind, type Relation } from '@/lib/domain/relation';

import { formatAge, joinCaption, type Localization } from './describeRecord';

export function getEdgeLabel({ label, kind, subtype }: Relation, t: TFunction): string {
  if (label) return label;
  return subtype === null || subtype === 'biological'
    ? t(`diagrams.edgeLabels.${kind}`)
    : t(`diagrams.subtypes.${subtype}`);
}

/** Names what `warlordId` is in `relation`, such as the lord or the vassal. */
export function describeRole(
  { kind, fromId }: Pick<Relation, 'kind' | 'fromId'>,
  warlordId: string,
  t: TFunction,
): string {
  if (!isDirectedKind(kind)) return t(`diagrams.kinds.${kind}`);
  const isSource = fromId === warlordId;
  if (kind === 'lordVassal') return t(isSource ? 'diagrams.roles.lord' : 'diagrams.roles.vassal');
  return t(isSource ? 'diagrams.roles.parent' : 'diagrams.roles.child');
}

/** Returns the role of `warlordId`, followed by the relation's subtype, label and periods. */
export function describeRelation(
  relation: Relation,
  warlordId: string,
  { t, language }: Localization,
): string {
  const periods = relation.periods.map(({ fromYear, toYear }) =>
    formatYearRange(fromYear, toYear, language),
  );
  const { subtype } = relation;
  const isDescent = subtype === 'biological' || subtype === 'adoptive';
  const generation = relation.fromId === warlordId ? 'parent' : 'child';
  return joinCaption([
    isDescent
      ? t(`diagrams.descentRoles.${subtype}.${generation}`)
      : describeRole(relation, warlordId, t),
    !isDescent && subtype && t(`diagrams.subtypes.${subtype}`),
    relation.label,
    periods.join(t('common.listSeparator')),
  ]);
}

/**
 * Returns a function for the line under a node's name: the alias and the age in `year`, or else
 * the lifespan. An alias that is part of the name, such as 信長, is not repeated.
 */
export function createNodeDescriber({
  t,
  language,
}: Localization): (warlord: WarlordSummary, year: number | null) => string {
  // Translating the ages is most of the work of a slider step, and they repeat.
  const ageTexts = new Map<string, string>();
  const describeAge = (warlord: WarlordSummary, year: number): string => {
    const age = getKazoeAge(warlord.birthDate, { year });
    const key = `${age?.years} ${age?.approx}`;
    const text = ageTexts.get(key) ?? formatAge(warlord, { year, approx: false }, t);
    ageTexts.set(key, text);
    return text;
  };

  return (warlord, year) => {
    if (year === null || !isAlive(warlord, year)) {
      return formatLifespan(warlord.birthDate, warlord.deathDate, language);
    }
    const aliasName = findAliasInUse(warlord, year)?.name ?? warlord.name;
    const isOtherName = !warlord.name.includes(aliasName);
    return joinCaption([
      isOtherName && truncateText(aliasName, CAPTION_FONT_SIZE, MAX_ALIAS_WIDTH),
      describeAge(warlord, year),
    ]);
  };
}

export function describeCanvas(type: DiagramType, count: number, t: TFunction): string {
  const people = t('diagrams.peopleCount', { count });
  return t('diagrams.canvasLabel', { type: t(`diagrams.types.${type}`), people });
}
