import { AppError } from '@/domain/errors';

export const BOX_HEADER_LENGTH = 8;
export const LARGE_BOX_HEADER_LENGTH = 16;

export interface BoxHeader {
  type: string;
  headerLength: number;
  /** The declared length, header included. It may exceed the bytes that exist. */
  byteCount: number;
}

/** An ISO BMFF box. `bytes` and `payload` are views, so writing to them edits the parsed buffer. */
export interface IsoBox {
  type: string;
  /** Relative to the bytes that were given to `readBoxes`. */
  offset: number;
  bytes: Uint8Array;
  /** Everything after the size and type; a full box's payload starts with its version and flags. */
  payload: Uint8Array;
}

export function assertIntact(condition: unknown, message: string): asserts condition {
  if (!condition) throw new AppError('file-damaged', message);
}

/** Reads a big-endian integer of 0 to 8 bytes. Throws `file-damaged` past the end of `bytes`. */
export function readUint(bytes: Uint8Array, offset: number, length: number): number {
  if (offset + length > bytes.length) {
    throw new AppError('file-damaged', `Field at offset ${offset} exceeds box length ${bytes.length}`);
  }
  let value = 0;
  for (let index = offset; index < offset + length; index++) value = value * 256 + (bytes[index] ?? 0);
  return value;
}

export function readInt32(bytes: Uint8Array, offset: number): number {
  return readUint(bytes, offset, 4) | 0;
}

/** Writes a non-negative big-endian integer of `length` bytes. */
export function writeUint(bytes: Uint8Array, offset: number, length: number, value: number): void {
  let remainder = value;
  for (let index = offset + length - 1; index >= offset; index--) {
    bytes[index] = remainder % 256;
    remainder = Math.floor(remainder / 256);
  }
}

/** Reads a four-character code as Latin-1. */
export function readFourCc(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/**
 * Parses the header at the start of `bytes`, or returns null when it is incomplete or invalid.
 * `remainingByteCount` is the length of a box that declares size 0, "to the end".
 */
export function readBoxHeader(bytes: Uint8Array, remainingByteCount: number): BoxHeader | null {
  if (bytes.length < BOX_HEADER_LENGTH) return null;
  const size = readUint(bytes, 0, 4);
  const headerLength = size === 1 ? LARGE_BOX_HEADER_LENGTH : BOX_HEADER_LENGTH;
  if (bytes.length < headerLength) return null;
  const byteCount = size === 1 ? readUint(bytes, 8, 8) : size || remainingByteCount;
  return byteCount < headerLength ? null : { type: readFourCc(bytes, 4), headerLength, byteCount };
}

/** Uses the 64-bit size only when `byteCount` needs it, or when `headerLength` asks for it. */
export function encodeBoxHeader(
  type: string,
  byteCount: number,
  headerLength = byteCount < 2 ** 32 ? BOX_HEADER_LENGTH : LARGE_BOX_HEADER_LENGTH,
): Uint8Array {
  const header = new Uint8Array(headerLength);
  const isLarge = headerLength === LARGE_BOX_HEADER_LENGTH;
  writeUint(header, 0, 4, isLarge ? 1 : byteCount);
  for (let index = 0; index < 4; index++) header[4 + index] = type.charCodeAt(index);
  if (isLarge) writeUint(header, 8, 8, byteCount);
  return header;
}

/**
 * Splits `bytes` into sibling boxes, and throws `file-damaged` when one overruns it. A remainder
 * shorter than a header is ignored: QuickTime ends some lists with four zero bytes.
 */
export function readBoxes(bytes: Uint8Array): IsoBox[] {
  const boxes: IsoBox[] = [];
  let offset = 0;
  while (bytes.length - offset >= BOX_HEADER_LENGTH) {
    const header = readBoxHeader(bytes.subarray(offset), bytes.length - offset);
    assertIntact(header && offset + header.byteCount <= bytes.length, `Invalid box size at offset ${offset}`);
    const boxBytes = bytes.subarray(offset, offset + header.byteCount);
    boxes.push({
      type: header.type,
      offset,
      bytes: boxBytes,
      payload: boxBytes.subarray(header.headerLength),
    });
    offset += header.byteCount;
  }
  return boxes;
}

export function listBoxes(bytes: Uint8Array, type: string): IsoBox[] {
  return readBoxes(bytes).filter((box) => box.type === type);
}

/** Follows `path` through the first box of each type, for example `findBox(bytes, 'mdia', 'hdlr')`. */
export function findBox(bytes: Uint8Array, ...path: string[]): IsoBox | undefined {
  let box: IsoBox | undefined;
  for (const type of path) {
    box = listBoxes(box?.payload ?? bytes, type)[0];
    if (!box) return undefined;
  }
  return box;
}

/** Like `findBox`, but throws `file-damaged` when the box is missing. */
export function requireBox(bytes: Uint8Array, ...path: string[]): IsoBox {
  const box = findBox(bytes, ...path);
  assertIntact(box, `Box ${path.join('/')} is missing`);
  return box;
}

/** Returns the length of a full box's time and duration fields: 8 bytes in version 1, otherwise 4. */
export function getTimeFieldLength(box: IsoBox): number {
  return box.payload[0] === 1 ? 8 : 4;
}
