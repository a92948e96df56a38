const YEARS_PER_DECADE = 10;
const TICK_STEPS = [10, 20, 25, 50, 100, 250];
const WIDEST_TICK_STEP = 500;
const MAX_INTERVAL_COUNT = 6;

export interface YearAxis {
  firstYear: number;
  lastYear: number;
  /** The round years to label. */
  ticks: number[];
}

/** Returns an axis over the whole decades of the given years, so never one of zero length. */
export function buildYearAxis(earliestYear: number, latestYear: number): YearAxis {
  const firstYear = earliestYear - (earliestYear % YEARS_PER_DECADE);
  const lastYear = latestYear - (latestYear % YEARS_PER_DECADE) + YEARS_PER_DECADE;
  const step =
    TICK_STEPS.find((size) => (lastYear - firstYear) / size <= MAX_INTERVAL_COUNT) ??
    WIDEST_TICK_STEP;
  const ticks = [];
  for (let year = Math.ceil(firstYear / step) * step; year <= lastYear; year += step)
    ticks.push(year);
  return { firstYear, lastYear, ticks };
}

/** Returns how far along `axis` a year lies, from 0 to 100. */
export function getAxisPercent({ firstYear, lastYear }: YearAxis, year: number): number {
  return (100 * (year - firstYear)) / (lastYear - firstYear);
}
