import type { SkImage } from '@shopify/react-native-skia';

import { toRgbColor } from '@/domain/color';
import type { Device } from '@/domain/device/Device';
import { clampNumber, type Size } from '@/domain/geometry';
import { readScenePixels, readScenePixelsSync } from '@/services/drawing/rasterizeScene';
import type { Scene } from '@/services/drawing/scene';
import { createCellMeanShader, createCellScene } from '@/services/effects/cellGrid';
import { createRuntimeShader, createShaderScene, type ShaderFactory } from '@/services/effects/shaderScene';

export const MIN_BLOCK_SIZE = 2;
export const MAX_BLOCK_SIZE = 64;

const DEFAULT_BLOCKS_PER_LONG_SIDE = 80;

/** The preview averages a copy of this long side, which bounds its work on the JavaScript thread. */
export const BLOCK_SAMPLE_SIDE_PX = 480;

/** A finer grid has under 3 pixels of that copy for each block, so the GPU averages the larger preview image. */
const MAX_PRERENDERED_GRID_SIDE = BLOCK_SAMPLE_SIDE_PX / 3;

export interface PixelArtOptions {
  /** In pixels of the full-size photo. */
  blockSize: number;
  /** `#RRGGBB` colors. An empty palette keeps every color. */
  palette: readonly string[];
}

function getPaletteShaderSource(colorCount: number): string {
  return `
uniform shader blocks;
uniform vec3 palette[${colorCount}];

const vec3 CHANNEL_WEIGHTS = vec3(3.0, 4.0, 2.0);

vec4 main(vec2 position) {
  vec4 block = blocks.eval(position);
  vec3 color = block.rgb / max(block.a, 0.0001);
  vec3 nearest = color;
  float nearestDistance = 100.0;
  for (int index = 0; index < ${colorCount}; index++) {
    vec3 difference = palette[index] - color;
    float squaredDistance = dot(difference * difference, CHANNEL_WEIGHTS);
    if (squaredDistance < nearestDistance) {
      nearest = palette[index];
      nearestDistance = squaredDistance;
    }
  }
  return vec4(nearest * block.a, block.a);
}`;
}

function applyPalette(blocks: ShaderFactory, palette: readonly string[]): ShaderFactory {
  if (palette.length === 0) return blocks;
  const uniforms = palette
    .map(toRgbColor)
    .flatMap(({ red, green, blue }) => [red / 255, green / 255, blue / 255]);
  return createRuntimeShader(getPaletteShaderSource(palette.length), uniforms, [blocks]);
}

export function getDefaultBlockSize({ width, height }: Size): number {
  const blockSize = Math.round(Math.max(width, height) / DEFAULT_BLOCKS_PER_LONG_SIDE);
  return clampNumber(blockSize, MIN_BLOCK_SIZE, MAX_BLOCK_SIZE);
}

/** Returns a scene with one pixel for each block. The blocks at the right and bottom edges may be partial. */
function createGridScene(image: SkImage, size: Size, { blockSize, palette }: PixelArtOptions): Scene {
  const blocks = createCellMeanShader(image, size, { width: blockSize, height: blockSize });
  return createShaderScene(applyPalette(blocks, palette), {
    width: Math.ceil(size.width / blockSize),
    height: Math.ceil(size.height / blockSize),
  });
}

function enlargeGridScene(grid: Scene, size: Size, blockSize: number): Scene {
  return {
    size,
    draw(canvas, disposeLater) {
      canvas.save();
      canvas.scale(blockSize, blockSize);
      grid.draw(canvas, disposeLater);
      canvas.restore();
    },
  };
}

/** `image` is the reduced photo, and `blockSample` a copy whose long side is at most `BLOCK_SAMPLE_SIDE_PX`. */
export function createPixelArtPreviewScene(
  image: SkImage,
  blockSample: SkImage,
  size: Size,
  options: PixelArtOptions,
): Scene {
  const isFine = Math.max(size.width, size.height) / options.blockSize > MAX_PRERENDERED_GRID_SIDE;
  const grid = isFine
    ? createGridScene(image, size, options)
    : createCellScene(readScenePixelsSync(createGridScene(blockSample, size, options)));
  return enlargeGridScene(grid, size, options.blockSize);
}

/** For a full-size `image`: it averages the blocks off the JavaScript thread. */
export async function createPixelArtExportScene(
  device: Device,
  image: SkImage,
  size: Size,
  options: PixelArtOptions,
): Promise<Scene> {
  const blocks = await readScenePixels(device, createGridScene(image, size, options));
  return enlargeGridScene(createCellScene(blocks), size, options.blockSize);
}
