import fc from 'fast-check';

import { groupBy } from '@/lib/domain/collections';
import { closesAncestryCycle } from '@/lib/domain/relation';
import { getTagKey } from '@/lib/domain/tag';
import { notebookArbitrary } from '@dev/testing/notebookArbitrary';
import { ignoreProgress } from '@dev/testing/testPhone';

import { mergeNotebooks } from './mergeNotebooks';

const mergePair = async (local, imported) =>
  (await mergeNotebooks(local, imported, ignoreProgress)).notebook;
const sortById = (items) => [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
const sortLists = (notebook) => ({
  ...notebook,
  tags: sortById(notebook.tags),
  relations: sortById(notebook.relations),
});
const isDistinct = (keys) => new Set(keys).size === keys.length;

function checkMerges(check) {
  const property = fc.asyncProperty(notebookArbitrary, notebookArbitrary, async (local, imported) =>
    check(await mergePair(local, imported), imported),
  );
  return fc.assert(property, { seed: 1600, numRuns: 300 });
}

test('property: a second merge changes nothing', () =>
  checkMerges(async (merged, imported) => {
    expect(sortLists(await mergePair(merged, imported))).toEqual(sortLists(merged));
  }));

test('property: no warlord becomes their own ancestor', () =>
  checkMerges(({ relations }) => {
    const edges = relations.filter(({ kind }) => kind === 'parentChild');
    const childIds = groupBy(edges, (edge) => [edge.fromId, edge.toId]);
    expect(edges.filter(({ fromId, toId }) => closesAncestryCycle(childIds, fromId, toId))).toEqual(
      [],
    );
  }));

test('property: tag names, relation pairs and child ids stay unique', () =>
  checkMerges(({ tags, relations, records }) => {
    const sides = records.battle.flatMap((battle) => battle.sides);
    const childRows = [
      ...sides,
      ...sides.flatMap((side) => side.participants),
      ...records.warlord.flatMap((warlord) => warlord.aliases),
    ];
    expect(isDistinct(tags.map(({ name }) => getTagKey(name)))).toBe(true);
    expect(isDistinct(relations.map(({ kind, fromId, toId }) => [kind, fromId, toId].join()))).toBe(
      true,
    );
    expect(isDistinct(childRows.map(({ id }) => id))).toBe(true);
  }));
