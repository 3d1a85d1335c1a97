import { writeExternalFiles } from '@test/device/fakeExchange';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import { createVideoBytes } from '@test/support/videoFixtures';
import sharp from 'sharp';

import { importMedia } from './importMedia';

const createJpeg = () => createPhotoBytes({ width: 64, height: 48, format: 'jpeg' });

async function createJpegDeclaring(width, height) {
  const bytes = Buffer.from(await createJpeg());
  const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

describe.each([
  ['file-empty', async () => new Uint8Array()],
  ['file-truncated', async () => (await createJpeg()).subarray(0, -200)],
  ['unsupported-format', async () => Buffer.from('Shopping list')],
  ['expected-image', async () => createVideoBytes()],
  ['input-too-large', () => createJpegDeclaring(12_000, 9_000)],
])('a file that is refused as %s', (code, createBytes) => {
  it('names the cause', async () => {
    const { importImage } = await createServiceHarness();
    await expect(importImage(await createBytes())).rejects.toMatchObject({ code });
  });

  it('leaves no file behind', async () => {
    const { importImage, device } = await createServiceHarness();
    await importImage(await createBytes()).catch(() => undefined);
    expect(device.files.listAllFiles()).toEqual([]);
  });
});

it('refuses an image over the limit without decoding it', async () => {
  const { importImage, device } = await createServiceHarness();
  const decodePixels = jest.spyOn(device.imageCodec, 'decodePixels');
  await expect(importImage(await createJpegDeclaring(12_000, 9_000))).rejects.toMatchObject({
    values: { megapixels: 108, limit: 100 },
  });
  expect(decodePixels).not.toHaveBeenCalled();
});

it('detects the format from the bytes, whatever the name', async () => {
  const { importImage } = await createServiceHarness();
  const bytes = await createPhotoBytes({ width: 8, height: 8, format: 'webp' });
  expect((await importImage(bytes, 'photo.jpeg')).format).toBe('webp');
});

it('treats an alpha channel without a transparent pixel as opaque', async () => {
  const { importImage } = await createServiceHarness();
  const bytes = await sharp(await createJpeg())
    .ensureAlpha()
    .png()
    .toBuffer();
  expect(await importImage(bytes)).toMatchObject({ hasAlphaChannel: true, hasAlpha: false });
});

it('refuses more than 20 photos', async () => {
  const { importFiles } = await createServiceHarness();
  const files = Array(21).fill({ name: 'a', bytes: await createJpeg() });
  await expect(importFiles(files, 'images')).rejects.toMatchObject({ code: 'too-many-files' });
});

it('keeps the good photos of a batch and reports the bad one', async () => {
  const { device } = await createServiceHarness();
  const files = writeExternalFiles([
    { name: 'empty.jpg', bytes: new Uint8Array() },
    { name: 'good.jpg', bytes: await createJpeg() },
  ]);
  const request = {
    kind: 'images',
    directory: device.files.cacheDirectory,
    signal: new AbortController().signal,
  };
  expect(await importMedia(device, files, request)).toMatchObject({
    inputs: [{ name: 'good.jpg' }],
    rejectedFiles: [{ name: 'empty.jpg', error: { code: 'file-empty' } }],
  });
});
