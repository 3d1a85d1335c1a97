import type { Point, Rect } from '@/domain/geometry';

import type { FinderPattern } from './finderPatterns';

/** The distance between two finder patterns is 14 modules in version 1, and 170 in version 40. */
const MIN_LEG_MODULE_COUNT = 11;
const MAX_LEG_MODULE_COUNT = 200;
/** From a pattern's center to beyond the corner of a rotated code, with room for perspective. */
const PADDING_MODULE_COUNT = 9;
/** A match in a single row is nearly always texture. */
const MIN_ROW_COUNT = 2;
const MAX_SHAPE_ERROR = 0.8;
/** These bound the search in a picture that is full of nested squares. */
const MAX_PATTERN_COUNT = 40;
const MAX_REGION_COUNT = 3;

export interface CodeRegion {
  rect: Rect;
  modulePx: number;
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns 0 for equal patterns on a right isosceles triangle with its right angle at `corner`. */
function getShapeError(corner: FinderPattern, first: FinderPattern, second: FinderPattern): number {
  const firstLeg = getDistance(corner, first);
  const legModuleCount = firstLeg / corner.modulePx;
  if (legModuleCount < MIN_LEG_MODULE_COUNT || legModuleCount > MAX_LEG_MODULE_COUNT) return Infinity;
  const secondLeg = getDistance(corner, second);
  const ratios = [
    firstLeg / secondLeg,
    (getDistance(first, second) / Math.hypot(firstLeg, secondLeg)) ** 2,
    first.modulePx / corner.modulePx,
    second.modulePx / corner.modulePx,
  ];
  return ratios.reduce((error, ratio) => error + Math.abs(Math.log(ratio)), 0);
}

function createRegion(corner: FinderPattern, first: FinderPattern, second: FinderPattern): CodeRegion {
  const modulePx = (corner.modulePx + first.modulePx + second.modulePx) / 3;
  const padding = modulePx * PADDING_MODULE_COUNT;
  const xValues = [corner.x, first.x, second.x, first.x + second.x - corner.x];
  const yValues = [corner.y, first.y, second.y, first.y + second.y - corner.y];
  const x = Math.min(...xValues) - padding;
  const y = Math.min(...yValues) - padding;
  return {
    modulePx,
    rect: { x, y, width: Math.max(...xValues) + padding - x, height: Math.max(...yValues) + padding - y },
  };
}

/** Returns the areas where three patterns lie like the corners of a code, the most regular first. */
export function findCodeRegions(allPatterns: FinderPattern[]): CodeRegion[] {
  const patterns = allPatterns
    .filter(({ rowCount }) => rowCount >= MIN_ROW_COUNT)
    .sort((first, second) => second.rowCount - first.rowCount)
    .slice(0, MAX_PATTERN_COUNT);
  const candidates: { region: CodeRegion; cost: number }[] = [];
  for (const corner of patterns) {
    for (const [index, first] of patterns.entries()) {
      for (const second of patterns.slice(index + 1)) {
        const error = getShapeError(corner, first, second);
        if (error > MAX_SHAPE_ERROR) continue;
        // Among several codes in rows, the patterns of one code are closer than those of different codes.
        const cost = error + getDistance(corner, first) / corner.modulePx / MAX_LEG_MODULE_COUNT;
        candidates.push({ region: createRegion(corner, first, second), cost });
      }
    }
  }
  return candidates
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_REGION_COUNT)
    .map(({ region }) => region);
}
