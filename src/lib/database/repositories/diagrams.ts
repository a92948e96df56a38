import type { Diagram } from '@/lib/domain/diagram';

import type { Database } from '../driver';
import { listIds, readChildRows, replaceChildRows, upsertRows } from '../statements';

const NODES = { table: 'diagramNodes', parentColumn: 'diagramId' } as const;

export async function readDiagrams(database: Database, ids: string[]): Promise<Diagram[]> {
  const nodes = await readChildRows(database, NODES, ids);
  const rows = await database
    .selectFrom('diagrams')
    .selectAll()
    .where('id', 'in', listIds(ids))
    .execute();
  return rows.map((row) => ({ ...row, nodes: nodes.get(row.id) ?? [] }));
}

/** Creates or updates `diagrams` with their nodes. Call in a transaction. */
export async function writeDiagrams(database: Database, diagrams: Diagram[]): Promise<void> {
  if (diagrams.length === 0) return;
  const rows = diagrams.map(({ nodes: _nodes, ...row }) => row);
  const nodeRows = diagrams.flatMap(({ id, nodes }) =>
    nodes.map(({ warlordId, x, y }, position) => ({ diagramId: id, warlordId, x, y, position })),
  );
  await upsertRows(database, 'diagrams', rows);
  await replaceChildRows(database, NODES, diagrams, nodeRows);
}

/** Returns all diagrams without their nodes, the most recently changed first. */
export function listDiagrams(database: Database): Promise<Omit<Diagram, 'nodes'>[]> {
  return database.selectFrom('diagrams').selectAll().orderBy('updatedAt', 'desc').execute();
}

export async function deleteDiagram(database: Database, id: string): Promise<void> {
  await database.deleteFrom('diagrams').where('id', '=', id).execute();
}
