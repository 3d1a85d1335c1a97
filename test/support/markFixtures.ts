import sharp from 'sharp';

import type { Rect } from '@/domain/geometry';
import type { ImageInput, PixelBuffer } from '@/domain/media';
import type { SceneFactory } from '@/hooks/useSceneJob';
import { renderScene } from '@/services/encodeImage';

import { readPixels, type Rgba } from './imageFixtures';
import type { ServiceHarness } from './serviceHarness';

/** Returns a PNG of one color. */
export function createSolidBytes(width: number, height: number, [r, g, b, alpha]: Rgba): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 4, background: { r, g, b, alpha: alpha / 255 } } })
    .png()
    .toBuffer();
}

/** Exports the scene as a PNG through the job path, and decodes that file. */
export async function exportScenePixels(
  harness: ServiceHarness,
  input: ImageInput,
  createScene: SceneFactory,
): Promise<PixelBuffer> {
  const { bytes } = await harness.runStep(async (context) => {
    const scene = createScene(await context.imageCache.getSkiaImage(input), input);
    return { ...(await renderScene(context, scene, { format: 'png', quality: 100 })), baseName: 'scene' };
  });
  return readPixels(bytes);
}

/** Returns the bounding box of the pixels whose red channel satisfies `isMatch`, or null if there are none. */
export function findRedChannelBounds(
  { width, height, data }: PixelBuffer,
  isMatch: (red: number) => boolean,
): Rect | null {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (!isMatch(data[(y * width + x) * 4])) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  return right < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}
