/** Removes an "ISBN" prefix, hyphens, spaces and a trailing Japanese C-code. */
export function normalizeIsbn(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^\s*ISBN(?:-1[03](?=[:\s]))?:?/, '')
    .replace(/\sC\d{4}.*$/, '')
    .replace(/[\s\-‐-―−ー\u200e\u200f]/g, '');
}

/** Checks the length and the check digit of a normalized ISBN-10 or ISBN-13. */
export function isValidIsbn(isbn: string): boolean {
  if (!/^(\d{13}|\d{9}[\dX])$/.test(isbn)) return false;
  const digits = [...isbn].map((character) => (character === 'X' ? 10 : Number(character)));
  return digits.length === 13
    ? digits.reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3), 0) % 10 === 0
    : digits.reduce((sum, digit, index) => sum + digit * (10 - index), 0) % 11 === 0;
}
