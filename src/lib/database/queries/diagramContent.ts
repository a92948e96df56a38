import { selectFamilyRelations } from '@/lib/diagram/family/selectFamilyRelations';
import { selectRelatives } from '@/lib/diagram/family/selectRelatives';
import type { Diagram, DiagramContent, DiagramType } from '@/lib/domain/diagram';
import { FAMILY_KINDS, type Relation } from '@/lib/domain/relation';

import type { Database } from '../driver';
import { listDiagrams, readDiagrams } from '../repositories/diagrams';
import { readSummaries } from '../repositories/records';
import { readRelationsOf } from '../repositories/relations';

/** Reads the family relations of everyone within `maxDistance` of `rootId`, a query per step. */
async function readFamilyRelations(
  database: Database,
  rootId: string,
  maxDistance: number,
): Promise<Relation[]> {
  const relationById = new Map<string, Relation>();
  const visitedIds = new Set<string>();
  let frontierIds = [rootId];
  for (let distance = 0; distance <= maxDistance && frontierIds.length > 0; distance++) {
    const relations = await readRelationsOf(database, frontierIds, FAMILY_KINDS);
    for (const id of frontierIds) visitedIds.add(id);
    for (const relation of relations) relationById.set(relation.id, relation);
    frontierIds = relations
      .flatMap(({ fromId, toId }) => [fromId, toId])
      .filter((id) => !visitedIds.has(id));
  }
  return [...relationById.values()];
}

async function readMembers(
  database: Database,
  { type, nodes, rootWarlordId: rootId, maxDistance }: Diagram,
): Promise<{ warlordIds: string[]; relations: Relation[] }> {
  if (type === 'relationship') {
    const warlordIds = nodes.map(({ warlordId }) => warlordId);
    return { warlordIds, relations: await readRelationsOf(database, warlordIds) };
  }
  if (rootId === null) return { warlordIds: [], relations: [] };
  const relations = await readFamilyRelations(database, rootId, maxDistance);
  const { warlordIds } = selectRelatives({
    rootId,
    relations: selectFamilyRelations(relations),
    maxDistance,
  });
  return { warlordIds: [...warlordIds], relations };
}

/** Null if the diagram does not exist. `distanceLimit` caps a family tree, as for a preview. */
export async function readDiagramContent(
  database: Database,
  id: string,
  distanceLimit = Infinity,
): Promise<DiagramContent | null> {
  const [diagram] = await readDiagrams(database, [id]);
  if (!diagram) return null;
  const maxDistance = Math.min(diagram.maxDistance, distanceLimit);
  const { warlordIds, relations } = await readMembers(database, { ...diagram, maxDistance });
  const links = warlordIds.map((warlordId) => ({ kind: 'warlord' as const, id: warlordId }));
  return { diagram, warlords: await readSummaries(database, links), relations };
}

/** Returns the diagrams of `type` that show `warlordId`. */
export async function findDiagramsShowing(
  database: Database,
  warlordId: string,
  type: DiagramType,
): Promise<Omit<Diagram, 'nodes'>[]> {
  const diagrams = (await listDiagrams(database)).filter((diagram) => diagram.type === type);
  if (type === 'relationship') {
    const nodes = await database
      .selectFrom('diagramNodes')
      .select('diagramId')
      .where('warlordId', '=', warlordId)
      .execute();
    return diagrams.filter(({ id }) => nodes.some(({ diagramId }) => diagramId === id));
  }

  // Distance is symmetric, so one search from the warlord serves all trees.
  const searchDistance = Math.max(0, ...diagrams.map(({ maxDistance }) => maxDistance));
  const relations = selectFamilyRelations(
    await readFamilyRelations(database, warlordId, searchDistance),
  );
  return diagrams.filter(({ rootWarlordId, maxDistance }) => {
    const { warlordIds } = selectRelatives({ rootId: warlordId, relations, maxDistance });
    return rootWarlordId !== null && warlordIds.has(rootWarlordId);
  });
}
