import { TOP_CASTLE_LIST_SIZE } from './records/castle';
import type { CastleSummary } from './records/recordSummary';

/** In the order of their numbers: 1–100, then 101–200. */
export const TOP_CASTLE_LISTS = ['top', 'continued'] as const;

/** Both lists are numbered from north to south. These are each region's last numbers in them. */
const REGIONS = [
  { name: 'tohoku', lastNumbers: [13, 111] },
  { name: 'kanto', lastNumbers: [32, 133] },
  { name: 'tokai', lastNumbers: [48, 155] },
  { name: 'kinki', lastNumbers: [62, 167] },
  { name: 'chugoku', lastNumbers: [84, 180] },
  { name: 'kyushu', lastNumbers: [100, 200] },
] as const;

export type CastleRegion = (typeof REGIONS)[number]['name'];

type VisitState = Pick<CastleSummary, 'visitCount' | 'isMarkedVisited'>;

export function isCastleVisited({ visitCount, isMarkedVisited }: VisitState): boolean {
  return visitCount > 0 || isMarkedVisited;
}

export function getTopCastleListIndex(topCastleNumber: number): number {
  return Math.floor((topCastleNumber - 1) / TOP_CASTLE_LIST_SIZE);
}

export function getTopCastleRegion(topCastleNumber: number): CastleRegion {
  const listIndex = getTopCastleListIndex(topCastleNumber);
  const region = REGIONS.find(
    ({ lastNumbers }) => topCastleNumber <= (lastNumbers[listIndex] ?? 0),
  );
  if (!region) throw new RangeError(`topCastleNumber must be 1–200, got ${topCastleNumber}`);
  return region.name;
}

/** Maps each number to the notebook's castle. Of two with one number, a visited one counts. */
export function indexByTopCastleNumber(castles: CastleSummary[]): Map<number, CastleSummary> {
  const castleByNumber = new Map<number, CastleSummary>();
  for (const castle of castles) {
    const number = castle.topCastleNumber;
    if (number !== null && (!castleByNumber.has(number) || isCastleVisited(castle))) {
      castleByNumber.set(number, castle);
    }
  }
  return castleByNumber;
}

export function countVisitedCastles(castles: CastleSummary[], listIndex: number): number {
  return [...indexByTopCastleNumber(castles)].filter(
    ([number, castle]) => getTopCastleListIndex(number) === listIndex && isCastleVisited(castle),
  ).length;
}
