const TICK_STEPS = [5, 10, 20, 25, 50, 100, 250];
const WIDEST_TICK_STEP = 500;
const MAX_INTERVAL_COUNT = 6;

export interface YearAxis {
  firstYear: number;
  lastYear: number;
  /** Evenly spaced round years, from `firstYear` to `lastYear`. */
  ticks: number[];
}

/** Returns an axis of round years that covers the given ones, and is never of zero length. */
export function buildYearAxis(earliestYear: number, latestYear: number): YearAxis {
  const countIntervals = (step: number): number =>
    Math.floor(latestYear / step) + 1 - Math.floor(earliestYear / step);
  const step =
    TICK_STEPS.find((size) => countIntervals(size) <= MAX_INTERVAL_COUNT) ?? WIDEST_TICK_STEP;
  const firstYear = earliestYear - (earliestYear % step);
  const intervalCount = countIntervals(step);
  return {
    firstYear,
    lastYear: firstYear + intervalCount * step,
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => firstYear + index * step),
  };
}

/** Returns how far along `axis` a year lies, from 0 to 100. */
export function getAxisPercent({ firstYear, lastYear }: YearAxis, year: number): number {
  return (100 * (year - firstYear)) / (lastYear - firstYear);
}
