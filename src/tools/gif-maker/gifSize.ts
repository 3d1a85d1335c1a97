import { clampNumber, limitSize, scaleSize, type Size } from '@/domain/geometry';

export const DEFAULT_GIF_WIDTH = 480;

const MIN_WIDTH_PX = 100;
/** JavaScript indexes every pixel of every frame, which bounds the practical size. */
const MAX_LONG_SIDE_PX = 1280;

/** A GIF is never wider than its source. */
export function getWidthRange(sourceSize: Size): { minimum: number; maximum: number } {
  const maximum = limitSize(sourceSize, MAX_LONG_SIDE_PX).width;
  return { minimum: Math.min(MIN_WIDTH_PX, maximum), maximum };
}

/** Returns the size nearest to `requestedWidth` that has the aspect ratio of the source. */
export function getGifSize(sourceSize: Size, requestedWidth: number): Size {
  const { minimum, maximum } = getWidthRange(sourceSize);
  const { width, height } = scaleSize(
    sourceSize,
    clampNumber(requestedWidth, minimum, maximum) / sourceSize.width,
  );
  // The rounded width, at least 1 px, can give a height above the limit.
  return { width, height: Math.min(height, MAX_LONG_SIDE_PX) };
}
