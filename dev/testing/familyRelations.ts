import type { FamilyRelation, FamilyTreeInput } from '@/lib/diagram/family/types';

export type IdentifiedRelation = FamilyRelation & { id: string };

export function createMarriages(id: string, spouseIds: string[]): IdentifiedRelation[] {
  return spouseIds.map((toId) => ({ id: `${id}=${toId}`, fromId: id, toId, kind: 'spouse' }));
}

export function createDescents(
  parentIds: string[],
  childIds: string[],
  subtype?: string,
): IdentifiedRelation[] {
  return childIds.flatMap((toId) =>
    parentIds.map((fromId): IdentifiedRelation => {
      return { id: `${fromId}>${toId}`, fromId, toId, kind: 'parentChild', subtype };
    }),
  );
}

/** Returns an input with everyone whom `relations` name, rooted at the first of them. */
export function createFamilyTreeInput(
  relations: IdentifiedRelation[],
  birthYears: Record<string, number> = {},
): FamilyTreeInput {
  const ids = [...new Set(relations.flatMap(({ fromId, toId }) => [fromId, toId]))];
  const warlords = ids.map((id) => ({ id, birthYear: birthYears[id] }));
  return { rootId: ids[0] ?? '', warlords, relations };
}
