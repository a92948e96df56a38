import { MAX_FAMILY_DISTANCE } from '@/lib/domain/diagram';
import { createNotebook, type Notebook } from '@/lib/domain/notebook';
import type { Relation, RelationKind } from '@/lib/domain/relation';

import { buildDiagram, buildFamilyTree } from './buildDiagram';
import { buildDate, buildRecord, buildRelation } from './buildRecords';
import { createRandom } from './createRandom';
import { generateFamilyGraph } from './generateFamilyGraph';
import { generateNotebook } from './generateNotebook';

const NODE_COUNT = 200;
const EDGE_COUNT = 600;
const FAMILY_SIZE = 400;
const TIE_KINDS: RelationKind[] = ['lordVassal', 'alliance', 'hostility', 'other'];

const MIXED_NAMES = [
  'ルイス・フロイス',
  'ジュスト高山',
  'ヤン・ヨーステン',
  '平井定武の娘（浅井長政の正室）',
  '長宗我部宮内少輔秦元親入道雪蹊恕三大禅定門土佐国岡豊城主四国統一者従四位下侍従',
  'William Adams',
];
const LATIN_NAMES = [
  'Chōsokabe Motochika',
  'Oda Nobunaga',
  'Oichi',
  'Toyotomi no Ason Hashiba Chikuzen no Kami',
  'Kobayakawa Takakage',
  '淀殿',
];

function generateTies(warlordIds: string[], seed: number): Relation[] {
  const random = createRandom(seed);
  const pickIndex = (count: number): number => Math.floor(random() * count);
  const relationById = new Map<string, Relation>();
  while (relationById.size < EDGE_COUNT) {
    const fromIndex = pickIndex(warlordIds.length);
    const [fromId, toId] = [warlordIds[fromIndex], warlordIds[fromIndex + 1 + pickIndex(20)]];
    if (!fromId || !toId) continue;
    const fromYear = 1500 + pickIndex(100);
    const relation = buildRelation(
      TIE_KINDS[pickIndex(TIE_KINDS.length)] ?? 'other',
      fromId,
      toId,
      {
        periods: [{ fromYear, toYear: fromYear + pickIndex(40) }],
      },
    );
    relationById.set(relation.id, relation);
  }
  return [...relationById.values()];
}

/** The first two of `names` are married, and the others are their children. */
function buildFamilyRelations([father = '', mother = '', ...children]: string[]): Relation[] {
  return [
    buildRelation('spouse', father, mother),
    ...children.flatMap((child) => [
      buildRelation('parentChild', father, child),
      buildRelation('parentChild', mother, child),
    ]),
  ];
}

/** "Large diagram" has 200 nodes and 600 edges, "Large tree" 400 people; the rest, awkward names. */
export function generateDiagramNotebook(seed = 1): Notebook {
  const generateWarlords = (count: number): Notebook['records']['warlord'] =>
    generateNotebook(count, seed).records.warlord.map((warlord) => ({ ...warlord, tagIds: [] }));
  const nodeWarlords = generateWarlords(NODE_COUNT);
  const nodeIds = nodeWarlords.map(({ id }) => id);
  const names = generateWarlords(FAMILY_SIZE).map(({ name }) => name);
  const family = generateFamilyGraph({ seed, personCount: FAMILY_SIZE });

  return createNotebook({
    warlord: [
      ...nodeWarlords,
      ...family.warlords.map(({ id, birthYear = 1500 }, index) =>
        buildRecord('warlord', id, { name: names[index], birthDate: buildDate(birthYear) }),
      ),
      ...[...MIXED_NAMES, ...LATIN_NAMES].map((name) =>
        buildRecord('warlord', name, { birthDate: buildDate('c. 1550') }),
      ),
    ],
    relations: [
      ...generateTies(nodeIds, seed),
      ...family.relations.map(({ kind, fromId, toId, subtype }) =>
        buildRelation(kind, fromId, toId, { subtype: subtype === 'adoptive' ? subtype : null }),
      ),
      ...buildFamilyRelations(MIXED_NAMES),
      ...buildFamilyRelations(LATIN_NAMES),
    ],
    diagrams: [
      buildDiagram('Large diagram', nodeIds),
      buildFamilyTree('Large tree', family.rootId, MAX_FAMILY_DISTANCE),
      buildDiagram('Long names', MIXED_NAMES),
      buildFamilyTree('Mixed names', MIXED_NAMES[0] ?? null),
      buildFamilyTree('Latin names', LATIN_NAMES[0] ?? null),
    ],
  });
}
