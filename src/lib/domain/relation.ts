import { z } from 'zod';

import {
  checkPeriodOrder,
  identityShape,
  periodShape,
  shortTextSchema,
  type Identity,
  type Period,
} from './fieldSchemas';

export const RELATION_KINDS = [
  'lordVassal',
  'alliance',
  'hostility',
  'parentChild',
  'spouse',
  'other',
] as const;

const RELATION_SUBTYPES = ['biological', 'adoptive', 'principalWife', 'concubine'] as const;

export const FAMILY_KINDS = ['parentChild', 'spouse'] as const;

const LABEL_SEPARATOR = ' / ';

/** `fromId` is the lord of a lordVassal relation, and the parent of a parentChild relation. */
export const relationSchema = z.object({
  ...identityShape,
  fromId: z.string(),
  toId: z.string(),
  kind: z.enum(RELATION_KINDS),
  subtype: z.enum(RELATION_SUBTYPES).nullable(),
  label: shortTextSchema,
  periods: z.array(z.object(periodShape).superRefine(checkPeriodOrder)),
});

export type Relation = z.output<typeof relationSchema>;
export type RelationInput = z.input<typeof relationSchema>;
export type RelationKind = Relation['kind'];
export type RelationSubtype = Relation['subtype'];

export class RelationError extends Error {
  constructor(
    readonly code: 'selfRelation' | 'ancestryCycle',
    { fromId, toId }: Pick<Relation, 'fromId' | 'toId'>,
  ) {
    super(`Relation refused (${code}): fromId=${fromId}, toId=${toId}`);
  }
}

export function isDirectedKind(kind: RelationKind): boolean {
  return kind === 'lordVassal' || kind === 'parentChild';
}

export function isFamilyKind(kind: RelationKind): kind is (typeof FAMILY_KINDS)[number] {
  return kind === 'parentChild' || kind === 'spouse';
}

/** Returns the subtypes that `kind` can have, with null for an unspecified one. */
export function getSubtypes(kind: RelationKind): RelationSubtype[] {
  if (kind === 'parentChild') return [null, 'biological', 'adoptive'];
  return kind === 'spouse' ? [null, 'principalWife', 'concubine'] : [null];
}

export function createRelation(
  identity: Identity,
  fields: Pick<Relation, 'kind' | 'fromId' | 'toId'> & Partial<Pick<Relation, 'subtype'>>,
): Relation {
  return { ...identity, subtype: null, label: '', periods: [], ...fields };
}

export function isRelationOf({ fromId, toId }: Relation, warlordId: string): boolean {
  return fromId === warlordId || toId === warlordId;
}

/** Returns the ids at the other end of the relations of `warlordId`, each once. */
export function getRelatedIds(relations: Relation[], warlordId: string): string[] {
  const ids = relations.flatMap(({ fromId, toId }) => {
    if (fromId === warlordId) return toId;
    return toId === warlordId ? fromId : [];
  });
  return [...new Set(ids)];
}

/**
 * Sorts periods, drops undated ones and joins those that overlap. A null bound is open. "Until
 * 1570" and "from 1560" stay apart, because their union would have no year left.
 */
export function joinPeriods(periods: Period[]): Period[] {
  const sortedPeriods = periods
    .filter(({ fromYear, toYear }) => fromYear !== null || toYear !== null)
    .sort((first, second) => (first.fromYear ?? 0) - (second.fromYear ?? 0));

  const joinedPeriods: Period[] = [];
  for (const { fromYear, toYear } of sortedPeriods) {
    const previous = joinedPeriods.at(-1);
    const isUnionUndated = previous?.fromYear === null && toYear === null;
    if (!previous || isUnionUndated || (fromYear ?? 0) > (previous.toYear ?? Infinity)) {
      joinedPeriods.push({ fromYear, toYear });
    } else if (previous.toYear !== null) {
      previous.toYear = toYear === null ? null : Math.max(previous.toYear, toYear);
    }
  }
  return joinedPeriods;
}

/** Returns the stored form, in which duplicates have equal `kind`, `fromId` and `toId`. */
export function normalizeRelation(relation: Relation): Relation {
  const { kind, fromId, toId } = relation;
  const pair = isDirectedKind(kind) || fromId < toId ? {} : { fromId: toId, toId: fromId };
  const subtype = getSubtypes(kind).includes(relation.subtype) ? relation.subtype : null;
  return { ...relation, ...pair, subtype, periods: joinPeriods(relation.periods) };
}

/** Adds the periods and the label of `duplicate` to `relation`, which keeps its identity. */
export function mergeRelations(relation: Relation, duplicate: Relation): Relation {
  const labels = [relation.label, duplicate.label].flatMap((label) => label.split(LABEL_SEPARATOR));
  return {
    ...relation,
    subtype: relation.subtype ?? duplicate.subtype,
    label: [...new Set(labels.filter(Boolean))].join(LABEL_SEPARATOR),
    periods: joinPeriods([...relation.periods, ...duplicate.periods]),
  };
}

/** Reports whether `parentId` is `childId` or one of its descendants. */
export function closesAncestryCycle(
  childIdsByParentId: ReadonlyMap<string, string[]>,
  parentId: string,
  childId: string,
): boolean {
  const descendantIds = new Set([childId]);
  // A Set's iterator also visits the ids that are added during the iteration.
  for (const id of descendantIds) {
    childIdsByParentId.get(id)?.forEach((descendantId) => descendantIds.add(descendantId));
  }
  return descendantIds.has(parentId);
}
