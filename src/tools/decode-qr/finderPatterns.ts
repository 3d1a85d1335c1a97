import type { Point } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';

/** The light and dark runs of a line through the center of a finder pattern, in modules. */
const RUN_MODULE_COUNTS = [1, 1, 3, 1, 1];
const PATTERN_MODULE_COUNT = 7;
/** How far a run may differ from its expected length, in modules. */
const RUN_TOLERANCE = 0.7;
const MIN_PATTERN_WIDTH_PX = 12;
const ROW_STEP = 2;

/** One of the three nested squares in the corners of a QR code. */
export interface FinderPattern extends Point {
  modulePx: number;
  /** The rows in which it was found. */
  rowCount: number;
}

/** The pixels are gray, so only their first channel is read. */
export interface SearchImage extends PixelBuffer {
  /** An edge is a change of more than this from the lightest or darkest value since the previous edge. */
  minContrast: number;
}

/** A 1:1:3:1:1 sequence of runs, in steps along a line. */
interface RunMatch {
  center: number;
  width: number;
}

/** Both ends of the line count as edges, so that a code needs no quiet zone. */
function findEdges(
  { data, minContrast }: SearchImage,
  startOffset: number,
  stride: number,
  stepCount: number,
): number[] {
  const edges = [0];
  let maximum = data[startOffset] ?? 0;
  let minimum = maximum;
  // The direction of the previous edge: 1 toward light, -1 toward dark, and 0 before the first.
  let direction = 0;
  for (let step = 0, offset = startOffset; step < stepCount; step++, offset += stride) {
    const value = data[offset] ?? 0;
    if (value > maximum) maximum = value;
    else if (value < minimum) minimum = value;
    const isFalling = direction >= 0 && value < maximum - minContrast;
    if (isFalling || (direction <= 0 && value > minimum + minContrast)) {
      edges.push(step);
      direction = isFalling ? -1 : 1;
      maximum = minimum = value;
    }
  }
  edges.push(stepCount);
  return edges;
}

/** Matches dark on light and light on dark alike. */
function findRunMatches(edges: number[]): RunMatch[] {
  const matches: RunMatch[] = [];
  for (let index = 0; index + RUN_MODULE_COUNTS.length < edges.length; index++) {
    const start = edges[index] ?? 0;
    const width = (edges[index + RUN_MODULE_COUNTS.length] ?? 0) - start;
    const isMatch = RUN_MODULE_COUNTS.every((moduleCount, run) => {
      const runLength = (edges[index + run + 1] ?? 0) - (edges[index + run] ?? 0);
      return Math.abs((runLength * PATTERN_MODULE_COUNT) / width - moduleCount) < RUN_TOLERANCE;
    });
    if (isMatch) matches.push({ center: start + width / 2, width });
  }
  return matches;
}

/** Returns the match around `point` on a line that moves one pixel down and `stepX` pixels right with each step. */
function findCrossingMatch(
  pixels: SearchImage,
  point: Point,
  stepX: number,
  maxRadius: number,
): RunMatch | undefined {
  const { width, height } = pixels;
  const [x, y] = [Math.floor(point.x), Math.floor(point.y)];
  const radius = Math.min(maxRadius, x, y, width - 1 - x, height - 1 - y);
  const stride = (width + stepX) * 4;
  const edges = findEdges(pixels, (y * width + x) * 4 - radius * stride, stride, 2 * radius + 1);
  return findRunMatches(edges)
    .map((match) => ({ ...match, center: match.center - radius }))
    .find((match) => Math.abs(match.center) < match.width / 4);
}

/** Texture often matches along a row, but seldom along the column and both diagonals as well. */
function confirmPattern(pixels: SearchImage, rowMatch: RunMatch, rowY: number): FinderPattern | null {
  const columnMatch = findCrossingMatch(pixels, { x: rowMatch.center, y: rowY }, 0, rowMatch.width);
  if (!columnMatch || columnMatch.width < rowMatch.width / 2) return null;
  const center = { x: rowMatch.center, y: rowY + columnMatch.center };
  const fallingMatch = findCrossingMatch(pixels, center, 1, rowMatch.width);
  const risingMatch = findCrossingMatch(pixels, center, -1, rowMatch.width);
  if (!fallingMatch || !risingMatch) return null;
  const diagonalPx = Math.min(fallingMatch.width, risingMatch.width) * Math.SQRT2;
  const sidePx = Math.min(rowMatch.width, columnMatch.width, diagonalPx);
  return { ...center, modulePx: sidePx / PATTERN_MODULE_COUNT, rowCount: 1 };
}

/** Updates `patterns` with those that cross the rows from `startY` up to `endY`. */
export function collectFinderPatterns(
  pixels: SearchImage,
  startY: number,
  endY: number,
  patterns: FinderPattern[],
): void {
  const { width } = pixels;
  for (let y = startY; y < endY; y += ROW_STEP) {
    for (const match of findRunMatches(findEdges(pixels, y * width * 4, 4, width))) {
      const pattern = match.width >= MIN_PATTERN_WIDTH_PX ? confirmPattern(pixels, match, y) : null;
      if (!pattern) continue;
      const knownPattern = patterns.find(
        (known) => Math.hypot(known.x - pattern.x, known.y - pattern.y) < 3 * known.modulePx,
      );
      if (knownPattern) knownPattern.rowCount++;
      else patterns.push(pattern);
    }
  }
}
