import fc from 'fast-check';

import { createNotebook, type Notebook } from '@/lib/domain/notebook';
import { closesAncestryCycle, type Relation } from '@/lib/domain/relation';
import { groupBy } from '@/lib/domain/collections';

import { buildPhoto } from '../fakes/buildPhotos';
import { buildAlias, buildIdentity, buildRecord, buildRelation } from '../fakes/buildRecords';

// Ids come from small pools, so that two generated notebooks overlap and conflict.
const WARLORD_IDS = ['w0', 'w1', 'w2', 'w3', 'w4'];
const TAG_IDS = ['t0', 't1', 't2', 't3'];

const text = fc.string({ unit: 'grapheme', maxLength: 8 });
const updatedAt = fc.constantFrom(1, 2, 3).map((day) => `2026-02-0${day}T00:00:00.000Z`);
const year = fc.option(fc.integer({ min: 1550, max: 1556 }));

function pickIds(prefix: string, count: number): fc.Arbitrary<string[]> {
  return fc.shuffledSubarray(Array.from({ length: count }, (_, index) => `${prefix}${index}`));
}

function mapEach<Item>(
  ids: fc.Arbitrary<string[]>,
  createItem: (id: string) => fc.Arbitrary<Item>,
): fc.Arbitrary<Item[]> {
  return ids.chain((values) => fc.tuple(...values.map(createItem)));
}

/** Deals the ids out between two owners, so that no id has two in one notebook. */
function dealIds(prefix: string, count: number): fc.Arbitrary<[string[], string[]]> {
  return fc
    .tuple(pickIds(prefix, count), fc.nat(count))
    .map(([ids, index]) => [ids.slice(0, index), ids.slice(index)]);
}

function keepValidRelations(relations: Relation[]): Relation[] {
  return relations.reduce<Relation[]>((kept, relation) => {
    const { kind, fromId, toId } = relation;
    const edges = kept.filter((edge) => edge.kind === kind);
    const childIds = groupBy(edges, (edge) => [edge.fromId, edge.toId]);
    const isInvalid =
      fromId === toId ||
      childIds.get(fromId)?.includes(toId) ||
      (kind === 'parentChild' && closesAncestryCycle(childIds, fromId, toId));
    return isInvalid ? kept : [...kept, relation];
  }, []);
}

function createContent(warlordIds: string[], tagIds: string[]): fc.Arbitrary<Notebook> {
  const warlordId = fc.constantFrom(...warlordIds);
  const someWarlordIds = fc.shuffledSubarray(warlordIds);
  const shared = fc.record(
    { updatedAt, tagIds: fc.shuffledSubarray(tagIds) },
    { noNullPrototype: true },
  );
  const coordinate = fc.double({ min: 0.001, max: 90, noNaN: true });

  const tags = fc
    .tuple(fc.shuffledSubarray(['Trip', 'book', '城', 'ＴＶ', 'e'], { minLength: 4 }), updatedAt)
    .map(([names, time]) =>
      tagIds.map((id, index) => ({
        ...buildIdentity(id),
        name: names[index] ?? id,
        updatedAt: time,
      })),
    );
  const warlord = dealIds('a', 4).chain((aliasIds) =>
    fc.tuple(
      ...warlordIds.map((id, index) =>
        fc.tuple(shared, text).map(([fields, memo]) =>
          buildRecord('warlord', id, {
            ...fields,
            memo,
            aliases: aliasIds[index]?.map((name) => buildAlias(name)) ?? [],
          }),
        ),
      ),
    ),
  );
  const lords = mapEach(pickIds('l', 3), (id) =>
    fc
      .tuple(warlordId, year)
      .map(([lordId, fromYear]) => ({ id, warlordId: lordId, fromYear, toYear: null })),
  );
  const castle = mapEach(pickIds('c', 1), (id) =>
    fc
      .tuple(shared, lords, coordinate)
      .map(([fields, rows, lat]) =>
        buildRecord('castle', id, { ...fields, lords: rows, lat, lng: lat }),
      ),
  );
  const battle = fc
    .tuple(
      shared,
      fc.shuffledSubarray(['s0', 's1', 's2'], { maxLength: 2 }),
      dealIds('p', 4),
      warlordId,
      pickIds('b', 2),
    )
    .map(([fields, sideIds, participantIds, participantId, ids]) =>
      ids.slice(0, 1).map((battleId) =>
        buildRecord('battle', battleId, {
          ...fields,
          sides: sideIds.map((id, index) => ({
            id,
            label: id,
            participants: (participantIds[index] ?? []).map((rowId) => ({
              id: rowId,
              warlordId: participantId,
              role: '',
              defectedToSideId: sideIds[index + 1] ?? null,
            })),
          })),
        }),
      ),
    );
  const event = mapEach(pickIds('e', 2), (id) =>
    fc
      .tuple(shared, someWarlordIds)
      .map(([fields, ids]) => buildRecord('event', id, { ...fields, warlordIds: ids })),
  );
  const work = mapEach(pickIds('k', 2), (id) =>
    fc.tuple(shared, someWarlordIds, text).map(([fields, ids, actorName]) =>
      buildRecord('work', id, {
        ...fields,
        characters: ids.map((characterId) => ({ warlordId: characterId, actorName })),
      }),
    ),
  );
  const journalEntry = dealIds('photo', 4).chain((photoNames) =>
    mapEach(pickIds('j', 2), (id) =>
      fc.tuple(shared, someWarlordIds, text).map(([fields, ids, body]) =>
        buildRecord('journalEntry', id, {
          ...fields,
          body,
          photos: photoNames[id === 'j0' ? 0 : 1].map((name) => buildPhoto(name)),
          links: ids.map((linkId) => ({ kind: 'warlord', id: linkId })),
        }),
      ),
    ),
  );
  const relations = mapEach(pickIds('r', 8), (id) =>
    fc
      .tuple(
        fc.constantFrom('parentChild', 'alliance'),
        warlordId,
        warlordId,
        updatedAt,
        fc.constantFrom('', 'x', 'y'),
        year,
        fc.boolean(),
      )
      .map(([kind, fromId, toId, time, label, bound, isStart]) =>
        buildRelation(kind, fromId, toId, {
          id,
          updatedAt: time,
          label,
          periods: [{ fromYear: isStart ? bound : null, toYear: isStart ? null : bound }],
        }),
      ),
  ).map(keepValidRelations);
  const diagrams = mapEach(pickIds('d', 2), (id) =>
    fc
      .tuple(updatedAt, fc.option(warlordId), someWarlordIds, coordinate)
      .map(([time, rootWarlordId, ids, x]) => ({
        ...buildIdentity(id),
        updatedAt: time,
        name: id,
        type: 'relationship' as const,
        rootWarlordId,
        maxDistance: 3,
        nodes: ids.map((nodeId) => ({ warlordId: nodeId, x, y: -x })),
      })),
  );

  return fc
    .record({ tags, warlord, castle, battle, event, work, journalEntry, relations, diagrams })
    .map(createNotebook);
}

/** A small notebook that the app could have stored. */
export const notebookArbitrary: fc.Arbitrary<Notebook> = fc
  .tuple(fc.shuffledSubarray(WARLORD_IDS, { minLength: 2 }), fc.shuffledSubarray(TAG_IDS))
  .chain(([warlordIds, tagIds]) => createContent(warlordIds, tagIds));
