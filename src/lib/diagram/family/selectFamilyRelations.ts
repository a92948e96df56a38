import { isFamilyKind, type Relation } from '@/lib/domain/relation';

import type { FamilyRelation } from './types';

export function selectFamilyRelations(relations: Relation[]): (FamilyRelation & { id: string })[] {
  return relations.flatMap(({ id, fromId, toId, kind, subtype }) =>
    isFamilyKind(kind) ? { id, fromId, toId, kind, subtype: subtype ?? undefined } : [],
  );
}
