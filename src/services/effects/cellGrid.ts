import { FilterMode, MipmapMode, type SkImage, type SkPaint } from '@shopify/react-native-skia';

import { toRect, type Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';
import { createSkiaImage } from '@/services/decodeImage';
import type { Scene } from '@/services/drawing/scene';

import { createImageShader, createRuntimeShader, type ShaderFactory } from './shaderScene';

/** A bilinear sample averages 2 × 2 pixels, so the mean is complete for cells of up to 64 pixels a side. */
const MAX_SAMPLES_PER_SIDE = 32;

const CELL_MEAN_SHADER = `
uniform shader image;
uniform vec2 size;
uniform vec2 cellSize;
uniform vec2 pixelsPerUnit;

vec4 main(vec2 position) {
  vec2 origin = floor(position) * cellSize;
  vec2 extent = min(cellSize, size - origin);
  vec2 sampleCount = clamp(ceil(extent * pixelsPerUnit / 2.0), 1.0, ${MAX_SAMPLES_PER_SIDE}.0);
  vec2 spacing = extent / sampleCount;
  vec4 sum = vec4(0.0);
  for (float row = 0.5; row < ${MAX_SAMPLES_PER_SIDE}.0; row++) {
    if (row > sampleCount.y) break;
    for (float column = 0.5; column < ${MAX_SAMPLES_PER_SIDE}.0; column++) {
      if (column > sampleCount.x) break;
      sum += image.eval(origin + vec2(column, row) * spacing);
    }
  }
  return sum / (sampleCount.x * sampleCount.y);
}`;

/** Gives the unit square at (column, row) the mean color of that cell. `cellSize` is in the coordinates of `size`. */
export function createCellMeanShader(image: SkImage, size: Size, cellSize: Size): ShaderFactory {
  const pixelsPerUnit = [image.width() / size.width, image.height() / size.height];
  return createRuntimeShader(
    CELL_MEAN_SHADER,
    [size.width, size.height, cellSize.width, cellSize.height, ...pixelsPerUnit],
    [createImageShader(image, size)],
  );
}

/** Draws each pixel of `cells` as a square that keeps crisp edges at any scale. */
export function createCellScene(cells: PixelBuffer, paint: SkPaint | null = null): Scene {
  const rect = toRect(cells);
  return {
    size: { width: cells.width, height: cells.height },
    draw(canvas, disposeLater) {
      const image = disposeLater(createSkiaImage(cells));
      canvas.drawImageRectOptions(image, rect, rect, FilterMode.Nearest, MipmapMode.None, paint);
    },
  };
}
