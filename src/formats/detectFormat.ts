import type { ImageFormat, VideoFormat } from '@/domain/fileFormats';

import { hasAscii, readAscii, readUint } from './image/bytes';

const LEADING_BYTE_COUNT = 256;
const BMP_INFO_HEADER_SIZES = [12, 40, 52, 56, 64, 108, 124];
const AVIF_BRANDS = ['avif', 'avis'];
const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];
const GENERIC_HEIF_BRANDS = ['mif1', 'mif2', 'msf1', 'miaf'];
/** Audio files and Canon's raw photos, which also list MP4 brands as compatible. */
const NON_VIDEO_BRANDS = ['M4A ', 'M4B ', 'M4P ', 'crx '];
const MP4_BRAND_PATTERN = /^(iso.|mp4.|avc1|3g..|M4V.|dash|mmp4|MSNV|XAVC|f4v )$/;
const QUICKTIME_LEADING_BOXES = ['moov', 'mdat', 'wide', 'free', 'skip', 'pnot'];

function detectByBrands(bytes: Uint8Array): ImageFormat | VideoFormat | null {
  const majorBrand = readAscii(bytes, 8, 4);
  const brands = [majorBrand];
  const boxEnd = Math.min(readUint(bytes, 0, 4), bytes.length);
  for (let offset = 16; offset + 4 <= boxEnd; offset += 4) brands.push(readAscii(bytes, offset, 4));

  for (const brand of brands) {
    if (AVIF_BRANDS.includes(brand)) return 'avif';
    if (HEIC_BRANDS.includes(brand)) return 'heic';
  }
  if (GENERIC_HEIF_BRANDS.includes(majorBrand) || NON_VIDEO_BRANDS.includes(majorBrand)) return null;
  if (majorBrand === 'qt  ') return 'mov';
  return brands.some((brand) => MP4_BRAND_PATTERN.test(brand)) ? 'mp4' : null;
}

function isBmp(bytes: Uint8Array): boolean {
  return (
    hasAscii(bytes, 'BM') &&
    bytes.length >= 18 &&
    BMP_INFO_HEADER_SIZES.includes(readUint(bytes, 14, 4, true))
  );
}

/** QuickTime files from before the `ftyp` box. The zero byte of a box size tells them from plain text. */
function isLegacyQuickTime(bytes: Uint8Array): boolean {
  return (
    QUICKTIME_LEADING_BOXES.includes(readAscii(bytes, 4, 4)) && (bytes[0] === 0 || hasAscii(bytes, 'mdat', 4))
  );
}

/** Identifies a file by its first 256 bytes. File names and MIME types from pickers are unreliable. */
export function detectFormat(leadingBytes: Uint8Array): ImageFormat | VideoFormat | 'pdf' | null {
  const bytes = leadingBytes.subarray(0, LEADING_BYTE_COUNT);
  if (hasAscii(bytes, '\xff\xd8\xff')) return 'jpeg';
  if (hasAscii(bytes, '\x89PNG\r\n\x1a\n')) return 'png';
  if (hasAscii(bytes, 'RIFF') && hasAscii(bytes, 'WEBP', 8)) return 'webp';
  if (hasAscii(bytes, 'GIF87a') || hasAscii(bytes, 'GIF89a')) return 'gif';
  if (hasAscii(bytes, 'II*\0') || hasAscii(bytes, 'MM\0*')) return 'tiff';
  if (hasAscii(bytes, '%PDF-')) return 'pdf';
  if (hasAscii(bytes, 'ftyp', 4)) return detectByBrands(bytes);
  if (isBmp(bytes)) return 'bmp';
  return isLegacyQuickTime(bytes) ? 'mov' : null;
}
