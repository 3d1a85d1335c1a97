import { findText } from '@test/support/containerFixtures';
import { createPhotoBytes, readPixels } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import sharp from 'sharp';

import { removeMetadata } from './removeMetadata';

const createPhoto = (format) => createPhotoBytes({ width: 64, height: 48, format, hasGps: true });

it.each(['jpeg', 'png', 'webp', 'avif', 'tiff'])(
  'strips a %s without changing its pixels',
  async (format) => {
    const { importImage, runStep } = await createServiceHarness();
    const bytes = await createPhoto(format);
    const input = await importImage(bytes);

    const output = await runStep((context) => removeMetadata(context, input));

    expect([output.format, findText(output.bytes, 'Fixture')]).toEqual([format, -1]);
    expect(await readPixels(output.bytes)).toEqual(await readPixels(bytes));
  },
);

it('re-encodes a file that cannot be stripped', async () => {
  const { device, importImage, runStep } = await createServiceHarness();
  const bytes = Buffer.from(await createPhoto('tiff'));
  const input = await importImage(bytes);
  // The Compression entry changes from LZW to old-style JPEG after the import made its decodable copy.
  const compressionEntry = Buffer.from([3, 1, 3, 0, 1, 0, 0, 0]);
  bytes[bytes.indexOf(compressionEntry) + compressionEntry.length] = 6;
  await device.files.writeBytes(input.uri, bytes);

  const output = await runStep((context) => removeMetadata(context, input));

  const { format, width, xmp } = await sharp(output.bytes).metadata();
  expect([output.details.isReencoded, format, width, xmp]).toEqual([true, 'jpeg', 64, undefined]);
});
