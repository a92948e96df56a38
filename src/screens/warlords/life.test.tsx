import { screen } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildAlias, buildDate, buildRecord } from '@dev/fakes/buildRecords';
import { createSampleNotebook } from '@dev/fakes/sample/createSampleNotebook';
import { renderApp } from '@dev/testing/renderApp';
import { press } from '@dev/testing/userActions';

async function openLifeWithNameChange(birthDate) {
  const aliases = [buildAlias('惟任', { fromYear: 1575 })];
  await renderApp({
    notebook: createNotebook({
      warlord: [buildRecord('warlord', '明智光秀', { birthDate, aliases })],
    }),
  });
  await press(/明智光秀/);
  await screen.findByText('Took the name 惟任');
}

test('warlord chronology: an unknown birth year shows no age', async () => {
  await openLifeWithNameChange(null);

  expect(screen.queryByText(/^age/)).toBeNull();
});

test('warlord chronology: an approximate birth year shows an approximate age', async () => {
  await openLifeWithNameChange(buildDate('c. 1528'));

  expect(screen.getByText('age c. 48')).toBeVisible();
});

test('warlord chronology: a castle shows the user’s own visits', async () => {
  await renderApp({ notebook: createSampleNotebook() });
  await press(/織田信長/);
  await press(/^See all/);

  expect(
    await screen.findByRole('button', { name: /age 34.*Lord of 岐阜城.*you visited 2 times/ }),
  ).toBeVisible();
});
