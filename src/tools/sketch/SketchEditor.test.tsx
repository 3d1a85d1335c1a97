import { createTestDevice } from '@test/device/createTestDevice';
import { createGray, createPhotoFile, createPixels, renderEffect } from '@test/support/effectFixtures';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

import type { PixelBuffer } from '@/domain/media';
import { createSkiaImage } from '@/services/decodeImage';

import { createSketchScene } from './sketchScene';
import { createStrokeMap } from './strokeMap';

const SIZE = { width: 64, height: 64 };
const EDGE = createPixels(SIZE, (x) => createGray(x < 32 ? 190 : 250));

async function drawSketch(photo: PixelBuffer, strength: number): Promise<PixelBuffer> {
  const strokeMap = await createStrokeMap(await createTestDevice(), createSkiaImage(photo));
  return renderEffect(photo, (image, size) =>
    createSketchScene(image, size, { strokeMap, pencil: 'graphite', strength }),
  );
}

function getDarkestLevel({ data }: PixelBuffer): number {
  return Math.min(...data.filter((_, index) => index % 4 === 0));
}

it('draws a line along an edge, and leaves paper on both sides', async () => {
  const sketch = await drawSketch(EDGE, 100);
  expect(getPixel(sketch, 31, 32)[0]).toBeLessThan(130);
  expect(Math.min(getPixel(sketch, 10, 32)[0], getPixel(sketch, 54, 32)[0])).toBeGreaterThan(225);
});

it('draws darker lines at a higher strength', async () => {
  expect(getDarkestLevel(await drawSketch(EDGE, 100))).toBeLessThan(
    getDarkestLevel(await drawSketch(EDGE, 20)) - 50,
  );
});

it('draws no line in a noisy sky or along the frame', async () => {
  const sky = createPixels(SIZE, (x, y) =>
    createGray(190 + y / 2 + (((x * 7919 + y * y * 104_729) % 13) - 6)),
  );
  expect(getDarkestLevel(await drawSketch(sky, 100))).toBeGreaterThan(215);
});

it.each([
  ['graphite', false],
  ['colored', true],
])('with the %s pencil, saves a blue sky in blue: %s', async (pencil, isBlueExpected) => {
  const device = await openTool('sketch', [await createPhotoFile()]);
  await pressControl(`pencil-${pencil}`);
  const [red, , blue] = getPixel(await readPixels((await saveOutput(device)).bytes), 50, 15);
  expect(blue - red > 30).toBe(isBlueExpected);
});

it('shows an error when the photo cannot be analyzed', async () => {
  const device = await createTestDevice();
  const photo = await createPhotoFile();
  const { run } = device.renderExecutor;
  // The analysis reads pixels, which it requests with a null encoding.
  device.renderExecutor.run = (task, ...taskArguments) =>
    taskArguments.at(-1) === null ? Promise.reject(new Error('out of memory')) : run(task, ...taskArguments);
  await openTool('sketch', [photo], device);
  expect(await screen.findByTestId('error-message')).toBeOnTheScreen();
});
