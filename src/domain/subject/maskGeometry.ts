import type { SubjectMask } from '../device/recognition';
import type { Rect, Size } from '../geometry';
import type { PixelBuffer } from '../media';

const COVERAGE_GRID_SIDE = 96;
const MIN_SUBJECT_CONFIDENCE = 128;
/** Android's segmenter always returns a mask, with a few confident specks at most when nobody is there. */
const MIN_SUBJECT_COVERAGE = 0.003;
const MIN_VISIBLE_ALPHA = 16;

/** Samples a fixed grid, so that the cost does not depend on the size of `mask`. */
export function containsSubject({ width, height, data }: SubjectMask): boolean {
  let subjectCount = 0;
  for (let row = 0.5; row < COVERAGE_GRID_SIDE; row++) {
    const rowOffset = Math.floor((row * height) / COVERAGE_GRID_SIDE) * width;
    for (let column = 0.5; column < COVERAGE_GRID_SIDE; column++) {
      const confidence = data[rowOffset + Math.floor((column * width) / COVERAGE_GRID_SIDE)] ?? 0;
      if (confidence >= MIN_SUBJECT_CONFIDENCE) subjectCount++;
    }
  }
  return subjectCount / COVERAGE_GRID_SIDE ** 2 >= MIN_SUBJECT_COVERAGE;
}

/**
 * Returns the bounds of the visible pixels of the reduced `sample`, in whole pixels of `fullSize`, with a
 * margin of one sample pixel. Returns null when no pixel is visible.
 */
export function findVisibleBounds(sample: PixelBuffer, fullSize: Size): Rect | null {
  const { width, height, data } = sample;
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if ((data[(y * width + x) * 4 + 3] ?? 0) < MIN_VISIBLE_ALPHA) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  if (right < 0) return null;

  const x = Math.floor((Math.max(0, left - 1) * fullSize.width) / width);
  const y = Math.floor((Math.max(0, top - 1) * fullSize.height) / height);
  return {
    x,
    y,
    width: Math.ceil((Math.min(width, right + 2) * fullSize.width) / width) - x,
    height: Math.ceil((Math.min(height, bottom + 2) * fullSize.height) / height) - y,
  };
}
