// A few entries that hold every kind of link. They are test data, not reference data.

import type { ReferenceRecord, WarlordEntry, WorkEntry } from '@/lib/reference/entries';

import { buildDate } from './buildRecords';

const sources = ['fake catalog'];

function buildWarlord(
  [name, kana, nameEnglish]: [string, string, string],
  fields: Partial<WarlordEntry>,
): ReferenceRecord {
  const noRows = { aliases: [], parents: [], spouses: [], lords: [] };
  const entry = { id: `warlord/${name}`, name, kana, nameEnglish, sources, ...noRows, ...fields };
  return { kind: 'warlord', entry };
}

export const FAKE_RECORDS: ReferenceRecord[] = [
  buildWarlord(['織田信長', 'おだ のぶなが', 'Oda Nobunaga'], {
    clan: '織田氏',
    birthDate: buildDate(1534),
    deathDate: buildDate(1582),
    aliases: [
      { type: 'childhood', name: '吉法師', kana: 'きっぽうし' },
      { type: 'common', name: '三郎', kana: 'さぶろう' },
    ],
    parents: [{ warlordId: 'warlord/織田信秀', subtype: 'biological' }],
    spouses: [{ warlordId: 'warlord/濃姫', subtype: 'principalWife' }],
    lords: [{ warlordId: 'warlord/織田信秀', toYear: 1552 }],
    summary: { en: 'Lord of Owari.', ja: '尾張の戦国大名。' },
  }),
  buildWarlord(['織田信秀', 'おだ のぶひで', 'Oda Nobuhide'], {
    birthDate: buildDate(1511),
    deathDate: buildDate(1552),
  }),
  buildWarlord(['濃姫', 'のうひめ', 'Nōhime'], {}),
  buildWarlord(['今川義元', 'いまがわ よしもと', 'Imagawa Yoshimoto'], {}),
  buildWarlord(['徳川家康', 'とくがわ いえやす', 'Tokugawa Ieyasu'], {
    aliases: [{ type: 'formal', name: '松平元康', kana: 'まつだいら もとやす' }],
  }),
  {
    kind: 'castle',
    entry: {
      id: 'castle/清洲城',
      name: '清洲城',
      kana: 'きよすじょう',
      nameEnglish: 'Kiyosu Castle',
      location: '愛知県清須市',
      lat: 35.2167,
      lng: 136.8436,
      formerNames: ['清須城'],
      lords: [
        { warlordId: 'warlord/織田信長', fromYear: 1555, toYear: 1563 },
        { warlordId: 'warlord/織田信長', fromYear: 1567, toYear: 1575 },
      ],
      sources,
    },
  },
  {
    kind: 'battle',
    entry: {
      id: 'battle/桶狭間の戦い',
      name: '桶狭間の戦い',
      kana: 'おけはざまのたたかい',
      nameEnglish: 'Battle of Okehazama',
      date: buildDate('1560年5月19日'),
      place: '尾張国桶狭間',
      outcome: { en: 'Oda victory', ja: '織田軍の勝利' },
      castleId: 'castle/清洲城',
      sides: [
        {
          label: { en: 'Oda army', ja: '織田軍' },
          participants: [{ warlordId: 'warlord/織田信長', role: { en: 'Commander', ja: '大将' } }],
        },
        {
          label: { en: 'Imagawa army', ja: '今川軍' },
          participants: [
            { warlordId: 'warlord/今川義元' },
            { warlordId: 'warlord/徳川家康', defectedToSideIndex: 0 },
          ],
        },
      ],
      sources,
    },
  },
  {
    kind: 'event',
    entry: {
      id: 'event/楽市令',
      title: '楽市令',
      kana: 'らくいちれい',
      nameEnglish: 'Free Market Edict',
      kind: 'policy',
      date: buildDate(1567),
      warlordIds: ['warlord/織田信長'],
      sources,
    },
  },
];

export const FAKE_WORKS: WorkEntry[] = [
  {
    id: 'work/Taikoki',
    title: 'Taikoki',
    kana: 'たいこうき',
    nameEnglish: 'Taikoki',
    type: 'novel',
    creator: 'Eiji Yoshikawa',
    year: 1939,
    isbn: '9784000000000',
    characters: [{ warlordId: 'warlord/織田信長' }],
    summary: { en: 'A life of Hideyoshi.', ja: '秀吉の一代記。' },
    sources,
  },
];

export function getFakeRecord(id: string): ReferenceRecord {
  const record = FAKE_RECORDS.find(({ entry }) => entry.id === id);
  if (!record) throw new Error(`The fake catalog has no entry with id=${id}`);
  return record;
}
