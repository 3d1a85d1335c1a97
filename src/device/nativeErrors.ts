import { AppError, toAppError, type ErrorCode } from '@/domain/errors';

/**
 * Neither platform has one code for a full disk, and Expo's modules pass on only the text of the cause:
 * POSIX ENOSPC, Cocoa error 640, AVFoundation error -11807 or SQLITE_FULL.
 */
const DISK_FULL_PATTERN =
  /ENOSPC|No space left on device|NSPOSIXErrorDomain Code=28\b|NSCocoaErrorDomain Code=640\b|Code=-11807\b|isn.t enough space|is out of space|SQLITE_FULL|database or disk is full/i;

/** Converts the rejection of a native call. An AppError passes through unchanged. */
export function toDeviceError(error: unknown, fallbackCode: ErrorCode): AppError {
  if (error instanceof AppError) return error;
  return toAppError(error, DISK_FULL_PATTERN.test(String(error)) ? 'not-enough-space' : fallbackCode);
}
