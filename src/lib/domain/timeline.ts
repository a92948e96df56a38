import { getHistDateSortKey, type HistDate } from './histDate';
import type { RecordSummary } from './records/recordSummary';

/** In the order of items that share a date: a death follows the battle that caused it. */
export const TIMELINE_KINDS = ['birth', 'battle', 'event', 'death', 'journalEntry'] as const;

export type TimelineKind = (typeof TIMELINE_KINDS)[number];

export interface TimelineItem {
  kind: TimelineKind;
  record: RecordSummary;
}

export function getTimelineSortKey(kind: TimelineKind, date: HistDate): number {
  return getHistDateSortKey(date) * 10 + TIMELINE_KINDS.indexOf(kind);
}

export function getTimelineDate({ kind, record }: TimelineItem): HistDate | null {
  switch (record.kind) {
    case 'warlord':
      return kind === 'birth' ? record.birthDate : record.deathDate;
    case 'battle':
    case 'event':
      return record.date;
    case 'journalEntry':
      return record.histDate;
    default:
      return null;
  }
}

export interface HistogramBin {
  fromYear: number;
  toYear: number;
  itemCount: number;
}

const BIN_WIDTHS = [1, 2, 5, 10, 20, 25, 50];
const WIDEST_BIN_WIDTH = 100;
const MAX_BIN_COUNT = 30;

/** Groups years, given in ascending order, into at most 30 bins of a round width. */
export function buildHistogram(years: { year: number; itemCount: number }[]): HistogramBin[] {
  const firstYear = years[0]?.year;
  const lastYear = years.at(-1)?.year;
  if (firstYear === undefined || lastYear === undefined) return [];

  const countBins = (width: number): number =>
    Math.floor(lastYear / width) - Math.floor(firstYear / width) + 1;
  const binWidth =
    BIN_WIDTHS.find((width) => countBins(width) <= MAX_BIN_COUNT) ?? WIDEST_BIN_WIDTH;
  const startYear = firstYear - (firstYear % binWidth);

  const bins = Array.from({ length: countBins(binWidth) }, (_, index) => ({
    fromYear: startYear + index * binWidth,
    toYear: startYear + (index + 1) * binWidth - 1,
    itemCount: 0,
  }));
  for (const { year, itemCount } of years) {
    const bin = bins[Math.floor((year - startYear) / binWidth)];
    if (bin) bin.itemCount += itemCount;
  }
  return bins;
}
