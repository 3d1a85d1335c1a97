import type { ImageInput } from './media';

/** The lossy formats that Compress and Target KB write. */
export const COMPRESSION_FORMATS = ['jpeg', 'webp'] as const;

export type CompressionFormat = (typeof COMPRESSION_FORMATS)[number];

/** Returns `chosenFormat`, or else the format that keeps the transparency of `input`. */
export function getCompressionFormat(
  input: ImageInput,
  chosenFormat: CompressionFormat | null,
): CompressionFormat {
  return chosenFormat ?? (input.hasAlpha ? 'webp' : 'jpeg');
}
