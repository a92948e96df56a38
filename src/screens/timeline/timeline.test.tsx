import { screen, waitFor } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildDate, buildRecord, buildTag } from '@dev/fakes/buildRecords';
import { renderApp, restartApp, withDatabase } from '@dev/testing/renderApp';
import { openTab, press } from '@dev/testing/userActions';

const tag = buildTag('Kyoto');
const notebook = createNotebook({
  tags: [tag],
  warlord: [
    buildRecord('warlord', '明智光秀', {
      birthDate: buildDate('c. 1528'),
      deathDate: buildDate('1582/6/13'),
    }),
    buildRecord('warlord', '今川義元', { deathDate: buildDate(1560) }),
  ],
  battle: [buildRecord('battle', '桶狭間の戦い', { date: buildDate('1560/5/19') })],
  event: [
    buildRecord('event', '本能寺の変', {
      date: buildDate('1582/6/2'),
      warlordIds: ['明智光秀'],
      tagIds: [tag.id],
    }),
  ],
});

async function openTimeline() {
  const services = await renderApp({ notebook });
  await openTab('Timeline');
  await screen.findByText('本能寺の変');
  return services;
}

async function filterByTag() {
  await press('Filter by tag');
  await press('#Kyoto', 'checkbox');
}

test('a year’s header shows its era', async () => {
  await openTimeline();

  expect(screen.getByRole('heading', { name: /1582.*天正10年/ })).toBeVisible();
});

test('an approximate date has a leading "c."', async () => {
  await openTimeline();

  expect(screen.getByRole('button', { name: /^c\. 1528.*Birth of 明智光秀/ })).toBeVisible();
});

test('the kind filter is remembered after a restart', async () => {
  const services = await openTimeline();
  await press('Battles');
  await restartApp(services);
  await openTab('Timeline');

  expect(await screen.findByText('桶狭間の戦い')).toBeVisible();
  expect(screen.queryByText('本能寺の変')).toBeNull();
});

test('the tag filter keeps only the tagged items', async () => {
  await openTimeline();
  await filterByTag();

  await waitFor(() => expect(screen.queryByText('桶狭間の戦い')).toBeNull());
  expect(screen.getByText('本能寺の変')).toBeVisible();
});

test('a remembered filter by a deleted tag hides nothing', async () => {
  const services = await openTimeline();
  await filterByTag();
  await withDatabase(services, (database) => database.deleteFrom('tags').execute());
  await restartApp(services);
  await openTab('Timeline');

  expect(await screen.findByText('桶狭間の戦い')).toBeVisible();
});

test('warlord chronology: the filter by warlord keeps what links to them', async () => {
  await openTimeline();
  await press('Filter by warlord');
  await press(/明智光秀/);

  await waitFor(() => expect(screen.queryByText('桶狭間の戦い')).toBeNull());
  expect(screen.getByText('本能寺の変')).toBeVisible();
  expect(screen.getByText('Death of 明智光秀')).toBeVisible();
});

test('warlord chronology: Lifespans has one row for each warlord with a known year', async () => {
  await openTimeline();
  await press('Lifespans', 'radio');

  expect(await screen.findByText('c. 1528–1582')).toBeVisible();
  expect(screen.getByText('?–1560')).toBeVisible();
});
