const ELLIPSIS = '…';
const FULL_WIDTH_PATTERN = /[^\u0000-\u2025]/;
const WIDE_LATIN_PATTERN = /[A-Zmw]/;
const THIN_LATIN_PATTERN = /[ijlt.,'·\s]/;

export function isFullWidth(character: string): boolean {
  return FULL_WIDTH_PATTERN.test(character);
}

function getWidthInEm(character: string): number {
  if (isFullWidth(character)) return 1;
  if (WIDE_LATIN_PATTERN.test(character)) return 0.76;
  return THIN_LATIN_PATTERN.test(character) ? 0.33 : 0.57;
}

/** SVG text cannot be measured before it is drawn. This estimate tends to be slightly high. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthInEm = 0;
  for (const character of text) widthInEm += getWidthInEm(character);
  return widthInEm * fontSize;
}

/** Returns the longest start of `text` that fits `maxWidth`. */
function takePrefix(text: string, fontSize: number, maxWidth: number): string {
  let prefix = '';
  let width = 0;
  for (const character of text) {
    width += getWidthInEm(character) * fontSize;
    if (width > maxWidth) break;
    prefix += character;
  }
  return prefix;
}

export function truncateText(text: string, fontSize: number, maxWidth: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  return takePrefix(text, fontSize, maxWidth - fontSize).trimEnd() + ELLIPSIS;
}

/** Breaks `text` into at most two lines, at a space if there is one, and truncates the second. */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  const prefix = takePrefix(text, fontSize, maxWidth);
  if (prefix === text) return [text];
  const spaceIndex = text.lastIndexOf(' ', prefix.length);
  const breakIndex = spaceIndex > 0 ? spaceIndex : prefix.length;
  return [
    text.slice(0, breakIndex),
    truncateText(text.slice(breakIndex).trim(), fontSize, maxWidth),
  ];
}
