import { createCropScene } from '@/components/crop/cropScene';
import { createOutputBaseName } from '@/domain/fileNames';
import type { Rect, Size } from '@/domain/geometry';
import type { ImageInput } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import { resizeScene } from '@/services/drawing/scene';
import { renderScene, type ImageEncoding } from '@/services/encodeImage';
import type { JobContext } from '@/services/jobTask';

import { getPixelSize } from './printSizes';

interface PrintOptions extends ImageEncoding {
  /** The part of the input that fills the print. */
  rect: Rect;
  sizeMm: Size;
  dpi: number;
}

export async function renderPrint(
  context: JobContext,
  input: ImageInput,
  { rect, sizeMm, dpi, ...encoding }: PrintOptions,
): Promise<OutputFile> {
  const cropScene = createCropScene(await context.imageCache.getSkiaImage(input), input, rect);
  const file = await renderScene(context, resizeScene(cropScene, getPixelSize(sizeMm, dpi)), encoding);
  return { ...file, baseName: createOutputBaseName(input.name, 'print'), densityDpi: dpi };
}
