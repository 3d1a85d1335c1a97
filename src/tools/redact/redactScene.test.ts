import { getPixel, readPixels, type Rgba } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import { createPngBytes } from '@test/support/subjectFixtures';

import type { EditFormat } from '@/domain/outputFormats';
import { renderScene } from '@/services/encodeImage';

import { createCover, createRedactedScene, getBlockGrid, type CoverStyle } from './redactScene';

const REGION = { x: 21, y: 13, width: 48, height: 36 };
const PAPER: Rgba = [240, 240, 200, 255];
const INK: Rgba = [0, 0, 0, 255];

type Pattern = (x: number, y: number) => Rgba;

const verticalStripes: Pattern = (x) => (x % 4 < 2 ? INK : PAPER);
const horizontalStripes: Pattern = (_x, y) => (y % 6 < 3 ? INK : PAPER);

function isInRegion(x: number, y: number): boolean {
  return x >= REGION.x && x < REGION.x + REGION.width && y >= REGION.y && y < REGION.y + REGION.height;
}

async function exportRedacted(
  secret: Pattern,
  style: CoverStyle,
  format: EditFormat = 'png',
): Promise<Uint8Array> {
  const { device, importImage, runStep } = await createServiceHarness();
  const input = await importImage(
    await createPngBytes(96, 64, (x, y) => (isInRegion(x, y) ? secret(x, y) : PAPER)),
  );
  const { bytes } = await runStep(async (context) => {
    const image = await context.imageCache.getSkiaImage(input);
    const scene = createRedactedScene(image, input, [await createCover(device, image, input, REGION, style)]);
    return { ...(await renderScene(context, scene, { format, quality: 90 })), baseName: 'hidden' };
  });
  return bytes;
}

it.each(['png', 'jpeg', 'webp'] as const)(
  'writes the same %s whatever a solid fill covers',
  async (format) => {
    expect(await exportRedacted(verticalStripes, 'solid', format)).toEqual(
      await exportRedacted(() => [255, 0, 0, 255], 'solid', format),
    );
  },
);

it.each(['pixelate', 'blur'] as const)(
  '%s writes the same file for contents with the same block averages',
  async (style) => {
    expect(await exportRedacted(verticalStripes, style)).toEqual(
      await exportRedacted(horizontalStripes, style),
    );
  },
);

it.each([
  ['solid', INK],
  ['pixelate', [120, 120, 100, 255]],
  ['blur', [120, 120, 100, 255]],
] as const)('%s replaces every pixel of the region and no other', async (style, coverColor) => {
  const expected = await createPngBytes(96, 64, (x, y) => (isInRegion(x, y) ? [...coverColor] : PAPER));
  expect(await readPixels(await exportRedacted(verticalStripes, style))).toEqual(await readPixels(expected));
});

it('hides shapes that are only in the alpha channel', async () => {
  const pixels = await readPixels(await exportRedacted((x) => [0, 0, 0, x % 4 < 2 ? 255 : 0], 'pixelate'));
  expect([getPixel(pixels, 24, 20), getPixel(pixels, 26, 20)]).toEqual([
    [128, 128, 128, 255],
    [128, 128, 128, 255],
  ]);
});

it.each([
  ['a line of text', { width: 1200, height: 60 }, { width: 8, height: 1 }],
  ['a face', { width: 900, height: 1200 }, { width: 3, height: 4 }],
  ['a tiny word', { width: 30, height: 10 }, { width: 3, height: 1 }],
  ['one pixel', { width: 1, height: 1 }, { width: 1, height: 1 }],
])('uses few blocks for %s', (_name, size, expectedGrid) => {
  expect(getBlockGrid(size)).toEqual(expectedGrid);
});
