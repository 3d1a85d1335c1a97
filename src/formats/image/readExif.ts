import { detectImageFormat } from './detectImageFormat';
import { readHeifExif } from './heif';
import { readJpegExif } from './jpeg';
import { readPngExif } from './png';
import { readWebpExif } from './webp';

/** Returns the EXIF block of an image. A TIFF file is its own EXIF block. */
export function readExif(bytes: Uint8Array): Uint8Array | undefined {
  switch (detectImageFormat(bytes)) {
    case 'jpeg':
      return readJpegExif(bytes);
    case 'png':
      return readPngExif(bytes);
    case 'webp':
      return readWebpExif(bytes);
    case 'heic':
    case 'avif':
      return readHeifExif(bytes);
    case 'tiff':
      return bytes;
    case 'gif':
    case 'bmp':
      return undefined;
  }
}
