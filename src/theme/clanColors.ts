const CLAN_COLORS = [
  '#9C3524',
  '#85621A',
  '#2F5D50',
  '#7A2E45',
  '#2F4B7C',
  '#5B4A86',
  '#2C6470',
  '#5E5A52',
] as const;

const CLAN_SUFFIX_PATTERN = /(氏|家|\s+clan)$/i;
const COMMON_SURNAME_LENGTH = 2;
/** Chosen so that the best-known clans get different colours. */
const HASH_MULTIPLIER = 6;
const HASH_MODULUS = 509;

/** Derives a colour from the clan, else the surname. 織田氏, 織田家 and 織田信長 get the same one. */
export function getClanColor({ name, clan }: { name: string; clan: string }): string {
  const [firstWord = ''] = (clan.replace(CLAN_SUFFIX_PATTERN, '') || name).split(/\s/);
  let hash = 0;
  for (const character of firstWord.slice(0, COMMON_SURNAME_LENGTH)) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS;
  }
  return CLAN_COLORS[hash % CLAN_COLORS.length] ?? CLAN_COLORS[0];
}
