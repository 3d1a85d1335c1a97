import { AppError } from './errors';
import { FORMAT_TRAITS, type WritableImageFormat } from './fileFormats';
import type { Size } from './geometry';

export const BYTES_PER_KB = 1_000;
export const BYTES_PER_MB = 1_000_000;
export const MAX_BATCH_COUNT = 20;
export const MAX_PIXEL_COUNT = 100_000_000;
export const MAX_SIDE_PX = 16_384;
const MAX_WEBP_SIDE_PX = 16_383;
const PIXELS_PER_MEGAPIXEL = 1_000_000;

function assertPixelCount({ width, height }: Size, code: 'input-too-large' | 'output-too-large'): void {
  if (width * height <= MAX_PIXEL_COUNT) return;
  throw new AppError(code, `${width} × ${height} exceeds MAX_PIXEL_COUNT`, {
    // Rounded up, so that a refused size never reads as equal to the limit.
    megapixels: Math.ceil((width * height) / PIXELS_PER_MEGAPIXEL),
    limit: MAX_PIXEL_COUNT / PIXELS_PER_MEGAPIXEL,
  });
}

export function assertInputSize(size: Size): void {
  assertPixelCount(size, 'input-too-large');
}

export function getMaxSide(format: WritableImageFormat): number {
  return format === 'webp' ? MAX_WEBP_SIDE_PX : MAX_SIDE_PX;
}

export function assertOutputSize(size: Size, format: WritableImageFormat): void {
  assertPixelCount(size, 'output-too-large');
  const side = Math.max(size.width, size.height);
  const limit = getMaxSide(format);
  if (side > limit) {
    throw new AppError('output-side-too-long', `side ${side} exceeds ${limit} for ${format}`, {
      side,
      limit,
      format: FORMAT_TRAITS[format].label,
    });
  }
}
