import { screen, waitFor } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildAlias, buildDate, buildRecord } from '@dev/fakes/buildRecords';
import { createSampleNotebook } from '@dev/fakes/sample/createSampleNotebook';
import { readStoredNotebook, renderApp, restartApp } from '@dev/testing/renderApp';
import { fillField, openTab, press, searchFor } from '@dev/testing/userActions';

const nobunaga = buildRecord('warlord', '織田信長', {
  kana: 'おだ のぶなが',
  birthDate: buildDate(1534),
  aliases: [buildAlias('Kichihoshi', { type: 'childhood' })],
});
const mitsuhide = buildRecord('warlord', '明智光秀', {
  kana: 'あけち みつひで',
  birthDate: buildDate(1540),
});
const twoWarlords = createNotebook({ warlord: [nobunaga, mitsuhide] });

function getListedNames() {
  return screen.getAllByText(/^(織田信長|明智光秀)$/).map((text) => text.props.children);
}

test('acceptance 2: a warlord with both years is listed, and is twice on the timeline', async () => {
  await renderApp();
  await press('Add');
  await fillField('Name', 'Oda Nobunaga');
  await fillField('Born: Year', '1534');
  await fillField('Died: Year', '1582');
  await press('Save');
  await press('Back');

  expect(await screen.findByRole('button', { name: /Oda Nobunaga.*1534–1582/ })).toBeVisible();
  await openTab('Timeline');
  expect(await screen.findByText('Birth of Oda Nobunaga')).toBeVisible();
  expect(screen.getByText('Death of Oda Nobunaga')).toBeVisible();
});

test('acceptance 3: a death before the birth blocks the save with a year error', async () => {
  const services = await renderApp();
  await press('Add');
  await fillField('Name', 'Oda Nobunaga');
  await fillField('Died: Year', '1500');
  await fillField('Born: Year', '1534');
  await press('Save');

  expect(await screen.findByText('The death year must be 1534 or later.')).toBeVisible();
  expect((await readStoredNotebook(services)).records.warlord).toEqual([]);
});

test('acceptance 4: a search finds a warlord by a childhood name, and shows that name', async () => {
  await renderApp({ notebook: twoWarlords });
  await searchFor('Kichi');

  expect(await screen.findByText('Also Kichihoshi')).toBeVisible();
  await waitFor(() => expect(getListedNames()).toEqual(['織田信長']));
});

test('correcting the birth year clears the error on the death year', async () => {
  await renderApp();
  await press('Add');
  await fillField('Born: Year', '1634');
  await fillField('Died: Year', '1582');
  await screen.findByText('The death year must be 1634 or later.');
  await fillField('Born: Year', '1534');

  await waitFor(() => expect(screen.queryByText(/The death year must be/)).toBeNull());
});

test('a search without results offers to add that name', async () => {
  await renderApp({ notebook: twoWarlords });
  await searchFor('伊達政宗');
  await press('Add “伊達政宗”');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('伊達政宗');
});

test('the birth year order is remembered after a restart', async () => {
  const services = await renderApp({ notebook: twoWarlords });
  await press('Sort by birth year');
  await restartApp(services);

  await screen.findByText('1530s');
  expect(getListedNames()).toEqual(['織田信長', '明智光秀']);
});

test('the editor points out a namesake, and still saves a second record', async () => {
  const services = await renderApp({ notebook: twoWarlords });
  await press('Add');
  await fillField('Name', '織田 信長');
  await screen.findByText(/Already in your notebook: 織田信長/);
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });

  expect((await readStoredNotebook(services)).records.warlord).toHaveLength(3);
});

test('removing an alias keeps what was typed into the one after it', async () => {
  const services = await renderApp({ notebook: twoWarlords });
  await press(/織田信長/);
  await press('Edit');
  await press('Add a name');
  await fillField('Other name', '三郎');
  await press('Remove Kichihoshi');
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });

  const { warlord } = (await readStoredNotebook(services)).records;
  expect(warlord.flatMap(({ aliases }) => aliases)).toMatchObject([
    { name: '三郎', type: 'common' },
  ]);
});

test('the delete confirmation lists the links that will be removed', async () => {
  await renderApp({ notebook: createSampleNotebook() });
  await press(/浅井長政/);
  await press('Edit');
  await press('Delete this warlord');

  expect(await screen.findByText('小谷城')).toBeVisible();
  expect(screen.getByText('小谷城の戦い')).toBeVisible();
  expect(screen.getByText(/お市の方/)).toBeVisible();
});

test('deleting a warlord returns to the list without them', async () => {
  await renderApp({ notebook: twoWarlords });
  await press(/織田信長/);
  await press('Edit');
  await press('Delete this warlord');
  await press('Delete');

  await waitFor(() => expect(getListedNames()).toEqual(['明智光秀']));
});
