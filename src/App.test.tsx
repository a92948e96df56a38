import { screen } from '@testing-library/react-native';

import { generateNotebook } from '@dev/fakes/generateNotebook';
import { createTestServices } from '@dev/testing/createTestServices';
import { interceptQueries } from '@dev/testing/interceptQueries';
import { renderApp, restartApp } from '@dev/testing/renderApp';
import { openTab, press } from '@dev/testing/userActions';

import { resources } from './lib/i18n/resources';

const messages = resources.en.translation;

test('acceptance 1: a fresh install has no sign-in, and every tab shows an empty state', async () => {
  await renderApp();
  const emptyTitlesByTab = {
    Warlords: messages.warlords.emptyTitle,
    'Places & Events': messages.castles.emptyTitle,
    Diagrams: messages.diagrams.emptyTitle,
    Journal: messages.journal.emptyTitle,
    Timeline: messages.timeline.emptyTitle,
  };

  for (const [tab, emptyTitle] of Object.entries(emptyTitlesByTab)) {
    await openTab(tab);
    expect(await screen.findByText(emptyTitle)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
    expect(screen.queryByText(/sign in|log in|account/i)).toBeNull();
  }
});

test('the language follows the phone', async () => {
  await renderApp({ services: createTestServices({ getLanguageCodes: () => ['fr', 'ja', 'en'] }) });

  expect(await screen.findByRole('tab', { name: '武将' })).toBeVisible();
});

test('the language chosen in Settings is kept after a restart', async () => {
  const services = await renderApp();
  await press('Settings');
  await press('日本語', 'radio');
  await screen.findByText('設定');
  await restartApp(services);

  expect(await screen.findByRole('tab', { name: '武将' })).toBeVisible();
});

test('unreadable preferences do not keep the app from opening', async () => {
  const preferenceStorage = { getItem: async () => '{"language":', setItem: async () => undefined };
  await renderApp({ services: createTestServices({ preferenceStorage }) });

  expect(await screen.findByRole('tab', { name: 'Warlords' })).toBeVisible();
});

test('a list that fails to load offers Retry', async () => {
  let isFailing = true;
  const services = interceptQueries(createTestServices(), (source) => {
    if (isFailing && source.includes('indexLabel') && source.startsWith('select'))
      throw new Error('disk I/O error');
  });
  await renderApp({ services, notebook: generateNotebook(5) });
  await screen.findByText('This could not be loaded');
  isFailing = false;
  await press('Retry');

  expect(await screen.findByRole('searchbox')).toBeVisible();
});

test('the number of queries at launch does not grow with the number of warlords', async () => {
  async function countLaunchQueries(warlordCount) {
    const sources: string[] = [];
    const services = await renderApp({ notebook: generateNotebook(warlordCount) });
    await restartApp(interceptQueries(services, (source) => sources.push(source)));
    await screen.findAllByText(/^\d{4}–\d{4}$/);
    await screen.unmount();
    return sources.filter((source) => source.startsWith('select')).length;
  }

  expect(await countLaunchQueries(1000)).toBe(await countLaunchQueries(10));
});
