import type { Rect, Size } from '@/domain/geometry';
import { getLimitScale } from '@/domain/limitScale';

export type Direction = 'vertical' | 'horizontal';

export interface StitchLayout {
  size: Size;
  /** One for each image, in whole pixels. */
  cells: Rect[];
  gaps: Rect[];
  /** The size limits made the result smaller than the images allow. */
  isReduced: boolean;
}

function transposeRect({ x, y, width, height }: Rect): Rect {
  return { x: y, y: x, width: height, height: width };
}

function transposeSize({ width, height }: Size): Size {
  return { width: height, height: width };
}

function stackAtWidth(sizes: Size[], width: number, spacingPercent: number): Omit<StitchLayout, 'isReduced'> {
  const gapHeight = Math.ceil((width * spacingPercent) / 100);
  const cells: Rect[] = [];
  const gaps: Rect[] = [];
  let y = 0;
  for (const size of sizes) {
    if (y > 0 && gapHeight > 0) {
      gaps.push({ x: 0, y, width, height: gapHeight });
      y += gapHeight;
    }
    const height = Math.max(1, Math.round((size.height * width) / size.width));
    cells.push({ x: 0, y, width, height });
    y += height;
  }
  return { size: { width, height: y }, cells, gaps };
}

function stackWithinLimits(sizes: Size[], spacingPercent: number): StitchLayout {
  const fullWidth = Math.min(...sizes.map(({ width }) => width));
  let stack = stackAtWidth(sizes, fullWidth, spacingPercent);
  // Rounding the heights can leave the first reduction a few pixels too long.
  while (getLimitScale(stack.size) < 1 && stack.size.width > 1) {
    const width = Math.max(1, Math.floor(stack.size.width * getLimitScale(stack.size)));
    stack = stackAtWidth(sizes, width, spacingPercent);
  }
  return { ...stack, isReduced: stack.size.width < fullWidth };
}

/**
 * Lines the images up at the smallest of their widths (or heights), so that none is enlarged or cropped.
 * `spacingPercent` is relative to that shared side.
 */
export function getStitchLayout(sizes: Size[], direction: Direction, spacingPercent: number): StitchLayout {
  if (direction === 'vertical') return stackWithinLimits(sizes, spacingPercent);
  const { size, cells, gaps, isReduced } = stackWithinLimits(sizes.map(transposeSize), spacingPercent);
  return {
    size: transposeSize(size),
    cells: cells.map(transposeRect),
    gaps: gaps.map(transposeRect),
    isReduced,
  };
}
