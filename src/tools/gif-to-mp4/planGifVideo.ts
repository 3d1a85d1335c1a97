import { clampNumber, scaleSize, type Rect, type Size } from '@/domain/geometry';

/** Android's hardware encoders refuse very small frames, and some refuse more than Full HD. */
const MIN_SIDE_PX = 176;
const MAX_SHORT_SIDE_PX = 1080;
const MAX_LONG_SIDE_PX = 1920;
/** Dithering and hard edges need more bits than camera footage. */
const MAX_BITS_PER_PIXEL = 0.3;
const MIN_BITS_PER_PIXEL = 0.1;
/** A GIF that is small for its pixel count has simple content, which needs fewer bits. */
const SOURCE_BITRATE_SHARE = 0.5;
const MIN_BITRATE = 500_000;
const MAX_BITRATE = 20_000_000;

export interface GifVideoLayout {
  /** Even sides. */
  size: Size;
  /** Where the GIF is drawn. It fills `size`, unless its aspect ratio is extreme. */
  contentRect: Rect;
}

function roundUpToEven(side: number): number {
  return side + (side % 2);
}

/** Keeps the GIF's own size where encoders accept it. A tiny GIF is enlarged by a whole factor. */
export function planGifVideoLayout(gifSize: Size): GifVideoLayout {
  const shortSide = Math.min(gifSize.width, gifSize.height);
  const longSide = Math.max(gifSize.width, gifSize.height);
  const maxScale = Math.min(MAX_SHORT_SIDE_PX / shortSide, MAX_LONG_SIDE_PX / longSide);
  const scale = maxScale < 1 ? maxScale : Math.min(Math.ceil(MIN_SIDE_PX / shortSide), Math.floor(maxScale));
  const scaledSize = scaleSize(gifSize, scale);
  // An odd side is stretched by a pixel, because padding would draw a line along the edge.
  const width = roundUpToEven(scaledSize.width);
  const height = roundUpToEven(scaledSize.height);
  const size = { width: Math.max(width, MIN_SIDE_PX), height: Math.max(height, MIN_SIDE_PX) };
  return { size, contentRect: { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height } };
}

export function getTotalDurationMs(delaysMs: number[]): number {
  return delaysMs.reduce((total, delayMs) => total + delayMs, 0);
}

export function planGifVideoBitrate(
  { width, height }: Size,
  delaysMs: number[],
  gifByteCount: number,
): number {
  const durationSeconds = getTotalDurationMs(delaysMs) / 1000;
  const pixelRate = (width * height * delaysMs.length) / durationSeconds;
  const bitrate = clampNumber(
    (SOURCE_BITRATE_SHARE * 8 * gifByteCount) / durationSeconds,
    pixelRate * MIN_BITS_PER_PIXEL,
    pixelRate * MAX_BITS_PER_PIXEL,
  );
  return Math.round(clampNumber(bitrate, MIN_BITRATE, MAX_BITRATE));
}
