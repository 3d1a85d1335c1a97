import type { Rect } from '../geometry';

export const LAYOUT_IDS = ['grid', 'masonry', 'magazine', 'mosaic'] as const;

export type LayoutId = (typeof LAYOUT_IDS)[number];

type Axis = 'x' | 'y';

/** Relative cell heights. Each column starts at another index, so that neighboring seams do not align. */
const MASONRY_WEIGHTS = [1, 1.55, 0.9, 1.3, 1.65, 1.05, 1.45];

/** The mean height of a masonry cell, relative to its width. */
const MASONRY_CELL_ELONGATION = 1.22;

/** The sides of a pinwheel's arms, as fractions of the canvas. They differ so that no two arms match. */
const PINWHEEL_ARMS = { top: 0.3, right: 0.33, bottom: 0.32, left: 0.28 };

/** Divides `rect` along `axis` in proportion to `weights`. */
function splitRect(rect: Rect, axis: Axis, weights: number[]): Rect[] {
  const side = axis === 'x' ? 'width' : 'height';
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  let start = rect[axis];
  return weights.map((weight) => {
    const part = { ...rect, [axis]: start, [side]: (rect[side] * weight) / totalWeight };
    start += part[side];
    return part;
  });
}

function getLongAxis({ width, height }: Rect): Axis {
  return width > height ? 'x' : 'y';
}

/** Returns `groupCount` counts that sum to `count` and differ by at most 1, the larger ones first. */
function distributeCount(count: number, groupCount: number): number[] {
  return Array.from({ length: groupCount }, (_, index) => Math.ceil((count - index) / groupCount));
}

function splitEvenly(rect: Rect, axis: Axis, count: number): Rect[] {
  return splitRect(rect, axis, Array<number>(count).fill(1));
}

/** Lower is better: cells should be close to square and equal in area. */
function getGridCost(cells: Rect[]): number {
  const areas = cells.map(({ width, height }) => width * height);
  const elongation = Math.max(...cells.map(({ width, height }) => Math.max(width / height, height / width)));
  return elongation * Math.sqrt(Math.max(...areas) / Math.min(...areas));
}

function createGrid(rect: Rect, count: number): Rect[] {
  const candidates = Array.from({ length: count }, (_, index) => {
    const cellCounts = distributeCount(count, index + 1);
    return splitEvenly(rect, 'y', index + 1).flatMap((row, rowIndex) =>
      splitEvenly(row, 'x', cellCounts[rowIndex] ?? 1),
    );
  });
  return candidates.reduce((best, cells) => (getGridCost(cells) < getGridCost(best) - 1e-6 ? cells : best));
}

function getMasonryWeights(count: number, startIndex: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => MASONRY_WEIGHTS[(startIndex + index) % MASONRY_WEIGHTS.length] ?? 1,
  );
}

/** Columns of equal width whose cells have staggered heights. */
function createMasonry(rect: Rect, count: number): Rect[] {
  const aspectRatio = rect.width / rect.height;
  if (count === 2) return splitRect(rect, aspectRatio < 1 ? 'y' : 'x', getMasonryWeights(2, 0));
  const columnCount = Math.min(
    Math.round(Math.sqrt(count * aspectRatio * MASONRY_CELL_ELONGATION)),
    Math.ceil(count / 2),
  );
  const cellCounts = distributeCount(count, columnCount);
  return splitEvenly(rect, 'x', columnCount).flatMap((column, index) =>
    splitRect(column, 'y', getMasonryWeights(cellCounts[index] ?? 1, index)),
  );
}

/** One lead photo, with the others in a grid beside or below it. */
function createMagazine(rect: Rect, count: number): Rect[] {
  const leadShare = Math.max(0.45, 0.7 - count * 0.015);
  const [lead = rect, remainder = rect] = splitRect(rect, getLongAxis(rect), [leadShare, 1 - leadShare]);
  return [lead, ...createGrid(remainder, count - 1)];
}

/** Halves `rect` recursively across its long side, off center and to alternating sides. */
function splitUnevenly(rect: Rect, count: number, bias: number): Rect[] {
  if (count === 1) return [rect];
  const firstCount = Math.ceil(count / 2);
  // An odd count is already off center, and more would leave a sliver.
  const firstShare = firstCount / count + (count % 2 === 0 ? bias : -Math.abs(bias) / 2);
  const [first = rect, second = rect] = splitRect(rect, getLongAxis(rect), [firstShare, 1 - firstShare]);
  return [...splitUnevenly(first, firstCount, -bias), ...splitUnevenly(second, count - firstCount, bias)];
}

/** Tiles of mixed sizes. With enough photos, four arms interlock around a center tile. */
function createMosaic(rect: Rect, count: number): Rect[] {
  const { width, height } = rect;
  const isElongated = Math.max(width / height, height / width) > 1.4;
  if (count === 2) return splitUnevenly(rect, count, -0.19);
  if (count < (isElongated ? 8 : 5)) return splitUnevenly(rect, count, -0.1);

  const [top, bottom] = [PINWHEEL_ARMS.top * height, PINWHEEL_ARMS.bottom * height];
  const [left, right] = [PINWHEEL_ARMS.left * width, PINWHEEL_ARMS.right * width];
  const center = { x: left, y: top, width: width - left - right, height: height - top - bottom };
  const wideArms = [
    { x: 0, y: 0, width: width - right, height: top },
    { x: left, y: height - bottom, width: width - left, height: bottom },
  ];
  const tallArms = [
    { x: width - right, y: 0, width: right, height: height - bottom },
    { x: 0, y: top, width: left, height: height - top },
  ];
  // The more elongated arms come first, because they receive the surplus cells.
  const arms = width >= height ? [...wideArms, ...tallArms] : [...tallArms, ...wideArms];
  const cellCounts = distributeCount(count - 1, arms.length);
  return [
    center,
    ...arms.flatMap((arm, index) => splitUnevenly(arm, cellCounts[index] ?? 1, index % 2 ? 0.08 : -0.08)),
  ];
}

const LAYOUT_FACTORIES: Record<LayoutId, (rect: Rect, count: number) => Rect[]> = {
  grid: createGrid,
  masonry: createMasonry,
  magazine: createMagazine,
  mosaic: createMosaic,
};

/** Returns `count` cells that tile a canvas of `aspectRatio`, as fractions of its width and height. */
export function createLayout(layoutId: LayoutId, count: number, aspectRatio: number): Rect[] {
  return LAYOUT_FACTORIES[layoutId]({ x: 0, y: 0, width: aspectRatio, height: 1 }, count).map((cell) => ({
    ...cell,
    x: cell.x / aspectRatio,
    width: cell.width / aspectRatio,
  }));
}
