/** Finds the metadata that exifreader does not report: comments, vendor blocks and embedded media. */
import { strFromU8 } from 'fflate';

import type { ImageFormat } from '@/domain/fileFormats';
import type { MetadataTag } from '@/domain/metadata';

import { concatBytes, hasAscii, readAscii, readUint } from '../image/bytes';
import { readIfWellFormed } from '../image/exif';
import { isDisplayBlock, readApplicationName, readGifBlocks } from '../image/gif';
import { selectDisplayItems } from '../image/heif';
import { getPropertyPayloads, getTargetIds, readHeifFile } from '../image/heifItems';
import { JPEG_MARKER, readJpegSegments, selectDisplaySegment, type JpegSegment } from '../image/jpeg';
import { isDisplayChunk, readPngChunks } from '../image/png';
import { inflateKeywordPayload, PNG_TEXT_CHUNK_TYPES, readPngText, readRawProfile } from '../image/pngText';
import { readWebpChunks, WEBP_DISPLAY_CHUNK_TYPES } from '../image/webp';

/** Adobe's and Google's, Apple's and ISO's names for a gain map. */
const GAIN_MAP_PATTERN = /hdr-gain-map|hdrgainmap|iso:ts:21496/i;
const GAIN_MAP_SEARCH_LENGTH = 2048;
const HEIF_STRUCTURE_BOX_TYPES = ['ftyp', 'meta', 'mdat', 'free', 'skip'];

export interface EmbeddedBlock {
  kind: string;
  bytes: Uint8Array;
}

export interface ContainerExtras {
  tags: MetadataTag[];
  /** XMP packets and ICC profiles that exifreader does not extract by itself. */
  embeddedBlocks: EmbeddedBlock[];
  hasGainMap: boolean;
  hasMotionVideo: boolean;
}

/** Describes binary data by its size. */
export function describeBlock(name: string, { byteLength }: { byteLength: number }): MetadataTag {
  return { name, value: `${byteLength} B` };
}

function describeTrailer(trailer: Uint8Array): MetadataTag[] {
  return trailer.length > 0 ? [describeBlock('TrailingData', trailer)] : [];
}

/** Returns the bytes of `bytes` after its view `lastPart` and a terminator. */
function readTrailer(
  bytes: Uint8Array,
  lastPart: Uint8Array | undefined,
  terminatorLength: number,
): Uint8Array {
  const end = lastPart ? lastPart.byteOffset - bytes.byteOffset + lastPart.length : bytes.length;
  return bytes.subarray(end + terminatorLength);
}

function containsVideo(bytes: Uint8Array): boolean {
  const firstByte = 'f'.charCodeAt(0);
  for (let offset = bytes.indexOf(firstByte); offset >= 0; offset = bytes.indexOf(firstByte, offset + 1)) {
    if (bytes[offset - 2] === 0 && hasAscii(bytes, 'ftyp', offset)) return true;
  }
  return false;
}

function hasGainMapIdentifier(bytes: Uint8Array): boolean {
  return GAIN_MAP_PATTERN.test(readAscii(bytes, 0, GAIN_MAP_SEARCH_LENGTH));
}

function describeJpegSegment({ marker, payload }: JpegSegment): MetadataTag {
  if (marker === JPEG_MARKER.comment) return { name: 'Comment', value: strFromU8(payload) };
  const identifier = /^[\w ]*/.exec(readAscii(payload, 0, 16))?.[0];
  return describeBlock(`APP${marker - JPEG_MARKER.app0} ${identifier}`.trim(), payload);
}

function readJpegExtras(bytes: Uint8Array): Partial<ContainerExtras> {
  const segments = readJpegSegments(bytes);
  const removedSegments = segments.filter((segment) => selectDisplaySegment(segment).length === 0);
  const trailer = readTrailer(bytes, segments[segments.length - 1]?.bytes, 2);
  // Apple names the gain map only inside the secondary image.
  const secondarySegments = readIfWellFormed(() => readJpegSegments(trailer.subarray(trailer.indexOf(0xff))));
  const isExifOrXmp = ({ marker, payload }: JpegSegment): boolean =>
    marker === JPEG_MARKER.app1 && (hasAscii(payload, 'Exif') || hasAscii(payload, 'http://ns.adobe.com/'));
  return {
    tags: [
      ...removedSegments.filter((segment) => !isExifOrXmp(segment)).map(describeJpegSegment),
      ...describeTrailer(trailer),
    ],
    hasGainMap:
      secondarySegments !== undefined &&
      [...removedSegments, ...secondarySegments].some(({ payload }) => hasGainMapIdentifier(payload)),
    hasMotionVideo: containsVideo(trailer),
  };
}

function formatPngTime(payload: Uint8Array): string {
  const [month, day, ...time] = Array.from(payload.subarray(2, 7), (field) => String(field).padStart(2, '0'));
  return `${readUint(payload, 0, 2)}:${month}:${day} ${time.join(':')}`;
}

function readPngExtras(bytes: Uint8Array): Partial<ContainerExtras> {
  const chunks = readPngChunks(bytes);
  const tags = describeTrailer(readTrailer(bytes, chunks[chunks.length - 1]?.bytes, 0));
  const embeddedBlocks: EmbeddedBlock[] = [];
  for (const chunk of chunks) {
    const { type, payload } = chunk;
    if (type === 'iCCP') {
      embeddedBlocks.push({ kind: 'icc', bytes: inflateKeywordPayload(payload) });
    } else if (type === 'tIME' && payload.length >= 7) {
      tags.push({ name: 'ModifyDate', value: formatPngTime(payload) });
    } else if (PNG_TEXT_CHUNK_TYPES.includes(type)) {
      const { keyword, text } = readPngText(chunk);
      const rawProfile = readRawProfile({ keyword, text });
      if (keyword === 'XML:com.adobe.xmp')
        embeddedBlocks.push({ kind: 'xmp', bytes: new TextEncoder().encode(text) });
      else if (rawProfile) embeddedBlocks.push(rawProfile);
      else tags.push({ name: keyword, value: text });
    } else if (!isDisplayChunk(chunk) && !['eXIf', 'pHYs', 'bKGD'].includes(type)) {
      tags.push(describeBlock(type, payload));
    }
  }
  return { tags, embeddedBlocks };
}

function readWebpExtras(bytes: Uint8Array): Partial<ContainerExtras> {
  const knownTypes = [...WEBP_DISPLAY_CHUNK_TYPES, 'EXIF', 'XMP '];
  const unknownChunks = readWebpChunks(bytes).filter(({ type }) => !knownTypes.includes(type));
  const trailer = bytes.subarray(8 + readUint(bytes, 4, 4, true));
  return {
    tags: [
      ...unknownChunks.map(({ type, payload }) => describeBlock(type, payload)),
      ...describeTrailer(trailer),
    ],
  };
}

function joinSubBlocks(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  for (let offset = 0, length = bytes[0]; length; offset += length + 1, length = bytes[offset]) {
    parts.push(bytes.subarray(offset + 1, offset + 1 + length));
  }
  return concatBytes(parts);
}

function readGifExtras(bytes: Uint8Array): Partial<ContainerExtras> {
  const blocks = readGifBlocks(bytes);
  const tags = describeTrailer(readTrailer(bytes, blocks[blocks.length - 1]?.bytes, 1));
  const embeddedBlocks: EmbeddedBlock[] = [];
  for (const block of blocks.filter((candidate) => !isDisplayBlock(candidate))) {
    const name = block.kind === 'application' ? readApplicationName(block) : 'Extension';
    if (block.kind === 'comment') {
      tags.push({ name: 'Comment', value: strFromU8(joinSubBlocks(block.bytes.subarray(2))) });
    } else if (name === 'XMP DataXMP') {
      // The packet is not split into sub-blocks, and 258 bytes that resynchronize readers follow it.
      embeddedBlocks.push({ kind: 'xmp', bytes: block.bytes.subarray(14, -258) });
    } else {
      tags.push(describeBlock(name, block.bytes));
    }
  }
  return { tags, embeddedBlocks };
}

function readHeifExtras(bytes: Uint8Array): Partial<ContainerExtras> {
  const file = readHeifFile(bytes);
  const displayItems = new Set(selectDisplayItems(file));
  const removedItems = file.items.filter((item) => !displayItems.has(item));
  const extraBoxes = file.boxes.filter(({ type }) => !HEIF_STRUCTURE_BOX_TYPES.includes(type));
  const auxiliaryTypes = removedItems.flatMap((item) => getPropertyPayloads(item, 'auxC'));
  const thumbnails = removedItems.filter((item) => getTargetIds(item, 'thmb').length > 0);
  return {
    tags: [
      ...thumbnails.map(({ extents }) => describeBlock('Thumbnail', concatBytes(extents))),
      ...auxiliaryTypes.map((payload) => ({
        name: 'AuxiliaryImage',
        value: strFromU8(payload.subarray(4)).split('\0')[0] ?? '',
      })),
      ...extraBoxes.map(({ type, payload }) => describeBlock(type, payload)),
    ],
    embeddedBlocks: removedItems
      .filter(({ type }) => type === 'mime')
      .map(({ extents }) => ({ kind: 'xmp', bytes: concatBytes(extents) })),
    hasGainMap: removedItems.some(({ type }) => type === 'tmap') || auxiliaryTypes.some(hasGainMapIdentifier),
    hasMotionVideo: extraBoxes.some(({ type, payload }) => type === 'moov' || containsVideo(payload)),
  };
}

const EXTRAS_READERS: Partial<Record<ImageFormat, (bytes: Uint8Array) => Partial<ContainerExtras>>> = {
  jpeg: readJpegExtras,
  png: readPngExtras,
  webp: readWebpExtras,
  gif: readGifExtras,
  heic: readHeifExtras,
  avif: readHeifExtras,
};

export function readContainerExtras(bytes: Uint8Array, format: ImageFormat): ContainerExtras {
  return {
    tags: [],
    embeddedBlocks: [],
    hasGainMap: false,
    hasMotionVideo: false,
    ...EXTRAS_READERS[format]?.(bytes),
  };
}
