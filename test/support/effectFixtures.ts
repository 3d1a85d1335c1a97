import type { SkImage } from '@shopify/react-native-skia';
import type { NamedBytes } from '@test/device/fakeExchange';

import type { Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';
import { createSkiaImage } from '@/services/decodeImage';
import { readScenePixelsSync } from '@/services/drawing/rasterizeScene';
import type { Scene } from '@/services/drawing/scene';

import { createPhotoBytes, type Rgba } from './imageFixtures';

export function createGray(level: number): Rgba {
  return [level, level, level, 255];
}

export function createPixels(size: Size, getColor: (x: number, y: number) => Rgba): PixelBuffer {
  const data = new Uint8Array(size.width * size.height * 4);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) data.set(getColor(x, y), (y * size.width + x) * 4);
  }
  return { ...size, data };
}

export function renderEffect(
  pixels: PixelBuffer,
  createScene: (image: SkImage, size: Size) => Scene,
): PixelBuffer {
  const image = createSkiaImage(pixels);
  try {
    return readScenePixelsSync(createScene(image, pixels));
  } finally {
    image.dispose();
  }
}

/** Returns the mean absolute difference of a channel, from 0 to 255. Both have the same size. */
export function getMeanDifference(first: PixelBuffer, second: PixelBuffer): number {
  const { abs } = Math;
  return (
    first.data.reduce((sum, value, index) => sum + abs(value - second.data[index]), 0) / first.data.length
  );
}

export function countColors({ data }: PixelBuffer): number {
  return new Set(new Uint32Array(Uint8Array.from(data).buffer)).size;
}

/** A 160 × 120 photo to pick in an editor. */
export async function createPhotoFile(format: 'png' | 'jpeg' = 'png'): Promise<NamedBytes> {
  return { name: `photo.${format}`, bytes: await createPhotoBytes({ width: 160, height: 120, format }) };
}
