import { clampNumber, type Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';

export const MIN_COLUMN_COUNT = 40;
export const MAX_COLUMN_COUNT = 200;

/** A monospace character cell is twice as high as it is wide. */
export const CELL_HEIGHT_RATIO = 2;

/** Bounds the work and the output size for a very tall image. */
const MAX_ROW_COUNT = 600;

const SAMPLE_PIXELS_PER_COLUMN = 3;

/** Each runs from the least ink to the most, as measured in the bundled font. */
export const CHARACTER_SETS = {
  classic: ' .:;=*x#%@',
  detailed: ' .,:~;!<+r?vcxsoaeXS#OD8BNW@',
  blocks: ' ░▒▓█',
  digits: ' .:74135608',
} as const;

export type CharacterSetName = keyof typeof CHARACTER_SETS;

/** The fraction of cells that contrast stretching may clip at each end. */
const CLIPPED_FRACTION = 0.02;
/** A flatter image is not stretched further, which would turn its noise into characters. */
const MIN_LUMA_RANGE = 64;
const MIN_VISIBLE_ALPHA = 128;
const TRANSPARENT_LUMA = -1;

/** Returns the columns and rows that keep the aspect ratio of `size`. Past `MAX_ROW_COUNT` it has fewer columns. */
export function getGridSize(size: Size, columnCount: number): Size {
  const rowsPerColumn = size.height / size.width / CELL_HEIGHT_RATIO;
  const width = clampNumber(Math.floor(MAX_ROW_COUNT / rowsPerColumn), 1, columnCount);
  return { width, height: clampNumber(Math.round(width * rowsPerColumn), 1, MAX_ROW_COUNT) };
}

/** Returns the long side of the smallest copy of a photo that is detailed enough for every column count. */
export function getSampleSide(size: Size): number {
  const grid = getGridSize(size, MAX_COLUMN_COUNT);
  return SAMPLE_PIXELS_PER_COLUMN * Math.max(grid.width, grid.height * CELL_HEIGHT_RATIO);
}

function getLumas({ data }: PixelBuffer): Int16Array {
  const lumas = new Int16Array(data.length / 4);
  for (let index = 0, offset = 0; index < lumas.length; index++, offset += 4) {
    const luma = 0.3 * (data[offset] ?? 0) + 0.59 * (data[offset + 1] ?? 0) + 0.11 * (data[offset + 2] ?? 0);
    lumas[index] = (data[offset + 3] ?? 0) < MIN_VISIBLE_ALPHA ? TRANSPARENT_LUMA : luma + 0.5;
  }
  return lumas;
}

/** Returns the lumas that map to the two ends of a character set. */
function getLumaRange(lumas: Int16Array): { darkest: number; lightest: number } {
  const counts = new Array<number>(256).fill(0);
  for (let index = 0; index < lumas.length; index++) {
    const luma = lumas[index] ?? TRANSPARENT_LUMA;
    if (luma !== TRANSPARENT_LUMA) counts[luma] = (counts[luma] ?? 0) + 1;
  }
  let total = 0;
  const runningTotals = counts.map((count) => (total += count));
  const darkest = runningTotals.findIndex((count) => count > total * CLIPPED_FRACTION);
  const lightest = runningTotals.findIndex((count) => count >= total * (1 - CLIPPED_FRACTION));
  return lightest - darkest < MIN_LUMA_RANGE ? { darkest: 0, lightest: 255 } : { darkest, lightest };
}

/** Returns one line for each row of `cells`. With `isInkDark`, dark cells get the most ink; otherwise light ones do. */
export function convertCellsToLines(cells: PixelBuffer, characters: string, isInkDark: boolean): string[] {
  const lumas = getLumas(cells);
  const { darkest, lightest } = getLumaRange(lumas);
  const charactersByLuma = Array.from({ length: 256 }, (_, luma) => {
    const lightness = (luma - darkest) / (lightest - darkest);
    const ink = isInkDark ? 1 - lightness : lightness;
    return characters.charAt(clampNumber(Math.floor(ink * characters.length), 0, characters.length - 1));
  });
  return Array.from({ length: cells.height }, (_, row) => {
    let line = '';
    for (let index = row * cells.width; index < (row + 1) * cells.width; index++) {
      line += charactersByLuma[lumas[index] ?? TRANSPARENT_LUMA] ?? ' ';
    }
    return line;
  });
}
