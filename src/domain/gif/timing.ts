import { clampNumber } from '../geometry';

export const MIN_GIF_FRAME_RATE = 5;
export const MAX_GIF_FRAME_RATE = 30;
export const MAX_GIF_FRAME_COUNT = 300;
export const MAX_GIF_CLIP_DURATION_MS = 15_000;
export const MAX_GIF_PHOTO_DURATION_MS = 5_000;

const MS_PER_SECOND = 1_000;
/** A GIF stores delays in hundredths of a second. */
export const DELAY_UNIT_MS = 10;
const BROWSER_FALLBACK_DELAY_MS = 100;

export interface ClipSelection {
  startMs: number;
  /** At most MAX_GIF_CLIP_DURATION_MS after `startMs`. */
  endMs: number;
  /** The requested frames per second. */
  frameRate: number;
}

export interface ClipFramePlan {
  /** Below the requested rate when that would exceed MAX_GIF_FRAME_COUNT; the screen then says so. */
  frameRate: number;
  /** The time in the video of each frame. */
  timesMs: number[];
  delaysMs: number[];
}

/**
 * Returns `frameCount` delays in whole GIF units. Each rounding error carries to the next frame, so that
 * 30 fps gives 30, 40, 30 and the total stays exact.
 */
export function computeFrameDelays(frameCount: number, frameDurationMs: number): number[] {
  const getStartMs = (index: number) => Math.round((index * frameDurationMs) / DELAY_UNIT_MS) * DELAY_UNIT_MS;
  return Array.from({ length: frameCount }, (_, index) => getStartMs(index + 1) - getStartMs(index));
}

/** Plans from 1 to MAX_GIF_FRAME_COUNT frames that play the selection at its real speed. */
export function planClipFrames(selection: ClipSelection): ClipFramePlan {
  const durationMs = Math.round(selection.endMs - selection.startMs);
  if (durationMs < 0 || durationMs > MAX_GIF_CLIP_DURATION_MS) {
    throw new RangeError(`durationMs ${durationMs} is outside 0 to ${MAX_GIF_CLIP_DURATION_MS}`);
  }

  const frameRate = Math.min(
    clampNumber(selection.frameRate, MIN_GIF_FRAME_RATE, MAX_GIF_FRAME_RATE),
    Math.floor((MAX_GIF_FRAME_COUNT * MS_PER_SECOND) / durationMs),
  );
  const frameCount = Math.max(1, Math.round((durationMs * frameRate) / MS_PER_SECOND));
  return {
    frameRate,
    // Rounded up: at 33 ms a 30 fps video still displays its first frame.
    timesMs: Array.from({ length: frameCount }, (_, index) =>
      Math.ceil(selection.startMs + (index * MS_PER_SECOND) / frameRate),
    ),
    delaysMs: computeFrameDelays(frameCount, MS_PER_SECOND / frameRate),
  };
}

/** Returns how long browsers display a frame of an input GIF: delays of 10 ms or less count as 100 ms. */
export function normalizeInputDelay(delayMs: number): number {
  return delayMs <= DELAY_UNIT_MS ? BROWSER_FALLBACK_DELAY_MS : delayMs;
}
