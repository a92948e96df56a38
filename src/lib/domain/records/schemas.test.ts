import { buildAlias, buildRecord } from '@dev/fakes/buildRecords';

import { recordDefinitions } from './recordDefinitions';
import { RECORD_KINDS } from './recordKind';

function parseRecord(kind, fields) {
  return recordDefinitions[kind].schema.safeParse(buildRecord(kind, 'name', fields));
}

function getIssues(kind, fields) {
  return parseRecord(kind, fields).error?.issues.map(
    ({ path, message }) => `${path.join('.')} ${message}`,
  );
}

describe('names and texts', () => {
  test.each(RECORD_KINDS)('a %s needs a name that is more than spaces', (kind) => {
    expect(getIssues(kind, { name: ' 　', title: ' 　' })).toEqual([
      expect.stringMatching(/^(name|title) required$/),
    ]);
  });

  test('a name may have 200 characters, and no more', () => {
    expect(getIssues('warlord', { name: '信'.repeat(200) })).toBeUndefined();
    expect(getIssues('warlord', { name: '信'.repeat(201) })).toEqual(['name shortTextTooLong']);
  });

  test('a text may have 100,000 characters, and no more', () => {
    expect(getIssues('warlord', { memo: 'a'.repeat(100_000) })).toBeUndefined();
    expect(getIssues('warlord', { memo: 'a'.repeat(100_001) })).toEqual(['memo longTextTooLong']);
  });
});

describe('dates', () => {
  test.each([
    [{ year: '0' }, 'yearOutOfRange'],
    [{ year: '2101' }, 'yearOutOfRange'],
    [{ year: '', month: '6' }, 'yearRequired'],
    [{ year: '1582', month: '13' }, 'monthOutOfRange'],
    [{ year: '1582', month: 'x' }, 'monthOutOfRange'],
    [{ year: '1582', month: '6', day: '32' }, 'dayOutOfRange'],
    [{ year: '1582', day: '2' }, 'dayWithoutMonth'],
  ])('%j is refused with %s', (date, errorCode) => {
    expect(getIssues('event', { date })).toEqual([`date ${errorCode}`]);
  });

  test('full-width digits give the same date as plain ones', () => {
    expect(
      parseRecord('event', { date: { year: '１５８２', month: '６', day: ' ２' } }).data.date,
    ).toEqual(parseRecord('event', { date: { year: '1582', month: '6', day: '2' } }).data.date);
  });

  test('a date of digits alone keeps the calendar that the user chose', () => {
    const { data } = parseRecord('event', { date: { year: '1600/10/21', calendar: 'western' } });

    expect(data.date.calendar).toBe('western');
  });

  test('a death in the year of the birth is accepted when its month is unknown', () => {
    expect(
      getIssues('warlord', { birthDate: { year: '1582/6/2' }, deathDate: { year: '1582' } }),
    ).toBeUndefined();
  });

  test('a battle cannot end before it began', () => {
    expect(getIssues('battle', { date: { year: '1580/1/17' }, endDate: { year: '1578' } })).toEqual(
      ['endDate endBeforeStart'],
    );
  });
});

describe('coordinates', () => {
  test.each([
    ['35.155833', '136.139167'],
    ['３５．１５５８３３', '１３６．１３９１６７'],
    ['35°09′21″N', '136°08′21″E'],
    [`N35°9'21"`, `E136°8'21"`],
    ['北緯35度9分21秒', '東経136度8分21秒'],
    ['35.155833, 136.139167', ''],
    ['(35.155833,136.139167)', ''],
    [`35°09'21.0"N 136°08'21.0"E`, ''],
    ['北緯35度9分21秒 東経136度8分21秒', ''],
    ['北35.155833°, 東136.139167°', ''],
  ])('%s and "%s" are the same point', (lat, lng) => {
    expect(parseRecord('castle', { lat, lng }).data).toMatchObject({
      lat: 35.155833,
      lng: 136.139167,
    });
  });

  test('swapped coordinates are refused', () => {
    expect(getIssues('castle', { lat: '136.1', lng: '35.1' })).toEqual(['lat invalidLatitude']);
  });

  test('a decimal comma is not taken for a pair', () => {
    expect(getIssues('castle', { lat: '35,156', lng: '136.1' })).toEqual(['lat invalidLatitude']);
  });

  test('a latitude needs a longitude', () => {
    expect(getIssues('castle', { lat: '35.1' })).toEqual(['lng incompleteCoordinates']);
  });
});

describe('ISBN', () => {
  test.each([
    '9784000000000',
    '978-4-00-000000-0',
    'ISBN-13: 978-4000000000',
    '９７８－４－００－００００００－０',
    'ISBN978-4-00-000000-0 C0193 ¥750E',
  ])('%s is stored as its digits', (isbn) => {
    expect(parseRecord('work', { isbn }).data.isbn).toBe('9784000000000');
  });

  test('an ISBN-10 may end in x', () => {
    expect(parseRecord('work', { isbn: '0-8044-2957-x' }).data.isbn).toBe('080442957X');
  });

  test('a wrong check digit is refused', () => {
    expect(getIssues('work', { isbn: '9784000000001' })).toEqual(['isbn invalidIsbn']);
  });
});

describe('rows', () => {
  const participant = { id: 'row', warlordId: 'A', role: '', defectedToSideId: 'blank' };
  const blankSide = { id: 'blank', label: ' ', participants: [] };

  test('a blank alias is dropped', () => {
    expect(parseRecord('warlord', { aliases: [buildAlias(' ')] }).data.aliases).toEqual([]);
  });

  test('an alias with only a reading needs a name', () => {
    const aliases = [buildAlias(''), buildAlias('', { kana: 'さぶろう' })];

    expect(getIssues('warlord', { aliases })).toEqual(['aliases.1.name required']);
  });

  test('a blank side is dropped, with the defections to it', () => {
    const sides = [blankSide, { id: 'east', label: 'East', participants: [participant] }];

    expect(parseRecord('battle', { sides }).data.sides).toMatchObject([
      { id: 'east', participants: [{ defectedToSideId: null }] },
    ]);
  });

  test('a side with participants needs a label', () => {
    const sides = [{ ...blankSide, participants: [participant] }];

    expect(getIssues('battle', { sides })).toEqual(['sides.0.label required']);
  });
});

test.each([
  ['6月', '2日'],
  ['六', '二'],
  ['６月', '二日'],
])('the month "%s" and the day "%s" are read as numbers', (month, day) => {
  const { data } = parseRecord('event', { date: { year: '1582', month, day } });

  expect(data.date).toMatchObject({ month: 6, day: 2 });
});
