import { createOutputBaseName } from '@/domain/fileNames';
import type { Rect } from '@/domain/geometry';
import type { ImageInput } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import { drawImageInRect, type Scene } from '@/services/drawing/scene';
import { renderScene, type ImageEncoding } from '@/services/encodeImage';
import type { JobContext } from '@/services/jobTask';

/** Writes one file for each tile. The numbers in their names have two digits, so that they sort in order. */
export async function splitImage(
  context: JobContext,
  input: ImageInput,
  tiles: Rect[],
  encoding: ImageEncoding,
): Promise<OutputFile[]> {
  const image = await context.imageCache.getSkiaImage(input);
  const files: OutputFile[] = [];
  for (const [index, tile] of tiles.entries()) {
    const scene: Scene = {
      size: tile,
      draw: (canvas) =>
        drawImageInRect(canvas, image, { x: -tile.x, y: -tile.y, width: input.width, height: input.height }),
    };
    const baseName = createOutputBaseName(input.name, String(index + 1).padStart(2, '0'));
    files.push({ ...(await renderScene(context, scene, encoding)), baseName });
    context.reportProgress((index + 1) / tiles.length);
  }
  return files;
}
