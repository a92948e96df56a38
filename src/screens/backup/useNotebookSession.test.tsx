import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

test('unmounting the app closes its connection', async () => {
  const services = createTestServices();
  const connection = await services.openConnection('notebook.db');
  const closeAsync = jest.spyOn(connection, 'closeAsync');
  await renderApp({ services: { ...services, openConnection: async () => connection } });
  await screen.findByRole('tab', { name: 'Journal' });
  await screen.unmount();

  await waitFor(() => expect(closeAsync).toHaveBeenCalled());
});
