import type { TranscodePlan } from '../device/video';
import type { Size } from '../geometry';

/** A `TranscodePlan` without its files. */
export type EncodeSettings = Omit<TranscodePlan, 'inputUri' | 'outputUri'>;

/** Android's muxer reserves this much for the index, and leaves the unused part as padding. */
export const MUXER_RESERVED_BYTE_COUNT = 400_000;
/** The sample tables of 30 video and 47 audio samples a second. */
export const INDEX_BITRATE = 8_000;

export function getDurationSeconds({ startMs, endMs }: EncodeSettings): number {
  return (endMs - startMs) / 1000;
}

export function getShortSide({ width, height }: Size): number {
  return Math.min(width, height);
}

/** Reduces `size` to even sides, the shorter at most `maxShortSide`. Never enlarges. */
export function getEncodedSize(size: Size, maxShortSide = Infinity): Size {
  const scale = Math.min(1, maxShortSide / getShortSide(size));
  const scaleSide = (side: number): number =>
    Math.max(2, 2 * Math.min(Math.round((side * scale) / 2), Math.floor(side / 2)));
  return { width: scaleSide(size.width), height: scaleSide(size.height) };
}

/** Without MUXER_RESERVED_BYTE_COUNT, which only Android adds. */
export function estimateContentByteCount(settings: EncodeSettings): number {
  const bitrate = settings.videoBitrate + (settings.audioBitrate ?? 0) + INDEX_BITRATE;
  return Math.round((bitrate * getDurationSeconds(settings)) / 8);
}

export function estimateByteCount(settings: EncodeSettings): number {
  return MUXER_RESERVED_BYTE_COUNT + estimateContentByteCount(settings);
}
