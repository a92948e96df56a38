import { convertKatakana, getVowelKana } from './kana';
import { getCanonicalKanji } from './kanjiVariants';
import { memoize } from './memoize';

/** Body of a regular expression character class. */
export const KANJI = '\\u3400-\\u9fff\\uf900-\\ufaff々';

const KATAKANA = 'ァ-ーｦ-ﾟ\\u3099';
const KE_AS_PARTICLE = new RegExp(
  `([${KANJI}])[ケｹ](?![${KATAKANA}])|^[ケｹ](?=[${KANJI}])`, // 関ケ原, but not タケ丸
  'g',
);
// Apostrophes, diacritics, variation selectors and invisible formatting characters.
const IGNORED = /['`´‘’ʻʼ\u0300-\u036f\ufe00-\ufe0f\u{e0100}-\u{e01ef}\p{Cf}]/gu;
const HYPHEN = /[-‐]/;
const SEPARATOR = /[\p{P}\p{Z}\p{Cc}\p{Sm}\p{Sk}]/u;
// Characters that fold differently depending on their neighbours.
const CONTEXT_DEPENDENT = /[ケｹーｰ々〻ヽヾﾞﾟ\u3099-\u309e]/;
const FOLDABLE = /[^a-z0-9 ぁ-ちっつて-わをん]/gu;
const VOICING_MARK = '\u3099';
const SEMI_VOICING_MARK = '\u309a';

const EQUIVALENTS: Record<string, string> = {
  ē: 'ee',
  ぢ: 'じ',
  づ: 'ず',
  ゐ: 'い',
  ゑ: 'え',
  ゕ: 'が',
  ゖ: 'が',
  ゝ: '々',
  〻: '々',
  '゛': VOICING_MARK,
  '゜': SEMI_VOICING_MARK,
};
const LONG_VOWEL_SPELLINGS: Record<string, string> = { え: 'い', お: 'う' };

function foldNormalizedCharacter(character: string): string {
  if (HYPHEN.test(character)) return '-';
  if (SEPARATOR.test(character)) return ' ';
  return EQUIVALENTS[character] ?? getCanonicalKanji(character);
}

const foldCharacter = memoize((character) => {
  const decomposed = (EQUIVALENTS[character] ?? character).replace(IGNORED, '').normalize('NFKD');
  const normalized = decomposed.toLowerCase().replace(IGNORED, '').normalize('NFC');
  return Array.from(convertKatakana(normalized), foldNormalizedCharacter).join('');
});

function addVoicingMark(kana: string, mark: string): string {
  const composed = (kana + mark).normalize('NFC');
  return composed.length === 1 ? foldCharacter(composed) : kana;
}

/** Spells out an iteration mark or a long vowel mark, given the folded character before it. */
function expandMark(mark: string, previous: string): string {
  if (mark === '々') return previous;
  if (mark === 'ゞ') return addVoicingMark(previous, VOICING_MARK);
  const vowel = getVowelKana(previous);
  return LONG_VOWEL_SPELLINGS[vowel] ?? vowel;
}

/**
 * Folds width, case, diacritics, kana type and kanji variants. Hyphens become '-', and other
 * punctuation becomes ' '. Element n is what the character at offset n of `text` turned into, and
 * is '' where that character was dropped or merged into the one before it.
 */
export function foldCharacters(text: string): string[] {
  const units: string[] = [];
  let previousIndex = 0;
  for (const character of text.replace(KE_AS_PARTICLE, '$1ヶ')) {
    let unit = foldCharacter(character);
    if (unit === VOICING_MARK || unit === SEMI_VOICING_MARK) {
      if (units.length > 0) units[previousIndex] = addVoicingMark(units[previousIndex] ?? '', unit);
      unit = '';
    } else if (unit === '々' || unit === 'ゞ' || unit === 'ー') {
      unit = expandMark(unit, units[previousIndex] ?? '');
    }
    if (unit !== '') previousIndex = units.length;
    units.push(unit);
    if (character.length === 2) units.push('');
  }
  return units;
}

export function foldText(text: string): string {
  if (CONTEXT_DEPENDENT.test(text)) return foldCharacters(text).join('');
  return text.replace(FOLDABLE, foldCharacter);
}
