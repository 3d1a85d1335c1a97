import { readPixels } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import sharp from 'sharp';

import { resizeImage } from './resizeImage';

const SIDE_PX = 600;

/** Vertical stripes, one pixel wide. With `alpha` below 255 the resize is Skia's, and otherwise the codec's. */
function createStripes(alpha: number): Promise<Buffer> {
  const data = Buffer.alloc(SIDE_PX * SIDE_PX * 4, Buffer.from([0, 0, 0, alpha, 255, 255, 255, alpha]));
  return sharp(data, { raw: { width: SIDE_PX, height: SIDE_PX, channels: 4 } })
    .png()
    .toBuffer();
}

it.each([
  [255, 37, 37],
  [250, 37, 37],
  [250, 37, SIDE_PX],
])('reduces stripes of alpha %d to an even gray at %d × %d', async (alpha, width, height) => {
  const { importImage, runStep } = await createServiceHarness();
  const input = await importImage(await createStripes(alpha));
  const params = { unit: 'px', width, height, isAspectLocked: false } as const;

  const { bytes } = await runStep((context) =>
    resizeImage(context, input, { params, chosenFormat: null, quality: 85 }),
  );

  const redLevels = (await readPixels(bytes)).data.filter((_level, index) => index % 4 === 0);
  expect(Math.max(...redLevels) - Math.min(...redLevels)).toBeLessThan(20);
});
