import { clampNumber } from '../geometry';
import type { VideoInfo } from '../media';
import { getEncodedSize, type EncodeSettings } from './encodeSettings';
import { MIN_TRIM_DURATION_MS, type TimeRange } from './timeRange';

/** H.264 needs about twice the bits of an HEVC source, and a second generation needs headroom too. */
const SOURCE_BITRATE_FACTOR = 2;
/** Above this, for each pixel of each frame, re-encoding leaves no visible trace. */
const TRANSPARENT_BITS_PER_PIXEL = 0.5;
const MAX_HARDWARE_BITRATE = 100_000_000;
const AUDIO_BITRATE = 192_000;
/** A variable frame rate averages below its peak, so the cap is the next standard rate. */
const STANDARD_FRAME_RATES = [30, 60, 120];
const MAX_FRAME_RATE = 240;

/**
 * Plans a cut at exact frames with no visible loss. `range` is clamped to the video, and to at least
 * MIN_TRIM_DURATION_MS. `estimateByteCount` gives the expected size of the result.
 */
export function planTrim(source: VideoInfo, range: TimeRange): EncodeSettings {
  const size = getEncodedSize(source);
  const minDurationMs = Math.min(MIN_TRIM_DURATION_MS, source.durationMs);
  const startMs = clampNumber(Math.round(range.startMs), 0, source.durationMs - minDurationMs);
  const transparentBitrate = size.width * size.height * source.frameRate * TRANSPARENT_BITS_PER_PIXEL;
  const videoBitrate = clampNumber(
    transparentBitrate,
    source.videoBitrate,
    source.videoBitrate * SOURCE_BITRATE_FACTOR,
  );
  return {
    ...size,
    videoBitrate: Math.round(Math.min(videoBitrate, MAX_HARDWARE_BITRATE)),
    audioBitrate: source.hasAudio ? AUDIO_BITRATE : null,
    maxFrameRate: STANDARD_FRAME_RATES.find((rate) => rate >= Math.round(source.frameRate)) ?? MAX_FRAME_RATE,
    startMs,
    endMs: clampNumber(Math.round(range.endMs), startMs + minDurationMs, source.durationMs),
  };
}
