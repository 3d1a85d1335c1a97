import type { SkImage } from '@shopify/react-native-skia';

import type { PixelBuffer } from '@/domain/media';
import { extractPalette } from '@/domain/palette/extractPalette';
import { readScenePixelsSync } from '@/services/drawing/rasterizeScene';
import { createImageScene } from '@/services/drawing/scene';
import { handheldPalette } from '@/theme/tokens';

export const PALETTE_NAMES = ['full', '32', '16', '8', 'handheld'] as const;

export type PaletteName = (typeof PALETTE_NAMES)[number];

/** Pixels count as similar when the top 4 bits of every channel agree. */
const MAX_SIMILAR_PIXEL_COUNT = 8;

/** Limits the weight of large areas, which would otherwise leave no palette entry for a small, vivid detail. */
function dropSimilarPixels({ data }: PixelBuffer): PixelBuffer {
  const counts = new Map<number, number>();
  const keptBytes: number[] = [];
  const view = new DataView(data.buffer, data.byteOffset, data.byteLength);
  for (let offset = 0; offset < data.length; offset += 4) {
    const key = view.getUint32(offset) & 0xf0f0f0f0;
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    if (count <= MAX_SIMILAR_PIXEL_COUNT) keptBytes.push(...data.subarray(offset, offset + 4));
  }
  return { width: keptBytes.length / 4, height: 1, data: Uint8Array.from(keptBytes) };
}

/** Returns the colors of each palette. `sample` is the photo reduced to `PALETTE_SAMPLE_SIDE_PX`. */
export function createPalettes(sample: SkImage): Record<PaletteName, readonly string[]> {
  const pixels = dropSimilarPixels(
    readScenePixelsSync(createImageScene(sample, { width: sample.width(), height: sample.height() })),
  );
  const extractColors = (colorCount: number): string[] =>
    extractPalette(pixels, colorCount).map(({ hex }) => hex);
  return {
    full: [],
    32: extractColors(32),
    16: extractColors(16),
    8: extractColors(8),
    handheld: handheldPalette,
  };
}
