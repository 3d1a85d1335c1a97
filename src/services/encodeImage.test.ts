import { createPhotoBytes, getPixel, readPixels } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import sharp from 'sharp';

import { encodeImage } from './encodeImage';

async function convertBytes(sourceBytes, format, existingHarness) {
  const harness = existingHarness ?? (await createServiceHarness());
  const input = await harness.importImage(sourceBytes);
  return harness.runStep(async (context) => ({
    ...(await encodeImage(context, input, { format, quality: 95 })),
    baseName: 'a',
  }));
}

const getMeanDifference = (first, second) =>
  first.data.reduce((sum, value, index) => sum + Math.abs(value - second.data[index]), 0) / first.data.length;

describe.each(['jpeg', 'png', 'webp', 'tiff'])('a %s source', (format) => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])('with orientation %d is written upright', async (orientation) => {
    const source = await createPhotoBytes({ width: 64, height: 48, format, orientation });
    const [expected, actual] = [
      await readPixels(source),
      await readPixels((await convertBytes(source, 'tiff')).bytes),
    ];
    expect(actual.width).toBe(expected.width);
    expect(getMeanDifference(expected, actual)).toBeLessThan(1);
  });
});

it.each(['png', 'webp', 'tiff'])('keeps transparency in %s', async (format) => {
  const source = await createPhotoBytes({ width: 64, height: 48, format: 'png', hasAlpha: true });
  expect(getPixel(await readPixels((await convertBytes(source, format)).bytes), 32, 24)[3]).toBe(0);
});

it('writes a BMP as bottom-up BGRA rows on white', async () => {
  const source = await createPhotoBytes({ width: 64, height: 48, format: 'png', hasAlpha: true });
  const bytes = Buffer.from((await convertBytes(source, 'bmp')).bytes);
  const readBgr = (x, y) => [
    ...bytes.subarray(bytes.readUInt32LE(10) + ((47 - y) * 64 + x) * 4).subarray(0, 3),
  ];
  expect([readBgr(0, 0), readBgr(32, 24)]).toEqual([
    [30, 30, 220],
    [255, 255, 255],
  ]);
});

it('hands the HEIC encoder an opaque copy on white', async () => {
  const harness = await createServiceHarness();
  let encodedPixels;
  harness.device.imageCodec.encodeHeic = async (sourceUri) => {
    encodedPixels = await readPixels(await harness.device.files.readBytes(sourceUri));
  };
  const source = await createPhotoBytes({ width: 64, height: 48, format: 'png', hasAlpha: true });
  await convertBytes(source, 'heic', harness).catch(() => undefined);
  expect(getPixel(encodedPixels, 32, 24)).toEqual([255, 255, 255, 255]);
});

it('refuses a WebP with a side over 16,383 px', async () => {
  const source = await createPhotoBytes({ width: 16_384, height: 2, format: 'png' });
  await expect(convertBytes(source, 'webp')).rejects.toMatchObject({
    code: 'output-side-too-long',
    values: { limit: 16_383 },
  });
});

it('writes an icon as a lossless WebP when that costs little space', async () => {
  const stripes = Buffer.from(Array(128).fill([255, 0, 0, 0, 0, 255]).flat());
  const source = await sharp(stripes, { raw: { width: 16, height: 16, channels: 3 } })
    .png()
    .toBuffer();
  expect(await readPixels((await convertBytes(source, 'webp')).bytes)).toEqual(await readPixels(source));
});
