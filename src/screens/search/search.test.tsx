import { screen } from '@testing-library/react-native';

import { createNotebook } from '@/lib/domain/notebook';
import { buildRecord } from '@dev/fakes/buildRecords';
import { renderApp } from '@dev/testing/renderApp';
import { openTab, press, searchFor } from '@dev/testing/userActions';

const notebook = createNotebook({
  warlord: [
    buildRecord('warlord', '明智光秀', {
      kana: 'あけち',
      memo: `${'序文。'.repeat(100)}安土で家康をもてなした。`,
    }),
    buildRecord('warlord', '安土太郎', { kana: 'やすど' }),
  ],
  castle: [buildRecord('castle', '安土城')],
  battle: [buildRecord('battle', '山崎の戦い', { summary: '安土の城から出陣した。' })],
  work: [buildRecord('work', '火天の城', { impressions: '安土の築城が面白い。' })],
  journalEntry: [buildRecord('journalEntry', '秋の旅', { body: '朝から安土へ。' })],
});

async function searchEverything(text) {
  await renderApp({ notebook });
  await press('Search everything');
  await searchFor(text);
}

test('global search groups matches in names and in long texts by type', async () => {
  await searchEverything('安土');

  const headings = (await screen.findAllByRole('heading')).map((heading) => heading.props.children);
  expect(headings).toEqual([
    'Warlords · 2',
    'Castles · 1',
    'Battles · 1',
    'Works · 1',
    'Journal · 1',
  ]);
});

test('global search lists a name match before a match in a memo', async () => {
  await searchEverything('安土');

  const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /安土太郎|明智光秀/ });
  expect(firstRow).toHaveTextContent(/安土太郎/);
  expect(secondRow).toHaveTextContent(/明智光秀/);
});

test('global search shows an excerpt around a match deep in a memo, with the match marked', async () => {
  await searchEverything('もてなし');

  expect(await screen.findByText(/^….*家康をもてなした。$/)).toBeVisible();
  expect(screen.getByText('もてなし')).toHaveStyle({ backgroundColor: '#F4DFD6' });
});

test.each(['Places & Events', 'Diagrams', 'Journal', 'Timeline'])(
  'global search opens from the %s tab',
  async (tab) => {
    await renderApp();
    await openTab(tab);
    await press('Search everything');

    expect(await screen.findByText('Search your whole notebook')).toBeVisible();
  },
);

test('global search lists a type with a name match before types with matches in texts only', async () => {
  await searchEverything('城');

  const headings = (await screen.findAllByRole('heading')).map((heading) => heading.props.children);
  expect(headings).toEqual(['Castles · 1', 'Works · 1', 'Battles · 1']);
});
