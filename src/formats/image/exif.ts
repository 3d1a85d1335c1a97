/** An EXIF block here is the TIFF structure alone, without the identifier that some containers put first. */
import { AppError } from '@/domain/errors';
import type { Orientation } from '@/domain/media';

import { concatBytes, hasAscii } from './bytes';
import { createEntry, readFirstIfd, readNumber, writeIfds, type Ifd } from './ifd';

export const EXIF_IDENTIFIER = 'Exif\0\0';
export const ORIENTATION_TAG = 274;

const ORIENTATIONS: Orientation[] = [1, 2, 3, 4, 5, 6, 7, 8];

/** PNG and WebP specify no identifier, but some writers add JPEG's. */
export function removeExifIdentifier(payload: Uint8Array): Uint8Array {
  return hasAscii(payload, 'Exif\0') ? payload.subarray(EXIF_IDENTIFIER.length) : payload;
}

/** Returns the result of `read`, or undefined if the metadata that it reads is malformed. */
export function readIfWellFormed<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof AppError) return undefined;
    throw error;
  }
}

export function readIfdOrientation(ifd: Ifd): Orientation {
  const value = readNumber(ifd, ORIENTATION_TAG);
  return ORIENTATIONS.find((orientation) => orientation === value) ?? 1;
}

/** An absent or malformed block reads as upright, as it does in decoders. */
export function readExifOrientation(exif: Uint8Array | undefined): Orientation {
  return (exif && readIfWellFormed(() => readIfdOrientation(readFirstIfd(exif)))) ?? 1;
}

/** Returns a block with only the orientation of `exif`, or undefined if that is upright. */
export function reduceExifToOrientation(exif: Uint8Array | undefined): Uint8Array | undefined {
  const orientation = readExifOrientation(exif);
  if (orientation === 1) return undefined;
  return concatBytes(
    writeIfds([{ entries: [createEntry(ORIENTATION_TAG, 'short', [orientation], false)] }], false),
  );
}
