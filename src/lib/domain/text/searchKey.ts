// A key is a list of forms, one per line. Terms hold no line break, so none matches across forms.

import { foldText, KANJI } from './foldText';
import { guessReadings } from './guessReadings';
import { romanizeKana } from './kana';
import { memoize } from './memoize';
import { convertToHepburn, listRomajiForms, normalizeRomaji } from './romaji';

const LATIN_WORD = /[a-z]+/g;
const HYPHENATED_LATIN_WORD = /[a-z][a-z-]*/g;
const NON_LATIN_RUN = /[^a-z]+/g;
const SEPARATORS = /[ -]+/g;
const HIRAGANA = /[ぁ-ゖ]/;
const NO_BETWEEN_KANJI = new RegExp(`([${KANJI}])[の之乃](?=[${KANJI}])`, 'g');

/** Bounds the forms of one word, whose total length grows with the square of the word's. */
const MAX_EXPANDED_LENGTH = 200;

/** Writes the particle "no" between two kanji as `spelling`: 一の谷, 一之谷 or 一乃谷. */
export function respellParticleNo(text: string, spelling: 'の' | '之' | '乃'): string {
  return text.replace(NO_BETWEEN_KANJI, `$1${spelling}`);
}

function listNonLatinRuns(foldedText: string): string[] {
  return (foldedText.match(NON_LATIN_RUN) ?? []).map((run) => run.replace(SEPARATORS, ''));
}

function listLatinForms(hepburn: string): string[] {
  const forms = listRomajiForms(hepburn.slice(0, MAX_EXPANDED_LENGTH));
  if (hepburn.length > MAX_EXPANDED_LENGTH) forms.push(normalizeRomaji(hepburn));
  return forms;
}

function joinForms(forms: string[]): string {
  const distinctForms = new Set(forms);
  distinctForms.delete('');
  return Array.from(distinctForms).join('\n');
}

function listNameForms(text: string): string[] {
  const foldedText = foldText(text);
  const forms: string[] = [];

  for (const run of listNonLatinRuns(foldedText)) {
    forms.push(run);
    if (/[の之乃]/.test(run) && run.search(NO_BETWEEN_KANJI) >= 0) {
      forms.push(respellParticleNo(run, 'の'), respellParticleNo(run, '之'));
      forms.push(respellParticleNo(run, '乃'));
    }
    if (HIRAGANA.test(run)) {
      for (const romaji of romanizeKana(run).match(LATIN_WORD) ?? []) {
        forms.push(...listLatinForms(convertToHepburn(romaji)));
      }
    }
  }

  const words = foldedText.match(LATIN_WORD)?.map(convertToHepburn);
  if (words) forms.push(...listLatinForms(words.join('')), ...guessReadings(words));
  return forms;
}

/** Builds the key for names and readings: kana is also found by romaji, and romaji by kana. */
export function buildSearchKey(texts: string[]): string {
  return joinForms(texts.flatMap(listNameForms));
}

/** Equal for names that differ only in spacing, width, kanji variants or romanisation. */
export function getNameKey(name: string): string {
  return foldText(name)
    .replace(LATIN_WORD, convertToHepburn)
    .replace(SEPARATORS, '')
    .replace(LATIN_WORD, normalizeRomaji);
}

const listProseWordForms = memoize((word) =>
  listLatinForms(word.split('-').map(convertToHepburn).join('')),
);

function listProseForms(text: string): string[] {
  const foldedText = foldText(text);
  const words = Array.from(new Set(foldedText.match(HYPHENATED_LATIN_WORD)));
  const latinForms = words.flatMap(listProseWordForms);
  const runs = Array.from(new Set(foldedText.match(NON_LATIN_RUN)));
  const nonLatinForms = runs.flatMap((run) => {
    const respelledPhrases = run
      .split(' ')
      .filter((phrase) => /[之乃]/.test(phrase))
      .map((phrase) => respellParticleNo(phrase, 'の'));
    return [run.replace(SEPARATORS, ''), ...respelledPhrases];
  });
  return [...nonLatinForms, ...latinForms];
}

/** Builds the key for prose: each Latin word once, and no conversion between kana and romaji. */
export function buildTextSearchKey(texts: string[]): string {
  return joinForms(texts.flatMap(listProseForms));
}
