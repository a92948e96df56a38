import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { colorsByScheme } from '@/theme';
import { buildDiagram } from '@dev/fakes/buildDiagram';
import { buildDate, buildRecord, buildRelation } from '@dev/fakes/buildRecords';
import {
  getCanvasLineColors,
  getCanvasTexts,
  openDiagram,
  selectPerson,
} from '@dev/testing/diagramActions';
import { readStoredNotebook, renderApp, restartApp } from '@dev/testing/renderApp';
import { press } from '@dev/testing/userActions';

const warlord = [
  buildRecord('warlord', 'Shingen', { birthDate: buildDate(1521), deathDate: buildDate(1573) }),
  buildRecord('warlord', 'Ujiyasu', { birthDate: buildDate(1515) }),
  buildRecord('warlord', 'Kenshin'),
];
const diagrams = ['Kai', 'Sagami'].map((name) => buildDiagram(name, ['Shingen', 'Ujiyasu']));
const alliance = buildRelation('alliance', 'Shingen', 'Ujiyasu', {
  periods: [
    { fromYear: 1554, toYear: 1568 },
    { fromYear: 1571, toYear: 1573 },
  ],
});

async function openKai(relations = []) {
  const services = await renderApp({ notebook: createNotebook({ warlord, diagrams, relations }) });
  await openDiagram('Kai');
  return services;
}

async function connectAsAllies() {
  await selectPerson('Shingen');
  await press('Connect to…');
  await press(/Ujiyasu/);
  await press('Alliance', 'radio');
  await press('Save');
  await waitFor(() => expect(getCanvasTexts()).toContain('Allies'));
}

async function slideTo(year) {
  await press('Got it');
  await fireEvent(screen.getByLabelText('Year'), 'valueChange', year);
}

test('acceptance 5: an alliance edge has its colour, and shows in a second diagram', async () => {
  await openKai();
  await connectAsAllies();
  await press('Back');
  await openDiagram('Sagami');

  expect(getCanvasLineColors()).toContain(processColor(colorsByScheme.light.alliance));
});

test('undo removes the relation that was just drawn', async () => {
  await openKai();
  await connectAsAllies();
  await press('Undo');

  await waitFor(() => expect(getCanvasTexts()).not.toContain('Allies'));
});

test('removing a node keeps the warlord and the relations', async () => {
  const services = await openKai([alliance]);
  await selectPerson('Ujiyasu');
  await press(/^Remove from this diagram/);

  await waitFor(async () => {
    const stored = await readStoredNotebook(services);
    expect(stored.diagrams.find(({ id }) => id === 'Kai').nodes).toHaveLength(1);
    expect([stored.records.warlord.length, stored.relations.length]).toEqual([3, 1]);
  });
});

test('undo brings a removed node back', async () => {
  await openKai();
  await selectPerson('Ujiyasu');
  await press(/^Remove from this diagram/);
  await press('Undo');

  await waitFor(() => expect(getCanvasTexts()).toContain('Ujiyasu'));
});

test('all who are related to a node can be added at once', async () => {
  await openKai([alliance, buildRelation('hostility', 'Shingen', 'Kenshin')]);
  await selectPerson('Shingen');
  await press('Add 1 related warlord');

  await waitFor(() => expect(getCanvasTexts()).toContain('Kenshin'));
});

test('the dismissed hint does not return after a restart', async () => {
  const services = await openKai();
  await press('Got it');
  await restartApp(services);
  await openDiagram('Kai');

  expect(screen.queryByLabelText('Got it')).toBeNull();
});

test('year slider: all years is the default', async () => {
  await openKai([alliance]);
  await press('Got it');

  expect(screen.getByRole('button', { name: 'All years' })).toBeSelected();
});

test('year slider: a year shows the ages and the ties in force', async () => {
  await openKai([alliance]);
  await slideTo(1572);

  expect(getCanvasTexts()).toEqual(expect.arrayContaining(['age 52', 'age 58', 'Allies']));
});

test('year slider: a tie loses its label between its periods', async () => {
  await openKai([alliance]);
  await slideTo(1570);

  await waitFor(() => expect(getCanvasTexts()).not.toContain('Allies'));
});

test('year slider: the exported image carries the year', async () => {
  await openKai([alliance]);
  await slideTo(1572);
  await press('Export image');

  expect(screen.getByText('1572 · 元亀3年', { includeHiddenElements: true })).toBeOnTheScreen();
  await screen.findByLabelText('Preview of the image');
});
