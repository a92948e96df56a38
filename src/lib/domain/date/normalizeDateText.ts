import { getCanonicalKanji } from '../text/kanjiVariants';
import { replaceKanjiNumerals } from './kanjiNumerals';

const INVISIBLE = /[\u0300-\u036f\ufe00-\ufe0f\u{e0100}-\u{e01ef}\p{Cf}]/gu;
const FOOTNOTE =
  /\[(?:\d{1,2}|[a-z]|(?:注|注釈|註|note|nb|n) ?\d*|要出典|citation needed)\]|[※*†]\d?/g;
const SEXAGENARY_SIGN =
  /(?:歳次)?[甲乙丙丁戊己庚辛壬癸][子丑寅卯辰巳午未申酉戌亥]|[子丑寅卯辰巳午申酉戌亥]/g;

/** Traditional names of months 1 to 12. */
const MONTH_ALIASES = [
  '正月|睦月|元月',
  '如月',
  '弥生',
  '卯月',
  '皐月',
  '水無月',
  '文月',
  '葉月',
  '長月',
  '神無月|神在月',
  '霜月',
  '師走|極月|臘月',
].map((names) => new RegExp(names, 'g'));

const ORDINAL_WORDS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth
  twentieth`.split(/\s+/);
const ORDINAL_WORD = new RegExp(`\\b(?:(twenty|thirty)[- ]?)?(${ORDINAL_WORDS.join('|')})\\b`, 'g');
const TENS: Record<string, number> = { twenty: 20, thirty: 30 };

function normalizeCharacters(text: string): string {
  const normalized = text
    .replace(/[¹²³⁰⁴-⁹]/g, '') // Footnote numbers, which NFKD would turn into digits.
    .replace(/´/g, "'")
    .replace(/^\s*[〜～]/, 'until ') // Unlike a leading ASCII tilde, which means "about".
    .normalize('NFKD')
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .toLowerCase();
  // 丗 is a numeral in a date and a variant of 世 elsewhere.
  return Array.from(normalized.replace(/丗/g, '卅'), getCanonicalKanji).join('');
}

function normalizePunctuation(text: string): string {
  return text
    .replace(FOOTNOTE, '')
    .replace(/[[{【〔〈《<]/g, '(')
    .replace(/[\]}】〕〉》>]/g, ')')
    .replace(/^(\d{4}) ?[–—] ?(\d\d?)$/, '$1~$2') // "1550–1" is a range, "1550-1" a month.
    .replace(/[‐-―−⁃─]|ー(?=\s*\d)/g, '-')
    .replace(/[〜∼]/g, '~')
    .replace(/[・·。]/g, '.')
    .replace(/['"`‘’“”ʼ「」『』]/g, '')
    .replace(/\b([12]),(\d{3})\b/g, '$1$2')
    .replace(/[\s,、;]+/g, ' ')
    .replace(/([a-z])-(?=[a-z])/g, '$1 ');
}

function replaceJapaneseWords(text: string): string {
  return MONTH_ALIASES.reduce(
    (result, names, index) => result.replace(names, `${index + 1}月`),
    replaceKanjiNumerals(text),
  )
    .replace(/(?:1月)?元[日旦]/, '1月1日')
    .replace(/(?:12月)?大晦日?/, '12月晦日')
    .replace(/朔日?|ついたち/, '1日')
    .replace(/末日|みそか|晦日?/, '晦日')
    .replace(/元(?=年|\s*\(|$)|がんねん/g, '1')
    .replace(/(?:午[前後])?\d+時(?:\d+分)?|.の?刻/, ' ')
    .replace(SEXAGENARY_SIGN, ' ')
    .replace(/初(?=\d+日)/, '')
    .replace(/[壬潤後]の?(?= ?\d+ ?月)|うるう/g, '閏')
    .replace(/ねん/g, '年')
    .replace(/がつ/g, '月')
    .replace(/にち/g, '日');
}

function replaceEnglishWords(text: string): string {
  return text
    .replace(/\bthirtieth\b/g, '30')
    .replace(ORDINAL_WORD, (_, tens: string | undefined, word: string) =>
      String((TENS[tens ?? ''] ?? 0) + ORDINAL_WORDS.indexOf(word) + 1),
    )
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1')
    .replace(/\byear (\d\d?) of\b/, '$1 year')
    .replace(/(\d)(?=c\.?e\b|a\.?d\b)/, '$1 ')
    .replace(/\bgan ?nen\b/g, '1年')
    .replace(/(\d)[- ]?nen\b/g, '$1年')
    .replace(/(\d)[- ]?gatsu\b/g, '$1月')
    .replace(/(\d)[- ]?(?:nichi|ka)\b/g, '$1日')
    .replace(/\b(?:leap|intercalary|uruu?)\b/g, '閏');
}

/**
 * Rewrites a date in a small alphabet: lower case, ASCII digits and punctuation, round brackets,
 * and 年, 月, 日, 閏 and 晦日 for the words that mean them.
 */
export function normalizeDateText(text: string): string {
  const punctuated = normalizePunctuation(normalizeCharacters(text));
  return replaceEnglishWords(replaceJapaneseWords(punctuated)).trim();
}
