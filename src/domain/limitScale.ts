import type { Size } from './geometry';
import { getMaxSide, MAX_PIXEL_COUNT } from './limits';

/** Returns the factor, at most 1, that brings `size` within the limits of every output format. */
export function getLimitScale({ width, height }: Size): number {
  const sideScale = getMaxSide('webp') / Math.max(width, height);
  return Math.min(1, sideScale, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
}
