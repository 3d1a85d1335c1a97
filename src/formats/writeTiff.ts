import type { PixelBuffer } from '@/domain/media';

import { concatBytes } from './image/bytes';
import { createEntry, writeIfds } from './image/ifd';
import { createResolutionEntries, STRIP_TAGS, TIFF_TAG } from './image/tiff';

const IS_LITTLE_ENDIAN = true;
const NO_COMPRESSION = 1;
const RGB_PHOTOMETRIC = 2;
const UNASSOCIATED_ALPHA = 2;

/** Writes a baseline TIFF: uncompressed RGBA in one strip. */
export function writeTiff({ width, height, data }: PixelBuffer): Uint8Array {
  const entries = [
    createEntry(TIFF_TAG.imageWidth, 'long', [width], IS_LITTLE_ENDIAN),
    createEntry(TIFF_TAG.imageLength, 'long', [height], IS_LITTLE_ENDIAN),
    createEntry(TIFF_TAG.bitsPerSample, 'short', [8, 8, 8, 8], IS_LITTLE_ENDIAN),
    createEntry(TIFF_TAG.compression, 'short', [NO_COMPRESSION], IS_LITTLE_ENDIAN),
    createEntry(TIFF_TAG.photometricInterpretation, 'short', [RGB_PHOTOMETRIC], IS_LITTLE_ENDIAN),
    createEntry(TIFF_TAG.samplesPerPixel, 'short', [4], IS_LITTLE_ENDIAN),
    createEntry(TIFF_TAG.rowsPerStrip, 'long', [height], IS_LITTLE_ENDIAN),
    createEntry(TIFF_TAG.extraSamples, 'short', [UNASSOCIATED_ALPHA], IS_LITTLE_ENDIAN),
    ...createResolutionEntries(IS_LITTLE_ENDIAN),
  ];
  return concatBytes(
    writeIfds([{ entries, pixelData: { ...STRIP_TAGS, blocks: [data] } }], IS_LITTLE_ENDIAN),
  );
}
