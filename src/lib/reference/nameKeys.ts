import { buildSearchKey } from '@/lib/domain/search';
import { romanizeKana } from '@/lib/domain/text/kana';

/**
 * Equal for names that differ only in spacing, width, kanji variants or romanisation. It is the
 * first line of the search key of a record that is called `name`.
 */
export function getNameKey(name: string): string {
  return buildSearchKey([name]).split('\n', 1)[0] ?? '';
}

/** Returns the keys of a name as it is written, as it is read, and in romaji. */
export function listNameKeys({ name, kana }: { name: string; kana?: string }): string[] {
  return (kana ? [name, kana, romanizeKana(kana)] : [name]).map(getNameKey);
}
