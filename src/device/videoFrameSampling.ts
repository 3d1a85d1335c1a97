import { scaleSize, type Size } from '@/domain/geometry';

/** Assumed for a file that declares no frame rate. */
export const DEFAULT_FRAME_RATE = 30;

/** Keeps a frame's start time inside that frame after it was rounded to whole milliseconds. */
const ROUNDING_MARGIN_MS = 1;

interface VideoTiming {
  videoEndMs: number;
  frameRate: number;
}

/** iOS decodes the frame that is `displayed` at a time, and Android the one whose start is `nearest`. */
type SeekBehavior = 'displayed' | 'nearest';

/**
 * Returns the time to request for the frame that is displayed at `timeMs`. It lies before the end of
 * the video, because a single time at the end makes a whole batch inexact on iOS.
 */
export function getSeekTimeMs(timeMs: number, timing: VideoTiming, behavior: SeekBehavior): number {
  const halfFrameMs = 500 / (timing.frameRate || DEFAULT_FRAME_RATE);
  const displayTimeMs = Math.min(timeMs + ROUNDING_MARGIN_MS, timing.videoEndMs - halfFrameMs);
  return Math.max(0, behavior === 'nearest' ? displayTimeMs - halfFrameMs : displayTimeMs);
}

/** Reduces `size` to fit in `maxSize`. Never enlarges. */
export function fitSize(size: Size, maxSize: Size): Size {
  return scaleSize(size, Math.min(1, maxSize.width / size.width, maxSize.height / size.height));
}
