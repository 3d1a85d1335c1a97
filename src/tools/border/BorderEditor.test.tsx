import { createGray, createPhotoFile, createPixels, renderEffect } from '@test/support/effectFixtures';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';

import type { PixelBuffer } from '@/domain/media';
import { contentColors } from '@/theme/tokens';

import { createBorderScene, type BorderOptions } from './borderScene';

const PHOTO = createPixels({ width: 60, height: 40 }, (x, y) => [x * 4, y * 6, 90, 255]);
const WHITE = createGray(255);

function addBorder(options: Partial<BorderOptions>): PixelBuffer {
  const defaults: BorderOptions = {
    style: 'classic',
    color: contentColors.white,
    widthPercent: 10,
    radiusPercent: 0,
  };
  return renderEffect(PHOTO, (image, size) => createBorderScene(image, size, { ...defaults, ...options }));
}

it('leaves every pixel unchanged at width 0', () => {
  expect(addBorder({ widthPercent: 0 })).toEqual(PHOTO);
});

it('surrounds the unchanged photo with the color', () => {
  const expected = createPixels({ width: 68, height: 48 }, (x, y) =>
    x < 4 || y < 4 || x >= 64 || y >= 44 ? WHITE : getPixel(PHOTO, x - 4, y - 4),
  );
  expect(addBorder({})).toEqual(expected);
});

it('fills the rounded corners of the photo with the color', () => {
  expect(getPixel(addBorder({ radiusPercent: 30 }), 5, 5)).toEqual(WHITE);
});

it('leaves no translucent seam along a rounded corner', () => {
  expect(new Set(addBorder({ radiusPercent: 30 }).data.filter((_, index) => index % 4 === 3))).toEqual(
    new Set([255]),
  );
});

it('saves an instant photo with a deep bottom border in the chosen color', async () => {
  const device = await openTool('border', [await createPhotoFile()]);
  await pressControl('style-instant');
  await pressControl('color-black');
  await pressControl('panel-size');
  await typeText('width-input', '2,5');
  const pixels = await readPixels((await saveOutput(device)).bytes);
  expect([pixels.width, pixels.height]).toEqual([160 + 3 + 3, 120 + 3 + 12]);
  expect(getPixel(pixels, 80, 123)).toEqual(createGray(0));
});

it('saves the typed corner radius', async () => {
  const device = await openTool('border', [await createPhotoFile()]);
  await saveOutput(device);
  await pressControl('panel-size');
  await typeText('radius-input', '20');
  expect(getPixel(await readPixels((await saveOutput(device)).bytes), 7, 7)).toEqual(WHITE);
});
