import { buildAlias, buildDate, buildRecord, buildRelation } from '@dev/fakes/buildRecords';

import { buildChronology } from './chronology';

const NO_LINKS = {
  lordships: [],
  participations: [],
  events: [],
  appearances: [],
  relatedWarlords: [],
};

function buildLife(fields, links = {}) {
  return buildChronology(buildRecord('warlord', 'self', fields), { ...NO_LINKS, ...links });
}

function buildRelationLinks(kind, fromId, toId, relationFields, otherFields = {}) {
  const relation = buildRelation(kind, fromId, toId, relationFields);
  return { relatedWarlords: [{ relation, warlord: buildRecord('warlord', 'other', otherFields) }] };
}

const since1560 = { periods: [{ fromYear: 1560, toYear: null }] };

test.each(['1582', '1582/6', '1582/6/2'])(
  'warlord chronology: a death in %s follows an event on 1582/6/2',
  (death) => {
    const life = buildLife(
      { deathDate: buildDate(death) },
      { events: [{ date: buildDate('1582/6/2') }] },
    );

    expect(life.map(({ type }) => type)).toEqual(['event', 'death']);
  },
);

test('warlord chronology: a birth precedes a name that dates from the same year', () => {
  const life = buildLife({
    birthDate: buildDate('1534/5/12'),
    aliases: [buildAlias('吉法師', { fromYear: 1534 })],
  });

  expect(life.map(({ type }) => type)).toEqual(['birth', 'alias']);
});

test.each([
  ['lordVassal', 'other', 'self', null, 'lord'],
  ['lordVassal', 'self', 'other', null, 'vassal'],
  ['spouse', 'self', 'other', null, 'spouse'],
  ['parentChild', 'self', 'other', 'adoptive', 'adoptedChild'],
  ['parentChild', 'other', 'self', 'adoptive', 'adoptiveParent'],
])(
  'warlord chronology: %s from %s to %s (%s) has the role %s',
  (kind, fromId, toId, subtype, role) => {
    expect(
      buildLife({}, buildRelationLinks(kind, fromId, toId, { ...since1560, subtype })),
    ).toMatchObject([{ type: 'tie', role }]);
  },
);

test('warlord chronology: a child appears at the child’s birth', () => {
  const links = buildRelationLinks(
    'parentChild',
    'self',
    'other',
    {},
    { birthDate: buildDate(1557) },
  );

  expect(buildLife({}, links)).toMatchObject([{ type: 'childBirth', date: { year: 1557 } }]);
});

test('warlord chronology: a parent’s birth is not part of the life', () => {
  expect(
    buildLife(
      {},
      buildRelationLinks('parentChild', 'other', 'self', {}, { birthDate: buildDate(1511) }),
    ),
  ).toEqual([]);
});

test('warlord chronology: each period of a relation is an entry', () => {
  const periods = [
    { fromYear: 1554, toYear: 1568 },
    { fromYear: 1571, toYear: 1573 },
  ];

  expect(
    buildLife({}, buildRelationLinks('alliance', 'self', 'other', { periods })).map(
      ({ date }) => date.year,
    ),
  ).toEqual([1554, 1571]);
});
