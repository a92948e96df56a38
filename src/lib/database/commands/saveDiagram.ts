import { arrangeNodes } from '@/lib/diagram/relationship/arrangeNodes';
import { DEFAULT_FAMILY_DISTANCE, type Diagram, type DiagramType } from '@/lib/domain/diagram';
import { createIdentity } from '@/lib/domain/fieldSchemas';
import type { Notebook } from '@/lib/domain/notebook';

import type { Database } from '../driver';
import { readDiagrams, writeDiagrams } from '../repositories/diagrams';
import { writeNotebook } from '../repositories/notebook';
import { readRelationsOf } from '../repositories/relations';

export interface NewDiagram {
  name: string;
  type: DiagramType;
  /** The nodes of a relationship diagram. For a family tree, the first is its root. */
  warlordIds: string[];
}

export interface DiagramUpdate {
  changes: Partial<Pick<Diagram, 'name' | 'rootWarlordId' | 'maxDistance' | 'nodes'>>;
  /** New warlords that `changes` refers to. */
  additions?: Notebook;
}

export async function createDiagram(
  database: Database,
  id: string,
  { name, type, warlordIds }: NewDiagram,
): Promise<void> {
  const isFamilyTree = type === 'family';
  const diagram: Diagram = {
    ...createIdentity(id),
    name,
    type,
    rootWarlordId: isFamilyTree ? (warlordIds[0] ?? null) : null,
    maxDistance: DEFAULT_FAMILY_DISTANCE,
    nodes: isFamilyTree
      ? []
      : await arrangeNodes(warlordIds, await readRelationsOf(database, warlordIds)),
  };
  await database.transaction().execute((transaction) => writeDiagrams(transaction, [diagram]));
}

export async function updateDiagram(
  database: Database,
  id: string,
  { changes, additions }: DiagramUpdate,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const [diagram] = await readDiagrams(transaction, [id]);
    if (!diagram) throw new Error(`Diagram not found: id=${id}`);
    if (additions) await writeNotebook(transaction, additions);
    const updatedAt = new Date().toISOString();
    await writeDiagrams(transaction, [{ ...diagram, ...changes, updatedAt }]);
  });
}
