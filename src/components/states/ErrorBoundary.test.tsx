import { screen } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord } from '@dev/fakes/buildRecords';
import { renderApp } from '@dev/testing/renderApp';
import { press, searchFor } from '@dev/testing/userActions';

test('a render failure shows a message and a way back to the notebook', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const entryWithInvalidDate = buildRecord('journalEntry', 'Azuchi', { visitDate: '2026-99-99' });
  await renderApp({ notebook: createNotebook({ journalEntry: [entryWithInvalidDate] }) });
  await press('Search everything');
  await searchFor('Azuchi');
  await screen.findByText('Something went wrong');
  await press('Back to the notebook');

  expect(await screen.findByRole('tab', { name: 'Warlords' })).toBeVisible();
});
