import type { SkImage } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import { limitSize, type Size } from '@/domain/geometry';
import { createSkiaImage } from '@/services/decodeImage';
import { readScenePixels } from '@/services/drawing/rasterizeScene';
import { createImageScene, type Scene } from '@/services/drawing/scene';
import { loadTypeface } from '@/services/drawing/text';
import { contentColors } from '@/theme/tokens';
import { createAdjustScene } from '@/tools/adjust/adjustScene';
import { createAsciiArt } from '@/tools/ascii-art/asciiScene';
import { getSampleSide } from '@/tools/ascii-art/asciiText';
import { createBorderScene } from '@/tools/border/borderScene';
import { createFilterScene } from '@/tools/filters/filterScene';
import { createInvertScene } from '@/tools/invert/invertScene';
import {
  BLOCK_SAMPLE_SIDE_PX,
  createPixelArtExportScene,
  createPixelArtPreviewScene,
  getDefaultBlockSize,
} from '@/tools/pixel-art/pixelArtScene';
import { createRoundCornersScene } from '@/tools/round-corners/roundCornersScene';
import { createSketchScene } from '@/tools/sketch/sketchScene';
import { createStrokeMap } from '@/tools/sketch/strokeMap';

export interface EffectInput {
  device: Device;
  fullImage: SkImage;
  previewImage: SkImage;
  /** The size of `fullImage`. */
  size: Size;
}

/** What an editor does at each change of an option. */
export interface EffectScenes {
  createPreviewScene(): Scene;
  createExportScene(): Scene | Promise<Scene>;
}

/** Does the work that an editor does once for each photo. */
type PrepareEffect = (input: EffectInput) => Promise<EffectScenes>;

function prepareWith(createScene: (image: SkImage, size: Size) => Scene): PrepareEffect {
  return async ({ fullImage, previewImage, size }) => ({
    createPreviewScene: () => createScene(previewImage, size),
    createExportScene: () => createScene(fullImage, size),
  });
}

async function createSampleImage(
  { device, previewImage, size }: EffectInput,
  maxSide: number,
): Promise<SkImage> {
  return createSkiaImage(
    await readScenePixels(device, createImageScene(previewImage, limitSize(size, maxSide))),
  );
}

/** Each effect with typical options, for the tests that apply to all of them and for the benchmark. */
export const EFFECT_CASES = {
  async pixelArt(input) {
    const { device, fullImage, previewImage, size } = input;
    const blockSample = await createSampleImage(input, BLOCK_SAMPLE_SIDE_PX);
    const options = { blockSize: getDefaultBlockSize(size), palette: [] };
    return {
      createPreviewScene: () => createPixelArtPreviewScene(previewImage, blockSample, size, options),
      createExportScene: () => createPixelArtExportScene(device, fullImage, size, options),
    };
  },
  async sketch(input) {
    const strokeMap = await createStrokeMap(input.device, input.previewImage);
    return prepareWith((image, size) =>
      createSketchScene(image, size, { strokeMap, pencil: 'colored', strength: 60 }),
    )(input);
  },
  async asciiArt(input) {
    const { device, size } = input;
    const typeface = await loadTypeface(device.fontReader, 'mono');
    const sampleImage = await createSampleImage(input, getSampleSide(size));
    const createScene = (): Scene =>
      createAsciiArt(sampleImage, size, typeface, {
        columnCount: 200,
        characterSet: 'classic',
        inkStyle: 'color',
      }).scene;
    return { createPreviewScene: createScene, createExportScene: createScene };
  },
  roundCorners: prepareWith((image, size) =>
    createRoundCornersScene(image, size, { radiusPercent: 12, isSquare: false }),
  ),
  invert: prepareWith(createInvertScene),
  adjust: prepareWith((image, size) =>
    createAdjustScene(image, size, {
      brightness: 20,
      contrast: 20,
      saturation: 20,
      warmth: 20,
      sharpness: 50,
    }),
  ),
  filters: prepareWith((image, size) =>
    createFilterScene(image, size, { name: 'sepia', intensityPercent: 100 }),
  ),
  border: prepareWith((image, size) =>
    createBorderScene(image, size, {
      style: 'classic',
      color: contentColors.white,
      widthPercent: 5,
      radiusPercent: 0,
    }),
  ),
} satisfies Record<string, PrepareEffect>;

export type EffectName = keyof typeof EFFECT_CASES;

export const EFFECT_NAMES = Object.keys(EFFECT_CASES) as EffectName[];
