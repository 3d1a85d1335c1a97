import type { ImageFormat } from '@/domain/fileFormats';
import type { ImageHeader } from '@/domain/media';

import { readBmpHeader } from './image/bmp';
import { createDamagedError } from './image/bytes';
import { detectImageFormat } from './image/detectImageFormat';
import { readGifHeader } from './image/gif';
import { readHeifHeader } from './image/heif';
import { readJpegHeader } from './image/jpeg';
import { readPngHeader } from './image/png';
import type { StoredImage } from './image/storedImage';
import { readTiffHeader } from './image/tiff';
import { readWebpHeader } from './image/webp';

const HEADER_READERS: Record<ImageFormat, (bytes: Uint8Array) => StoredImage> = {
  jpeg: readJpegHeader,
  png: readPngHeader,
  webp: readWebpHeader,
  gif: readGifHeader,
  bmp: readBmpHeader,
  tiff: readTiffHeader,
  heic: readHeifHeader,
  avif: readHeifHeader,
};

/**
 * Reads what the file declares and checks that all its pixel data is present, without decoding.
 * Throws `file-empty`, `unsupported-format`, `file-truncated` or `file-damaged`.
 */
export function readImageHeader(bytes: Uint8Array): ImageHeader {
  const format = detectImageFormat(bytes);
  const image = HEADER_READERS[format](bytes);
  const { width, height, orientation } = image;
  if (!(width >= 1 && height >= 1)) throw createDamagedError(`Invalid ${format} size ${width} × ${height}`);
  return orientation >= 5 ? { ...image, format, width: height, height: width } : { ...image, format };
}
