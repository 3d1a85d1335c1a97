import {
  countColors,
  createGray,
  createPhotoFile,
  createPixels,
  getMeanDifference,
  renderEffect,
} from '@test/support/effectFixtures';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';

import { toRgbColor } from '@/domain/color';
import type { PixelBuffer } from '@/domain/media';
import { createSkiaImage } from '@/services/decodeImage';

import { createPalettes } from './palettes';
import { createPixelArtPreviewScene, getDefaultBlockSize } from './pixelArtScene';

function pixelate(pixels: PixelBuffer, blockSize: number): PixelBuffer {
  return renderEffect(pixels, (image, size) =>
    createPixelArtPreviewScene(image, image, size, { blockSize, palette: [] }),
  );
}

it.each([2, 16, 64])('averages every pixel of a block of size %d', (blockSize) => {
  const firstColumnLit = createPixels({ width: 64, height: 64 }, (x) =>
    createGray(x % blockSize === 0 ? 192 : 0),
  );
  expect(getPixel(pixelate(firstColumnLit, blockSize), 1, 1)).toEqual(createGray(192 / blockSize));
});

it.each([
  ['a coarse grid with partial blocks at the edges', { width: 50, height: 30 }, 7],
  ['a grid so fine that it is drawn directly', { width: 700, height: 600 }, 2],
])('lets no color bleed between the blocks of %s', (_title, size, blockSize) => {
  const { floor } = Math;
  const checkerboard = createPixels(size, (x, y) =>
    createGray(((floor(x / blockSize) + floor(y / blockSize)) % 2) * 200),
  );
  expect(getMeanDifference(pixelate(checkerboard, blockSize), checkerboard)).toBe(0);
});

it.each([
  [1, 2],
  [4000, 50],
  [12_000, 64],
])('starts a photo %d px wide at block size %d', (width, expectedBlockSize) => {
  expect(getDefaultBlockSize({ width, height: 1 })).toBe(expectedBlockSize);
});

it('keeps a small, vivid detail in a reduced palette', () => {
  const photo = createPixels({ width: 128, height: 128 }, (x, y) =>
    x < 3 && y < 3 ? [250, 20, 20, 255] : createGray(2 * x),
  );
  const colors = createPalettes(createSkiaImage(photo))['8'].map(toRgbColor);
  expect(colors).toContainEqual({ red: 250, green: 20, blue: 20 });
});

it('saves uniform blocks of the typed size', async () => {
  const device = await openTool('pixel-art', [await createPhotoFile()]);
  await typeText('block-size-input', '40');
  const pixels = await readPixels((await saveOutput(device)).bytes);
  expect([pixels.width, pixels.height, countColors(pixels)]).toEqual([160, 120, 4 * 3]);
});

it('saves no more colors than the chosen palette has', async () => {
  const device = await openTool('pixel-art', [await createPhotoFile()]);
  await pressControl('palette-8');
  expect(countColors(await readPixels((await saveOutput(device)).bytes))).toBe(8);
});
