import { deleteRecord } from '@/lib/database/commands/deleteRecord';
import { readDrafts, writeDraft } from '@/lib/database/repositories/drafts';
import { readNotebook } from '@/lib/database/repositories/notebook';
import { createNotebook } from '@/lib/domain/notebook';
import { buildLinkedNotebook } from '@dev/fakes/buildLinkedNotebook';
import { buildPhoto } from '@dev/fakes/buildPhotos';
import { buildAlias, buildRecord, buildRelation, buildTag } from '@dev/fakes/buildRecords';
import {
  createPhone,
  dumpPhone,
  dumpPhotos,
  exportArchives,
  importArchives,
} from '@dev/testing/testPhone';

const LATER = { updatedAt: '2026-06-01T00:00:00.000Z' };
const warlord = ['A', 'B', 'C'].map((name) => buildRecord('warlord', name));

async function importParts(localParts, importedParts, mode = 'merge') {
  const phone = await createPhone(createNotebook(localParts));
  const archives = await exportArchives(await createPhone(createNotebook(importedParts)));
  const { summaries } = await importArchives(phone, archives, mode);
  const notebook = await readNotebook(phone.database);
  return { ...notebook, ...notebook.records, summary: summaries[mode] };
}

const withMemo = (memo, fields = {}) => ({
  warlord: [buildRecord('warlord', 'A', { memo, ...fields })],
});

describe('Merge', () => {
  test('the newer text wins, and the preview names the record', async () => {
    const result = await importParts(withMemo('phone'), withMemo('backup', LATER));

    expect(result.warlord[0].memo).toBe('backup');
    expect(result.summary.rewrittenNames).toEqual(['A']);
  });

  test('the phone wins a tie', async () => {
    const result = await importParts(withMemo('phone'), withMemo('backup'));

    expect(result.warlord[0].memo).toBe('phone');
    expect(result.summary.rewrittenNames).toEqual([]);
  });

  test.each([
    ['warlord', '信長'],
    ['castle', '清洲城'],
  ])('a deleted %s returns with every link in its place', async (kind, id) => {
    const phone = await createPhone(buildLinkedNotebook());
    const [before, archives] = [await dumpPhone(phone), await exportArchives(phone)];
    await deleteRecord(phone.database, { kind, id });
    await importArchives(phone, archives, 'merge');

    expect(await dumpPhone(phone)).toEqual(before);
  });

  test('tags are unified by name', async () => {
    const buildTagged = (name, tagName) => ({
      tags: [buildTag(tagName)],
      warlord: [buildRecord('warlord', name, { tagIds: [`tag:${tagName}`] })],
    });
    const result = await importParts(buildTagged('A', 'trip'), buildTagged('B', 'ＴＲＩＰ'));

    expect(result.tags).toEqual([buildTag('trip')]);
    expect(result.warlord.map(({ tagIds }) => tagIds)).toEqual([['tag:trip'], ['tag:trip']]);
  });

  test('duplicate relations keep both periods and both labels, also past 200 characters', async () => {
    const buildAlliance = (id, fromYear, toYear) => ({
      warlord,
      relations: [
        buildRelation('alliance', 'A', 'B', {
          id,
          label: id.repeat(150),
          periods: [{ fromYear, toYear }],
        }),
      ],
    });
    const { relations } = await importParts(
      buildAlliance('x', 1544, 1568),
      buildAlliance('y', 1571, 1579),
    );

    expect(relations).toMatchObject([
      {
        label: `${'x'.repeat(150)} / ${'y'.repeat(150)}`,
        periods: [{ fromYear: 1544 }, { fromYear: 1571 }],
      },
    ]);
  });

  test('an edge that would close an ancestry cycle is skipped and reported', async () => {
    const relations = [
      buildRelation('parentChild', 'A', 'B'),
      buildRelation('parentChild', 'B', 'C'),
    ];
    const result = await importParts(
      { warlord, relations },
      { warlord, relations: [buildRelation('parentChild', 'C', 'A')] },
    );

    expect(result.relations).toEqual(relations);
    expect(result.summary.skippedEdges).toEqual([{ parentName: 'C', childName: 'A' }]);
  });

  test('photos are united past the limit of ten', async () => {
    const buildEntry = (prefix) => {
      const photos = Array.from({ length: 10 }, (_, index) => buildPhoto(prefix + index));
      return { journalEntry: [buildRecord('journalEntry', 'Trip', { photos })] };
    };
    const { journalEntry } = await importParts(buildEntry('a'), buildEntry('b'));

    expect(journalEntry[0].photos).toHaveLength(20);
  });

  test('a participant who was moved to another side is listed once', async () => {
    const participant = { id: 'p', warlordId: 'A', role: '', defectedToSideId: null };
    const buildBattle = (sideId, fields = {}) => {
      const sides = ['east', 'west'].map((id) => ({
        id,
        label: id,
        participants: id === sideId ? [participant] : [],
      }));
      return { warlord, battle: [buildRecord('battle', 'Sekigahara', { sides, ...fields })] };
    };
    const { battle } = await importParts(buildBattle('west'), buildBattle('east', LATER));

    expect(battle[0].sides.map((side) => side.participants)).toEqual([[participant], []]);
  });

  test('a child id that another record has locally takes nothing from that record', async () => {
    const buildOwner = (name) => ({
      warlord: [
        buildRecord('warlord', name, {
          aliases: [buildAlias(`Alias of ${name}`, { id: 'shared' })],
        }),
      ],
    });
    const result = await importParts(buildOwner('A'), buildOwner('B'));

    expect(result.warlord.map(({ aliases }) => aliases.map(({ name }) => name))).toEqual([
      ['Alias of A'],
      ['Alias of B'],
    ]);
  });

  test('a photo file that the phone has lost comes back', async () => {
    const phone = await createPhone(buildLinkedNotebook());
    const [before, archives] = [await dumpPhone(phone), await exportArchives(phone)];
    await phone.services.documentFiles.deleteFile('photos/gate.jpg');
    await importArchives(phone, archives, 'merge');

    expect(await dumpPhone(phone)).toEqual(before);
  });
});

describe('Replace', () => {
  test('the preview counts what is added, updated and removed', async () => {
    const [first, second, third] = warlord;
    const imported = { warlord: [{ ...second, memo: 'older' }, third] };
    const { summary } = await importParts(
      { warlord: [first, { ...second, ...LATER }] },
      imported,
      'replace',
    );

    expect(summary.counts).toEqual([
      { category: 'warlord', addedCount: 1, updatedCount: 1, removedCount: 1 },
    ]);
  });

  test('only the drafts of removed records are dropped', async () => {
    const phone = await createPhone(createNotebook({ warlord }));
    for (const recordId of ['A', null]) {
      const content = { values: warlord[0], additions: createNotebook(), fetchedFields: [] };
      await writeDraft(phone.database, { kind: 'warlord', recordId, baseRecord: null, content });
    }
    await importArchives(phone, await exportArchives(await createPhone()), 'replace');

    expect(await readDrafts(phone.database)).toMatchObject([{ recordId: null }]);
  });

  test('a photo file with other bytes is not overwritten', async () => {
    const [source, phone] = [await createPhone(buildLinkedNotebook()), await createPhone()];
    await phone.services.documentFiles.writeBytes('photos/gate.jpg', Buffer.from('mine'));
    await importArchives(phone, await exportArchives(source), 'replace');

    const photos = await dumpPhotos(phone.services);
    const [{ fileName }] = (await readNotebook(phone.database)).records.journalEntry[0].photos;
    expect(photos['gate.jpg']).toBe(btoa('mine'));
    expect(photos[fileName]).toBe((await dumpPhotos(source.services))['gate.jpg']);
  });

  test('cancelling while records are written leaves every row and photo as it was', async () => {
    const phone = await createPhone(createNotebook({ warlord }));
    const before = await dumpPhone(phone);
    const archives = await exportArchives(await createPhone(buildLinkedNotebook()));
    const cancelWriting = async (phase, completedCount) => {
      if (phase === 'writingRecords' && completedCount > 0) throw new Error('cancelled');
    };

    await expect(importArchives(phone, archives, 'replace', cancelWriting)).rejects.toThrow(
      'cancelled',
    );
    expect(await dumpPhone(phone)).toEqual(before);
  });
});
