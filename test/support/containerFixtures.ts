/** Builds container structures that sharp does not write. */
import { deflateSync } from 'node:zlib';

import sharp from 'sharp';

import { AppError } from '@/domain/errors';

type Part = Uint8Array | string | number[];

export function joinParts(...parts: Part[]): Uint8Array {
  return new Uint8Array(
    Buffer.concat(
      parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part))),
    ),
  );
}

export function findText(bytes: Uint8Array, text: string): number {
  return Buffer.from(bytes).indexOf(text, 0, 'latin1');
}

function encodeUint32(value: number): number[] {
  return [value >>> 24, (value >>> 16) & 255, (value >>> 8) & 255, value & 255];
}

export function insertJpegSegment(jpeg: Uint8Array, marker: number, payload: Part): Uint8Array {
  const length = encodeUint32(payload.length + 2).slice(2);
  return joinParts(jpeg.subarray(0, 2), [0xff, marker], length, payload, jpeg.subarray(2));
}

/** Inserts before IEND, with a CRC of zero. */
export function insertPngChunk(png: Uint8Array, type: string, payload: Part): Uint8Array {
  return joinParts(
    png.subarray(0, -12),
    encodeUint32(payload.length),
    type,
    payload,
    [0, 0, 0, 0],
    png.subarray(-12),
  );
}

export function insertCompressedPngText(png: Uint8Array, keyword: string, text: string): Uint8Array {
  return insertPngChunk(png, 'zTXt', joinParts(keyword, [0, 0], deflateSync(text)));
}

export function appendWebpChunk(webp: Uint8Array, type: string, payload: string): Uint8Array {
  const padding = payload.length % 2 ? [0] : [];
  const body = joinParts(webp.subarray(8), type, encodeUint32(payload.length).reverse(), payload, padding);
  return joinParts('RIFF', encodeUint32(body.length).reverse(), body);
}

export function insertGifComment(gif: Uint8Array, comment: string): Uint8Array {
  return joinParts(gif.subarray(0, -1), [0x21, 0xfe, comment.length], comment, [0, 0x3b]);
}

export function createBox(type: string, payload: Part): Uint8Array {
  return joinParts(encodeUint32(payload.length + 8), type, payload);
}

/** Three frames or pages of 8 × 8 pixels. */
export async function createMultiFrameBytes(format: 'gif' | 'webp' | 'tiff'): Promise<Uint8Array> {
  const frames = await Promise.all(
    ['red', 'green', 'blue'].map((background) =>
      sharp({ create: { width: 8, height: 8, channels: 3, background } })
        .png()
        .toBuffer(),
    ),
  );
  return new Uint8Array(
    await sharp(frames, { join: { animated: true } })
      .toFormat(format)
      .toBuffer(),
  );
}

/** Returns the code of the AppError that `task` throws, or undefined. Other errors propagate. */
export function getErrorCode(task: () => unknown): string | undefined {
  try {
    task();
    return undefined;
  } catch (error) {
    if (error instanceof AppError) return error.code;
    throw error;
  }
}
