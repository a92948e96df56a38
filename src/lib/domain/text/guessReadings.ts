import { toHiragana } from 'wanakana';

import { memoize } from './memoize';

const SYLLABLE = /[^aiueon]{0,3}[aiueo]|ny?[aiueo]|n/g;
const MAYBE_LONG_SYLLABLE = /o$|[yhj]u$/;
const MAX_READING_COUNT = 16;

const convertSyllable = memoize((syllable) => toHiragana(syllable.replace(/^tch/, 'cch')));

/** Returns the syllables of a Hepburn word, or none if it is not Japanese ("castle"). */
function splitSyllables(word: string): string[] {
  const syllables = word.match(SYLLABLE) ?? [];
  const isJapanese =
    syllables.join('') === word &&
    syllables.every((syllable) => !/[a-z]/.test(convertSyllable(syllable)));
  return isJapanese ? syllables : [];
}

/**
 * Returns possible hiragana spellings of Hepburn words. Romaji often leaves vowel length out, so
 * the first few vowels that can be long appear both ways: "mori" gives もり and もうり.
 */
export function guessReadings(words: string[]): string[] {
  let readings = [''];
  for (const syllable of words.flatMap(splitSyllables)) {
    const kana = convertSyllable(syllable);
    const spellings = [kana];
    if (MAYBE_LONG_SYLLABLE.test(syllable) && readings.length < MAX_READING_COUNT) {
      spellings.push(`${kana}う`);
      if (kana === 'お') spellings.push('おお');
    }
    readings = spellings.flatMap((spelling) => readings.map((reading) => reading + spelling));
  }
  return readings;
}
