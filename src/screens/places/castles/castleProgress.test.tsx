import { screen, waitFor } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord } from '@dev/fakes/buildRecords';
import { renderApp, restartApp, withDatabase } from '@dev/testing/renderApp';
import { openTab, press, searchFor } from '@dev/testing/userActions';

const azuchi = buildRecord('castle', '安土城', { topCastleNumber: 51 });
const odani = buildRecord('castle', '小谷城', { topCastleNumber: 49, isOnWishList: true });

function buildEntry(title, type = 'siteVisit') {
  return buildRecord('journalEntry', title, { type, links: [{ kind: 'castle', id: azuchi.id }] });
}

async function openCastles(journalEntry = []) {
  const services = await renderApp({
    notebook: createNotebook({ castle: [azuchi, odani], journalEntry }),
  });
  await openTab('Places & Events');
  await screen.findByText('安土城');
  return services;
}

function findProgress(count) {
  return screen.findByRole('button', { name: `Top 100: ${count} of 100 visited` });
}

const threeVisits = ['first', 'second', 'third'].map((title) => buildEntry(title));

test('castle progress: three visits to one castle count once toward the 100', async () => {
  await openCastles(threeVisits);

  expect(await findProgress(1)).toBeVisible();
  expect(screen.getByLabelText('you visited 3 times')).toBeVisible();
});

test('castle progress: deleting the visits takes the castle off the count', async () => {
  const services = await openCastles(threeVisits);
  await findProgress(1);
  await withDatabase(services, (database) =>
    database.deleteFrom('records').where('kind', '=', 'journalEntry').execute(),
  );
  await restartApp(services);
  await openTab('Places & Events');
  await screen.findByText('安土城');

  expect(await findProgress(0)).toBeVisible();
  expect(screen.queryByLabelText(/you visited/)).toBeNull();
});

test('castle progress: reading about a castle is not a visit', async () => {
  await openCastles([buildEntry('a book', 'reading')]);

  expect(screen.queryByLabelText(/you visited/)).toBeNull();
});

test('castle progress: Mark visited counts a castle that has no entry', async () => {
  await openCastles();
  await press(/安土城/);
  await press('Mark visited', 'checkbox');
  await press('Back');

  expect(await findProgress(1)).toBeVisible();
});

test.each([
  ['Visited', '安土城', '小谷城'],
  ['Not visited', '小谷城', '安土城'],
  ['Wish list', '小谷城', '安土城'],
])('castle progress: the filter %s keeps %s and hides %s', async (filter, keptName, hiddenName) => {
  await openCastles(threeVisits);
  await press(filter);

  await waitFor(() => expect(screen.queryByText(hiddenName)).toBeNull());
  expect(screen.getByText(keptName)).toBeVisible();
});

test('castle progress: a checklist castle that is not in the notebook opens a filled editor', async () => {
  await openCastles();
  await press(/^Top 100:/);
  await press(/五稜郭/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('五稜郭');
  expect(screen.getByLabelText('Top 100 number (1–200)')).toHaveDisplayValue('2');
});

test('castle progress: the checklist opens a castle that was named by hand, to number it', async () => {
  const castle = [buildRecord('castle', '五稜郭', { isMarkedVisited: true })];
  await renderApp({ notebook: createNotebook({ castle }) });
  await openTab('Places & Events');
  await press(/^Top 100:/);
  await press(/Goryōkaku/);
  await press('Count it as Top 100 No. 2');
  await press('Back');

  expect(await screen.findByText('1 / 100')).toBeVisible();
});

test('castle progress: the checklist finds a castle by its reading', async () => {
  await openCastles();
  await press(/^Top 100:/);
  await searchFor('くまもと');

  expect(await screen.findByText('熊本城')).toBeVisible();
  expect(screen.queryByText('五稜郭')).toBeNull();
});

test('castle progress: a notebook without castles shows the plain empty state', async () => {
  await renderApp();
  await openTab('Places & Events');
  await screen.findByText('Every castle has a story');

  expect(screen.queryByText('Top 100')).toBeNull();
});
