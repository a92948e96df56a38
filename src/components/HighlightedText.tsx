import type { ReactNode } from 'react';

import { findMatchRanges } from '@/lib/domain/search';

import { Mark } from './Text';

/** The content of a `Text`, with the parts that match `terms` marked. */
export function HighlightedText({ text, terms }: { text: string; terms: string[] }): ReactNode {
  const ranges = findMatchRanges(text, terms);
  return [
    ...ranges.flatMap(({ start, end }, index) => [
      text.slice(ranges[index - 1]?.end ?? 0, start),
      <Mark key={start}>{text.slice(start, end)}</Mark>,
    ]),
    text.slice(ranges.at(-1)?.end ?? 0),
  ];
}
