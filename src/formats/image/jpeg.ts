import { AppError } from '@/domain/errors';

import {
  concatBytes,
  concatIfChanged,
  createDamagedError,
  encodeAscii,
  encodeUint,
  hasAscii,
  readRange,
  readUint,
} from './bytes';
import { EXIF_IDENTIFIER, readExifOrientation, reduceExifToOrientation, removeExifIdentifier } from './exif';
import type { StoredImage } from './storedImage';

export const JPEG_MARKER = {
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  app14: 0xee,
  comment: 0xfe,
} as const;

/** A segment's 16-bit length counts itself and the identifier. */
export const MAX_JPEG_EXIF_LENGTH = 0xffff - 2 - EXIF_IDENTIFIER.length;

const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];
/** Frame headers, then DHT, DAC, SOS, DQT, DNL and DRI. */
const CODING_MARKERS = [...FRAME_MARKERS, 0xc4, 0xcc, 0xda, 0xdb, 0xdc, 0xdd];
const ADOBE_PAYLOAD_LENGTH = 12;

export interface JpegSegment {
  marker: number;
  payload: Uint8Array;
  /** The marker, length and payload and, for a scan, its entropy-coded data. */
  bytes: Uint8Array;
}

/** Returns the offset of the next marker, skipping stuffed zeros, restart markers and fill bytes. */
function findMarker(bytes: Uint8Array, startOffset: number): number {
  for (let offset = bytes.indexOf(0xff, startOffset); offset >= 0; offset = bytes.indexOf(0xff, offset + 1)) {
    const code = bytes[offset + 1] ?? 0;
    if (code >= 0xc0 && code !== 0xff && (code < 0xd0 || code > 0xd7)) return offset;
  }
  throw new AppError('file-truncated', `No JPEG marker after offset ${startOffset}`);
}

/** Returns the segments between the SOI and EOI markers of the primary image. */
export function readJpegSegments(bytes: Uint8Array): JpegSegment[] {
  const segments: JpegSegment[] = [];
  let offset = findMarker(bytes, 2);
  while (bytes[offset + 1] !== JPEG_MARKER.endOfImage) {
    const marker = readUint(bytes, offset + 1, 1);
    const length = readUint(bytes, offset + 2, 2);
    if (marker === JPEG_MARKER.startOfImage || length < 2) {
      throw createDamagedError(`Invalid JPEG segment ${marker} at offset ${offset}`);
    }
    const payload = readRange(bytes, offset + 4, length - 2);
    const payloadEnd = offset + 2 + length;
    const nextOffset = findMarker(bytes, payloadEnd);
    const end = marker === JPEG_MARKER.startOfScan ? nextOffset : payloadEnd;
    segments.push({ marker, payload, bytes: bytes.subarray(offset, end) });
    offset = nextOffset;
  }
  if (!segments.some(({ marker }) => marker === JPEG_MARKER.startOfScan)) {
    throw createDamagedError('The JPEG has no scan');
  }
  return segments;
}

function createSegment(marker: number, payload: Uint8Array): JpegSegment {
  const bytes = concatBytes([Uint8Array.of(0xff, marker), encodeUint(payload.length + 2, 2), payload]);
  return { marker, payload, bytes };
}

/** Without `dpi`, the segment declares square pixels of no physical size. It never has a thumbnail. */
function createJfifSegment(dpi?: number): JpegSegment {
  const density = encodeUint(dpi ?? 1, 2);
  const versionAndUnit = Uint8Array.of(1, 1, dpi ? 1 : 0);
  return createSegment(
    JPEG_MARKER.app0,
    concatBytes([encodeAscii('JFIF\0'), versionAndUnit, density, density, new Uint8Array(2)]),
  );
}

function isJfifSegment({ marker, payload }: JpegSegment): boolean {
  return marker === JPEG_MARKER.app0 && hasAscii(payload, 'JFIF\0');
}

function isExifSegment({ marker, payload }: JpegSegment): boolean {
  return marker === JPEG_MARKER.app1 && hasAscii(payload, 'Exif\0');
}

function findExif(segments: JpegSegment[]): Uint8Array | undefined {
  const segment = segments.find(isExifSegment);
  return segment && removeExifIdentifier(segment.payload);
}

/** Puts `exif` first, or second after a JFIF segment, in place of any other EXIF. */
function replaceExif(segments: JpegSegment[], exif: Uint8Array | undefined): JpegSegment[] {
  return [
    ...segments.filter(isJfifSegment),
    ...(exif ? [createSegment(JPEG_MARKER.app1, concatBytes([encodeAscii(EXIF_IDENTIFIER), exif]))] : []),
    ...segments.filter((segment) => !isJfifSegment(segment) && !isExifSegment(segment)),
  ];
}

function writeSegments(original: Uint8Array, segments: JpegSegment[]): Uint8Array {
  return concatIfChanged(original, [
    Uint8Array.of(0xff, JPEG_MARKER.startOfImage),
    ...segments.map((segment) => segment.bytes),
    Uint8Array.of(0xff, JPEG_MARKER.endOfImage),
  ]);
}

export function readJpegHeader(bytes: Uint8Array): StoredImage {
  const segments = readJpegSegments(bytes);
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame) throw createDamagedError('The JPEG has no frame header');
  return {
    width: readUint(frame.payload, 3, 2),
    height: readUint(frame.payload, 1, 2),
    orientation: readExifOrientation(findExif(segments)),
    hasAlphaChannel: false,
    isHdr: false,
    frameCount: 1,
  };
}

/** Returns what stripping keeps of `segment`: one segment or none. */
export function selectDisplaySegment(segment: JpegSegment): JpegSegment[] {
  const { marker, payload } = segment;
  if (CODING_MARKERS.includes(marker)) return [segment];
  if (marker === JPEG_MARKER.app2 && hasAscii(payload, 'ICC_PROFILE\0')) return [segment];
  // Decoders infer the color model from the Adobe and JFIF segments.
  if (marker === JPEG_MARKER.app14 && hasAscii(payload, 'Adobe')) {
    return [createSegment(marker, payload.subarray(0, ADOBE_PAYLOAD_LENGTH))];
  }
  return isJfifSegment(segment) ? [createJfifSegment()] : [];
}

export function stripJpeg(bytes: Uint8Array): Uint8Array {
  const segments = readJpegSegments(bytes);
  const exif = reduceExifToOrientation(findExif(segments));
  return writeSegments(bytes, replaceExif(segments.flatMap(selectDisplaySegment), exif));
}

export function readJpegExif(bytes: Uint8Array): Uint8Array | undefined {
  return findExif(readJpegSegments(bytes));
}

export function writeJpegExif(bytes: Uint8Array, exif: Uint8Array): Uint8Array {
  return writeSegments(bytes, replaceExif(readJpegSegments(bytes), exif));
}

export function writeJpegDensity(bytes: Uint8Array, dpi: number): Uint8Array {
  const segments = readJpegSegments(bytes).filter((segment) => !isJfifSegment(segment));
  return writeSegments(bytes, [createJfifSegment(dpi), ...segments]);
}
