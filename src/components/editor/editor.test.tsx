import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readDrafts } from '@/lib/database/repositories/drafts';
import { writeRecords } from '@/lib/database/repositories/records';
import { createNotebook } from '@/lib/domain/notebook';
import { buildAlias, buildRecord } from '@dev/fakes/buildRecords';
import { createTestServices } from '@dev/testing/createTestServices';
import { interceptQueries } from '@dev/testing/interceptQueries';
import { readStoredNotebook, renderApp, restartApp, withDatabase } from '@dev/testing/renderApp';
import { fillField, openTab, press, searchFor } from '@dev/testing/userActions';

const nobunaga = buildRecord('warlord', '織田信長', {
  memo: 'stored memo',
  aliases: [buildAlias('三郎')],
});
const notebook = createNotebook({ warlord: [nobunaga] });

async function editNobunaga(services = createTestServices()) {
  await renderApp({ notebook, services });
  await press(/織田信長/);
  await press('Edit');
  await screen.findByLabelText('Memo');
  return services;
}

async function waitForDraft(services, expectedValues) {
  await waitFor(async () =>
    expect(await withDatabase(services, readDrafts)).toMatchObject([
      { content: { values: expectedValues } },
    ]),
  );
}

describe('saving', () => {
  /** The record's own row is written before the failing statement. */
  function createFailingServices(message) {
    const failure = { isActive: false };
    const services = interceptQueries(createTestServices(), (source) => {
      if (failure.isActive && source.includes('insert into "aliases"')) throw new Error(message);
    });
    return { services, failure };
  }

  test('a failed save keeps both the form and the stored record', async () => {
    const { services, failure } = createFailingServices('disk I/O error');
    await editNobunaga(services);
    await fillField('Memo', 'new memo');
    failure.isActive = true;
    await press('Save');

    await screen.findByText('This could not be saved. What you typed is still here.');
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('new memo');
    expect(await readStoredNotebook(services)).toEqual(notebook);
  });

  test('Retry saves the form once the full disk has room again', async () => {
    const { services, failure } = createFailingServices('database or disk is full');
    await editNobunaga(services);
    await fillField('Memo', 'new memo');
    failure.isActive = true;
    await press('Save');
    await screen.findByText(/out of storage/);
    failure.isActive = false;
    await press('Retry');

    await screen.findByRole('button', { name: 'Edit' });
    expect(await screen.findByText('new memo')).toBeVisible();
  });

  test('a double tap on Save writes the record once', async () => {
    const sources: string[] = [];
    await renderApp({
      services: interceptQueries(createTestServices(), (source) => sources.push(source)),
    });
    await press('Add');
    await fillField('Name', '伊達政宗');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      saveButton.props.onClick({});
      saveButton.props.onClick({});
    });
    await screen.findByRole('button', { name: 'Edit' });

    expect(sources.filter((source) => source.includes('insert into "records"'))).toHaveLength(1);
  });

  test('a date that is still being typed into the year field is saved whole', async () => {
    const services = await editNobunaga();
    await fireEvent.changeText(screen.getByLabelText('Died: Year'), '天正10年6月2日');
    await press('Save');
    await screen.findByRole('button', { name: 'Edit' });

    const [warlord] = (await readStoredNotebook(services)).records.warlord;
    expect(warlord.deathDate).toMatchObject({ year: 1582, month: 6, day: 2, calendar: 'japanese' });
  });
});

describe('the date field', () => {
  test('a pasted date fills the month, the day and the leap month', async () => {
    await editNobunaga();
    await fillField('Born: Year', '天正十三年閏八月二日');

    expect(screen.getByLabelText('Born: Year')).toHaveDisplayValue('1585');
    expect(screen.getByLabelText('Born: Month')).toHaveDisplayValue('8');
    expect(screen.getByLabelText('Born: Day')).toHaveDisplayValue('2');
    expect(screen.getByRole('checkbox', { name: 'Born: Leap month' })).toBeChecked();
  });

  test('a Western month name selects the Western calendar', async () => {
    await editNobunaga();
    await fillField('Born: Year', '21 October 1600');

    expect(screen.getByRole('button', { name: 'Western calendar' })).toBeVisible();
  });

  test('an ambiguous date gets a message that names the cause', async () => {
    await editNobunaga();
    await fillField('Born: Year', '6/2/1582');

    expect(await screen.findByText(/Day and month could be either way round/)).toBeVisible();
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a question', async () => {
    await editNobunaga();
    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  });

  test('removing the only row of a list counts as a change', async () => {
    await editNobunaga();
    await press('Remove 三郎');
    await press('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('discarding stores nothing, not even what was created in a picker', async () => {
    const services = await renderApp();
    await openTab('Places & Events');
    await press('Add');
    await press('Add a lord');
    await searchFor('織田信長');
    await press('Add “織田信長”');
    await press('Add a tag');
    await searchFor('Ōmi');
    await press('Create “Ōmi”');
    await press('Done');
    await waitForDraft(services, { tagIds: [expect.any(String)] });
    await press('Cancel');
    await press('Discard');
    await screen.findByText('Every castle has a story');

    expect(await readStoredNotebook(services)).toEqual(createNotebook());
    expect(await withDatabase(services, readDrafts)).toEqual([]);
  });
});

describe('drafts', () => {
  test('typed text returns after the app is killed', async () => {
    const services = await editNobunaga();
    await fillField('Memo', 'unsaved memo');
    await waitForDraft(services, { memo: 'unsaved memo' });
    await restartApp(services);
    await press('Resume');

    expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('unsaved memo');
  });

  test('a draft that was put off at launch is offered when its editor opens', async () => {
    const services = await editNobunaga();
    await fillField('Memo', 'unsaved memo');
    await waitForDraft(services, { memo: 'unsaved memo' });
    await restartApp(services);
    await press('Close');
    await press(/織田信長/);
    await press('Edit');
    await press('Resume');

    expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('unsaved memo');
  });

  test('saving removes the draft', async () => {
    const services = await editNobunaga();
    await fillField('Memo', 'new memo');
    await waitForDraft(services, { memo: 'new memo' });
    await press('Save');
    await screen.findByRole('button', { name: 'Edit' });

    expect(await withDatabase(services, readDrafts)).toEqual([]);
  });

  test('saving a draft asks before it overwrites a record that changed since', async () => {
    const services = await editNobunaga();
    await fillField('Memo', 'unsaved memo');
    await waitForDraft(services, { memo: 'unsaved memo' });
    const changedRecord = { ...nobunaga, updatedAt: '2026-06-01T00:00:00.000Z' };
    await withDatabase(services, (database) => writeRecords(database, 'warlord', [changedRecord]));
    await restartApp(services);
    await press('Resume');
    await press('Save');

    expect(await screen.findByText('Overwrite the newer version?')).toBeVisible();
  });

  test('a resumed draft drops its link to a deleted record, with a notice', async () => {
    const services = await renderApp({ notebook });
    await openTab('Places & Events');
    await press('Add');
    await press('Add a lord');
    await press(/織田信長/);
    await waitForDraft(services, { lords: [{ warlordId: nobunaga.id }] });
    await withDatabase(services, (database) => database.deleteFrom('records').execute());
    await restartApp(services);
    await press('Resume');

    expect(await screen.findByText(/One link was dropped/)).toBeVisible();
    expect(screen.queryByLabelText('From year')).toBeNull();
  });
});
