import { foldText, KANJI } from './foldText';
import { normalizeRomaji } from './romaji';
import { respellParticleNo } from './searchKey';

/** As long as the longest name. The rest of a pasted text is ignored. */
const MAX_QUERY_LENGTH = 200;

// Consonants that an input method has not yet turned into kana: the n of のぶn.
const PENDING_CONSONANTS = new RegExp(`([ぁ-ー${KANJI}])[b-df-hj-np-tv-z]{1,3}$`);
// Kana that an input method has not yet turned into kanji: the のぶ of 織田のぶ.
const PENDING_READING = new RegExp(`([${KANJI}]{2})([ぁ-ゔ]+)$`);
const SCRIPT_RUN = /[a-z]+|[^a-z -]+/g;

/** Makes a pending reading its own term, or drops it while it is a single kana. */
function separatePendingInput(query: string): string {
  return query
    .replace(PENDING_CONSONANTS, '$1')
    .replace(PENDING_READING, (_, kanji: string, reading: string) =>
      reading.length > 1 ? `${kanji} ${reading}` : kanji,
    );
}

/** Returns the terms that a search key must all contain; none for a blank query. */
export function parseSearchQuery(query: string): string[] {
  const normalizedQuery = query
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .replace(/[ａ-ｚ]+/g, (letters) => letters.normalize('NFKC'));
  const runs = foldText(separatePendingInput(normalizedQuery)).match(SCRIPT_RUN) ?? [];
  return Array.from(new Set(runs.map((run) => normalizeRomaji(respellParticleNo(run, 'の')))));
}
