import {
  concatBytes,
  concatIfChanged,
  createDamagedError,
  encodeAscii,
  encodeUint,
  readAscii,
  readRange,
  readUint,
} from './bytes';
import { readExifOrientation, reduceExifToOrientation, removeExifIdentifier } from './exif';
import { PNG_TEXT_CHUNK_TYPES, readPngText, readRawProfile } from './pngText';
import { isHdrTransfer, type StoredImage } from './storedImage';

const SIGNATURE_LENGTH = 8;
/** Length, type and CRC. */
const CHUNK_OVERHEAD = 12;
const ALPHA_COLOR_TYPE_BIT = 4;
const METERS_PER_INCH = 0.0254;
/** CgBI marks Apple's variant of the pixel data. */
const PIXEL_CHUNK_TYPES = ['CgBI', 'IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND', 'acTL', 'fcTL', 'fdAT'];
const COLOR_CHUNK_TYPES = ['iCCP', 'sRGB', 'gAMA', 'cHRM', 'sBIT', 'cICP', 'mDCV', 'cLLI'];

export interface PngChunk {
  type: string;
  payload: Uint8Array;
  /** The whole chunk. */
  bytes: Uint8Array;
}

/** Returns the chunks up to and including IEND. */
export function readPngChunks(bytes: Uint8Array): PngChunk[] {
  const chunks: PngChunk[] = [];
  let offset = SIGNATURE_LENGTH;
  while (chunks[chunks.length - 1]?.type !== 'IEND') {
    const chunkBytes = readRange(bytes, offset, readUint(bytes, offset, 4) + CHUNK_OVERHEAD);
    const type = readAscii(chunkBytes, 4, 4);
    if (!/^[A-Za-z]{4}$/.test(type)) throw createDamagedError(`Invalid PNG chunk type at offset ${offset}`);
    chunks.push({ type, payload: chunkBytes.subarray(8, -4), bytes: chunkBytes });
    offset += chunkBytes.length;
  }
  if (!findPayload(chunks, 'IDAT')) throw createDamagedError('The PNG has no IDAT chunk');
  return chunks;
}

function findPayload(chunks: PngChunk[], type: string): Uint8Array | undefined {
  return chunks.find((chunk) => chunk.type === type)?.payload;
}

function findExif(chunks: PngChunk[]): Uint8Array | undefined {
  const payload = findPayload(chunks, 'eXIf');
  return payload && removeExifIdentifier(payload);
}

function computeCrc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return ~crc >>> 0;
}

/** Puts a new chunk directly after IHDR, in place of any other of its `type`. */
function replaceChunk(chunks: PngChunk[], type: string, payload: Uint8Array): PngChunk[] {
  const body = concatBytes([encodeAscii(type), payload]);
  const bytes = concatBytes([encodeUint(payload.length, 4), body, encodeUint(computeCrc32(body), 4)]);
  return chunks
    .filter((chunk) => chunk.type !== type)
    .flatMap((chunk) => (chunk.type === 'IHDR' ? [chunk, { type, payload, bytes }] : [chunk]));
}

function writeChunks(original: Uint8Array, chunks: PngChunk[]): Uint8Array {
  return concatIfChanged(original, [
    original.subarray(0, SIGNATURE_LENGTH),
    ...chunks.map((chunk) => chunk.bytes),
  ]);
}

export function readPngHeader(bytes: Uint8Array): StoredImage {
  const chunks = readPngChunks(bytes);
  const header = findPayload(chunks, 'IHDR');
  if (!header) throw createDamagedError('The PNG has no IHDR chunk');
  return {
    width: readUint(header, 0, 4),
    height: readUint(header, 4, 4),
    orientation: readExifOrientation(findExif(chunks)),
    hasAlphaChannel:
      (readUint(header, 9, 1) & ALPHA_COLOR_TYPE_BIT) !== 0 || Boolean(findPayload(chunks, 'tRNS')),
    isHdr: isHdrTransfer(findPayload(chunks, 'cICP')?.[1]),
    frameCount: Math.max(1, chunks.filter(({ type }) => type === 'fcTL').length),
  };
}

export function isDisplayChunk({ type }: PngChunk): boolean {
  return PIXEL_CHUNK_TYPES.includes(type) || COLOR_CHUNK_TYPES.includes(type);
}

export function stripPng(bytes: Uint8Array, dropOrientation: boolean): Uint8Array {
  const chunks = readPngChunks(bytes);
  const keptChunks = chunks.filter(isDisplayChunk);
  const exif = dropOrientation ? undefined : reduceExifToOrientation(findExif(chunks));
  return writeChunks(bytes, exif ? replaceChunk(keptChunks, 'eXIf', exif) : keptChunks);
}

export function readPngExif(bytes: Uint8Array): Uint8Array | undefined {
  const chunks = readPngChunks(bytes);
  const exif = findExif(chunks);
  if (exif) return exif;
  const rawProfile = chunks
    .filter(({ type }) => PNG_TEXT_CHUNK_TYPES.includes(type))
    .map((chunk) => readRawProfile(readPngText(chunk)))
    .find((profile) => profile?.kind === 'exif');
  return rawProfile && removeExifIdentifier(rawProfile.bytes);
}

export function writePngExif(bytes: Uint8Array, exif: Uint8Array): Uint8Array {
  return writeChunks(bytes, replaceChunk(readPngChunks(bytes), 'eXIf', exif));
}

export function writePngDensity(bytes: Uint8Array, dpi: number): Uint8Array {
  const pixelsPerMeter = encodeUint(Math.round(dpi / METERS_PER_INCH), 4);
  const meterUnit = Uint8Array.of(1);
  return writeChunks(
    bytes,
    replaceChunk(readPngChunks(bytes), 'pHYs', concatBytes([pixelsPerMeter, pixelsPerMeter, meterUnit])),
  );
}
