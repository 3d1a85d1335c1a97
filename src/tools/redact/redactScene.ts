import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import { toRect, type Rect, type Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';
import { createSkiaImage } from '@/services/decodeImage';
import { flattenScene, readScenePixels } from '@/services/drawing/rasterizeScene';
import { drawImageInRect, type Scene } from '@/services/drawing/scene';

export const COVER_STYLES = ['solid', 'pixelate', 'blur'] as const;

export type CoverStyle = (typeof COVER_STYLES)[number];

/** A glyph needs about 3 × 5 cells to be legible, even when it fills the whole region. */
const MAX_SHORT_SIDE_BLOCK_COUNT = 3;
const MAX_LONG_SIDE_BLOCK_COUNT = 8;
const MIN_BLOCK_SIDE_PX = 12;
const SAMPLES_PER_BLOCK_SIDE = 12;
const BLACK_BLOCK: PixelBuffer = { width: 1, height: 1, data: Uint8Array.of(0, 0, 0, 255) };

/** Replaces the pixels of `region`. `blocks` is all that is left of them: one opaque mean color a block. */
export interface Cover {
  region: Rect;
  blocks: PixelBuffer;
  isSmooth: boolean;
}

/** Returns the number of block columns and rows. */
export function getBlockGrid({ width, height }: Size): Size {
  const blockSide = Math.max(
    MIN_BLOCK_SIDE_PX,
    Math.min(width, height) / MAX_SHORT_SIDE_BLOCK_COUNT,
    Math.max(width, height) / MAX_LONG_SIDE_BLOCK_COUNT,
  );
  return {
    width: Math.max(1, Math.round(width / blockSide)),
    height: Math.max(1, Math.round(height / blockSide)),
  };
}

function averageBlocks(samples: PixelBuffer, grid: Size): PixelBuffer {
  const data = Uint8Array.from({ length: grid.width * grid.height * 4 }, (_value, byteIndex) => {
    const blockIndex = byteIndex >> 2;
    const left = (blockIndex % grid.width) * SAMPLES_PER_BLOCK_SIDE;
    const top = Math.floor(blockIndex / grid.width) * SAMPLES_PER_BLOCK_SIDE;
    let sum = 0;
    for (let y = top; y < top + SAMPLES_PER_BLOCK_SIDE; y++) {
      for (let x = left; x < left + SAMPLES_PER_BLOCK_SIDE; x++) {
        sum += samples.data[(y * samples.width + x) * 4 + (byteIndex % 4)] ?? 0;
      }
    }
    return Math.round(sum / SAMPLES_PER_BLOCK_SIDE ** 2);
  });
  return { ...grid, data };
}

/** `photo` may be reduced; `size` and `region` are in pixels of the input. */
export async function createCover(
  device: Device,
  photo: SkImage,
  size: Size,
  region: Rect,
  style: CoverStyle,
): Promise<Cover> {
  if (style === 'solid') return { region, blocks: BLACK_BLOCK, isSmooth: false };
  const grid = getBlockGrid(region);
  const sampleSize = {
    width: grid.width * SAMPLES_PER_BLOCK_SIDE,
    height: grid.height * SAMPLES_PER_BLOCK_SIDE,
  };
  // Flattened, because the alpha channel would otherwise keep the shapes.
  const sampleScene = flattenScene({
    size: sampleSize,
    draw(canvas) {
      canvas.scale(sampleSize.width / region.width, sampleSize.height / region.height);
      canvas.translate(-region.x, -region.y);
      drawImageInRect(canvas, photo, toRect(size));
    },
  });
  return {
    region,
    blocks: averageBlocks(await readScenePixels(device, sampleScene), grid),
    isSmooth: style === 'blur',
  };
}

export function createRedactedScene(photo: SkImage, size: Size, covers: Cover[]): Scene {
  return {
    size: { width: size.width, height: size.height },
    draw(canvas, disposeLater) {
      drawImageInRect(canvas, photo, toRect(size));
      for (const { region, blocks, isSmooth } of covers) {
        const image = disposeLater(createSkiaImage(blocks));
        // B = 1 and C = 0 select the B-spline, the cubic filter that is closest to a Gaussian blur.
        if (isSmooth) canvas.drawImageRectCubic(image, toRect(blocks), region, 1, 0, null);
        else
          canvas.drawImageRectOptions(
            image,
            toRect(blocks),
            region,
            FilterMode.Nearest,
            MipmapMode.None,
            null,
          );
      }
    },
  };
}
