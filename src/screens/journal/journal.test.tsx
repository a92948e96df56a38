import { screen, waitFor } from '@testing-library/react-native';

import { writeNotebook } from '@/lib/database/repositories/notebook';
import { createNotebook } from '@/lib/domain/notebook';
import { MAX_THUMBNAIL_EDGE } from '@/lib/photos/photoSize';
import { buildRecord, buildTag } from '@dev/fakes/buildRecords';
import { createPickedPhoto } from '@dev/testing/createTestPhotoServices';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  findShownImages,
  readStoredEntry,
  renderJournalWithPhotos,
  renderNewEntry,
  saveEntry,
} from '@dev/testing/journalActions';
import { renderApp, restartApp, withDatabase } from '@dev/testing/renderApp';
import { fillField, openTab, press, searchFor } from '@dev/testing/userActions';

const tripTag = buildTag('trip');
const twoEntries = createNotebook({
  tags: [tripTag],
  journalEntry: [
    buildRecord('journalEntry', 'Gifu', { visitDate: '2025-12-31', tagIds: [tripTag.id] }),
    buildRecord('journalEntry', 'Taikōki', {
      type: 'reading',
      visitDate: '2026-01-01',
      body: `${'A long opening chapter. '.repeat(20)}Then the sandals are warmed.`,
    }),
  ],
});

function getListedTitles() {
  return screen.queryAllByText(/^(Gifu|Taikōki|Azuchi)$/).map((text) => text.props.children);
}

async function renderJournal(notebook) {
  const services = await renderApp({ notebook });
  await openTab('Journal');
  return services;
}

describe('the list', () => {
  test('acceptance 10: the tag filter shows an entry with two photos, with its thumbnails', async () => {
    const services = createTestServices({
      pickPhotos: async () => [createPickedPhoto('gate'), createPickedPhoto('stairs')],
    });
    await withDatabase(services, (database) => writeNotebook(database, twoEntries));
    await renderNewEntry(services);
    await press('From library');
    await press('Add a tag');
    await press(/trip/, 'checkbox');
    await press('Done');
    await saveEntry();
    await press('Back');
    await press('Filter by tag');
    await press(/trip/, 'checkbox');

    await waitFor(() => expect(getListedTitles()).toEqual(['Azuchi', 'Gifu']));
    expect(await findShownImages()).toMatchObject([{ name: 'gate' }, { name: 'stairs' }]);
  });

  test('groups entries by month, from the newest', async () => {
    await renderJournal(twoEntries);

    const texts = await screen.findAllByText(/^(\w+ 202\d|Gifu|Taikōki)$/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'January 2026',
      'Taikōki',
      'December 2025',
      'Gifu',
    ]);
  });

  test('loads three thumbnails of ten photos, and no full-size file', async () => {
    await renderJournalWithPhotos([...'abcdefghij']);

    const widths = (await findShownImages()).map(({ width }) => width);
    expect(widths).toEqual(Array(3).fill(MAX_THUMBNAIL_EDGE));
  });

  test('a search shows the matching passage of a long text', async () => {
    await renderJournal(twoEntries);
    await searchFor('sandals');

    expect(await screen.findByText(/the sandals are warmed/)).toBeVisible();
  });

  test('the type filter is remembered after a restart', async () => {
    const services = await renderJournal(twoEntries);
    await press('Reading');
    await restartApp(services);
    await openTab('Journal');

    await waitFor(() => expect(getListedTitles()).toEqual(['Taikōki']));
  });

  test('filters that match nothing can be cleared', async () => {
    await renderJournal(twoEntries);
    await press('Viewing');
    await press('Clear filters');

    await waitFor(() => expect(getListedTitles()).toEqual(['Taikōki', 'Gifu']));
  });

  test('the empty state leads to the works', async () => {
    await renderJournal(createNotebook({ work: [buildRecord('work', '真田丸')] }));
    await press('Browse your works');

    expect(await screen.findByText('真田丸')).toBeVisible();
  });
});

describe('the editor', () => {
  test('saves the day that the date picker returns', async () => {
    const services = await renderNewEntry();
    await press(/^Visit date/);
    await fillField('Date picker', '2024-02-29');
    await saveEntry();

    expect((await readStoredEntry(services)).visitDate).toBe('2024-02-29');
  });

  test('a historical date puts the entry on the timeline', async () => {
    await renderNewEntry();
    await fillField('Historical date: Year', '1576');
    await saveEntry();
    await press('Back');
    await openTab('Timeline');

    expect(await screen.findByRole('button', { name: /Azuchi/ })).toBeVisible();
  });

  test('the first link fills in a blank title', async () => {
    await renderJournal(createNotebook({ castle: [buildRecord('castle', '安土城')] }));
    await press('Add');
    await press('Add links');
    await press(/安土城/, 'checkbox');
    await press('Add 1');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Visit to 安土城');
  });
});

describe('a linked record', () => {
  const entryLinks = (kind) => [{ kind, id: 'Subject' }];

  async function openSubject(notebook) {
    const services = await renderApp({ notebook });
    await press('Search everything');
    await searchFor('Subject');
    await press(/Subject/);
    return services;
  }

  test.each([
    ['warlord', {}, 'Log reading', 'reading', 'Reading about Subject'],
    ['castle', {}, 'Log a visit', 'siteVisit', 'Visit to Subject'],
    ['battle', {}, 'Log a visit', 'siteVisit', 'On the trail of Subject'],
    ['event', {}, 'Log reading', 'reading', 'Reading about Subject'],
    ['work', { type: 'novel' }, 'Log reading', 'reading', 'Reading Subject'],
    ['work', { type: 'drama' }, 'Log viewing', 'viewing', 'Watching Subject'],
  ])(
    '%s %j starts an entry that saves without typing',
    async (kind, fields, action, type, title) => {
      const services = await openSubject(
        createNotebook({ [kind]: [buildRecord(kind, 'Subject', fields)] }),
      );
      await press(action);
      await saveEntry();

      expect(await readStoredEntry(services)).toMatchObject({
        type,
        title,
        links: entryLinks(kind),
      });
    },
  );

  test('shows its five newest entries, and more on request', async () => {
    const journalEntry = [1, 2, 3, 4, 5, 6, 7].map((day) =>
      buildRecord('journalEntry', `Day ${day}`, {
        visitDate: `2026-04-0${day}`,
        links: entryLinks('castle'),
      }),
    );
    await openSubject(createNotebook({ castle: [buildRecord('castle', 'Subject')], journalEntry }));
    await press('Show 2 more');

    expect(await screen.findByText('Day 1')).toBeVisible();
  });
});
