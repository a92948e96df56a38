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
const MIN_FONT_SIZE = 11;
const MAX_SINGLE_COLUMN_LENGTH = 6;
const MAX_COLUMN_LENGTH = 7;
const LINE_SPACING = 1.22;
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

/** Sets one glyph under the other, in one column or in two from right to left. */
function typesetColumns(name: string, height: number): TypesetName {
  const characters = [...name.replace(/\s/g, '')];
  const capacity = 2 * MAX_COLUMN_LENGTH;
  if (characters.length > capacity) characters.splice(capacity - 1, Infinity, '…');

  const columnCount = characters.length > MAX_SINGLE_COLUMN_LENGTH ? 2 : 1;
  const rowCount = Math.ceil(characters.length / columnCount);
  const fontSize = Math.min(MAX_FONT_SIZE - 2 * (columnCount - 1), Math.floor(height / rowCount));
  const rowHeight = Math.min(fontSize * LINE_SPACING, height / rowCount);
  const runs = characters.map((text, index) => {
    const shift = getCornerShiftInEm(text) * fontSize;
    const columnIndex = Math.floor(index / rowCount);
    return {
      text,
      x: ((columnCount - 1) / 2 - columnIndex) * fontSize * LINE_SPACING + shift,
      y: ((index % rowCount) - (rowCount - 1) / 2) * rowHeight - shift,
      isRotated: ROTATED_PATTERN.test(text),
    };
  });
  return { fontSize, runs };
}

/** Sets up to two lines, at the largest size at which the longest word fits `length`. */
function typesetLines(name: string, length: number, isRotated: boolean): TypesetName {
  const wordWidthsInEm = name.split(' ').map((word) => estimateTextWidth(word, 1));
  const fittingSize = Math.min(
    length / Math.max(...wordWidthsInEm),
    (1.6 * length) / estimateTextWidth(name, 1),
  );
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE - 2, Math.floor(fittingSize)));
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
