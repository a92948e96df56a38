import { screen, waitFor } from '@testing-library/react-native';

import { readDrafts } from '@/lib/database/repositories/drafts';
import { writeRecords } from '@/lib/database/repositories/records';
import { createNotebook } from '@/lib/domain/notebook';
import { buildAlias, buildRecord } from '@dev/fakes/buildRecords';
import { readStoredNotebook, renderApp, restartApp, withDatabase } from '@dev/testing/renderApp';
import { fillField, press } from '@dev/testing/userActions';

const OVERWRITE_TITLE = 'Overwrite the newer version?';
const nobunaga = buildRecord('warlord', '織田信長');

async function editMemo() {
  const services = await renderApp({ notebook: createNotebook({ warlord: [nobunaga] }) });
  await press(/織田信長/);
  await press('Edit');
  await fillField('Memo', 'unsaved memo');
  return services;
}

/** A backup merge and Undo add child rows without changing `updatedAt`. */
function addAlias(services) {
  const record = { ...nobunaga, aliases: [buildAlias('三郎')] };
  return withDatabase(services, (database) => writeRecords(database, 'warlord', [record]));
}

test('saving a draft asks before it drops child rows that were added since', async () => {
  const services = await editMemo();
  await waitFor(async () => expect(await withDatabase(services, readDrafts)).toHaveLength(1));
  await addAlias(services);
  await restartApp(services);
  await press('Resume');
  await press('Save');

  expect(await screen.findByText(OVERWRITE_TITLE)).toBeVisible();
});

test('saving asks before it overwrites a change made while the editor was open', async () => {
  await addAlias(await editMemo());
  await press('Save');

  expect(await screen.findByText(OVERWRITE_TITLE)).toBeVisible();
});

test('a confirmed overwrite stores the form', async () => {
  const services = await editMemo();
  await addAlias(services);
  await press('Save');
  await press('Overwrite');
  await screen.findByRole('button', { name: 'Edit' });

  expect((await readStoredNotebook(services)).records.warlord).toMatchObject([
    { memo: 'unsaved memo', aliases: [] },
  ]);
});
