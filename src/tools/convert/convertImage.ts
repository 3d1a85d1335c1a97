import { canStoreExif, type WritableImageFormat } from '@/domain/fileFormats';
import { createOutputBaseName } from '@/domain/fileNames';
import type { ImageInput } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import type { ToolId } from '@/domain/toolIds';
import { encodeImage, type ImageEncoding } from '@/services/encodeImage';
import type { JobContext } from '@/services/jobTask';

export interface ConvertOptions extends ImageEncoding {
  keepsMetadata: boolean;
}

const SHORTCUT_FORMATS: Partial<Record<ToolId, WritableImageFormat>> = {
  'heic-to-jpg': 'jpeg',
  'png-to-jpg': 'jpeg',
  'webp-to-jpg': 'jpeg',
  'jpg-to-png': 'png',
  'image-to-webp': 'webp',
};

/** A shortcut names its format. Convert itself starts on one that differs from the input and keeps its alpha. */
export function getInitialFormat(toolId: ToolId, inputs: ImageInput[]): WritableImageFormat {
  const candidates: WritableImageFormat[] = inputs.some((input) => input.hasAlpha)
    ? ['png', 'webp']
    : ['jpeg', 'png'];
  return (
    SHORTCUT_FORMATS[toolId] ??
    candidates.find((format) => inputs.some((input) => input.format !== format)) ??
    'png'
  );
}

export async function convertImage(
  context: JobContext,
  input: ImageInput,
  options: ConvertOptions,
): Promise<OutputFile> {
  return {
    ...(await encodeImage(context, input, options)),
    baseName: createOutputBaseName(input.name, 'converted'),
    exifSourceUri: options.keepsMetadata && canStoreExif(options.format) ? input.uri : undefined,
  };
}
