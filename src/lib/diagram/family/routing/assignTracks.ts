import { CHANNEL_PADDING, LANE_SPACING, TRACK_SPACING } from '../dimensions';
import type { Bar } from './nets';

interface Span {
  bar: Bar;
  min: number;
  max: number;
}

export function getChannelHeight(trackCount: number): number {
  return 2 * CHANNEL_PADDING + Math.max(trackCount - 1, 0) * TRACK_SPACING;
}

/**
 * Sets `track` on the bars of one channel so that overlapping bars differ, and returns the number
 * of tracks. Each bar goes below the earlier bars that it overlaps.
 */
export function assignTracks(bars: Bar[]): number {
  const spans = bars
    .map((bar): Span => {
      const xs = bar.pins.map(({ x }) => x);
      return { bar, min: Math.min(bar.origin.x, ...xs), max: Math.max(bar.origin.x, ...xs) };
    })
    .filter(({ min, max }) => min < max);

  // In this order, two families whose parents and children are in the same order do not cross.
  const marriages = spans.filter(({ bar }) => !bar.net.family);
  const descents = spans.filter(({ bar }) => bar.net.family);
  const ordered = [
    ...marriages.sort((a, b) => a.max - a.min - (b.max - b.min)),
    ...descents.filter(({ bar, min }) => min === bar.origin.x).sort((a, b) => b.min - a.min),
    ...descents.filter(({ bar, max }) => max === bar.origin.x).sort((a, b) => a.max - b.max),
    ...descents.filter(({ bar, min, max }) => min < bar.origin.x && bar.origin.x < max),
  ];

  const placed: Span[] = [];
  let trackCount = 0;
  for (const span of ordered) {
    const { bar } = span;
    const min = span.min - LANE_SPACING;
    const max = span.max + LANE_SPACING;
    placed.forEach((other) => {
      if (other.min <= max && other.max >= min)
        bar.track = Math.max(bar.track, other.bar.track + 1);
    });
    placed.push(span);
    trackCount = Math.max(trackCount, bar.track + 1);
  }
  return trackCount;
}
