import type { Size } from '../geometry';
import { BYTES_PER_MB } from '../limits';

export type GifSourceKind = 'clip' | 'photos';

/** GIF Maker warns when the estimate is above this. */
export const GIF_WARNING_BYTE_COUNT = 50 * BYTES_PER_MB;

/** Measured with `writeGif` at 480 px; the `gif` benchmark reports the error as `bytesOverEstimate`. */
const BYTES_PER_PIXEL: Record<GifSourceKind, number> = { clip: 0.7, photos: 0.85 };

/**
 * Estimates the file size for detailed content. A typical handheld clip is half of it and a fixed-camera
 * clip can be under a tenth, so the screen presents it as "up to about".
 */
export function estimateGifByteCount(sourceKind: GifSourceKind, size: Size, frameCount: number): number {
  return Math.round(size.width * size.height * frameCount * BYTES_PER_PIXEL[sourceKind]);
}
