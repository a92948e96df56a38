import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { groupBy, indexById } from '@/lib/domain/collections';
import { recordDefinitions } from '@/lib/domain/records/recordDefinitions';
import { LINKABLE_KINDS } from '@/lib/domain/records/recordKind';
import { closesAncestryCycle, relationSchema } from '@/lib/domain/relation';
import { createI18n } from '@/lib/i18n/createI18n';
import { reviewForBlankForm } from '@dev/testing/reviewRecord';

import { referenceDefinitions } from './definitions/referenceDefinitions';
import { describeSources } from './describeSources';
import { loadEntries } from './loadEntries';

const records = LINKABLE_KINDS.flatMap((kind) =>
  loadEntries(kind).map((entry) => ({ kind, entry })),
);
const recordsById = new Map(records.map((record) => [record.entry.id, record]));
const warlordsById = indexById(loadEntries('warlord'));

function getLinkedIds({ kind, entry }) {
  return referenceDefinitions[kind].getLinkedIds(entry);
}

function getParticipantIds(battle) {
  return battle.sides.flatMap(({ participants }) => participants.map((row) => row.warlordId));
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Lists `warlordId` if a certain birth or death year lies outside the given years. */
function listIfNotAlive(ownerId, warlordId, fromYear, toYear = fromYear) {
  const { birthDate, deathDate } = warlordsById.get(warlordId);
  const isUnborn = birthDate && !birthDate.approx && toYear < birthDate.year;
  const isDead = deathDate && !deathDate.approx && fromYear > deathDate.year;
  return isUnborn || isDead ? [`${ownerId}: ${warlordId} in ${fromYear}`] : [];
}

function listImpossibleTenureYears(ownerId, warlordId, { fromYear, toYear }) {
  return [fromYear, toYear].flatMap((year) =>
    year ? listIfNotAlive(ownerId, warlordId, year) : [],
  );
}

test.each([
  ['warlord', 600],
  ['castle', 230],
  ['battle', 100],
  ['event', 50],
  ['work', 60],
])('the catalog has enough entries of kind %s', (kind, minCount) => {
  expect(loadEntries(kind).length).toBeGreaterThanOrEqual(minCount);
});

test.each(LINKABLE_KINDS)('every file of kind %s is loaded', (kind) => {
  const directory = join(__dirname, 'catalog', `${kind}s`);
  const entries = readdirSync(directory).flatMap((name) =>
    JSON.parse(readFileSync(join(directory, name), 'utf8')),
  );

  expect(loadEntries(kind)).toHaveLength(entries.length);
});

test('ids are unique', () => {
  expect(listDuplicates(records.map(({ entry }) => entry.id))).toEqual([]);
});

test('an id begins with the kind of its entry', () => {
  expect(records.filter(({ kind, entry }) => !entry.id.startsWith(`${kind}/`))).toEqual([]);
});

test('every link resolves', () => {
  expect(records.flatMap(getLinkedIds).filter((id) => !recordsById.has(id))).toEqual([]);
});

test('no entry links to itself', () => {
  expect(records.filter((record) => getLinkedIds(record).includes(record.entry.id))).toEqual([]);
});

test.each([
  ['ja', 'japanese'],
  ['en', 'romanized'],
])('every entry passes the schema of its editor (%s, %s names)', (language, script) => {
  const issues = records.flatMap((record) => {
    const linkedRecords = getLinkedIds(record).map((id) => recordsById.get(id));
    const review = reviewForBlankForm(record, linkedRecords, { language, script });
    const { values, additions } = review.appliedContent;
    const results = [
      recordDefinitions[record.kind].schema.safeParse(values),
      ...additions.relations.map((relation) => relationSchema.safeParse(relation)),
    ];
    return results.flatMap(({ error }) => (error ? `${record.entry.id}: ${error.message}` : []));
  });

  expect(issues).toEqual([]);
});

test('no warlord is their own ancestor', () => {
  const edges = loadEntries('warlord').flatMap(({ id, parents }) =>
    parents.map(({ warlordId }) => [warlordId, id]),
  );
  const childIdsByParentId = groupBy(edges, (edge) => edge);

  expect(edges.filter((edge) => closesAncestryCycle(childIdsByParentId, ...edge))).toEqual([]);
});

test('participants were alive at their battle', () => {
  const violations = loadEntries('battle').flatMap((battle) =>
    getParticipantIds(battle).flatMap((warlordId) =>
      listIfNotAlive(battle.id, warlordId, battle.date.year, battle.endDate?.year),
    ),
  );

  expect(violations).toEqual([]);
});

test('castle lords were alive during their tenure', () => {
  const violations = loadEntries('castle').flatMap(({ id, lords }) =>
    lords.flatMap((lord) => listImpossibleTenureYears(id, lord.warlordId, lord)),
  );

  expect(violations).toEqual([]);
});

test('a lord and their vassal were both alive during the service', () => {
  const violations = loadEntries('warlord').flatMap(({ id, lords }) =>
    lords.flatMap((lord) =>
      [id, lord.warlordId].flatMap((warlordId) => listImpossibleTenureYears(id, warlordId, lord)),
    ),
  );

  expect(violations).toEqual([]);
});

test.each(['battle', 'event', 'work'])('a %s lists each warlord once', (kind) => {
  const duplicates = loadEntries(kind).flatMap((entry) =>
    listDuplicates(getLinkedIds({ kind, entry })).map((id) => `${entry.id}: ${id}`),
  );

  expect(duplicates).toEqual([]);
});

test('the sides of a battle have different labels', () => {
  const duplicates = loadEntries('battle').flatMap(({ sides }) =>
    ['en', 'ja'].flatMap((language) => listDuplicates(sides.map(({ label }) => label[language]))),
  );

  expect(duplicates).toEqual([]);
});

test('each of the 200 listed castles has its number and coordinates', () => {
  const numbers = loadEntries('castle')
    .filter(({ topCastleNumber, lat, lng }) => topCastleNumber && lat && lng)
    .map(({ topCastleNumber }) => topCastleNumber)
    .sort((first, second) => first - second);

  expect(numbers).toEqual(Array.from({ length: 200 }, (_, index) => index + 1));
});

test('Sekigahara has at least 30 participants', () => {
  const { entry } = recordsById.get('battle/関ヶ原の戦い');

  expect(getParticipantIds(entry).length).toBeGreaterThanOrEqual(30);
});

test('every entry has sources, and each has a name that the review can show', () => {
  const { t } = createI18n('en');
  const isUnnamed = (source) => describeSources([source], t) === source;
  const entries = records.map(({ entry }) => entry);

  expect(entries.filter(({ sources }) => sources.length === 0 || sources.some(isUnnamed))).toEqual(
    [],
  );
});
