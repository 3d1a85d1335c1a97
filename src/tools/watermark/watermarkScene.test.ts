import { getPixel } from '@test/support/imageFixtures';
import { createSolidBytes, exportScenePixels, findRedChannelBounds } from '@test/support/markFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import sharp from 'sharp';

import type { PixelBuffer } from '@/domain/media';
import { createSkiaImage } from '@/services/decodeImage';
import { loadDrawingFonts } from '@/services/drawing/text';
import { contentColors } from '@/theme/tokens';

import {
  createWatermarkScene,
  DEFAULT_WATERMARK_OPTIONS,
  type Mark,
  type WatermarkOptions,
} from './watermarkScene';

const isMarked = (red: number): boolean => red > 0;

/** Exports a white mark on a black 400 × 200 photo. The logo is a square. */
async function exportWatermark(kind: Mark['kind'], options: Partial<WatermarkOptions>): Promise<PixelBuffer> {
  const harness = await createServiceHarness();
  const input = await harness.importImage(await createSolidBytes(400, 200, [0, 0, 0, 255]));
  const mark: Mark =
    kind === 'logo'
      ? { kind, image: createSkiaImage({ width: 2, height: 2, data: new Uint8Array(16).fill(255) }) }
      : {
          kind,
          text: '© Sample Studio',
          color: contentColors.white,
          fonts: await loadDrawingFonts(harness.device.fontReader),
        };
  return exportScenePixels(harness, input, (image) =>
    createWatermarkScene(image, input, mark, { ...DEFAULT_WATERMARK_OPTIONS, ...options }),
  );
}

describe('createWatermarkScene', () => {
  it.each([
    ['top-left', 7, 7],
    ['center', 154, 54],
    ['bottom-right', 300, 100],
  ] as const)('draws a logo at the %s', async (placement, x, y) => {
    const pixels = await exportWatermark('logo', { placement, sizePercent: 50 });

    expect(findRedChannelBounds(pixels, isMarked)).toEqual({ x, y, width: 93, height: 93 });
  });

  it.each(['logo', 'text'] as const)('blends a %s at the chosen opacity', async (kind) => {
    const pixels = await exportWatermark(kind, { sizePercent: 100, opacityPercent: 40 });

    expect(findRedChannelBounds(pixels, (red) => red >= 101)).not.toBeNull();
    expect(findRedChannelBounds(pixels, (red) => red > 103)).toBeNull();
    expect(getPixel(pixels, 0, 0)).toEqual([0, 0, 0, 255]);
  });

  it('scales text to the chosen share of the width', async () => {
    const pixels = await exportWatermark('text', { sizePercent: 50 });

    expect(findRedChannelBounds(pixels, isMarked)?.width).toBeCloseTo(193, -1);
  });

  it.each([
    [0, 0],
    [300, 0],
    [0, 100],
    [300, 100],
  ])('repeats text into the corner at (%d, %d)', async (left, top) => {
    const { data, width, height } = await exportWatermark('text', { placement: 'tiled' });
    const corner = await sharp(data, { raw: { width, height, channels: 4 } })
      .extract({ left, top, width: 100, height: 100 })
      .toBuffer();

    expect(findRedChannelBounds({ data: corner, width: 100, height: 100 }, isMarked)).not.toBeNull();
  });
});
