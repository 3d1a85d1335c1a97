import { createDamagedError } from './bytes';

const CLEAR_CODE = 256;
const END_CODE = 257;
const FIRST_TABLE_CODE = 258;
const MIN_CODE_WIDTH = 9;
const MAX_CODE_WIDTH = 12;

/**
 * Decompresses at most `maxLength` bytes of TIFF's LZW. utif2's own decoder loops forever on a code that
 * is not in the table. Each table entry here is a range of the output.
 */
export function decompressTiffLzw(input: Uint8Array, maxLength: number): Uint8Array {
  const output = new Uint8Array(maxLength);
  const entryOffsets = new Uint32Array(2 ** MAX_CODE_WIDTH);
  const entryLengths = new Uint32Array(2 ** MAX_CODE_WIDTH);
  let nextCode = FIRST_TABLE_CODE;
  let codeWidth = MIN_CODE_WIDTH;
  let length = 0;

  for (let bitOffset = 0; length < maxLength && bitOffset + codeWidth <= input.length * 8;) {
    const index = bitOffset >>> 3;
    const bits = ((input[index] ?? 0) << 16) | ((input[index + 1] ?? 0) << 8) | (input[index + 2] ?? 0);
    const code = (bits >> (24 - (bitOffset & 7) - codeWidth)) & ((1 << codeWidth) - 1);
    bitOffset += codeWidth;
    if (code === END_CODE) break;
    if (code === CLEAR_CODE) {
      nextCode = FIRST_TABLE_CODE;
      codeWidth = MIN_CODE_WIDTH;
      continue;
    }
    if (code >= nextCode) throw createDamagedError(`LZW code ${code} is not below nextCode ${nextCode}`);

    const startOffset = length;
    if (code < CLEAR_CODE) {
      output[length++] = code;
    } else {
      // Byte by byte, because the newest entry ends with the first byte that this loop writes.
      const entryOffset = entryOffsets[code] ?? 0;
      const entryEnd = entryOffset + (entryLengths[code] ?? 0);
      for (let offset = entryOffset; offset < entryEnd; offset++) output[length++] = output[offset] ?? 0;
    }
    if (nextCode < entryOffsets.length) {
      entryOffsets[nextCode] = startOffset;
      entryLengths[nextCode] = length - startOffset + 1;
      nextCode++;
      if (nextCode === 1 << codeWidth && codeWidth < MAX_CODE_WIDTH) codeWidth++;
    }
  }
  return output.subarray(0, length);
}
