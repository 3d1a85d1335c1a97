import { getCompressionFormat, type CompressionFormat } from '@/domain/compressionFormats';
import { createOutputBaseName } from '@/domain/fileNames';
import type { ImageInput } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import { copyOriginalImage, measureFinalByteCount } from '@/services/compressionFiles';
import { encodeImage } from '@/services/encodeImage';
import type { JobContext } from '@/services/jobTask';

interface CompressOptions {
  quality: number;
  chosenFormat: CompressionFormat | null;
  /** An encode that is larger than the input is replaced by the input without its metadata. */
  fallsBackToOriginal: boolean;
}

export interface CompressDetails {
  /** The encode was larger than the input, whether or not the output is that encode. */
  isEncodeLarger: boolean;
}

export async function compressImage(
  context: JobContext,
  input: ImageInput,
  { quality, chosenFormat, fallsBackToOriginal }: CompressOptions,
): Promise<OutputFile<CompressDetails>> {
  const { files } = context.device;
  const encoded = await encodeImage(context, input, {
    format: getCompressionFormat(input, chosenFormat),
    quality,
  });
  const isEncodeLarger = (await measureFinalByteCount(files, encoded.uri)) > input.byteCount;
  const description = {
    baseName: createOutputBaseName(input.name, 'compressed'),
    details: { isEncodeLarger },
  };
  if (!isEncodeLarger || !fallsBackToOriginal) return { ...encoded, ...description };

  await files.deletePath(encoded.uri);
  return { ...(await copyOriginalImage(context, input)), ...description };
}
