import { AppError } from '@/domain/errors';

import { detectImageFormat } from './image/detectImageFormat';
import { writeJpegDensity } from './image/jpeg';
import { writePngDensity } from './image/png';

/** Sets the print density of a stripped JPG or PNG. JFIF rounds `dpi` to an integer. */
export function writeDensity(bytes: Uint8Array, dpi: number): Uint8Array {
  const format = detectImageFormat(bytes);
  if (format === 'jpeg') return writeJpegDensity(bytes, Math.round(dpi));
  if (format === 'png') return writePngDensity(bytes, dpi);
  throw new AppError('unsupported-format', `Cannot write a density into ${format}`);
}
