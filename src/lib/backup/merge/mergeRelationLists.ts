import { isDeepEqual } from '@/lib/domain/isDeepEqual';
import {
  closesAncestryCycle,
  mergeRelations,
  normalizeRelation,
  type Relation,
} from '@/lib/domain/relation';

import type { BatchRunner } from '../progress';
import { isNewer } from './unite';

interface MergedRelations {
  relations: Relation[];
  /** The imported relations that would close an ancestry cycle. */
  skippedRelations: Relation[];
}

function getPairKey({ kind, fromId, toId }: Relation): string {
  return `${kind}\0${fromId}\0${toId}`;
}

/** Relations by id, by pair and by parent. */
class RelationIndex {
  readonly byId = new Map<string, Relation>();
  readonly byPair = new Map<string, Relation>();
  readonly childIds = new Map<string, string[]>();

  add(relation: Relation): void {
    const { id, kind, fromId, toId } = relation;
    this.byId.set(id, relation);
    this.byPair.set(getPairKey(relation), relation);
    if (kind === 'parentChild') this.childIds.set(fromId, [...this.getChildIds(fromId), toId]);
  }

  remove(relation: Relation): void {
    const { id, kind, fromId, toId } = relation;
    this.byId.delete(id);
    this.byPair.delete(getPairKey(relation));
    if (kind !== 'parentChild') return;
    const remainingIds = this.getChildIds(fromId).filter((childId) => childId !== toId);
    this.childIds.set(fromId, remainingIds);
  }

  private getChildIds(parentId: string): string[] {
    return this.childIds.get(parentId) ?? [];
  }
}

function applyRelation(index: RelationIndex, imported: Relation): 'changed' | 'kept' | 'skipped' {
  const local = index.byId.get(imported.id);
  if (local && !isNewer(imported, local)) return 'kept';

  const { fromId, toId } = normalizeRelation(imported);
  const relation = { ...imported, fromId, toId };
  if (local) index.remove(local);
  if (relation.kind === 'parentChild' && closesAncestryCycle(index.childIds, fromId, toId)) {
    if (local) index.add(local);
    return 'skipped';
  }
  const duplicate = index.byPair.get(getPairKey(relation));
  const result = duplicate ? mergeRelations(duplicate, relation) : relation;
  if (duplicate) index.remove(duplicate);
  index.add(result);
  return !local && isDeepEqual(result, duplicate) ? 'kept' : 'changed';
}

export async function mergeRelationLists(
  localRelations: Relation[],
  importedRelations: Relation[],
  runBatches: BatchRunner,
): Promise<MergedRelations> {
  const index = new RelationIndex();
  await runBatches(localRelations, (batch) => batch.forEach((relation) => index.add(relation)));

  // An edited relation can change its pair or direction, which affects those applied before it.
  // Repeating until nothing changes makes the result independent of a second merge.
  for (;;) {
    const outcomes: ReturnType<typeof applyRelation>[] = [];
    await runBatches(importedRelations, (batch) =>
      outcomes.push(...batch.map((relation) => applyRelation(index, relation))),
    );
    if (!outcomes.includes('changed')) {
      const skippedRelations = importedRelations.filter(
        (_, relationIndex) => outcomes[relationIndex] === 'skipped',
      );
      return { relations: [...index.byId.values()], skippedRelations };
    }
  }
}
