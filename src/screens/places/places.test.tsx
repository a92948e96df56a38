import { fireEvent, screen } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord } from '@dev/fakes/buildRecords';
import { createSampleNotebook } from '@dev/fakes/sample/createSampleNotebook';
import { readStoredNotebook, renderApp } from '@dev/testing/renderApp';
import { fillField, openTab, press, searchFor } from '@dev/testing/userActions';

async function openSegment(name, notebook?) {
  const services = await renderApp({ notebook });
  await openTab('Places & Events');
  await press(name, 'radio');
  return services;
}

async function addSide(number, label, names) {
  await press('Add a side');
  await fillField(`Side ${number}`, label);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Add warlords' }).at(-1));
  for (const name of names) await press(new RegExp(name), 'checkbox');
  await press(`Add ${names.length}`);
}

test('acceptance 7: a participant’s detail lists the battle with their side', async () => {
  const warlord = ['徳川家康', '石田三成', '大谷吉継'].map((name) => buildRecord('warlord', name));
  await openSegment('Battles', createNotebook({ warlord }));
  await press('Add');
  await fillField('Name', '関ヶ原の戦い');
  await addSide(1, 'East', ['徳川家康']);
  await addSide(2, 'West', ['石田三成', '大谷吉継']);
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });
  await press(/大谷吉継/);

  expect(await screen.findByRole('button', { name: /関ヶ原の戦い.*West/ })).toBeVisible();
});

test('removing a side also removes the defections to it', async () => {
  const services = await openSegment('Battles', createSampleNotebook());
  await press(/関ヶ原の戦い/);
  await press('Edit');
  await press('Remove Eastern Army');
  await press('Remove side');
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });

  const battle = (await readStoredNotebook(services)).records.battle.find(
    ({ name }) => name === '関ヶ原の戦い',
  );
  expect(battle.sides).toMatchObject([
    {
      label: 'Western Army',
      participants: [{}, {}, { warlordId: '小早川秀秋', defectedToSideId: null }],
    },
  ]);
});

test('a lord who is created in the picker is saved with the castle', async () => {
  const services = await openSegment('Castles');
  await press('Add');
  await fillField('Name', '安土城');
  await press('Add a lord');
  await searchFor('織田信長');
  await press('Add “織田信長”');
  await fillField('From year', '天正4年');
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });

  const { warlord, castle } = (await readStoredNotebook(services)).records;
  expect(warlord).toMatchObject([{ name: '織田信長' }]);
  expect(castle[0].lords).toMatchObject([
    { warlordId: warlord[0].id, fromYear: 1576, toYear: null },
  ]);
});

test('a lord who was created in this form can be picked again, and is saved once', async () => {
  const services = await openSegment('Castles');
  await press('Add');
  await fillField('Name', '上田城');
  await press('Add a lord');
  await searchFor('真田昌幸');
  await press('Add “真田昌幸”');
  await press('Add a lord');
  await press(/^(?!Remove).*真田昌幸$/);
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });

  const { warlord, castle } = (await readStoredNotebook(services)).records;
  expect(warlord).toHaveLength(1);
  expect(castle[0].lords.map(({ warlordId }) => warlordId)).toEqual([warlord[0].id, warlord[0].id]);
});

test('closing a picker asks before it discards the ticked warlords', async () => {
  await openSegment('Events', createNotebook({ warlord: [buildRecord('warlord', '明智光秀')] }));
  await press('Add');
  await press('Add warlords');
  await press(/明智光秀/, 'checkbox');
  await press('Close');
  await press('Keep editing');

  expect(screen.getByRole('checkbox', { name: /明智光秀/ })).toBeChecked();
});

test('saving opens the collapsed row of a lord whose years are out of order', async () => {
  await openSegment('Castles', createSampleNotebook());
  await press(/安土城/);
  await press('Edit');
  await press(/織田信長.*1576/);
  await fillField('To year', '1570');
  await press(/織田信長.*1576/);
  await press('Save');

  expect(await screen.findByText('The end year must be 1576 or later.')).toBeVisible();
});

test('a castle’s detail lists its lords in order of year', async () => {
  await openSegment('Castles', createSampleNotebook());
  await press(/岐阜城/);
  await screen.findByText('Lords');

  const names = screen.getAllByText(/^(織田信長|斎藤道三)$/).map((text) => text.props.children);
  expect(names).toEqual(['斎藤道三', '織田信長']);
});

test('a castle’s detail lists the battles that were fought there', async () => {
  await openSegment('Castles', createSampleNotebook());
  await press(/小谷城/);

  expect(await screen.findByRole('button', { name: /小谷城の戦い/ })).toBeVisible();
});

test('warlord chronology: a battle’s detail shows each participant’s age', async () => {
  await openSegment('Battles', createSampleNotebook());
  await press(/桶狭間の戦い/);

  expect(await screen.findByRole('button', { name: /織田信長.*age 27/ })).toBeVisible();
});

test('warlord chronology: 織田信長, born in 1534, is 49 at the event of 1582', async () => {
  await openSegment('Events', createSampleNotebook());
  await press(/本能寺の変/);

  expect(await screen.findByRole('button', { name: /織田信長.*age 49/ })).toBeVisible();
});
