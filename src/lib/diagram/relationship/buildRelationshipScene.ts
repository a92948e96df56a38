import { indexById } from '@/lib/domain/collections';
import type { DiagramContent, DiagramNode } from '@/lib/domain/diagram';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import type { Relation } from '@/lib/domain/relation';

import { estimateTextWidth, wrapText } from '../fitText';
import { encloseBounds, inflateBounds, type Bounds, type Point } from '../geometry';
import {
  CAPTION_FONT_SIZE,
  CAPTION_LINE_HEIGHT,
  MAX_ALIAS_WIDTH,
  MAX_NAME_WIDTH,
  NAME_FONT_SIZE,
  NAME_LINE_HEIGHT,
  NAME_OFFSET,
  NODE_RADIUS,
} from './dimensions';
import { placeLabels } from './placeLabels';
import { routeEdges } from './routeEdges';
import type { RelationshipScene, SceneNode } from './types';

/** Width of a caption that holds only an age or two years. */
const SHORT_CAPTION_WIDTH = 58;
const SCENE_MARGIN = 12;

function buildNode(warlord: WarlordSummary, { x, y }: Point): SceneNode {
  const nameLines = wrapText(warlord.name, NAME_FONT_SIZE, MAX_NAME_WIDTH);
  const nameWidth = Math.max(
    SHORT_CAPTION_WIDTH,
    ...nameLines.map((line) => estimateTextWidth(line, NAME_FONT_SIZE)),
  );
  const captionWidths = warlord.aliases
    .filter(({ fromYear }) => fromYear !== null)
    .map(({ name }) => Math.min(MAX_ALIAS_WIDTH, estimateTextWidth(name, CAPTION_FONT_SIZE)))
    .map((aliasWidth) => aliasWidth + SHORT_CAPTION_WIDTH);
  const height = nameLines.length * NAME_LINE_HEIGHT + CAPTION_LINE_HEIGHT;
  const createTextBounds = (width: number): Bounds => ({
    x: x - width / 2,
    y: y + NAME_OFFSET,
    width,
    height,
  });
  const textBounds = createTextBounds(Math.max(nameWidth, ...captionWidths));
  return {
    warlord,
    x,
    y,
    nameLines,
    nameBounds: createTextBounds(nameWidth),
    textBounds,
    bounds: encloseBounds([{ x, y: y - NODE_RADIUS }, textBounds]),
  };
}

/** Nothing in the scene depends on the year, so nodes and labels stay still while it changes. */
export function buildRelationshipScene(
  diagramNodes: DiagramNode[],
  { warlords, relations }: Pick<DiagramContent, 'warlords' | 'relations'>,
  getLabel: (relation: Relation) => string,
): RelationshipScene {
  const warlordById = indexById(warlords);
  const nodes = diagramNodes.flatMap((node) => {
    const warlord = warlordById.get(node.warlordId);
    return warlord ? buildNode(warlord, node) : [];
  });
  const edges = placeLabels(nodes, routeEdges(nodes, relations), getLabel);
  const labels = edges.flatMap(({ label }) => label ?? []);
  const bounds = encloseBounds([...nodes, ...edges, ...labels].map((item) => item.bounds));
  return { nodes, edges, bounds: inflateBounds(bounds, SCENE_MARGIN) };
}
