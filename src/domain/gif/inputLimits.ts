import type { ImageHeader } from '../media';

export const MAX_INPUT_GIF_FRAME_COUNT = 3_000;
/** The decoder keeps three full frames, at 4 bytes a pixel. */
export const MAX_INPUT_GIF_MEGAPIXELS = 16;

/** Applies to the tools that decode every frame. */
export function isGifWithinLimits({ width, height, frameCount }: ImageHeader): boolean {
  return frameCount <= MAX_INPUT_GIF_FRAME_COUNT && width * height <= MAX_INPUT_GIF_MEGAPIXELS * 1_000_000;
}
