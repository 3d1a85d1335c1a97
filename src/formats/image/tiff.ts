import { AppError } from '@/domain/errors';

import { concatIfChanged, createDamagedError, hasAscii, readRange, readUint, sumLengths } from './bytes';
import { ORIENTATION_TAG, readIfdOrientation } from './exif';
import {
  createEntry,
  findEntry,
  readFirstIfd,
  readIfd,
  readNumber,
  readNumbers,
  writeIfds,
  type Ifd,
  type IfdDraft,
  type IfdEntry,
} from './ifd';
import { stripJpeg } from './jpeg';
import type { StoredImage } from './storedImage';

/** The tags that describe pixels and their colors. Stripping keeps these and no others. */
export const TIFF_TAG = {
  imageWidth: 256,
  imageLength: 257,
  bitsPerSample: 258,
  compression: 259,
  photometricInterpretation: 262,
  fillOrder: 266,
  orientation: ORIENTATION_TAG,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  planarConfiguration: 284,
  t4Options: 292,
  t6Options: 293,
  transferFunction: 301,
  predictor: 317,
  whitePoint: 318,
  primaryChromaticities: 319,
  colorMap: 320,
  tileWidth: 322,
  tileLength: 323,
  inkSet: 332,
  extraSamples: 338,
  sampleFormat: 339,
  minSampleValue: 340,
  maxSampleValue: 341,
  jpegTables: 347,
  yCbCrCoefficients: 529,
  yCbCrSubSampling: 530,
  yCbCrPositioning: 531,
  referenceBlackWhite: 532,
  iccProfile: 34675,
} as const;

export const STRIP_TAGS = { offsetsTag: 273, byteCountsTag: 279 } as const;
const TILE_TAGS = { offsetsTag: 324, byteCountsTag: 325 } as const;
const DISPLAY_TAGS: number[] = Object.values(TIFF_TAG);
const REQUIRED_TAGS = [...DISPLAY_TAGS, ...Object.values(STRIP_TAGS), ...Object.values(TILE_TAGS)];
const SUBFILE_TYPE_TAG = 254;
const DNG_VERSION_TAG = 50706;
const OLD_JPEG_COMPRESSION = 6;
export const JPEG_COMPRESSION = 7;
const DEFAULT_DPI = 72;

export interface TiffPage {
  ifd: Ifd;
  pixelData: NonNullable<IfdDraft['pixelData']>;
}

function isThumbnail(ifd: Ifd): boolean {
  return ((readNumber(ifd, SUBFILE_TYPE_TAG) ?? 0) & 1) === 1;
}

function readPage(bytes: Uint8Array, ifd: Ifd): TiffPage {
  const truncatedTag = ifd.truncatedTags.find((tag) => REQUIRED_TAGS.includes(tag));
  if (truncatedTag) throw new AppError('file-truncated', `TIFF tag ${truncatedTag} lies beyond the file`);
  const tags = findEntry(ifd, TILE_TAGS.offsetsTag) ? TILE_TAGS : STRIP_TAGS;
  const offsets = readNumbers(ifd, tags.offsetsTag);
  const byteCounts = readNumbers(ifd, tags.byteCountsTag);
  if (offsets.length === 0 || offsets.length !== byteCounts.length) {
    throw createDamagedError(
      `A TIFF page has ${offsets.length} offsets and ${byteCounts.length} byte counts`,
    );
  }
  const blocks = offsets.map((offset, index) => readRange(bytes, offset, byteCounts[index] ?? 0));
  return { ifd, pixelData: { ...tags, blocks } };
}

/** Returns the full-size pages. Camera raw files share TIFF's structure, and are refused. */
export function readTiffPages(bytes: Uint8Array): [TiffPage, ...TiffPage[]] {
  let ifd = readFirstIfd(bytes);
  if (isThumbnail(ifd) || findEntry(ifd, DNG_VERSION_TAG) || hasAscii(bytes, 'CR\x02', 8)) {
    throw new AppError('unsupported-format', 'The first TIFF directory is the preview of a camera raw file');
  }
  const pages: [TiffPage, ...TiffPage[]] = [readPage(bytes, ifd)];
  const visitedOffsets = new Set([ifd.linkOffset]);
  let nextOffset = readUint(bytes, ifd.linkOffset, 4, ifd.isLittleEndian);
  while (nextOffset !== 0) {
    ifd = readIfd(bytes, nextOffset);
    if (visitedOffsets.has(ifd.linkOffset)) throw createDamagedError('The TIFF directories form a cycle');
    visitedOffsets.add(ifd.linkOffset);
    if (!isThumbnail(ifd) && findEntry(ifd, TIFF_TAG.imageWidth)) pages.push(readPage(bytes, ifd));
    nextOffset = readUint(bytes, ifd.linkOffset, 4, ifd.isLittleEndian);
  }
  return pages;
}

/** An extra sample of type 0 is not alpha. Old writers omit the tag from RGBA files. */
export function readAlphaType(ifd: Ifd): 'none' | 'associated' | 'unassociated' {
  const isRgba =
    readNumber(ifd, TIFF_TAG.photometricInterpretation) === 2 &&
    readNumber(ifd, TIFF_TAG.samplesPerPixel) === 4;
  const extraSampleType = readNumber(ifd, TIFF_TAG.extraSamples) ?? (isRgba ? 2 : 0);
  return (['none', 'associated', 'unassociated'] as const)[extraSampleType] ?? 'none';
}

export function readTiffHeader(bytes: Uint8Array): StoredImage {
  const pages = readTiffPages(bytes);
  const { ifd } = pages[0];
  return {
    width: readNumber(ifd, TIFF_TAG.imageWidth) ?? 0,
    height: readNumber(ifd, TIFF_TAG.imageLength) ?? 0,
    orientation: readIfdOrientation(ifd),
    hasAlphaChannel: readAlphaType(ifd) !== 'none',
    isHdr: false,
    frameCount: pages.length,
  };
}

/** Baseline TIFF requires XResolution, YResolution and ResolutionUnit, so they get neutral values. */
export function createResolutionEntries(isLittleEndian: boolean): IfdEntry[] {
  return [
    createEntry(282, 'rational', [DEFAULT_DPI, 1], isLittleEndian),
    createEntry(283, 'rational', [DEFAULT_DPI, 1], isLittleEndian),
    createEntry(296, 'short', [2], isLittleEndian),
  ];
}

function stripPage({ ifd, pixelData }: TiffPage): IfdDraft {
  const compression = readNumber(ifd, TIFF_TAG.compression);
  if (compression === OLD_JPEG_COMPRESSION) {
    throw new AppError('unsupported-format', 'TIFF compression 6 keeps its tables outside the directory');
  }
  // Each JPEG-compressed block is a JPEG stream, which can hold metadata of its own.
  const blocks = compression === JPEG_COMPRESSION ? pixelData.blocks.map(stripJpeg) : pixelData.blocks;
  return {
    entries: [
      ...ifd.entries.filter(({ tag }) => DISPLAY_TAGS.includes(tag)),
      ...createResolutionEntries(ifd.isLittleEndian),
    ],
    pixelData: { ...pixelData, blocks },
  };
}

export function stripTiff(bytes: Uint8Array): Uint8Array {
  const pages = readTiffPages(bytes);
  if (sumLengths(pages.flatMap((page) => page.pixelData.blocks)) > bytes.length) {
    throw createDamagedError('The TIFF strips overlap');
  }
  return concatIfChanged(bytes, writeIfds(pages.map(stripPage), pages[0].ifd.isLittleEndian));
}
