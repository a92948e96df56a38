import type { Person } from '../buildFamilyGraph';
import { LANE_SPACING } from '../dimensions';

export interface Card {
  person: Person;
  x: number;
  rowIndex: number;
  /** Index in the row, from the left. */
  columnIndex: number;
}

/** Open interval of x. */
export interface Interval {
  min: number;
  max: number;
}

/** Distance that a port keeps from the rounded corner of its card. */
const PORT_INSET = 8;
const PORT_STEP = 2;

export function areNeighbours(first: Card, second: Card): boolean {
  return (
    first.rowIndex === second.rowIndex && Math.abs(first.columnIndex - second.columnIndex) === 1
  );
}

/** Returns the intervals in which no line may pass `row`: cards, and the gaps within couples. */
export function getObstacles(row: Card[], nodeWidth: number): Interval[] {
  const reach = nodeWidth / 2 + LANE_SPACING;
  return row.map((card, index) => {
    const next = row[index + 1];
    const isMarriedToNext = next && card.person.spouses.includes(next.person);
    return { min: card.x - reach, max: (isMarriedToNext ? next.x : card.x) + reach };
  });
}

export function getLineObstacle(x: number): Interval {
  return { min: x - LANE_SPACING, max: x + LANE_SPACING };
}

/** Returns the x nearest to `preferredX` that lies in none of `obstacles`. */
export function findFreeX(preferredX: number, obstacles: Interval[]): number {
  const findFreeXToward = (side: keyof Interval): number => {
    let x = preferredX;
    const containsX = ({ min, max }: Interval): boolean => min < x && x < max;
    for (let hit = obstacles.find(containsX); hit; hit = obstacles.find(containsX)) x = hit[side];
    return x;
  };
  const right = findFreeXToward('max');
  if (right === preferredX) return preferredX;
  const left = findFreeXToward('min');
  return preferredX - left < right - preferredX ? left : right;
}

/** Returns those of `occupiedXs` that can be too close to a port of `card`. */
export function getNearbyXs(card: Card, nodeWidth: number, occupiedXs: number[]): number[] {
  const min = card.x - nodeWidth / 2 - LANE_SPACING;
  const max = card.x + nodeWidth / 2 + LANE_SPACING;
  return occupiedXs.filter((x) => min < x && x < max);
}

/** Returns the x on `card`, near `preferredX`, that keeps clear of the lines at `nearbyXs`. */
export function findPortX(
  card: Card,
  nodeWidth: number,
  preferredX: number,
  nearbyXs: number[],
): number {
  const reach = nodeWidth / 2 - PORT_INSET;
  const getClearance = (candidate: number): number =>
    nearbyXs.reduce((clearance, x) => Math.min(clearance, Math.abs(x - candidate)), LANE_SPACING);

  let bestX = Math.min(Math.max(preferredX, card.x - reach), card.x + reach);
  if (getClearance(bestX) === LANE_SPACING) return bestX;
  for (let x = card.x - reach; x <= card.x + reach; x += PORT_STEP) {
    const gain = getClearance(x) - getClearance(bestX);
    const isNearer = Math.abs(x - preferredX) < Math.abs(bestX - preferredX);
    if (gain > 0 || (gain === 0 && isNearer)) bestX = x;
  }
  return bestX;
}
