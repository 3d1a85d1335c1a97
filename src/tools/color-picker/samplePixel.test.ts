import { createServiceHarness } from '@test/support/serviceHarness';
import { createPngBytes } from '@test/support/subjectFixtures';
import sharp from 'sharp';

import type { Point } from '@/domain/geometry';

import { samplePixel, type PixelSample } from './samplePixel';

async function sampleFile(bytes: Uint8Array, pixel: Point): Promise<PixelSample> {
  const { services, importImage } = await createServiceHarness();
  return samplePixel(services, await importImage(bytes), pixel, new AbortController().signal);
}

it.each([0, 3001, 4999])('reads column %i exactly, in an image wider than any preview', async (x) => {
  const bytes = await createPngBytes(5000, 3, (column, row) => [column % 256, (column % 2) * 255, row, 255]);
  expect((await sampleFile(bytes, { x, y: 2 })).color).toEqual({
    red: x % 256,
    green: (x % 2) * 255,
    blue: 2,
  });
});

it('reads the color of a translucent pixel without its opacity mixed in', async () => {
  const bytes = await createPngBytes(1, 1, () => [201, 99, 7, 51]);
  expect(await sampleFile(bytes, { x: 0, y: 0 })).toMatchObject({
    color: { red: 201, green: 99, blue: 7 },
    opacity: 0.2,
  });
});

it('gives a Display P3 pixel in sRGB', async () => {
  const srgbBytes = await createPngBytes(4, 4, () => [200, 60, 60, 255]);
  const bytes = await sharp(Buffer.from(srgbBytes)).withIccProfile('p3').png().toBuffer();
  const { red, green } = (await sampleFile(bytes, { x: 1, y: 1 })).color;
  expect(Math.abs(red - 200) + Math.abs(green - 60)).toBeLessThan(3);
});
