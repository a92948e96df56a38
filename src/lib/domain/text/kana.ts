import { toRomaji } from 'wanakana';

import { memoize } from './memoize';

const KATAKANA_OFFSET = 0x60;
const SYLLABLE = /っ?[ぁ-ゖ][ぁぃぅぇぉゃゅょ]?/g;
const VOWEL_KANA: Record<string, string> = { a: 'あ', i: 'い', u: 'う', e: 'え', o: 'お' };

// wanakana writes these as two syllables (ふぁ as "fua").
const LOANWORD_SYLLABLES: Record<string, string> = {
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  てぃ: 'ti',
  でぃ: 'di',
  しぇ: 'she',
  じぇ: 'je',
  ちぇ: 'che',
  うぃ: 'wi',
  ゔぁ: 'va',
  ゔぃ: 'vi',
  ゔぇ: 've',
  ゔぉ: 'vo',
};

// wanakana takes too long per call for an import, so it sees each syllable once.
const romanizeSyllable = memoize((syllable) => LOANWORD_SYLLABLES[syllable] ?? toRomaji(syllable));

/** Replaces hiragana with Hepburn romaji and leaves other characters. */
export function romanizeKana(text: string): string {
  return text.replace(SYLLABLE, romanizeSyllable);
}

/** Maps katakana one to one; unlike wanakana's `toHiragana`, it leaves ー and romaji. */
export function convertKatakana(text: string): string {
  return text.replace(/[ァ-ヶヽヾ]/g, (katakana) =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

/** Returns the vowel of a hiragana (あ for か), or '' for any other character. */
export function getVowelKana(character: string): string {
  return /[ぁ-ゖ]/.test(character) ? (VOWEL_KANA[romanizeSyllable(character).slice(-1)] ?? '') : '';
}
