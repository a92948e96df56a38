import { getNameKey } from '@/lib/domain/search';
import { romanizeKana } from '@/lib/domain/text/kana';

/** Returns the keys of a name as it is written, as it is read, and in romaji. */
export function listNameKeys({ name, kana }: { name: string; kana?: string }): string[] {
  return (kana ? [name, kana, romanizeKana(kana)] : [name]).map(getNameKey);
}
