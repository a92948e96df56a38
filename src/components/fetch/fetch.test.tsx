import { act, screen, waitFor } from '@testing-library/react-native';

import { writeRelations } from '@/lib/database/repositories/relations';
import { createNotebook } from '@/lib/domain/notebook';
import { REQUEST_TIMEOUT_MS } from '@/lib/reference/requests';
import { buildRecord, buildRelation } from '@dev/fakes/buildRecords';
import { createFakeNetwork } from '@dev/fakes/createFakeNetwork';
import { createFakeBookSource, createFakeCatalog } from '@dev/fakes/fakeReferenceSources';
import { createTestServices } from '@dev/testing/createTestServices';
import { readStoredNotebook, renderApp, restartApp, withDatabase } from '@dev/testing/renderApp';
import { fillField, openTab, press, searchFor } from '@dev/testing/userActions';

const OFFLINE_MESSAGE = 'Fetch needs a connection; you can enter details by hand';

function renderWithFakes(mode, { notebook, network = createFakeNetwork(true) } = {}) {
  const services = {
    ...createTestServices(),
    referenceCatalog: createFakeCatalog(mode),
    bookSource: createFakeBookSource(mode),
    network,
  };
  return renderApp({ services, notebook });
}

async function addNamed(name, label = 'Name') {
  await press('Add');
  await fillField(label, name);
}

async function openReview(matchName) {
  await press('Fetch info');
  await press(matchName);
  await screen.findByText('Nothing is saved until you save the form.');
}

async function saveAndRead(services) {
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });
  return readStoredNotebook(services);
}

/** Starts a search for 織田信長 that hangs. Returns a function that delivers its response. */
async function startPendingFetch() {
  const referenceCatalog = createFakeCatalog();
  const matches = await referenceCatalog.search('warlord', '織田信長');
  let resolveSearch;
  jest
    .spyOn(referenceCatalog, 'search')
    .mockReturnValueOnce(new Promise((resolve) => (resolveSearch = resolve)));
  await renderApp({ services: { ...createTestServices(), referenceCatalog } });
  await addNamed('織田信長');
  await press('Fetch info');
  return () => act(async () => resolveSearch(matches));
}

test('acceptance 8: offline, Fetch shows the connection message and leaves the form', async () => {
  await renderWithFakes('fake', { network: createFakeNetwork(false) });
  await addNamed('織田信長');
  await press('Fetch info');

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('織田信長');
  expect(screen.getByLabelText('Reading (kana)')).toHaveDisplayValue('');
});

test('acceptance 9: Apply fills only the ticked fields, and closing stores nothing', async () => {
  const services = await renderApp();
  await addNamed('武田信玄');
  await openReview(/武田信玄/);
  await press(/^Summary/, 'checkbox');
  await press(/^Apply/);

  expect(await screen.findByLabelText('Reading (kana)')).toHaveDisplayValue('たけだ しんげん');
  expect(screen.getByLabelText('Born: Year')).toHaveDisplayValue('1521');
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue('');
  expect(screen.getAllByText('fetched – check').length).toBeGreaterThan(0);

  await press('Cancel');
  await press('Discard');
  expect(await readStoredNotebook(services)).toEqual(createNotebook());
});

test('the connection message disappears when the connection returns', async () => {
  const network = createFakeNetwork(false);
  await renderWithFakes('fake', { network });
  await press('Add');
  await press('Fetch info');
  await screen.findByText(OFFLINE_MESSAGE);
  await act(() => network.setConnected(true));

  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test('no match gives its message', async () => {
  await renderWithFakes('empty');
  await addNamed('織田信長');
  await press('Fetch info');

  expect(await screen.findByText('No stored data for this item')).toBeVisible();
});

test('a thrown error is shown as the connection message', async () => {
  await renderWithFakes('error');
  await addNamed('織田信長');
  await press('Fetch info');

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeVisible();
});

test('a slow request times out, and Retry lists the matches', async () => {
  await renderWithFakes('slowOnce');
  await addNamed('織田信長');
  await press('Fetch info');
  await screen.findByText('The request timed out', {}, { timeout: 2 * REQUEST_TIMEOUT_MS });
  await press('Retry');

  expect(await screen.findByRole('button', { name: /Oda Nobunaga/ })).toBeVisible();
});

test('a response that arrives after the sheet was closed changes nothing', async () => {
  const deliverResponse = await startPendingFetch();
  await press('Close');
  await fillField('Name', '明智光秀');
  await deliverResponse();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('明智光秀');
  expect(screen.getByLabelText('Reading (kana)')).toHaveDisplayValue('');
});

test('a late response does not replace the matches of a newer query', async () => {
  const deliverResponse = await startPendingFetch();
  await searchFor('家康');
  await screen.findByRole('button', { name: /Tokugawa Ieyasu/ });
  await deliverResponse();

  expect(screen.queryByRole('button', { name: /Oda Nobunaga/ })).toBeNull();
});

test('without a name the sheet asks for one, and Apply fills it', async () => {
  await renderWithFakes('fake');
  await press('Add');
  await press('Fetch info');
  await screen.findByText('What shall we look up?');
  await searchFor('のぶなが');
  await press(/織田信長/);
  await press(/^Apply/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('織田信長');
});

test('a filled field shows what it would replace', async () => {
  await renderWithFakes('fake');
  await addNamed('織田信長');
  await fillField('Clan', '平氏');
  await openReview(/織田信長/);

  expect(screen.getByRole('checkbox', { name: /織田氏.*replace yours: 平氏/ })).not.toBeChecked();
});

test('a castle saved under its romanised name is found by that name', async () => {
  const services = await renderWithFakes('fake');
  await openTab('Places & Events');
  await addNamed('清洲城');
  await openReview(/清洲城/);
  await press('Romanised names', 'radio');
  await press(/^Apply/);
  await saveAndRead(services);
  await press('Back');
  await searchFor('kiyosu castle');

  expect(await screen.findByRole('button', { name: /Kiyosu Castle/ })).toBeVisible();
});

test('a linked person opens to show what they would bring', async () => {
  await renderWithFakes('fake');
  await addNamed('織田信長');
  await openReview(/織田信長/);
  await press('Details of 濃姫');

  expect(screen.getByText('のうひめ')).toBeVisible();
});

test('saving stores the fetched relations, without one that was removed in the form', async () => {
  const services = await renderWithFakes('fake');
  await addNamed('織田信長');
  await openReview(/織田信長/);
  await press(/^Apply/);
  await press('Remove Spouse · 濃姫');

  const { records, relations } = await saveAndRead(services);
  expect(records.warlord.map(({ name }) => name).sort()).toEqual(['織田信秀', '織田信長']);
  expect(relations.map(({ kind }) => kind).sort()).toEqual(['lordVassal', 'parentChild']);
});

test('a stored warlord is linked to an event without being changed', async () => {
  const stored = buildRecord('warlord', '織田信長', { memo: 'mine' });
  const services = await renderWithFakes('fake', {
    notebook: createNotebook({ warlord: [stored] }),
  });
  await openTab('Places & Events');
  await press('Events', 'radio');
  await addNamed('楽市令', 'Title');
  await openReview(/楽市令/);
  await press(/^Apply/);

  const { records } = await saveAndRead(services);
  expect(records.event).toMatchObject([{ kind: 'policy', warlordIds: [stored.id] }]);
  expect(records.warlord).toEqual([stored]);
});

test('a work is looked up by the ISBN in a form without a title', async () => {
  const services = await renderWithFakes('fake');
  await openTab('Journal');
  await press('Browse your works');
  await addNamed('978-4-00-000000-0', 'ISBN');
  await openReview(/Taikoki/);
  await press(/^Apply/);

  expect((await saveAndRead(services)).records.work).toMatchObject([
    { title: 'Taikoki', creator: 'Eiji Yoshikawa', year: 1939 },
  ]);
});

test('unticking a side leaves its warlords out of the battle and the notebook', async () => {
  const services = await renderWithFakes('fake');
  await openTab('Places & Events');
  await press('Battles', 'radio');
  await addNamed('桶狭間の戦い');
  await openReview(/桶狭間の戦い/);
  await press(/^Imagawa army/, 'checkbox');
  await press(/^Apply/);

  const { records } = await saveAndRead(services);
  expect(records.battle[0].sides).toMatchObject([{ label: 'Oda army' }]);
  expect(records.warlord).toMatchObject([{ name: '織田信長' }]);
});

test('a drafted parent who has since become a child is named, and can be removed', async () => {
  const notebook = createNotebook({
    warlord: [buildRecord('warlord', '織田信長'), buildRecord('warlord', '織田信秀')],
  });
  const services = await renderWithFakes('fake', { notebook });
  await press(/織田信長/);
  await press('Edit');
  await openReview(/Oda Nobunaga/);
  await press(/^Apply/);
  await waitFor(async () => {
    const readDrafts = (database) => database.selectFrom('drafts').select('key').execute();
    expect(await withDatabase(services, readDrafts)).toHaveLength(1);
  });
  await withDatabase(services, (database) =>
    writeRelations(database, [buildRelation('parentChild', '織田信長', '織田信秀')]),
  );
  await restartApp(services);
  await press('Resume');

  expect(await screen.findByText(/their own ancestor. Remove 織田信秀 to save/)).toBeVisible();
  await press('Remove Parent · 織田信秀');
  expect((await saveAndRead(services)).relations).toHaveLength(3);
});
