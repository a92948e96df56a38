import { convertKatakana, getVowelKana } from './text/kana';

const KANA_ROW_LABELS = Array.from('わらやまはなたさかあ');
const SCRIPT_PREFIXES = { kana: '1', latin: '2', other: '3' };
const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎゕゖ';
const LARGE_KANA = 'あいうえおつやゆよわかけ';

// Diacritics, voicing marks, apostrophes and invisible formatting characters.
const MARKS = /[\u0300-\u036f\u3099\u309a'’\p{Cf}]/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}'’]*/gu;

function findWords(text: string): string[] | null {
  return convertKatakana(text.normalize('NFKD').toLowerCase()).match(WORD);
}

/** Returns the words of the reading, else of the name, in decomposed lower case and hiragana. */
function listWords(name: string, kana: string): string[] {
  return findWords(kana) ?? findWords(name) ?? [];
}

/** Removes what dictionary order only uses to break ties: voicing, small kana and macrons. */
function getBaseLetters(word: string): string {
  return word
    .replace(MARKS, '')
    .replace(/[ぁぃぅぇぉっゃゅょゎゕゖ]/g, (small) => LARGE_KANA.charAt(SMALL_KANA.indexOf(small)))
    .replace(/(.)ー/g, (_, previous: string) => previous + getVowelKana(previous));
}

function getScript(initial: string): 'kana' | 'latin' | 'other' {
  if (/[あ-ん]/.test(initial)) return 'kana';
  return /[a-z]/.test(initial) ? 'latin' : 'other';
}

/**
 * Builds a key whose binary order is dictionary order: kana in gojūon order, then Latin letters,
 * then the rest. Words compare one at a time, so that a family stays together.
 */
export function buildSortKey(name: string, kana: string): string {
  const wordKeys = listWords(name, kana).map((word) => `${getBaseLetters(word)} ${word}`);
  const key = wordKeys.join(' ');
  return SCRIPT_PREFIXES[getScript(key.charAt(0))] + key;
}

/** Returns the section of a record: a kana row from あ to わ, a letter from A to Z, or '#'. */
export function getIndexLabel(name: string, kana: string): string {
  const initial = getBaseLetters(listWords(name, kana)[0] ?? '').charAt(0);
  if (getScript(initial) === 'latin') return initial.toUpperCase();
  if (getScript(initial) === 'other') return '#';
  return KANA_ROW_LABELS.find((label) => label <= initial) ?? '#';
}
