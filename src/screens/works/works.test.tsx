import { screen } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord } from '@dev/fakes/buildRecords';
import { renderApp } from '@dev/testing/renderApp';
import { fillField, press, searchFor } from '@dev/testing/userActions';

async function editWork() {
  await renderApp({
    notebook: createNotebook({
      warlord: [buildRecord('warlord', '真田昌幸')],
      work: [buildRecord('work', '真田丸')],
    }),
  });
  await press('Search everything');
  await searchFor('真田丸');
  await press(/真田丸/);
  await press('Edit');
}

test('a character’s detail lists the work with the actor', async () => {
  await editWork();
  await press('Add warlords');
  await press(/真田昌幸/, 'checkbox');
  await press('Add 1');
  await press(/真田昌幸.*Add the actor/);
  await fillField('Actor', '草刈正雄');
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });
  await press(/真田昌幸/);

  expect(await screen.findByRole('button', { name: /真田丸.*played by 草刈正雄/ })).toBeVisible();
});

test('the chosen rating is shown on the detail', async () => {
  await editWork();
  await press('4 of 5 stars', 'radio');
  await press('Save');

  expect(await screen.findByRole('img', { name: '4 of 5 stars' })).toBeVisible();
});
