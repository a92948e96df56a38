import { foldText } from '../text/foldText';
import { romanizeKana } from '../text/kana';
import { normalizeRomaji } from '../text/romaji';
import { EARLY_ERAS, PROCLAIMED_ERAS, type Era } from './eraTable';

/** Second readings, and the initials that stand for modern eras. */
const OTHER_NAMES: Record<string, string[]> = {
  文正: ['もんしょう'],
  大永: ['たいえい'],
  天文: ['てんもん'],
  元和: ['げんわ'],
  天和: ['てんわ'],
  享保: ['きょうほ'],
  宝暦: ['ほうりゃく'],
  明治: ['m', '明'],
  大正: ['t', '大'],
  昭和: ['s', '昭'],
  平成: ['h', '平'],
  令和: ['r', '令'],
};

function getNameKey(name: string): string {
  return normalizeRomaji(romanizeKana(foldText(name)).replace(/[ -]/g, ''));
}

function indexErasByName(): Map<string, Era[]> {
  const index = new Map<string, Era[]>();
  for (const era of [...PROCLAIMED_ERAS, ...EARLY_ERAS]) {
    const names = [era.name, era.kana, ...(OTHER_NAMES[era.name] ?? [])];
    for (const key of new Set(names.map(getNameKey))) {
      index.set(key, [...(index.get(key) ?? []), era]);
    }
  }
  return index;
}

let erasByName: Map<string, Era[]> | undefined;

/** Returns every era with this name, in kanji, kana or any romanisation. */
export function findEras(name: string): Era[] {
  erasByName ??= indexErasByName();
  return erasByName.get(getNameKey(name)) ?? [];
}
