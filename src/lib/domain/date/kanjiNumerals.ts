const DIGITS = '〇一二三四五六七八九';
const UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const NUMERAL = /[〇一二三四五六七八九十百千]+/g;

const OTHER_FORMS: Record<string, string> = {
  零: '〇',
  '○': '〇',
  '◯': '〇',
  壱: '一',
  弐: '二',
  参: '三',
  拾: '十',
  廿: '二十',
  卄: '二十',
  念: '二十',
  卅: '三十',
  丗: '三十',
  卌: '四十',
};
const OTHER_FORM = new RegExp(`[${Object.keys(OTHER_FORMS).join('')}]`, 'g');

/** Reads both 千五百八十二 and the positional 一五八二. */
function parseNumeral(numeral: string): number {
  let total = 0;
  let digits = 0;
  for (const character of numeral) {
    const unit = UNITS[character];
    if (unit === undefined) {
      digits = digits * 10 + DIGITS.indexOf(character);
    } else {
      total += (digits || 1) * unit;
      digits = 0;
    }
  }
  return total + digits;
}

export function replaceKanjiNumerals(text: string): string {
  return text
    .replace(OTHER_FORM, (form) => OTHER_FORMS[form] ?? form)
    .replace(NUMERAL, (numeral) => String(parseNumeral(numeral)));
}
