import { AppError } from '@/domain/errors';
import { isImageFormat, type ImageFormat } from '@/domain/fileFormats';

import { detectFormat } from '../detectFormat';

/** Throws `file-empty` or `unsupported-format` unless `bytes` starts like an image. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat {
  if (bytes.length === 0) throw new AppError('file-empty', 'bytes has length 0');
  const format = detectFormat(bytes);
  if (format && isImageFormat(format)) return format;
  throw new AppError('unsupported-format', `Expected an image format, detected ${format}`);
}
