import { readJpegSegments } from './image/jpeg';

const QUANTIZATION_TABLE_MARKER = 0xdb;
const COEFFICIENT_COUNT = 64;
/** The sum of the luminance table of ITU-T T.81 Annex K, which libjpeg uses at quality 50. */
const REFERENCE_TABLE_SUM = 3688;

/**
 * Returns the libjpeg quality, 1 to 100, whose luminance table is as coarse as the file's. Returns
 * undefined when no segment starts with an 8-bit table 0.
 */
export function readJpegQuality(bytes: Uint8Array): number | undefined {
  const segment = readJpegSegments(bytes).find(
    ({ marker, payload }) => marker === QUANTIZATION_TABLE_MARKER && payload[0] === 0,
  );
  if (!segment) return undefined;
  const tableSum = segment.payload.subarray(1, 1 + COEFFICIENT_COUNT).reduce((sum, value) => sum + value, 0);
  const scale = tableSum / REFERENCE_TABLE_SUM;
  return Math.round(scale > 1 ? 50 / scale : 100 - 50 * scale);
}
