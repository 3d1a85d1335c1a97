import { scaleSize, type Size } from '../geometry';

export const MIN_QUALITY = 5;
export const MAX_QUALITY = 95;
/** Below this quality a photo shows banding, so the `quality` mode reduces the size instead. */
export const MIN_RECOMMENDED_QUALITY = 50;
const SCALE_STEP = 0.9;
const MIN_SHORT_SIDE_PX = 64;

/** The settings of one encode. */
export interface Candidate {
  size: Size;
  quality: number;
}

export interface Measurement extends Candidate {
  byteCount: number;
}

export function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

/** Returns `sourceSize`, then each 0.9^k reduction whose short side is at least 64 px. */
export function listSizes(sourceSize: Size): Size[] {
  const sizes = [sourceSize];
  for (;;) {
    const size = scaleSize(sourceSize, SCALE_STEP ** sizes.length);
    if (Math.min(size.width, size.height) < MIN_SHORT_SIDE_PX) return sizes;
    sizes.push(size);
  }
}

/** Returns `size` at each quality from `firstQuality` to `lastQuality`, inclusive. */
export function listQualityCandidates(size: Size, firstQuality: number, lastQuality: number): Candidate[] {
  return Array.from({ length: lastQuality - firstQuality + 1 }, (_, index) => ({
    size,
    quality: firstQuality + index,
  }));
}

/**
 * Lists candidates by ascending byte count: the smallest size below `scalingQuality`, every size at
 * `scalingQuality`, then the source size above it.
 */
export function listCandidates(sourceSize: Size, scalingQuality: number): Candidate[] {
  const ascendingSizes = listSizes(sourceSize).reverse();
  return [
    ...listQualityCandidates(ascendingSizes[0] ?? sourceSize, MIN_QUALITY, scalingQuality - 1),
    ...ascendingSizes.map((size) => ({ size, quality: scalingQuality })),
    ...listQualityCandidates(sourceSize, scalingQuality + 1, MAX_QUALITY),
  ];
}
