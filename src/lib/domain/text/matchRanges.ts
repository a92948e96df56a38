import { foldCharacters } from './foldText';
import { romanizeKana } from './kana';
import { convertToHepburn, listRomajiForms } from './romaji';

/** UTF-16 offsets; `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

/** Folded text, with the range of the original text that each of its characters came from. */
interface MappedText {
  text: string;
  starts: number[];
  ends: number[];
}

const LATIN_WORD = /[a-z][a-z-]{0,59}/g;
const KANA_WORD = /[ぁ-ゖ][ぁ-ゖ ]{0,59}/g;

function mapUnits(units: string[], keepsSeparators: boolean): MappedText {
  const mapped: MappedText = { text: '', starts: [], ends: [] };
  units.forEach((unit, offset) => {
    if (!keepsSeparators && (unit === ' ' || unit === '-')) return;
    let end = offset + 1;
    while (unit !== '' && units[end] === '') end++;
    mapped.text += unit;
    for (let index = 0; index < unit.length; index++) {
      mapped.starts.push(offset);
      mapped.ends.push(end);
    }
  });
  return mapped;
}

function getOriginalRange({ starts, ends }: MappedText, start: number, end: number): MatchRange {
  return { start: starts[start] ?? 0, end: ends[end - 1] ?? 0 };
}

function findNonLatinRanges(mapped: MappedText, term: string): MatchRange[] {
  const escapedTerm = term.replace(/[$^]/g, '\\$&');
  const pattern = new RegExp(escapedTerm.replace(/(.)の(?=.)/g, '$1[の之乃]'), 'g');
  return Array.from(mapped.text.matchAll(pattern), ({ 0: match, index }) =>
    getOriginalRange(mapped, index, index + match.length),
  );
}

function containsRomaji(word: string, term: string): boolean {
  const hepburn = romanizeKana(word).split(/[ -]/).map(convertToHepburn).join('');
  return listRomajiForms(hepburn).some((form) => form.includes(term));
}

/** Spelling rules change a word's length, so the match is located by trimming the word. */
function locateRomaji(word: string, term: string): MatchRange | null {
  if (!containsRomaji(word, term)) return null;
  let end = 1;
  while (!containsRomaji(word.slice(0, end), term)) end++;
  let start = end - 1;
  while (!containsRomaji(word.slice(start, end), term)) start--;
  // Include the rest of a final long vowel, which the term has shortened.
  const longVowelRest = /^(?:[ぁぃぅぇぉゃゅょ]|[ouう](?![a-z]))*/.exec(word.slice(end));
  return { start, end: end + (/[ou]$/.test(term) ? (longVowelRest?.[0].length ?? 0) : 0) };
}

function findLatinRanges(mapped: MappedText, term: string, wordPattern: RegExp): MatchRange[] {
  const rangesByWord = new Map<string, MatchRange | null>();
  const ranges: MatchRange[] = [];
  for (const { 0: word, index } of mapped.text.matchAll(wordPattern)) {
    if (!rangesByWord.has(word)) rangesByWord.set(word, locateRomaji(word, term));
    const range = rangesByWord.get(word);
    if (range) ranges.push(getOriginalRange(mapped, index + range.start, index + range.end));
  }
  return ranges;
}

function mergeRanges(ranges: MatchRange[]): MatchRange[] {
  const merged: MatchRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else merged.push(range);
  }
  return merged;
}

function findRanges(text: string, terms: string[], wordPatterns: RegExp[]): MatchRange[] {
  const units = foldCharacters(text);
  const latinTerms = terms.filter((term) => /^[a-z]/.test(term));
  const otherTerms = terms.filter((term) => /^[^a-z]/.test(term));
  const spaced = mapUnits(latinTerms.length > 0 ? units : [], true);
  const joined = mapUnits(otherTerms.length > 0 ? units : [], false);
  return mergeRanges([
    ...otherTerms.flatMap((term) => findNonLatinRanges(joined, term)),
    ...latinTerms.flatMap((term) =>
      wordPatterns.flatMap((wordPattern) => findLatinRanges(spaced, term, wordPattern)),
    ),
  ]);
}

/** Returns the ordered, disjoint ranges of `text` that match a term, also kana matched by romaji. */
export function findMatchRanges(text: string, terms: string[]): MatchRange[] {
  return findRanges(text, terms, [LATIN_WORD, KANA_WORD]);
}

/** Like findMatchRanges, under the rules of buildTextSearchKey: romaji does not match kana. */
export function findProseMatchRanges(text: string, terms: string[]): MatchRange[] {
  return findRanges(text, terms, [LATIN_WORD]);
}
