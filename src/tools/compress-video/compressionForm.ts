import { AppError } from '@/domain/errors';
import { BYTES_PER_MB } from '@/domain/limits';
import type { VideoInput } from '@/domain/media';
import type { PresetParams } from '@/domain/presets';
import {
  planCompression,
  VIDEO_PRESETS,
  type CompressionOptions,
  type CompressionPlan,
} from '@/domain/video/planCompression';

export const BITS_PER_KILOBIT = 1_000;
export const PRESET_MODES = ['messaging', 'mail'] as const;

type CompressionParams = PresetParams<'compress-video'>;

/** The fields after `keepsAudio` belong to Custom. A number is null while its typed text is refused. */
export interface CompressionForm {
  mode: (typeof PRESET_MODES)[number] | 'custom';
  keepsAudio: boolean;
  maxShortSide: number;
  limitKind: CompressionParams['limit']['kind'];
  megabytes: number | null;
  kilobitsPerSecond: number | null;
}

export const DEFAULT_FORM: CompressionForm = {
  mode: 'messaging',
  keepsAudio: true,
  maxShortSide: 720,
  limitKind: 'size',
  megabytes: 10,
  kilobitsPerSecond: 2_000,
};

/** Returns null while the field in use is invalid. */
export function getFormParams(form: CompressionForm): CompressionParams | null {
  const { mode, keepsAudio, maxShortSide, limitKind, megabytes, kilobitsPerSecond } = form;
  if (mode !== 'custom') {
    const preset = VIDEO_PRESETS[mode];
    return {
      maxShortSide: preset.maxShortSide,
      limit: { kind: 'size', megabytes: preset.maxByteCount / BYTES_PER_MB },
      keepsAudio,
    };
  }
  if (limitKind === 'size')
    return megabytes ? { maxShortSide, limit: { kind: 'size', megabytes }, keepsAudio } : null;
  return kilobitsPerSecond
    ? { maxShortSide, limit: { kind: 'bitrate', kilobitsPerSecond }, keepsAudio }
    : null;
}

/** Selects Messaging or Mail when `params` equal it, otherwise Custom. */
export function applyParams(form: CompressionForm, params: CompressionParams): CompressionForm {
  const { maxShortSide, limit, keepsAudio } = params;
  const presetMode = PRESET_MODES.find(
    (mode) =>
      VIDEO_PRESETS[mode].maxShortSide === maxShortSide &&
      limit.kind === 'size' &&
      VIDEO_PRESETS[mode].maxByteCount === limit.megabytes * BYTES_PER_MB,
  );
  if (presetMode) return { ...form, mode: presetMode, keepsAudio };
  const { kind: limitKind, ...limitValue } = limit;
  return { ...form, mode: 'custom', keepsAudio, maxShortSide, limitKind, ...limitValue };
}

export function getCompressionOptions({
  maxShortSide,
  limit,
  keepsAudio,
}: CompressionParams): CompressionOptions {
  const target =
    limit.kind === 'size'
      ? { maxShortSide, maxByteCount: Math.round(limit.megabytes * BYTES_PER_MB) }
      : { maxShortSide, videoBitrate: limit.kilobitsPerSecond * BITS_PER_KILOBIT };
  return { target, keepsAudio };
}

/** Returns the plan, or the `video-too-long` error that refuses the options. */
export function tryPlanCompression(
  input: VideoInput,
  options: CompressionOptions,
): CompressionPlan | AppError {
  try {
    return planCompression(input, options);
  } catch (error) {
    if (error instanceof AppError) return error;
    throw error;
  }
}
