import type { VideoErrorCode } from '@modules/video-codec/VideoCodecModule';
import type { AppError, ErrorCode } from '@/domain/errors';
import { toDeviceError } from './nativeErrors';

const ERROR_CODES: Partial<Record<string, ErrorCode>> = {
  ERR_CANCELLED: 'cancelled',
  ERR_ENCODE_FAILED: 'encode-failed',
  ERR_ENCODER_STALLED: 'encoder-stalled',
  ERR_FILE_UNREADABLE: 'file-unreadable',
  ERR_INTERRUPTED: 'interrupted',
  ERR_UNSUPPORTED_CODEC: 'unsupported-codec',
} satisfies Record<VideoErrorCode, ErrorCode>;

/** Converts a rejection of the video-codec module. A full disk takes precedence over its `code`. */
export function toVideoError(error: unknown, fallbackCode: ErrorCode): AppError {
  const nativeCode = error instanceof Error && 'code' in error ? String(error.code) : '';
  return toDeviceError(error, ERROR_CODES[nativeCode] ?? fallbackCode);
}
