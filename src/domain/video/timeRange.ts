import { clampNumber } from '../geometry';

export const MIN_TRIM_DURATION_MS = 100;
/** Dragged and stepped times are multiples of this, except at the end of the video. */
export const TRIM_STEP_MS = 100;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export type RangePart = 'start' | 'end' | 'both';

export interface RangeLimits {
  durationMs: number;
  maxLengthMs: number;
}

function snapTime(timeMs: number): number {
  'worklet';
  return Math.round(timeMs / TRIM_STEP_MS) * TRIM_STEP_MS;
}

/**
 * Moves `part` of `range` by `offsetMs`, within the video. An edge stops short of the other edge, and
 * pulls it along when the range would exceed `maxLengthMs`.
 */
export function moveRange(
  range: TimeRange,
  part: RangePart,
  offsetMs: number,
  limits: RangeLimits,
): TimeRange {
  'worklet';
  const { durationMs, maxLengthMs } = limits;
  const minLengthMs = Math.min(MIN_TRIM_DURATION_MS, durationMs);
  if (part === 'end') {
    const endMs = clampNumber(snapTime(range.endMs + offsetMs), range.startMs + minLengthMs, durationMs);
    return { startMs: Math.max(range.startMs, endMs - maxLengthMs), endMs };
  }
  if (part === 'start') {
    const startMs = clampNumber(snapTime(range.startMs + offsetMs), 0, range.endMs - minLengthMs);
    return { startMs, endMs: Math.min(range.endMs, startMs + maxLengthMs) };
  }
  const lengthMs = range.endMs - range.startMs;
  const startMs = clampNumber(snapTime(range.startMs + offsetMs), 0, durationMs - lengthMs);
  return { startMs, endMs: startMs + lengthMs };
}

/** Returns the part that a touch at `timeMs` drags: the nearer edge, unless it is well inside the range. */
export function findRangePart(range: TimeRange, timeMs: number, edgeMarginMs: number): RangePart {
  'worklet';
  const marginMs = Math.min(edgeMarginMs, (range.endMs - range.startMs) / 3);
  if (timeMs <= range.startMs + marginMs) return 'start';
  return timeMs >= range.endMs - marginMs ? 'end' : 'both';
}
