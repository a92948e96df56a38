import { screen, waitFor } from '@testing-library/react-native';

import { MIGRATIONS } from '@/lib/database/migrations/migrateDatabase';
import { createRestorePoint } from '@/lib/backup/restorePoints/restorePoints';
import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import {
  createPhone,
  createPickedFiles,
  dumpPhone,
  dumpRows,
  exportArchives,
  openPhone,
} from '@dev/testing/testPhone';
import { press } from '@dev/testing/userActions';

const GARBAGE = Buffer.from('This is not a database. '.repeat(100));

/** A phone whose user saves backups to `savedArchives`, and picks those when importing. */
async function createUserPhone(notebook = buildLinkedNotebook()) {
  const savedArchives = [];
  const services = createTestServices({
    pickFiles: async () => createPickedFiles(services, savedArchives),
    pickDirectory: async () => ({
      saveFile: async (path) => void savedArchives.push(await services.cacheFiles.readBytes(path)),
    }),
  });
  return { ...(await createPhone(notebook, services)), savedArchives };
}

async function openBackupScreen() {
  await press('Settings');
  await press(/^Export or import a backup/);
}

async function exportBackup(phone) {
  await renderApp(phone);
  await openBackupScreen();
  await press('Export a backup');
  await screen.findByText('Your backup is ready');
}

async function deleteNobunaga() {
  await press(/信長/);
  await press('Edit');
  await press(/^Delete/);
  await press('Delete');
}

test('acceptance 11: after export, deleting all data and import, every row and photo is back', async () => {
  const phone = await createUserPhone();
  const before = await dumpPhone(phone);
  await exportBackup(phone);
  await press('Save to a folder');
  await screen.findByText('Backup saved');

  await press('Back');
  await press('Delete all data');
  await press('I understand that this cannot be undone', 'checkbox');
  await press('Delete everything');
  await screen.findByText('All data deleted');
  expect(await dumpPhone(phone)).toEqual(await dumpPhone(await createPhone()));

  await openBackupScreen();
  await press('Import a backup');
  await press('Merge into my notebook');
  expect(await screen.findByRole('button', { name: /信長/ })).toBeVisible();
  expect(await dumpPhone(phone)).toEqual(before);
});

describe('export', () => {
  test('a share sheet that was closed is not reported as a backup', async () => {
    await exportBackup(await createUserPhone());
    await press('Share');
    await press('Not yet');
    await press('Close');

    expect(await screen.findByText('No backup exported yet')).toBeVisible();
  });

  test('a share that the user confirms sets the last export date', async () => {
    await exportBackup(await createUserPhone());
    await press('Share');
    await press('Yes, it is saved');

    expect(await screen.findByText(/^Last export: /)).toBeVisible();
  });

  test('Cancel stops the export without an error', async () => {
    const phone = await createUserPhone();
    const { computeSha256 } = phone.services;
    let resume;
    const paused = new Promise((resolve) => (resume = resolve));
    phone.services.computeSha256 = (bytes) => paused.then(() => computeSha256(bytes));
    await renderApp(phone);
    await openBackupScreen();
    await press('Export a backup');
    await press('Cancel');
    resume();

    expect(await screen.findByRole('button', { name: 'Export a backup' })).toBeVisible();
    expect(await phone.services.cacheFiles.listFiles('export')).toEqual([]);
  });
});

describe('import', () => {
  test('a refused file is named with its cause', async () => {
    const phone = await createUserPhone();
    phone.savedArchives.push(GARBAGE);
    await renderApp(phone);
    await openBackupScreen();
    await press('Import a backup');

    expect(await screen.findByText(/“picked-0” is not a .zip file/)).toBeVisible();
  });

  test('the preview of Replace shows what will be removed, and closing it changes nothing', async () => {
    const phone = await createUserPhone();
    const before = await dumpPhone(phone);
    phone.savedArchives.push(...(await exportArchives(await createPhone())));
    await renderApp(phone);
    await openBackupScreen();
    await press('Import a backup');
    await press('Replace', 'radio');
    expect(await screen.findByText('4 deleted')).toBeVisible();
    await press('Close');

    expect(await dumpPhone(phone)).toEqual(before);
  });

  test('remembered filters are cleared', async () => {
    const phone = await createUserPhone();
    const storage = phone.services.preferenceStorage;
    await storage.setItem('preferences', JSON.stringify({ journalType: 'viewing' }));
    phone.savedArchives.push(...(await exportArchives(phone)));
    await renderApp(phone);
    await openBackupScreen();
    await press('Import a backup');
    await press('Merge into my notebook');
    await screen.findByText('Backup imported');

    expect(JSON.parse(await storage.getItem('preferences')).journalType).toBeNull();
  });
});

test('Undo in the toast brings a deleted warlord back with every link', async () => {
  const phone = await createUserPhone();
  const before = await dumpPhone(phone);
  await renderApp(phone);
  await deleteNobunaga();
  await press('Undo');

  expect(await screen.findByText('“信長” is back')).toBeVisible();
  expect(await screen.findByRole('button', { name: /信長/ })).toBeVisible();
  expect(await dumpPhone(phone)).toEqual(before);
});

test('Settings restores a restore point', async () => {
  const phone = await createUserPhone();
  await createRestorePoint(phone.services, 'daily');
  await phone.database.deleteFrom('records').execute();
  await renderApp(phone);
  await press('Settings');
  await press(/^Restore points/);
  await press(/Daily · 9 records/);
  await press('Restore');

  expect(await screen.findByRole('button', { name: /信長/ })).toBeVisible();
});

test('Export a backup first starts the export', async () => {
  await renderApp();
  await press('Settings');
  await press('Delete all data');
  await press(/Export a backup first/);

  expect(await screen.findByText('Your backup is ready')).toBeVisible();
});

test('deleting all data needs the acknowledgement', async () => {
  await renderApp();
  await press('Settings');
  await press('Delete all data');

  expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

describe('a database that cannot open', () => {
  async function createDamagedPhone(damage = (_bytes) => GARBAGE) {
    const phone = await createUserPhone();
    const { documentFiles } = phone.services;
    const rows = await dumpRows(phone.database);
    phone.savedArchives.push(...(await exportArchives(phone)));
    await createRestorePoint(phone.services, 'daily');
    await phone.database.destroy();
    const bytes = await documentFiles.readBytes('SQLite/notebook.db');
    await documentFiles.writeBytes('SQLite/notebook.db', damage(bytes));
    return { services: phone.services, rows, bytes };
  }

  test('is not reset, and opens on Retry once it is readable', async () => {
    const { services, bytes } = await createDamagedPhone();
    await renderApp({ services });
    await screen.findByText('Your notebook could not be opened');
    expect(Buffer.from(await services.documentFiles.readBytes('SQLite/notebook.db'))).toEqual(
      GARBAGE,
    );

    await services.documentFiles.writeBytes('SQLite/notebook.db', bytes);
    await press('Retry');
    expect(await screen.findByRole('button', { name: /信長/ })).toBeVisible();
  });

  test('can be replaced by a restore point', async () => {
    await renderApp(await createDamagedPhone());
    await press('Restore points');
    await press(/Daily/);
    await press('Restore');

    expect(await screen.findByRole('button', { name: /信長/ })).toBeVisible();
  });

  test('can be replaced by a backup', async () => {
    const { services, rows } = await createDamagedPhone();
    await renderApp({ services });
    await press('Import a backup');
    await press('Replace my notebook');
    await screen.findByRole('button', { name: /信長/ });

    expect(await dumpRows((await openPhone(services)).database)).toEqual(rows);
  });

  test('is also recognized when the damage lies behind a sound header', async () => {
    await renderApp(await createDamagedPhone((bytes) => bytes.slice().fill(0xff, 4096, 6 * 4096)));

    expect(await screen.findByText('Your notebook could not be opened')).toBeVisible();
  });

  test('says so if it comes from a newer app, and offers no way to replace it', async () => {
    const services = createTestServices();
    const connection = await services.openConnection('notebook.db');
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await renderApp({ services });

    expect(await screen.findByText('This notebook needs a newer app')).toBeVisible();
    await waitFor(() => expect(screen.getAllByRole('button')).toHaveLength(1));
  });
});
