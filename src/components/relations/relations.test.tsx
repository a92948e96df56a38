import { screen, waitFor } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord, buildRelation } from '@dev/fakes/buildRecords';
import { readStoredNotebook, renderApp } from '@dev/testing/renderApp';
import { fillField, press } from '@dev/testing/userActions';

const warlord = ['Shingen', 'Ujiyasu'].map((name) => buildRecord('warlord', name));
const alliance = buildRelation('alliance', 'Shingen', 'Ujiyasu', {
  periods: [{ fromYear: 1554, toYear: 1568 }],
});

async function openShingen(relations = []) {
  const services = await renderApp({ notebook: createNotebook({ warlord, relations }) });
  await press(/Shingen/);
  return services;
}

async function startRelationWith(name) {
  await press('Add a relationship');
  await press(new RegExp(name));
}

async function openAlliance() {
  const services = await openShingen([alliance]);
  await press('Edit the relationship with Ujiyasu');
  return services;
}

test('a second alliance of one pair is listed as one relation with two periods', async () => {
  await openShingen([alliance]);
  await startRelationWith('Ujiyasu');
  await press('Alliance', 'radio');
  await fillField('From year', '1571');
  await fillField('To year', '1573');
  await press('Save');

  expect(await screen.findByText('Alliance · 1554–1568, 1571–1573')).toBeVisible();
});

test('swapping the roles makes the other warlord the lord', async () => {
  await openShingen();
  await startRelationWith('Ujiyasu');
  await press('Swap roles');
  await press('Save');

  expect(await screen.findByRole('button', { name: /Ujiyasu.*Lord/ })).toBeVisible();
});

test('a relation to the warlord itself is refused with a message', async () => {
  await openShingen();
  await startRelationWith('Shingen');
  await press('Save');

  expect(await screen.findByText('A warlord cannot be related to themselves')).toBeVisible();
});

test('an end year before the start year shows an error', async () => {
  await openAlliance();
  await fillField('To year', '1550');
  await press('Save');

  expect(await screen.findByText('The end year must be 1554 or later.')).toBeVisible();
});

test('closing the sheet with typed text asks first, and can keep the text', async () => {
  await openAlliance();
  await fillField('Label (optional)', 'Triple alliance');
  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('Triple alliance');
});

test('a relation is deleted after a confirmation', async () => {
  const services = await openAlliance();
  await press('Delete this relationship');
  await press('Delete');

  await waitFor(async () => expect((await readStoredNotebook(services)).relations).toEqual([]));
});
