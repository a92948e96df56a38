import { createNotebook } from '@/lib/domain/notebook';
import { buildFamilyTree } from '@dev/fakes/buildDiagram';
import { buildRecord, buildRelation } from '@dev/fakes/buildRecords';
import { createTestDatabase } from '@dev/testing/createTestDatabase';

import { findDiagramsShowing, readDiagramContent } from './diagramContent';

const notebook = createNotebook({
  warlord: ['root', 'child', 'grandchild', 'heir', 'ally'].map((id) => buildRecord('warlord', id)),
  relations: [
    buildRelation('parentChild', 'root', 'child'),
    buildRelation('parentChild', 'child', 'grandchild'),
    buildRelation('parentChild', 'grandchild', 'heir'),
    buildRelation('alliance', 'root', 'ally'),
  ],
  diagrams: [buildFamilyTree('near', 'root', 1), buildFamilyTree('far', 'root', 2)],
});

test('a family tree holds the relatives within its distance, and no ally', async () => {
  const { warlords } = await readDiagramContent(await createTestDatabase(notebook), 'near');
  expect(warlords.map(({ id }) => id)).toEqual(['root', 'child']);
});

test('a family tree reads relations only one step beyond its distance', async () => {
  const { relations } = await readDiagramContent(await createTestDatabase(notebook), 'near');
  expect(relations.map(({ toId }) => toId)).toEqual(['child', 'grandchild']);
});

test('a warlord is found in the family trees whose distance reaches them', async () => {
  const database = await createTestDatabase(notebook);
  expect(await findDiagramsShowing(database, 'grandchild', 'family')).toMatchObject([
    { id: 'far' },
  ]);
});
