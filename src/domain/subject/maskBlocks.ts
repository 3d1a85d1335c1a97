import type { SubjectMask } from '../device/recognition';
import type { Point } from '../geometry';

const BLOCK_SIDE_CELLS = 3;
/** Blocks between these mean confidences are neither clearly background nor clearly subject. */
const MAX_BACKGROUND_MEAN = 32;
const MIN_SUBJECT_MEAN = 223;

/** Returns the mean of each block of 3 × 3 cells. It visits every cell, so `mask` must be a coarse one. */
export function averageMaskBlocks(mask: SubjectMask): SubjectMask {
  const width = Math.ceil(mask.width / BLOCK_SIDE_CELLS);
  const height = Math.ceil(mask.height / BLOCK_SIDE_CELLS);
  const data = Uint8Array.from({ length: width * height }, (_value, index) => {
    const centerX = Math.floor((((index % width) + 0.5) * mask.width) / width);
    const centerY = Math.floor(((Math.floor(index / width) + 0.5) * mask.height) / height);
    const values = listNeighborhood(mask, centerX, centerY);
    return values.reduce((sum, value) => sum + value) / values.length;
  });
  return { width, height, data };
}

/** Returns the values of the 3 × 3 cells around a cell that lie inside `mask`. */
function listNeighborhood({ width, height, data }: SubjectMask, centerX: number, centerY: number): number[] {
  const values: number[] = [];
  for (let y = Math.max(0, centerY - 1); y <= centerY + 1 && y < height; y++) {
    for (let x = Math.max(0, centerX - 1); x <= centerX + 1 && x < width; x++)
      values.push(data[y * width + x] ?? 0);
  }
  return values;
}

/** Returns the column and row of each block on or beside the subject's edge. */
export function listEdgeBlocks(blocks: SubjectMask): Point[] {
  const edgeBlocks: Point[] = [];
  for (let y = 0; y < blocks.height; y++) {
    for (let x = 0; x < blocks.width; x++) {
      const means = listNeighborhood(blocks, x, y);
      if (Math.max(...means) > MAX_BACKGROUND_MEAN && Math.min(...means) < MIN_SUBJECT_MEAN)
        edgeBlocks.push({ x, y });
    }
  }
  return edgeBlocks;
}
