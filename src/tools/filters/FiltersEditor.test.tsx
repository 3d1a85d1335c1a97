import { createPhotoFile, getMeanDifference, renderEffect } from '@test/support/effectFixtures';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';

import type { PixelBuffer } from '@/domain/media';

import { createFilterScene, FILTER_NAMES, type FilterName } from './filterScene';

function applyFilter(photo: PixelBuffer, name: FilterName, intensityPercent: number): PixelBuffer {
  return renderEffect(photo, (image, size) => createFilterScene(image, size, { name, intensityPercent }));
}

it.each(FILTER_NAMES)('%s leaves every pixel unchanged at intensity 0', async (name) => {
  const photo = await readPixels((await createPhotoFile()).bytes);
  expect(getMeanDifference(applyFilter(photo, name, 0), photo)).toBe(0);
});

it('has no filter that looks like the photo or like another filter', async () => {
  const photo = await readPixels((await createPhotoFile()).bytes);
  const results = [photo, ...FILTER_NAMES.map((name) => applyFilter(photo, name, 100))];
  const differences = results.flatMap((first, index) =>
    results.slice(index + 1).map((second) => getMeanDifference(first, second)),
  );
  expect(Math.min(...differences)).toBeGreaterThan(5);
});

it('saves the chosen filter', async () => {
  const device = await openTool('filters', [await createPhotoFile()]);
  await pressControl('filter-sepia');
  const [red, green, blue] = getPixel(await readPixels((await saveOutput(device)).bytes), 60, 30);
  expect(red).toBeGreaterThan(green);
  expect(green).toBeGreaterThan(blue);
});

it('keeps half of the color in Mono at half intensity', async () => {
  const device = await openTool('filters', [await createPhotoFile()]);
  await typeText('intensity-input', '50');
  const [red, green] = getPixel(await readPixels((await saveOutput(device)).bytes), 2, 2);
  expect(red - green).toBeGreaterThan(85);
  expect(red - green).toBeLessThan(105);
});
