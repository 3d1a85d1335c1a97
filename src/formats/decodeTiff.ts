import { decodeImage, type IFD } from 'utif2';

import { toAppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { assertInputSize } from '@/domain/limits';
import type { PixelBuffer } from '@/domain/media';

import { concatBytes, createDamagedError, encodeAscii } from './image/bytes';
import { createSrgbConverter } from './image/createSrgbConverter';
import { decompressTiffLzw } from './image/decompressTiffLzw';
import { findEntry, readNumber, readNumbers, type Ifd } from './image/ifd';
import { readTiffHeader, readTiffPages, STRIP_TAGS, TIFF_TAG } from './image/tiff';
import { readTiffPixelFormat } from './image/tiffPixelFormat';
import { createTimeSlicer } from './timeSlicer';

const NO_COMPRESSION = 1;
const LZW_COMPRESSION = 5;
const CODING_TAGS = [
  TIFF_TAG.bitsPerSample,
  TIFF_TAG.photometricInterpretation,
  TIFF_TAG.fillOrder,
  TIFF_TAG.samplesPerPixel,
  TIFF_TAG.t4Options,
  TIFF_TAG.predictor,
  TIFF_TAG.jpegTables,
];

/**
 * Has utif2 decompress one strip or tile as an image of its own. Its directory parser follows cycles
 * and its RGBA conversion ignores associated alpha, so neither is used. 16-bit samples return little-endian.
 */
function decompressBlock(
  ifd: Ifd,
  block: Uint8Array,
  compression: number,
  { width, height }: Size,
): Uint8Array {
  const byteOrderMark = encodeAscii(ifd.isLittleEndian ? 'II' : 'MM');
  const fields: [tag: number, values: number[]][] = [
    ...CODING_TAGS.map((tag): [number, number[]] => [tag, readNumbers(ifd, tag)]),
    [TIFF_TAG.compression, [compression]],
    [TIFF_TAG.imageWidth, [width]],
    [TIFF_TAG.imageLength, [height]],
    [STRIP_TAGS.offsetsTag, [byteOrderMark.length]],
    [STRIP_TAGS.byteCountsTag, [block.length]],
  ];
  const image = Object.fromEntries(
    fields.filter(([, values]) => values.length > 0).map(([tag, values]) => [`t${tag}`, values]),
  ) as IFD;
  try {
    decodeImage(concatBytes([byteOrderMark, block]).buffer as ArrayBuffer, image);
  } catch (error) {
    throw toAppError(error, 'file-damaged');
  }
  return image.data;
}

function unpackSamples(row: Uint8Array, bitsPerSample: number): Uint8Array | Uint16Array {
  if (bitsPerSample === 8) return row;
  if (bitsPerSample === 16) return new Uint16Array(row.buffer, row.byteOffset, row.length / 2);
  const samples = new Uint8Array((row.length * 8) / bitsPerSample);
  const mask = 2 ** bitsPerSample - 1;
  for (let index = 0, bitOffset = 0; index < samples.length; index++, bitOffset += bitsPerSample) {
    samples[index] = ((row[bitOffset >> 3] ?? 0) >> (8 - bitsPerSample - (bitOffset & 7))) & mask;
  }
  return samples;
}

/** A strip is a tile as wide as the image. */
function readBlockSize(ifd: Ifd, { width, height }: Size): Size {
  return {
    width: readNumber(ifd, TIFF_TAG.tileWidth) ?? width,
    height:
      readNumber(ifd, TIFF_TAG.tileLength) ??
      Math.min(height, readNumber(ifd, TIFF_TAG.rowsPerStrip) ?? height),
  };
}

/**
 * Decodes the first page to sRGB with straight alpha, without applying its orientation. Throws
 * `unsupported-format` for variants that it cannot decode correctly. It loops over every pixel, so it
 * yields to the event loop between rows, and throws `cancelled` after an abort.
 */
export async function decodeTiff(bytes: Uint8Array, signal: AbortSignal): Promise<PixelBuffer> {
  const { width, height } = readTiffHeader(bytes);
  const [{ ifd, pixelData }] = readTiffPages(bytes);
  const { bitsPerSample, samplesPerPixel, writePixel } = readTiffPixelFormat(ifd);
  const blockSize = readBlockSize(ifd, { width, height });
  assertInputSize({ width, height });
  assertInputSize(blockSize);
  const columnCount = Math.ceil(width / blockSize.width);
  const blockCount = columnCount * Math.ceil(height / blockSize.height);
  if (!(blockCount >= 1 && blockCount <= pixelData.blocks.length)) {
    throw createDamagedError(`The TIFF has ${pixelData.blocks.length} blocks, expected ${blockCount}`);
  }

  const storedCompression = readNumber(ifd, TIFF_TAG.compression) ?? NO_COMPRESSION;
  const isLzw = storedCompression === LZW_COMPRESSION;
  const compression = isLzw ? NO_COMPRESSION : storedCompression;
  const rowLength = Math.ceil((blockSize.width * samplesPerPixel * bitsPerSample) / 8);
  const profile = findEntry(ifd, TIFF_TAG.iccProfile);
  const convertToSrgb = profile && createSrgbConverter(profile.value);
  const yieldIfDue = createTimeSlicer(signal);
  const rgba = new Uint8ClampedArray(width * height * 4);
  for (const [blockIndex, storedBlock] of pixelData.blocks.slice(0, blockCount).entries()) {
    const left = (blockIndex % columnCount) * blockSize.width;
    const top = Math.floor(blockIndex / columnCount) * blockSize.height;
    const visibleWidth = Math.min(blockSize.width, width - left);
    const visibleHeight = Math.min(blockSize.height, height - top);
    const block = isLzw ? decompressTiffLzw(storedBlock, rowLength * visibleHeight) : storedBlock;
    if (compression === NO_COMPRESSION && block.length < rowLength * visibleHeight) {
      throw createDamagedError(`TIFF block ${blockIndex} is shorter than its rows`);
    }
    const rows = decompressBlock(ifd, block, compression, blockSize);
    for (let y = 0; y < visibleHeight; y++) {
      const samples = unpackSamples(rows.subarray(y * rowLength, (y + 1) * rowLength), bitsPerSample);
      const rowOffset = ((top + y) * width + left) * 4;
      for (let x = 0; x < visibleWidth; x++)
        writePixel(samples, x * samplesPerPixel, rgba, rowOffset + x * 4);
      convertToSrgb?.(rgba.subarray(rowOffset, rowOffset + visibleWidth * 4));
      await yieldIfDue();
    }
  }
  return { width, height, data: new Uint8Array(rgba.buffer) };
}
