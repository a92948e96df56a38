import type { Diagram } from '@/lib/domain/diagram';
import type { Relation } from '@/lib/domain/relation';

import { buildIdentity, buildRelation } from '../buildRecords';
import type { Localize } from './sampleWarlords';

function buildPeriods(...ranges: [number, number][]): Pick<Relation, 'periods'> {
  return { periods: ranges.map(([fromYear, toYear]) => ({ fromYear, toYear })) };
}

const FAMILIES: [parents: string[], children: string[]][] = [
  [['織田信秀'], ['織田信長', 'お市の方']],
  [
    ['浅井長政', 'お市の方'],
    ['淀殿', '初', '江'],
  ],
  [['豊臣秀吉', '淀殿'], ['豊臣秀頼']],
  [
    ['徳川秀忠', '江'],
    ['千姫', '徳川家光'],
  ],
  [['徳川家康'], ['徳川秀忠']],
  [['武田信玄'], ['武田勝頼']],
];

export function createSampleRelations(): Relation[] {
  return [
    ...FAMILIES.flatMap(([parents, children]) =>
      parents.flatMap((parent) =>
        children.map((child) =>
          buildRelation('parentChild', parent, child, { subtype: 'biological' }),
        ),
      ),
    ),
    buildRelation('parentChild', '豊臣秀吉', '豊臣秀次', {
      subtype: 'adoptive',
      ...buildPeriods([1591, 1595]),
    }),
    buildRelation('spouse', '浅井長政', 'お市の方', {
      subtype: 'principalWife',
      ...buildPeriods([1567, 1573]),
    }),
    buildRelation('spouse', '豊臣秀吉', '淀殿', { subtype: 'concubine' }),
    buildRelation('spouse', '徳川秀忠', '江'),
    buildRelation('spouse', '豊臣秀頼', '千姫'),
    buildRelation('alliance', '織田信長', '徳川家康', {
      label: '清洲同盟',
      ...buildPeriods([1562, 1582]),
    }),
    buildRelation('alliance', '織田信長', '上杉謙信', buildPeriods([1572, 1576])),
    buildRelation('alliance', '織田信長', '浅井長政', buildPeriods([1567, 1569])),
    buildRelation('alliance', '武田信玄', '北条氏康', buildPeriods([1554, 1568])),
    buildRelation('hostility', '織田信長', '浅井長政', buildPeriods([1570, 1573])),
    buildRelation('hostility', '織田信長', '武田信玄', buildPeriods([1572, 1573])),
    buildRelation('hostility', '上杉謙信', '武田信玄', buildPeriods([1553, 1573])),
    buildRelation('hostility', '武田信玄', '徳川家康', {
      label: '三方ヶ原',
      ...buildPeriods([1572, 1573]),
    }),
    buildRelation('lordVassal', '織田信長', '豊臣秀吉', buildPeriods([1554, 1582])),
    buildRelation('lordVassal', '織田信長', '明智光秀', buildPeriods([1568, 1582])),
    buildRelation('lordVassal', '豊臣秀吉', '石田三成'),
    buildRelation('lordVassal', '徳川家康', '井伊直政', buildPeriods([1575, 1602])),
  ];
}

const ENCIRCLEMENT_NODES: [warlordId: string, x: number, y: number][] = [
  ['織田信長', 0, 0],
  ['上杉謙信', -5, -210],
  ['浅井長政', -150, -115],
  ['武田信玄', 145, -120],
  ['徳川家康', 150, 125],
  ['明智光秀', -5, 215],
  ['豊臣秀吉', -150, 145],
];

export function createSampleDiagrams(localize: Localize): Diagram[] {
  return [
    {
      ...buildIdentity('diagram:encirclement'),
      name: localize('Around Nobunaga', '信長包囲網'),
      type: 'relationship',
      rootWarlordId: null,
      maxDistance: 3,
      nodes: ENCIRCLEMENT_NODES.map(([warlordId, x, y]) => ({ warlordId, x, y })),
    },
    {
      ...buildIdentity('diagram:sisters'),
      name: localize('The Azai sisters', '浅井三姉妹'),
      type: 'family',
      rootWarlordId: 'お市の方',
      maxDistance: 3,
      nodes: [],
    },
  ];
}
