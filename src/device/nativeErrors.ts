import { Paths } from 'expo-file-system';
import { AppError, toAppError, type ErrorCode } from '@/domain/errors';
import { BYTES_PER_MB } from '@/domain/limits';

/**
 * Neither platform has one code for a full disk, and Expo's modules pass on only the text of the cause:
 * POSIX ENOSPC, Cocoa error 640, AVFoundation error -11807 or SQLITE_FULL.
 */
const DISK_FULL_PATTERN =
  /ENOSPC|No space left on device|NSPOSIXErrorDomain Code=28\b|NSCocoaErrorDomain Code=640\b|Code=-11807\b|isn.t enough space|is out of space|SQLITE_FULL|database or disk is full/i;

/** iOS localizes that text, so a write that fails with less free space than this also counts as disk full. */
const LOW_SPACE_BYTE_COUNT = 50 * BYTES_PER_MB;
const WRITE_ERROR_CODES: ErrorCode[] = ['encode-failed', 'save-failed'];

/** Converts the rejection of a native call. An AppError passes through unchanged. */
export function toDeviceError(error: unknown, fallbackCode: ErrorCode): AppError {
  if (error instanceof AppError) return error;
  const isDiskFull =
    DISK_FULL_PATTERN.test(String(error)) ||
    (WRITE_ERROR_CODES.includes(fallbackCode) && Paths.availableDiskSpace < LOW_SPACE_BYTE_COUNT);
  return toAppError(error, isDiskFull ? 'not-enough-space' : fallbackCode);
}

/** Runs `operation`, and converts its failure with `toDeviceError`. */
export async function callNative<Result>(
  fallbackCode: ErrorCode,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toDeviceError(error, fallbackCode);
  }
}
