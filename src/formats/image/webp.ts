import type { Size } from '@/domain/geometry';

import {
  concatBytes,
  concatIfChanged,
  createDamagedError,
  encodeAscii,
  encodeUint,
  readAscii,
  readRange,
  readUint,
  sumLengths,
} from './bytes';
import { readExifOrientation, reduceExifToOrientation, removeExifIdentifier } from './exif';
import type { StoredImage } from './storedImage';

const CHUNK_HEADER_LENGTH = 8;
const FRAME_HEADER_LENGTH = 16;
const FLAG = { animation: 0x02, exif: 0x08, alpha: 0x10, icc: 0x20 } as const;
const BITSTREAM_CHUNK_TYPES = ['ALPH', 'VP8 ', 'VP8L'];
export const WEBP_DISPLAY_CHUNK_TYPES = ['VP8X', 'ICCP', 'ANIM', 'ANMF', ...BITSTREAM_CHUNK_TYPES];

export interface RiffChunk {
  type: string;
  payload: Uint8Array;
}

function readChunks(bytes: Uint8Array): RiffChunk[] {
  const chunks: RiffChunk[] = [];
  let offset = 0;
  while (offset + CHUNK_HEADER_LENGTH <= bytes.length) {
    const length = readUint(bytes, offset + 4, 4, true);
    chunks.push({
      type: readAscii(bytes, offset, 4),
      payload: readRange(bytes, offset + CHUNK_HEADER_LENGTH, length),
    });
    offset += CHUNK_HEADER_LENGTH + length + (length % 2);
  }
  return chunks;
}

export function readWebpChunks(bytes: Uint8Array): RiffChunk[] {
  const riffPayload = readRange(bytes, CHUNK_HEADER_LENGTH, readUint(bytes, 4, 4, true));
  const chunks = readChunks(riffPayload.subarray('WEBP'.length));
  if (!chunks.some(({ type }) => ['VP8 ', 'VP8L', 'ANMF'].includes(type))) {
    throw createDamagedError('The WebP has no image data');
  }
  return chunks;
}

export function hasLosslessBitstream(bytes: Uint8Array): boolean {
  return readWebpChunks(bytes).some(({ type }) => type === 'VP8L');
}

function encodeChunk({ type, payload }: RiffChunk): Uint8Array[] {
  return [
    encodeAscii(type),
    encodeUint(payload.length, 4, true),
    payload,
    new Uint8Array(payload.length % 2),
  ];
}

function writeChunks(original: Uint8Array, chunks: RiffChunk[]): Uint8Array {
  const parts = [encodeAscii('WEBP'), ...chunks.flatMap(encodeChunk)];
  return concatIfChanged(original, [encodeAscii('RIFF'), encodeUint(sumLengths(parts), 4, true), ...parts]);
}

function findPayload(chunks: RiffChunk[], type: string): Uint8Array | undefined {
  return chunks.find((chunk) => chunk.type === type)?.payload;
}

function findExif(chunks: RiffChunk[]): Uint8Array | undefined {
  const payload = findPayload(chunks, 'EXIF');
  return payload && removeExifIdentifier(payload);
}

/** Returns the canvas size and the VP8X flags, which a file without that chunk implies. */
function readCanvas(chunks: RiffChunk[]): Size & { flags: number } {
  const extended = findPayload(chunks, 'VP8X');
  if (extended) {
    return {
      width: readUint(extended, 4, 3, true) + 1,
      height: readUint(extended, 7, 3, true) + 1,
      flags: readUint(extended, 0, 1),
    };
  }
  const lossless = findPayload(chunks, 'VP8L');
  if (lossless) {
    const bits = readUint(lossless, 1, 4, true);
    return {
      width: (bits & 0x3fff) + 1,
      height: ((bits >>> 14) & 0x3fff) + 1,
      flags: (bits >>> 28) & 1 ? FLAG.alpha : 0,
    };
  }
  const lossy = findPayload(chunks, 'VP8 ');
  if (!lossy) throw createDamagedError('The animated WebP has no VP8X chunk');
  return {
    width: readUint(lossy, 6, 2, true) & 0x3fff,
    height: readUint(lossy, 8, 2, true) & 0x3fff,
    flags: 0,
  };
}

/** An animation frame may nest unknown chunks after its bitstream. */
function stripFrame(frame: RiffChunk): RiffChunk {
  const bitstream = readChunks(frame.payload.subarray(FRAME_HEADER_LENGTH)).filter(({ type }) =>
    BITSTREAM_CHUNK_TYPES.includes(type),
  );
  const parts = [readRange(frame.payload, 0, FRAME_HEADER_LENGTH), ...bitstream.flatMap(encodeChunk)];
  return { type: frame.type, payload: concatIfChanged(frame.payload, parts) };
}

/** Returns the chunks that display needs, then `exif`, under a VP8X chunk whose flags match them. */
function rebuildChunks(chunks: RiffChunk[], exif: Uint8Array | undefined): RiffChunk[] {
  const keptChunks = chunks
    .filter(({ type }) => WEBP_DISPLAY_CHUNK_TYPES.includes(type))
    .map((chunk) => (chunk.type === 'ANMF' ? stripFrame(chunk) : chunk));
  if (!exif && !findPayload(chunks, 'VP8X')) return keptChunks;

  const { width, height, flags } = readCanvas(chunks);
  const keptFlags = (flags & (FLAG.animation | FLAG.alpha | FLAG.icc)) | (exif ? FLAG.exif : 0);
  const payload = concatBytes([
    encodeUint(keptFlags, 4, true),
    encodeUint(width - 1, 3, true),
    encodeUint(height - 1, 3, true),
  ]);
  return [
    { type: 'VP8X', payload },
    ...keptChunks.filter(({ type }) => type !== 'VP8X'),
    ...(exif ? [{ type: 'EXIF', payload: exif }] : []),
  ];
}

export function readWebpHeader(bytes: Uint8Array): StoredImage {
  const chunks = readWebpChunks(bytes);
  const { width, height, flags } = readCanvas(chunks);
  return {
    width,
    height,
    orientation: readExifOrientation(findExif(chunks)),
    hasAlphaChannel: (flags & FLAG.alpha) !== 0,
    isHdr: false,
    frameCount: Math.max(1, chunks.filter(({ type }) => type === 'ANMF').length),
  };
}

export function stripWebp(bytes: Uint8Array, dropOrientation: boolean): Uint8Array {
  const chunks = readWebpChunks(bytes);
  const exif = dropOrientation ? undefined : reduceExifToOrientation(findExif(chunks));
  return writeChunks(bytes, rebuildChunks(chunks, exif));
}

export function readWebpExif(bytes: Uint8Array): Uint8Array | undefined {
  return findExif(readWebpChunks(bytes));
}

export function writeWebpExif(bytes: Uint8Array, exif: Uint8Array): Uint8Array {
  return writeChunks(bytes, rebuildChunks(readWebpChunks(bytes), exif));
}
