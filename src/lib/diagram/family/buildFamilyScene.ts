import type { DiagramContent } from '@/lib/domain/diagram';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';

import { containsPoint, createBoundsAround, inflateBounds } from '../geometry';
import { layoutFamilyTree } from '../layoutFamilyTree';
import { VERTICAL_NODE_SIZE, WIDE_NODE_SIZE } from './dimensions';
import { routeFamilyEdges } from './routeFamilyEdges';
import { selectFamilyRelations } from './selectFamilyRelations';
import type { Bounds, FamilyEdge, Point } from './types';
import { isJapaneseName } from './typesetName';

const SCENE_MARGIN = 20;
const TAP_MARGIN = 12;

/** `x` and `y` are the centre of the card. */
export interface FamilyCard extends Point {
  warlord: WarlordSummary;
  bounds: Bounds;
  isRoot: boolean;
  hasHiddenRelatives: boolean;
}

export interface FamilyScene {
  cards: FamilyCard[];
  edges: FamilyEdge[];
  bounds: Bounds;
}

/** Cards are tall if at least half of the names are Japanese, and wide otherwise. */
export function buildFamilyScene(
  rootId: string,
  { warlords, relations }: Pick<DiagramContent, 'warlords' | 'relations'>,
): FamilyScene {
  const japaneseNameCount = warlords.filter(({ name }) => isJapaneseName(name)).length;
  const nodeSize = japaneseNameCount * 2 >= warlords.length ? VERTICAL_NODE_SIZE : WIDE_NODE_SIZE;
  const familyRelations = selectFamilyRelations(relations);
  const layout = layoutFamilyTree({
    rootId,
    warlords: warlords.map(({ id, birthDate }) => ({ id, birthYear: birthDate?.year })),
    relations: familyRelations,
    nodeSize,
  });

  const shownIds = new Set(warlords.map(({ id }) => id));
  const idsWithHiddenRelatives = new Set(
    familyRelations.flatMap(({ fromId, toId }) =>
      shownIds.has(fromId) && shownIds.has(toId) ? [] : [fromId, toId],
    ),
  );
  const cards = layout.nodes.flatMap(({ warlordId, x, y }, index) => {
    const warlord = warlords[index];
    if (!warlord) return [];
    return {
      warlord,
      x,
      y,
      bounds: createBoundsAround({ x, y }, nodeSize),
      isRoot: warlordId === rootId,
      hasHiddenRelatives: idsWithHiddenRelatives.has(warlordId),
    };
  });
  return {
    cards,
    edges: routeFamilyEdges(layout, familyRelations, nodeSize),
    bounds: inflateBounds({ x: 0, y: 0, ...layout.size }, SCENE_MARGIN),
  };
}

export function findCardAt({ cards }: FamilyScene, point: Point): FamilyCard | undefined {
  return cards.find(({ bounds }) => containsPoint(inflateBounds(bounds, TAP_MARGIN), point));
}
