import { findProseMatchRanges, type MatchRange } from './matchRanges';

const EXCERPT_LENGTH = 80;
const LEADING_CONTEXT_LENGTH = 20;

// Long text is scanned in chunks, so that an early match ends the scan.
const CHUNK_LENGTH = 1000;
const CHUNK_OVERLAP = 200;

// A cut before one of these would split a character.
const CONTINUATION = /[\udc00-\udfff\u0300-\u036f\u3099\u309aﾞﾟ\ufe00-\ufe0f]/;
const LATIN_LETTERS = /^[a-zÀ-ſ]{2}$/i;
const MAX_CUT_SHIFT = 12;

function findFirstMatch(text: string, terms: string[]): MatchRange | null {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    const chunk = text.slice(offset, offset + CHUNK_LENGTH + CHUNK_OVERLAP);
    const [range] = findProseMatchRanges(chunk, terms);
    if (range) return { start: offset + range.start, end: offset + range.end };
  }
  return null;
}

/** Moves `offset` back to the nearest place that splits neither a character nor a Latin word. */
function findCutOffset(text: string, offset: number): number {
  for (let cut = offset; cut > offset - MAX_CUT_SHIFT; cut--) {
    if (cut <= 0) return 0;
    const isInsideWord = LATIN_LETTERS.test(text.slice(cut - 1, cut + 1));
    if (!isInsideWord && !CONTINUATION.test(text.charAt(cut))) return cut;
  }
  return offset;
}

/** Returns about 80 characters around the first match on one line, or null without a match. */
export function buildExcerpt(text: string, terms: string[]): string | null {
  const match = findFirstMatch(text, terms);
  if (!match) return null;
  const start =
    text.length <= EXCERPT_LENGTH ? 0 : findCutOffset(text, match.start - LEADING_CONTEXT_LENGTH);
  const end = Math.max(match.end, findCutOffset(text, start + EXCERPT_LENGTH));
  const excerpt = text.slice(start, end).replace(/\s+/g, ' ').trim();
  return `${start > 0 ? '…' : ''}${excerpt}${end < text.length ? '…' : ''}`;
}
