import fc from 'fast-check';

import { readNotebook } from '@/lib/database/repositories/notebook';
import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import { createSampleNotebook } from '@dev/fakes/sample/createSampleNotebook';
import { notebookArbitrary } from '@dev/testing/notebookArbitrary';
import {
  createPhone,
  dumpPhone,
  dumpPhotos,
  dumpRows,
  exportArchives,
  importArchives,
} from '@dev/testing/testPhone';

import { listPhotos } from './photoFileNames';

const OPTIONS = { seed: 1582, numRuns: 12 };
const twoNotebooks = fc.tuple(notebookArbitrary, notebookArbitrary);

async function mergeOnPhone([local, imported]) {
  const phone = await createPhone(local);
  const archives = await exportArchives(await createPhone(imported));
  const { summaries } = await importArchives(phone, archives, 'merge');
  return { phone, archives, summary: summaries.merge };
}

/** One text for each record, child row, link and photo, without what a merge may rename. */
function listContents({ records, diagrams }) {
  const listChildKeys = (parents, getKeys) =>
    parents.flatMap((parent) => ['', ...getKeys(parent)].map((key) => `${parent.id}: ${key}`));
  const getOriginalId = ({ id }) => id.split('/').at(-1);
  return [
    ...listChildKeys(records.warlord, ({ aliases }) => aliases.map(getOriginalId)),
    ...listChildKeys(records.castle, ({ lords }) => lords.map(getOriginalId)),
    ...listChildKeys(records.battle, ({ sides }) =>
      sides.flatMap((side) => [side, ...side.participants]).map(getOriginalId),
    ),
    ...listChildKeys(records.event, ({ warlordIds }) => warlordIds),
    ...listChildKeys(records.work, ({ characters }) =>
      characters.map(({ warlordId }) => warlordId),
    ),
    ...listChildKeys(records.journalEntry, ({ photos, links }) => [
      ...photos.map(({ sha256 }) => sha256),
      ...links.map(({ id }) => id),
    ]),
    ...listChildKeys(diagrams, ({ nodes }) => nodes.map(({ warlordId }) => warlordId)),
  ];
}

test.each([
  ['linked', buildLinkedNotebook()],
  ['sample', createSampleNotebook('ja')],
])('the %s notebook returns with every row and photo byte', async (_, notebook) => {
  const [source, destination] = [await createPhone(notebook), await createPhone()];
  await importArchives(destination, await exportArchives(source), 'replace');

  expect(await dumpPhone(destination)).toEqual(await dumpPhone(source));
});

test('property: Replace makes any notebook equal to the exported one', async () => {
  const property = fc.asyncProperty(twoNotebooks, async ([local, imported]) => {
    const source = await createPhone(imported);
    const destination = await createPhone({
      ...local,
      records: { ...local.records, journalEntry: [] },
    });
    await importArchives(destination, await exportArchives(source), 'replace');
    expect(await dumpPhone(destination)).toEqual(await dumpPhone(source));
  });
  await fc.assert(property, OPTIONS);
});

test('property: merging a notebook into itself changes nothing', async () => {
  const property = fc.asyncProperty(notebookArbitrary, async (notebook) => {
    const { phone, summary } = await mergeOnPhone([notebook, notebook]);
    expect(summary.counts).toEqual([]);
    expect(await dumpPhone(phone)).toEqual(await dumpPhone(await createPhone(notebook)));
  });
  await fc.assert(property, OPTIONS);
});

test('property: merging the same file twice changes nothing', async () => {
  const property = fc.asyncProperty(twoNotebooks, async (notebooks) => {
    const { phone, archives } = await mergeOnPhone(notebooks);
    const before = await dumpPhone(phone);
    const { summaries } = await importArchives(phone, archives, 'merge');
    expect(summaries.merge.counts).toEqual([]);
    expect(await dumpPhone(phone)).toEqual(before);
  });
  await fc.assert(property, OPTIONS);
});

test('property: a merge keeps every record, child row, link and photo of both sides', async () => {
  const property = fc.asyncProperty(twoNotebooks, async (notebooks) => {
    const { phone } = await mergeOnPhone(notebooks);
    const merged = await readNotebook(phone.database);
    expect(new Set(listContents(merged))).toEqual(new Set(notebooks.flatMap(listContents)));
    const fileNames = listPhotos(merged).map((photo) => photo.fileName);
    expect(Object.keys(await dumpPhotos(phone.services))).toEqual(
      expect.arrayContaining(fileNames),
    );
  });
  await fc.assert(property, OPTIONS);
});

test('property: a merged notebook has no cycle or duplicate, so it survives a round trip', async () => {
  const property = fc.asyncProperty(twoNotebooks, async (notebooks) => {
    const { phone } = await mergeOnPhone(notebooks);
    const destination = await createPhone();
    await importArchives(destination, await exportArchives(phone), 'replace');
    expect(await dumpRows(destination.database)).toEqual(await dumpRows(phone.database));
  });
  await fc.assert(property, OPTIONS);
});
