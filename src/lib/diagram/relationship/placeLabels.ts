import type { Relation } from '@/lib/domain/relation';

import { estimateTextWidth, truncateText } from '../fitText';
import { createBoundsAround, doBoundsIntersect, type Bounds } from '../geometry';
import { getCurvePoint } from './curves';
import { LABEL_FONT_SIZE, LABEL_HEIGHT, NODE_RADIUS } from './dimensions';
import type { RoutedEdge, SceneEdge, SceneNode } from './types';

const MAX_TEXT_WIDTH = 99;
const LABEL_PADDING = 9;
/** Positions along an edge, in order of preference. */
const CANDIDATE_POSITIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
const CELL_SIZE = 128;
const CELLS_PER_ROW = 65_536;

/** A spatial hash of the rectangles that are taken. */
type OccupancyGrid = Map<number, Bounds[]>;

function listCellKeys({ x, y, width, height }: Bounds): number[] {
  const keys = [];
  for (let row = Math.floor(y / CELL_SIZE); row * CELL_SIZE <= y + height; row++) {
    for (let column = Math.floor(x / CELL_SIZE); column * CELL_SIZE <= x + width; column++) {
      keys.push(row * CELLS_PER_ROW + column);
    }
  }
  return keys;
}

function occupyBounds(grid: OccupancyGrid, bounds: Bounds): void {
  for (const key of listCellKeys(bounds)) grid.set(key, [...(grid.get(key) ?? []), bounds]);
}

function isOccupied(grid: OccupancyGrid, bounds: Bounds): boolean {
  return listCellKeys(bounds).some((key) =>
    grid.get(key)?.some((other) => doBoundsIntersect(bounds, other)),
  );
}

/** Puts each label at the first position of its edge where it covers no node, name or label. */
export function placeLabels(
  nodes: SceneNode[],
  edges: RoutedEdge[],
  getLabel: (relation: Relation) => string,
): SceneEdge[] {
  const grid: OccupancyGrid = new Map();
  const discSize = { width: 2 * NODE_RADIUS, height: 2 * NODE_RADIUS };
  for (const node of nodes) {
    occupyBounds(grid, createBoundsAround(node, discSize));
    occupyBounds(grid, node.textBounds);
  }

  return edges.map((edge) => {
    const text = truncateText(getLabel(edge.relation), LABEL_FONT_SIZE, MAX_TEXT_WIDTH);
    const width = estimateTextWidth(text, LABEL_FONT_SIZE) + 2 * LABEL_PADDING;
    for (const position of CANDIDATE_POSITIONS) {
      const center = getCurvePoint(edge.curve, position);
      const bounds = createBoundsAround(center, { width, height: LABEL_HEIGHT });
      if (isOccupied(grid, bounds)) continue;
      occupyBounds(grid, bounds);
      return { ...edge, label: { text, bounds } };
    }
    return { ...edge, label: null };
  });
}
