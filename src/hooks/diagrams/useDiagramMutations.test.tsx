import { act, screen } from '@testing-library/react-native';

import { readStoredNotebook, renderApp } from '@dev/testing/renderApp';
import { fillField, openTab, press } from '@dev/testing/userActions';

test('a double tap on Create stores one diagram', async () => {
  const services = await renderApp();
  await openTab('Diagrams');
  await press('Add');
  await fillField('Name', 'Sekigahara');
  const createButton = screen.getByRole('button', { name: 'Create' });
  await act(async () => {
    createButton.props.onClick({});
    createButton.props.onClick({});
  });
  await screen.findByRole('button', { name: 'Add warlords' });

  expect((await readStoredNotebook(services)).diagrams).toHaveLength(1);
});
