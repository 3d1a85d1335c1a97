import { assertRange, readUint } from './bytes';
import type { StoredImage } from './storedImage';

const CORE_HEADER_SIZE = 12;
const ALPHA_MASK_HEADER_SIZE = 56;
const ALPHA_BITFIELDS = 6;
/** BI_RGB, BI_BITFIELDS and BI_ALPHABITFIELDS. */
const UNCOMPRESSED_METHODS = [0, 3, ALPHA_BITFIELDS];

export function readBmpHeader(bytes: Uint8Array): StoredImage {
  const readField = (offset: number, length: number): number => readUint(bytes, offset, length, true);
  const headerSize = readField(14, 4);
  const isCoreHeader = headerSize === CORE_HEADER_SIZE;
  const width = readField(18, isCoreHeader ? 2 : 4);
  // A negative height marks top-down rows.
  const height = isCoreHeader ? readField(20, 2) : Math.abs(readField(22, 4) | 0);
  const bitsPerPixel = readField(isCoreHeader ? 24 : 28, 2);
  const compression = isCoreHeader ? 0 : readField(30, 4);

  const rowLength = Math.ceil((width * bitsPerPixel) / 32) * 4;
  const pixelArrayLength = UNCOMPRESSED_METHODS.includes(compression) ? rowLength * height : readField(34, 4);
  assertRange(bytes, readField(10, 4), pixelArrayLength);

  const hasMaskField = headerSize >= ALPHA_MASK_HEADER_SIZE || compression === ALPHA_BITFIELDS;
  const hasAlphaChannel =
    hasMaskField && (bitsPerPixel === 16 || bitsPerPixel === 32) && readField(66, 4) !== 0;
  return { width, height, orientation: 1, hasAlphaChannel, isHdr: false, frameCount: 1 };
}
