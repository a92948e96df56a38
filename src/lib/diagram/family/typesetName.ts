import { estimateTextWidth, isFullWidth, wrapText } from '../fitText';
import type { Point, Size } from './types';

/** A line or a single glyph. `x` and `y` are its centre, relative to that of the name's area. */
export interface TextRun extends Point {
  text: string;
  /** Whether it is turned 90° clockwise. */
  isRotated: boolean;
}

export interface TypesetName {
  fontSize: number;
  runs: TextRun[];
}

const MAX_FONT_SIZE = 16;
const MAX_TWO_LINE_FONT_SIZE = 14;
const MIN_FONT_SIZE = 11;
const MAX_SINGLE_COLUMN_LENGTH = 6;
const MAX_COLUMN_LENGTH = 7;
const LINE_SPACING = 1.22;
const WORD_BREAK_PATTERN = /^(.+?[・\s])(.+)$/;
const ROTATED_PATTERN = /[ー－―‐〜～…＝=（）()「」『』【】［］[\]-]/;
const SMALL_KANA_PATTERN = /[ぁぃぅぇぉっゃゅょゎァィゥェォッャュョヮヵヶ]/;
const PUNCTUATION_PATTERN = /[、。]/;

export function isJapaneseName(name: string): boolean {
  const characters = [...name];
  return characters.filter(isFullWidth).length * 2 >= characters.length;
}

/** In vertical text, small kana and punctuation move toward the top right of their cell. */
function getCornerShiftInEm(character: string): number {
  if (PUNCTUATION_PATTERN.test(character)) return 0.6;
  return SMALL_KANA_PATTERN.test(character) ? 0.12 : 0;
}

/** Returns one column, or two that break between words if both then fit. */
function splitIntoColumns(name: string): string[][] {
  const toCharacters = (text: string): string[] => [...text.replace(/\s/g, '')];
  const characters = toCharacters(name);
  if (characters.length <= MAX_SINGLE_COLUMN_LENGTH) return [characters];

  const words = name.match(WORD_BREAK_PATTERN)?.slice(1).map(toCharacters);
  if (words?.every(({ length }) => length <= MAX_COLUMN_LENGTH)) return words;

  const capacity = 2 * MAX_COLUMN_LENGTH;
  if (characters.length > capacity) characters.splice(capacity - 1, Infinity, '…');
  const breakIndex = Math.ceil(characters.length / 2);
  return [characters.slice(0, breakIndex), characters.slice(breakIndex)];
}

/** Sets one glyph under the other, in columns from right to left. */
function typesetColumns(name: string, height: number): TypesetName {
  const columns = splitIntoColumns(name);
  const rowCount = Math.max(...columns.map(({ length }) => length));
  const maxFontSize = columns.length === 1 ? MAX_FONT_SIZE : MAX_TWO_LINE_FONT_SIZE;
  const fontSize = Math.min(maxFontSize, Math.floor(height / rowCount));
  const rowHeight = Math.min(fontSize * LINE_SPACING, height / rowCount);
  const runs = columns.flatMap((characters, columnIndex) =>
    characters.map((text, rowIndex) => {
      const shift = getCornerShiftInEm(text) * fontSize;
      return {
        text,
        x: ((columns.length - 1) / 2 - columnIndex) * fontSize * LINE_SPACING + shift,
        y: (rowIndex - (rowCount - 1) / 2) * rowHeight - shift,
        isRotated: ROTATED_PATTERN.test(text),
      };
    }),
  );
  return { fontSize, runs };
}

/** Sets up to two lines, at the largest size at which the longest word fits `length`. */
function typesetLines(name: string, length: number, isRotated: boolean): TypesetName {
  const wordWidthsInEm = name.split(' ').map((word) => estimateTextWidth(word, 1));
  const fittingSize = Math.min(
    length / Math.max(...wordWidthsInEm),
    (1.6 * length) / estimateTextWidth(name, 1),
  );
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(MAX_TWO_LINE_FONT_SIZE, Math.floor(fittingSize)),
  );
  const lines = wrapText(name, fontSize, length);
  const runs = lines.map((text, index) => {
    const offset = (index - (lines.length - 1) / 2) * fontSize * LINE_SPACING;
    return { text, x: isRotated ? -offset : 0, y: isRotated ? 0 : offset, isRotated };
  });
  return { fontSize, runs };
}

/** In a tall `area`, a Japanese name is set vertically, and a Latin one is turned on its side. */
export function typesetName(name: string, area: Size): TypesetName {
  if (area.width >= area.height) return typesetLines(name, area.width, false);
  return isJapaneseName(name)
    ? typesetColumns(name, area.height)
    : typesetLines(name, area.height, true);
}
