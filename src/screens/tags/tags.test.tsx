import { screen, waitFor } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord, buildTag } from '@dev/fakes/buildRecords';
import { readStoredNotebook, renderApp } from '@dev/testing/renderApp';
import { fillField, press } from '@dev/testing/userActions';

const [trip, travel] = [buildTag('trip'), buildTag('travel')];
const notebook = createNotebook({
  tags: [trip, travel],
  warlord: [buildRecord('warlord', '織田信長', { tagIds: [trip.id, travel.id] })],
  castle: [buildRecord('castle', '安土城', { tagIds: [trip.id] })],
});

async function openTags() {
  const services = await renderApp({ notebook });
  await press('Settings');
  await press('Tags');
  return services;
}

async function renameTrip(name) {
  await press('Manage trip');
  await press('Rename');
  await fillField('Tag name', name);
  await press('Save');
}

test('a tag shows its usage count, and opens its records', async () => {
  await openTags();
  await press(/#trip.*2 records/);

  expect(await screen.findByText('安土城')).toBeVisible();
  expect(screen.getByText('織田信長')).toBeVisible();
});

test('renaming a tag drops a typed "#"', async () => {
  await openTags();
  await renameTrip('＃城めぐり');

  expect(await screen.findByText('#城めぐり')).toBeVisible();
});

test('renaming a tag to another’s name, in any case or width, offers to merge them', async () => {
  await openTags();
  await renameTrip('ＴＲＡＶＥＬ');

  expect(await screen.findByText('Merge “trip” into “travel”?')).toBeVisible();
});

test('closing the rename sheet asks before it discards a typed name', async () => {
  await openTags();
  await press('Manage trip');
  await press('Rename');
  await fillField('Tag name', 'spring trip');
  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('spring trip');
});

test('merging moves the records, and one that had both tags keeps one', async () => {
  await openTags();
  await press('Manage trip');
  await press('Merge into another tag');
  await press('#travel', 'checkbox');
  await press('Merge');

  expect(await screen.findByRole('button', { name: /#travel.*2 records/ })).toBeVisible();
  expect(screen.queryByText('#trip')).toBeNull();
});

test('deleting a tag keeps its records', async () => {
  const services = await openTags();
  await press('Manage trip');
  await press('Delete');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('#trip')).toBeNull());

  expect((await readStoredNotebook(services)).records.castle).toMatchObject([
    { name: '安土城', tagIds: [] },
  ]);
});
