import type { PixelBuffer } from '@/domain/media';

import { encodeAscii } from './image/bytes';

const FILE_HEADER_SIZE = 14;
const INFO_HEADER_SIZE = 40;
const PIXEL_ARRAY_OFFSET = FILE_HEADER_SIZE + INFO_HEADER_SIZE;
const BYTES_PER_PIXEL = 4;

/** Writes a 32-bit, bottom-up BI_RGB bitmap. `data` must already be opaque and in BGRA order. */
export function writeBmp({ width, height, data }: PixelBuffer): Uint8Array {
  const rowLength = width * BYTES_PER_PIXEL;
  const bytes = new Uint8Array(PIXEL_ARRAY_OFFSET + rowLength * height);
  const view = new DataView(bytes.buffer);
  bytes.set(encodeAscii('BM'));
  view.setUint32(2, bytes.length, true);
  view.setUint32(10, PIXEL_ARRAY_OFFSET, true);
  view.setUint32(14, INFO_HEADER_SIZE, true);
  view.setInt32(18, width, true);
  view.setInt32(22, height, true);
  view.setUint16(26, 1, true); // Plane count
  view.setUint16(28, BYTES_PER_PIXEL * 8, true);
  view.setUint32(34, rowLength * height, true);

  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    const row = data.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    bytes.set(row, PIXEL_ARRAY_OFFSET + (height - 1 - rowIndex) * rowLength);
  }
  return bytes;
}
