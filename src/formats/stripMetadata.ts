import { detectImageFormat } from './image/detectImageFormat';
import { stripGif } from './image/gif';
import { stripHeif } from './image/heif';
import { stripJpeg } from './image/jpeg';
import { stripPng } from './image/png';
import { stripTiff } from './image/tiff';
import { stripWebp } from './image/webp';

interface StripOptions {
  /** For PNG and WebP, whose orientation only some decoders apply. Other formats ignore it. */
  dropOrientation?: boolean;
}

/**
 * Rewrites an image with only its pixels, orientation and color profile, without re-encoding.
 * Returns `bytes` itself when the result would be identical.
 */
export function stripMetadata(bytes: Uint8Array, { dropOrientation = false }: StripOptions = {}): Uint8Array {
  switch (detectImageFormat(bytes)) {
    case 'jpeg':
      return stripJpeg(bytes);
    case 'png':
      return stripPng(bytes, dropOrientation);
    case 'webp':
      return stripWebp(bytes, dropOrientation);
    case 'gif':
      return stripGif(bytes);
    case 'tiff':
      return stripTiff(bytes);
    case 'heic':
    case 'avif':
      return stripHeif(bytes);
    case 'bmp':
      return bytes;
  }
}
