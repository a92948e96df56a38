import type { Diagram } from '@/lib/domain/diagram';
import type { HistDate } from '@/lib/domain/histDate';
import { createNotebook, type Notebook } from '@/lib/domain/notebook';
import { JOURNAL_ENTRY_TYPES } from '@/lib/domain/records/journalEntry';
import type { RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { Relation } from '@/lib/domain/relation';

import { buildAlias, buildIdentity, buildRecord, buildRelation, buildTag } from './buildRecords';
import { createRandom } from './createRandom';

const SURNAMES = `織田:おだ 武田:たけだ 上杉:うえすぎ 北条:ほうじょう 毛利:もうり 島津:しまづ 伊達:だて 真田:さなだ
  今川:いまがわ 朝倉:あさくら 斎藤:さいとう 黒田:くろだ 加藤:かとう 蒲生:がもう 立花:たちばな 鍋島:なべしま 南部:なんぶ
  本多:ほんだ 細川:ほそかわ 前田:まえだ 三好:みよし 山内:やまうち 結城:ゆうき 六角:ろっかく 脇坂:わきざか 大友:おおとも`;
const NAME_PARTS = `信:のぶ 長:なが 秀:ひで 吉:よし 家:いえ 康:やす 政:まさ 宗:むね 元:もと 親:ちか 景:かげ 勝:かつ
  頼:より 忠:ただ 隆:たか 久:ひさ 氏:うじ 直:なお 清:きよ 重:しげ 光:みつ 晴:はる 盛:もり 貞:さだ`;
const PLACES = `岩:いわ 松:まつ 高:たか 亀:かめ 鶴:つる 竹:たけ 桜:さくら 石:いし 森:もり 滝:たき 川:かわ 山:やま 沼:ぬま 浜:はま`;
const SENTENCES = [
  '若くして家督を継ぎ、国内の統一を進めた。',
  '城下町を整え、街道と市を保護した。',
  '石垣と堀切がよく残っていて見ごたえがある。',
  'Held the border fort through a long winter siege.',
  'The chronicles disagree about what happened next.',
];
const TAG_COUNT = 40;
const DIAGRAM_NODE_COUNT = 30;
const TIE_KINDS = ['lordVassal', 'alliance', 'hostility'] as const;

function parseWords(list: string): { kanji: string; kana: string }[] {
  return list.split(/\s+/).map((word) => {
    const [kanji = '', kana = ''] = word.split(':');
    return { kanji, kana };
  });
}

/**
 * Generates `warlordCount` warlords with the ids `warlord-0` and so on, and in proportion to them:
 * castles 10%, battles 10%, events 5%, works 5%, journal entries 20% and relations 150%.
 */
export function generateNotebook(warlordCount: number, seed = 1): Notebook {
  const random = createRandom(seed);
  const [surnames, nameParts, places] = [
    parseWords(SURNAMES),
    parseWords(NAME_PARTS),
    parseWords(PLACES),
  ];
  const tags = Array.from({ length: TAG_COUNT }, (_, index) => buildTag(`topic ${index}`));

  const pickInteger = (count: number): number => Math.floor(random() * count);
  const pickItem = <Item>(items: readonly Item[]): Item => items[pickInteger(items.length)] as Item;
  const pickWarlordIds = (count: number): string[] => [
    ...new Set(Array.from({ length: count }, () => `warlord-${pickInteger(warlordCount)}`)),
  ];
  const createProse = (): string => pickItem(SENTENCES) + pickItem(SENTENCES) + pickItem(SENTENCES);
  const createDate = (year = 1467 + pickInteger(150)): HistDate => ({
    year,
    ...(random() < 0.5 && { month: 1 + pickInteger(12), day: 1 + pickInteger(29) }),
    isLeapMonth: false,
    approx: random() < 0.1,
    calendar: 'japanese',
  });
  const createWord = (parts: typeof places): { kanji: string; kana: string } => {
    const [first, second] = [pickItem(parts), pickItem(parts)];
    return { kanji: first.kanji + second.kanji, kana: first.kana + second.kana };
  };
  const getCount = (share: number): number => Math.ceil(warlordCount * share);

  function generateRecords<Kind extends RecordKind>(
    kind: Kind,
    share: number,
    createFields: (id: string, index: number) => Partial<RecordByKind[Kind]>,
  ): RecordByKind[Kind][] {
    return Array.from({ length: getCount(share) }, (_, index) => {
      const id = `${kind}-${index}`;
      return { ...buildRecord(kind, id, createFields(id, index)), tagIds: [pickItem(tags).id] };
    });
  }

  const warlord = generateRecords('warlord', 1, (id, index) => {
    const [surname, givenName, alias] = [
      pickItem(surnames),
      createWord(nameParts),
      createWord(nameParts),
    ];
    // Later warlords are born later, so that a parent has a lower index than the child.
    const birthYear = 1450 + Math.floor((150 * index) / warlordCount);
    return {
      name: surname.kanji + givenName.kanji,
      kana: `${surname.kana} ${givenName.kana}`,
      clan: `${surname.kanji}氏`,
      birthDate: createDate(birthYear),
      deathDate: createDate(birthYear + 20 + pickInteger(55)),
      aliases: [
        buildAlias(alias.kanji, { id: `${id}-alias`, kana: alias.kana, fromYear: birthYear + 15 }),
      ],
      summary: createProse(),
    };
  });
  const castle = generateRecords('castle', 0.1, (id, index) => {
    const { kanji, kana } = createWord(places);
    return {
      name: `${kanji}城`,
      kana: `${kana}じょう`,
      location: `${createWord(places).kanji}市`,
      topCastleNumber: index < 150 ? index + 1 : null,
      lords: pickWarlordIds(4).map((warlordId, lordIndex) => ({
        id: `${id}-lord-${lordIndex}`,
        warlordId,
        fromYear: 1540 + 15 * lordIndex,
        toYear: 1555 + 15 * lordIndex,
      })),
      summary: createProse(),
    };
  });
  const battle = generateRecords('battle', 0.1, (id) => {
    const { kanji, kana } = createWord(places);
    const participants = pickWarlordIds(12).map((warlordId) => ({
      id: `${id}-${warlordId}`,
      warlordId,
      role: '',
      defectedToSideId: null,
    }));
    const sides = [0, 1].map((sideIndex) => ({
      id: `${id}-side-${sideIndex}`,
      label: `${pickItem(surnames).kanji}軍`,
      participants: participants.filter((_, index) => index % 2 === sideIndex),
    }));
    return {
      name: `${kanji}の戦い`,
      kana: `${kana}のたたかい`,
      date: createDate(),
      sides,
      summary: createProse(),
    };
  });
  const event = generateRecords('event', 0.05, () => ({
    title: `${createWord(places).kanji}の変`,
    date: createDate(),
    warlordIds: pickWarlordIds(3),
    summary: createProse(),
  }));
  const work = generateRecords('work', 0.05, () => ({
    title: `${createWord(nameParts).kanji}物語`,
    year: 1950 + pickInteger(75),
    rating: 1 + pickInteger(5),
    impressions: createProse(),
    characters: pickWarlordIds(8).map((warlordId) => ({ warlordId, actorName: '' })),
  }));
  const journalEntry = generateRecords('journalEntry', 0.2, () => {
    const visitedCastle = pickItem(castle);
    return {
      title: `${visitedCastle.name}を歩く`,
      type: pickItem(JOURNAL_ENTRY_TYPES),
      visitDate: new Date(Date.UTC(2016, 0, 1 + pickInteger(3650))).toISOString().slice(0, 10),
      body: createProse() + createProse(),
      links: [{ kind: 'castle' as const, id: visitedCastle.id }],
    };
  });

  const relations = warlord.slice(1).flatMap(({ id }, previousIndex): Relation[] => {
    const pickEarlierId = (): string => `warlord-${Math.max(0, previousIndex - pickInteger(40))}`;
    const fromYear = 1500 + pickInteger(100);
    const periods = [{ fromYear, toYear: fromYear + pickInteger(20) }];
    const tie = buildRelation(pickItem(TIE_KINDS), pickEarlierId(), id, { periods });
    return previousIndex % 2 === 0
      ? [tie, buildRelation('parentChild', pickEarlierId(), id)]
      : [tie];
  });

  const diagramFields = { rootWarlordId: null, maxDistance: 3, nodes: [] };
  const nodes = warlord.slice(0, DIAGRAM_NODE_COUNT).map(({ id }, index) => ({
    warlordId: id,
    x: 150 * (index % 5),
    y: 170 * Math.floor(index / 5),
  }));
  const diagrams: Diagram[] = [
    { ...buildIdentity('diagram-0'), ...diagramFields, name: 'Ties', type: 'relationship', nodes },
    {
      ...buildIdentity('diagram-1'),
      ...diagramFields,
      name: 'Lineage',
      type: 'family',
      rootWarlordId: 'warlord-0',
    },
  ];

  return createNotebook({
    tags,
    warlord,
    castle,
    battle,
    event,
    work,
    journalEntry,
    relations,
    diagrams,
  });
}
