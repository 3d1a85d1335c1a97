import { createGray, createPhotoFile, createPixels, renderEffect } from '@test/support/effectFixtures';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';

import type { PixelBuffer } from '@/domain/media';

import { createRoundCornersScene } from './roundCornersScene';

const PHOTO = createPixels({ width: 101, height: 60 }, (x, y) => createGray(x + y));

function roundCorners(radiusPercent: number, isSquare = false): PixelBuffer {
  return renderEffect(PHOTO, (image, size) =>
    createRoundCornersScene(image, size, { radiusPercent, isSquare }),
  );
}

function getAlphas({ data }: PixelBuffer): Uint8Array {
  return data.filter((_, index) => index % 4 === 3);
}

it('leaves every pixel unchanged at radius 0', () => {
  expect(roundCorners(0)).toEqual(PHOTO);
});

it('removes the area outside four quarter circles, with the radius taken from the short side', () => {
  const removedArea = getAlphas(roundCorners(40)).reduce((sum, alpha) => sum + 1 - alpha / 255, 0);
  expect(removedArea / ((4 - Math.PI) * 24 ** 2)).toBeCloseTo(1, 1);
});

it('antialiases the curve', () => {
  expect(new Set(getAlphas(roundCorners(40))).size).toBeGreaterThan(10);
});

it('crops the centered square without resampling', () => {
  expect(getPixel(roundCorners(0, true), 0, 0)).toEqual(getPixel(PHOTO, 20, 0));
});

it('saves a JPG as a PNG with transparent corners by default', async () => {
  const device = await openTool('round-corners', [await createPhotoFile('jpeg')]);
  const { name, bytes } = await saveOutput(device);
  expect(name).toBe('photo-rounded.png');
  expect(getPixel(await readPixels(bytes), 159, 119)[3]).toBe(0);
});

it('saves a circle from a square at the largest radius', async () => {
  const device = await openTool('round-corners', [await createPhotoFile()]);
  await pressControl('crop-to-square');
  await typeText('radius-input', '50');
  const alphas = getAlphas(await readPixels((await saveOutput(device)).bytes));
  expect(alphas.reduce((sum, alpha) => sum + alpha / 255, 0) / 120 ** 2).toBeCloseTo(Math.PI / 4, 2);
});
