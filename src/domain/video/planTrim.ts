import { clampNumber } from '../geometry';
import type { VideoInput } from '../media';
import { getEncodedSize, type EncodeSettings } from './encodeSettings';
import { MIN_TRIM_DURATION_MS, type TimeRange } from './timeRange';

/** Multiples of the source's bitrate. H.264 needs more bits than HEVC, VP9 or AV1 for the same picture. */
const MIN_BITRATE_FACTORS = { h264: 1, other: 1.5 };
const MAX_BITRATE_FACTOR = 2;
/** The share of the source's size that a plan stays within, unless the minimum factor exceeds it. */
const MAX_SIZE_SHARE = 0.9;
/** Above this, for each pixel of each frame, re-encoding leaves no visible trace. */
const TRANSPARENT_BITS_PER_PIXEL = 0.5;
const MAX_HARDWARE_BITRATE = 100_000_000;
const MIN_AUDIO_BITRATE = 64_000;
const MAX_AUDIO_BITRATE = 192_000;
/** A variable frame rate averages below its peak, so the cap is the next standard rate. */
const STANDARD_FRAME_RATES = [30, 60, 120];
const MAX_FRAME_RATE = 240;

type TrimSource = Pick<
  VideoInput,
  'width' | 'height' | 'durationMs' | 'frameRate' | 'videoBitrate' | 'hasAudio' | 'isH264' | 'byteCount'
>;

/** A second generation gets as much headroom as the removed part pays for. */
function getBitrateFactor(source: TrimSource, lengthMs: number): number {
  const minFactor = MIN_BITRATE_FACTORS[source.isH264 ? 'h264' : 'other'];
  return clampNumber((MAX_SIZE_SHARE * source.durationMs) / lengthMs, minFactor, MAX_BITRATE_FACTOR);
}

function planVideoBitrate(source: TrimSource, factor: number): number {
  const transparentBitrate = source.width * source.height * source.frameRate * TRANSPARENT_BITS_PER_PIXEL;
  const bitrate = clampNumber(transparentBitrate, source.videoBitrate, source.videoBitrate * factor);
  return Math.round(Math.min(bitrate, MAX_HARDWARE_BITRATE));
}

function planAudioBitrate(source: TrimSource, factor: number): number {
  const sourceAudioBitrate = (8 * source.byteCount) / (source.durationMs / 1000) - source.videoBitrate;
  return Math.round(clampNumber(sourceAudioBitrate * factor, MIN_AUDIO_BITRATE, MAX_AUDIO_BITRATE));
}

/**
 * Plans a cut at exact frames with no visible loss. `range` is clamped to the video, and to at least
 * MIN_TRIM_DURATION_MS. `estimateContentByteCount` gives the expected size of the result.
 */
export function planTrim(source: TrimSource, range: TimeRange): EncodeSettings {
  const minDurationMs = Math.min(MIN_TRIM_DURATION_MS, source.durationMs);
  const startMs = clampNumber(Math.round(range.startMs), 0, source.durationMs - minDurationMs);
  const endMs = clampNumber(Math.round(range.endMs), startMs + minDurationMs, source.durationMs);
  const factor = getBitrateFactor(source, endMs - startMs);
  return {
    ...getEncodedSize(source),
    videoBitrate: planVideoBitrate(source, factor),
    audioBitrate: source.hasAudio ? planAudioBitrate(source, factor) : null,
    maxFrameRate: STANDARD_FRAME_RATES.find((rate) => rate >= Math.round(source.frameRate)) ?? MAX_FRAME_RATE,
    startMs,
    endMs,
  };
}

/**
 * Returns the settings of a second pass when only the encoder's overshoot made the video track larger than
 * the source's, otherwise null.
 */
export function planTrimRetry(
  source: TrimSource,
  settings: EncodeSettings,
  measuredBitrate: number,
): EncodeSettings | null {
  const { videoBitrate, startMs, endMs } = settings;
  const sameSizeBitrate = (source.videoBitrate * source.durationMs) / (endMs - startMs);
  if (measuredBitrate <= sameSizeBitrate || videoBitrate >= sameSizeBitrate) return null;
  return { ...settings, videoBitrate: Math.floor((videoBitrate * videoBitrate) / measuredBitrate) };
}
