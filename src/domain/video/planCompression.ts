import { AppError } from '../errors';
import type { Size } from '../geometry';
import { BYTES_PER_MB } from '../limits';
import type { VideoInfo } from '../media';
import {
  estimateByteCount,
  getEncodedSize,
  getShortSide,
  INDEX_BITRATE,
  MUXER_RESERVED_BYTE_COUNT,
  type EncodeSettings,
} from './encodeSettings';

/** From the largest: each short side in px, with the lowest video bitrate that looks acceptable at it. */
export const VIDEO_RESOLUTIONS = [
  { shortSide: 2160, minBitrate: 6_000_000 },
  { shortSide: 1080, minBitrate: 1_500_000 },
  { shortSide: 720, minBitrate: 750_000 },
  { shortSide: 480, minBitrate: 350_000 },
  { shortSide: 360, minBitrate: 180_000 },
  { shortSide: 240, minBitrate: 100_000 },
] as const;

/** The size is a promise; the resolution is lowered further when the bitrate requires it. */
export interface SizeTarget {
  maxShortSide: number;
  /** At least MIN_TARGET_BYTE_COUNT. */
  maxByteCount: number;
}

export interface BitrateTarget {
  maxShortSide: number;
  /** Bits per second, at least MIN_VIDEO_BITRATE. */
  videoBitrate: number;
}

export interface CompressionOptions {
  /** An entry of VIDEO_PRESETS, or the values of Custom. */
  target: SizeTarget | BitrateTarget;
  keepsAudio: boolean;
}

export interface CompressionSource extends VideoInfo {
  byteCount: number;
}

export interface CompressionPlan {
  /** The first pass; null when the video is already small enough, and is copied without re-encoding. */
  settings: EncodeSettings | null;
  /** To show beforehand. Never above the limit. */
  expectedByteCount: number;
  /** Null for a `BitrateTarget`. */
  maxByteCount: number | null;
  /** The highest video bitrate that a later pass may request. */
  maxVideoBitrate: number;
}

export const VIDEO_PRESETS = {
  messaging: { maxShortSide: 720, maxByteCount: 16 * BYTES_PER_MB },
  mail: { maxShortSide: 480, maxByteCount: 20 * BYTES_PER_MB },
} as const satisfies Record<string, SizeTarget>;

export const MIN_TARGET_BYTE_COUNT = BYTES_PER_MB;
export const MIN_VIDEO_BITRATE = 100_000;
/** The share of the size limit that a pass aims at. */
export const TARGET_FILL_RATIO = 0.93;

const MAX_FRAME_RATE = 30;
/** More bits than this for each pixel of each frame add no visible quality. */
const MAX_USEFUL_BITS_PER_PIXEL = 0.25;
const MIN_AUDIO_BITRATE = 64_000;

function chooseAudioBitrate(availableBitrate: number): number {
  if (availableBitrate >= 1_500_000) return 128_000;
  return availableBitrate >= 600_000 ? 96_000 : MIN_AUDIO_BITRATE;
}

function getStreamBitCount(maxByteCount: number): number {
  return 8 * (maxByteCount * TARGET_FILL_RATIO - MUXER_RESERVED_BYTE_COUNT);
}

/** Returns the longest video that fits `maxByteCount` at the lowest resolution, in whole seconds. */
export function getMaxDurationSeconds(maxByteCount: number, hasAudio: boolean): number {
  const minBitrate = MIN_VIDEO_BITRATE + (hasAudio ? MIN_AUDIO_BITRATE : 0) + INDEX_BITRATE;
  return Math.max(0, Math.floor(getStreamBitCount(maxByteCount) / minBitrate));
}

function planCopy(source: CompressionSource, maxByteCount: number | null): CompressionPlan {
  return {
    settings: null,
    expectedByteCount: source.byteCount,
    maxByteCount,
    maxVideoBitrate: source.videoBitrate,
  };
}

function createSettings(
  source: CompressionSource,
  size: Size,
  videoBitrate: number,
  audioBitrate: number | null,
): EncodeSettings {
  return {
    ...size,
    videoBitrate: Math.floor(videoBitrate),
    audioBitrate,
    maxFrameRate: MAX_FRAME_RATE,
    startMs: 0,
    endMs: source.durationMs,
  };
}

function planForBitrate(
  source: CompressionSource,
  target: BitrateTarget,
  hasAudio: boolean,
): CompressionPlan {
  if (getShortSide(source) <= target.maxShortSide && source.videoBitrate <= target.videoBitrate) {
    return planCopy(source, null);
  }
  const videoBitrate = Math.min(target.videoBitrate, source.videoBitrate);
  const audioBitrate = hasAudio ? chooseAudioBitrate(videoBitrate) : null;
  const settings = createSettings(
    source,
    getEncodedSize(source, target.maxShortSide),
    videoBitrate,
    audioBitrate,
  );
  const expectedByteCount = Math.min(estimateByteCount(settings), source.byteCount);
  return { settings, expectedByteCount, maxByteCount: null, maxVideoBitrate: videoBitrate };
}

function planForSize(source: CompressionSource, target: SizeTarget, hasAudio: boolean): CompressionPlan {
  const { maxByteCount, maxShortSide } = target;
  const isWithinLimit = source.byteCount <= maxByteCount;
  if (isWithinLimit && getShortSide(source) <= maxShortSide) return planCopy(source, maxByteCount);

  const availableBitrate = getStreamBitCount(maxByteCount) / (source.durationMs / 1000) - INDEX_BITRATE;
  const audioBitrate = hasAudio ? chooseAudioBitrate(availableBitrate) : null;
  const availableVideoBitrate = availableBitrate - (audioBitrate ?? 0);
  const resolution = VIDEO_RESOLUTIONS.find(
    ({ shortSide, minBitrate }) => shortSide <= maxShortSide && minBitrate <= availableVideoBitrate,
  );
  if (!resolution) {
    if (isWithinLimit) return planCopy(source, maxByteCount);
    throw new AppError('video-too-long', `${source.durationMs} ms exceeds what ${maxByteCount} bytes hold`, {
      limit: maxByteCount / BYTES_PER_MB,
      maxSeconds: getMaxDurationSeconds(maxByteCount, hasAudio),
    });
  }

  const size = getEncodedSize(source, resolution.shortSide);
  // A source that fits already is only re-encoded for its resolution, and should shrink with it.
  const sourceBitrateShare = isWithinLimit ? getShortSide(size) / getShortSide(source) : 1;
  const maxVideoBitrate = Math.min(
    source.videoBitrate * sourceBitrateShare,
    size.width * size.height * MAX_FRAME_RATE * MAX_USEFUL_BITS_PER_PIXEL,
  );
  const settings = createSettings(
    source,
    size,
    Math.min(availableVideoBitrate, maxVideoBitrate),
    audioBitrate,
  );
  const expectedByteCount = Math.min(estimateByteCount(settings), source.byteCount);
  return { settings, expectedByteCount, maxByteCount, maxVideoBitrate };
}

/**
 * Plans Compress Video; cheap enough to call on every change of an option. Throws `video-too-long`,
 * with the values `limit` (MB) and `maxSeconds`, when even 240p would not fit: offer Trim Video.
 */
export function planCompression(
  source: CompressionSource,
  { target, keepsAudio }: CompressionOptions,
): CompressionPlan {
  const hasAudio = keepsAudio && source.hasAudio;
  return 'maxByteCount' in target
    ? planForSize(source, target, hasAudio)
    : planForBitrate(source, target, hasAudio);
}
