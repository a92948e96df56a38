import { screen, waitFor } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildFamilyTree } from '@dev/fakes/buildDiagram';
import { buildRecord, buildRelation } from '@dev/fakes/buildRecords';
import {
  getCanvasTexts,
  layOutCanvas,
  openDiagram,
  selectPerson,
} from '@dev/testing/diagramActions';
import { readStoredNotebook, renderApp } from '@dev/testing/renderApp';
import { openTab, press, searchFor } from '@dev/testing/userActions';

const warlord = ['Nagamasa', 'Oichi', 'Chacha', 'Hideyori'].map((name) =>
  buildRecord('warlord', name),
);
const relations = [
  buildRelation('spouse', 'Nagamasa', 'Oichi'),
  buildRelation('parentChild', 'Nagamasa', 'Chacha'),
  buildRelation('parentChild', 'Chacha', 'Hideyori'),
];

async function openTree() {
  const diagrams = [buildFamilyTree('Azai', 'Nagamasa', 1)];
  const services = await renderApp({ notebook: createNotebook({ warlord, relations, diagrams }) });
  await openDiagram('Azai');
  return services;
}

async function nameNewWarlord(name) {
  await searchFor(name);
  await press(`Add “${name}”`);
}

async function waitForCard(name) {
  await waitFor(() => expect(getCanvasTexts()).toContain(name));
}

test('acceptance 6: making the child a parent of the parent is refused', async () => {
  const services = await openTree();
  await press('Add a parent of Nagamasa');
  await press(/Chacha/);
  await press('Save');

  expect(await screen.findByText('This would make a warlord their own ancestor')).toBeVisible();
  expect((await readStoredNotebook(services)).relations).toHaveLength(relations.length);
});

test('a new child is linked to the other parent that was chosen', async () => {
  const services = await openTree();
  await press('Add a child of Nagamasa');
  await nameNewWarlord('Hatsu');
  await press('Oichi', 'radio');
  await press('Save');
  await waitForCard('Hatsu');

  const stored = await readStoredNotebook(services);
  const childId = stored.records.warlord.find(({ name }) => name === 'Hatsu').id;
  const parentIds = stored.relations
    .filter(({ toId }) => toId === childId)
    .map(({ fromId }) => fromId);
  expect(parentIds.sort()).toEqual(['Nagamasa', 'Oichi']);
});

test('the range grows to show a relative who is added at its edge', async () => {
  await openTree();
  await selectPerson('Chacha');
  await press('Add a spouse of Chacha');
  await nameNewWarlord('Hideyoshi');
  await press('Save');

  expect(await screen.findByText('Range 2')).toBeVisible();
});

test('a larger range shows the hidden relatives', async () => {
  await openTree();
  expect(getCanvasTexts()).not.toContain('Hideyori');
  await press('Show more relatives');

  await waitForCard('Hideyori');
});

test('the tree is laid out again from a new root', async () => {
  await openTree();
  await selectPerson('Chacha');
  await press('Make root');
  await waitForCard('Hideyori');

  expect(getCanvasTexts()).not.toContain('Oichi');
});

test('a tree whose root was deleted asks for another one', async () => {
  const diagrams = [buildFamilyTree('Azai', null)];
  await renderApp({ notebook: createNotebook({ warlord, relations, diagrams }) });
  await openTab('Diagrams');
  await press(/^Azai/);
  await press('Choose a warlord');
  await press(/Oichi/);
  await layOutCanvas();

  expect(getCanvasTexts()).toContain('Nagamasa');
});
