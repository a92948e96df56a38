import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { Database } from '@/lib/database/driver';
import { DATABASE_FILE_NAME, openDatabase } from '@/lib/database/openDatabase';
import { readNotebook, writeNotebook } from '@/lib/database/repositories/notebook';
import type { Notebook } from '@/lib/domain/notebook';
import type { Services } from '@/lib/services/Services';

import { createTestServices } from './createTestServices';

/** Runs `action` in a transaction on a second connection to the app's database. */
export async function withDatabase<Result>(
  services: Services,
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(await services.openConnection(DATABASE_FILE_NAME));
  try {
    return await database.transaction().execute(action);
  } finally {
    await database.destroy();
  }
}

export function readStoredNotebook(services: Services): Promise<Notebook> {
  return withDatabase(services, readNotebook);
}

/** Launches the whole app over real SQLite, after storing `notebook`. */
export async function renderApp({
  notebook,
  services = createTestServices(),
}: { notebook?: Notebook; services?: Services } = {}): Promise<Services> {
  if (notebook) await withDatabase(services, (database) => writeNotebook(database, notebook));
  await render(<App services={services} />);
  return services;
}

/** Stops the app without warning, as the system does, and launches it again. */
export async function restartApp(services: Services): Promise<void> {
  await screen.unmount();
  await renderApp({ services });
}
