import { AppError } from '@/domain/errors';

export function createDamagedError(message: string): AppError {
  return new AppError('file-damaged', message);
}

/** Throws `file-truncated` unless `bytes` holds `length` bytes at `offset`. */
export function assertRange(bytes: Uint8Array, offset: number, length: number): void {
  if (offset + length <= bytes.length) return;
  throw new AppError('file-truncated', `${length} bytes at offset ${offset} exceed length ${bytes.length}`);
}

/** Returns a view, not a copy. */
export function readRange(bytes: Uint8Array, offset: number, length: number): Uint8Array {
  assertRange(bytes, offset, length);
  return bytes.subarray(offset, offset + length);
}

export function readUint(bytes: Uint8Array, offset: number, length: number, isLittleEndian = false): number {
  assertRange(bytes, offset, length);
  let value = 0;
  for (let index = 0; index < length; index++) {
    value = value * 256 + (bytes[offset + (isLittleEndian ? length - 1 - index : index)] ?? 0);
  }
  return value;
}

export function encodeUint(value: number, length: number, isLittleEndian = false): Uint8Array {
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index++) bytes[index] = Math.floor(value / 256 ** index) % 256;
  return isLittleEndian ? bytes : bytes.reverse();
}

/** For short identifiers. Returns fewer characters where `bytes` ends early. */
export function readAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function hasAscii(bytes: Uint8Array, text: string, offset = 0): boolean {
  return readAscii(bytes, offset, text.length) === text;
}

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function sumLengths(parts: readonly Uint8Array[]): number {
  return parts.reduce((sum, part) => sum + part.length, 0);
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumLengths(parts));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns `original` itself if it equals the concatenation of `parts`, otherwise that concatenation. */
export function concatIfChanged(original: Uint8Array, parts: readonly Uint8Array[]): Uint8Array {
  if (sumLengths(parts) !== original.length) return concatBytes(parts);
  let offset = 0;
  for (const part of parts) {
    const start = offset;
    // A view of `original` is compared by position, so that pixel data is never iterated.
    const isUnchanged =
      (part.buffer === original.buffer && part.byteOffset === original.byteOffset + start) ||
      part.every((byte, index) => byte === original[start + index]);
    if (!isUnchanged) return concatBytes(parts);
    offset += part.length;
  }
  return original;
}
