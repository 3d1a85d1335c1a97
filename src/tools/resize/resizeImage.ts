import { toAppError, type AppError } from '@/domain/errors';
import { createOutputBaseName } from '@/domain/fileNames';
import { assertOutputSize } from '@/domain/limits';
import type { ImageInput } from '@/domain/media';
import { getEditFormat, getEditQuality, type EditFormat } from '@/domain/outputFormats';
import type { OutputFile } from '@/domain/outputs';
import { encodeImage } from '@/services/encodeImage';
import type { JobContext } from '@/services/jobTask';

import { getResizedSize, type ResizeParams } from './resizeRules';

interface ResizeOptions {
  params: ResizeParams;
  chosenFormat: EditFormat | null;
}

/** Returns the error of the first input whose result would exceed a limit, or null. */
export function findLimitError(
  inputs: ImageInput[],
  { params, chosenFormat }: ResizeOptions,
): AppError | null {
  try {
    for (const input of inputs)
      assertOutputSize(getResizedSize(input, params), chosenFormat ?? getEditFormat(input));
    return null;
  } catch (error) {
    return toAppError(error);
  }
}

export async function resizeImage(
  context: JobContext,
  input: ImageInput,
  { params, chosenFormat, quality }: ResizeOptions & { quality: number },
): Promise<OutputFile> {
  const format = chosenFormat ?? getEditFormat(input);
  const size = getResizedSize(input, params);
  const file = await encodeImage(
    context,
    input,
    { format, quality: getEditQuality(input, format, quality) },
    size,
  );
  return { ...file, baseName: createOutputBaseName(input.name, `${size.width}x${size.height}`) };
}
