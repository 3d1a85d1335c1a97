import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { stripMetadata } from '@/formats/stripMetadata';
import { removeMetadata } from '@/tools/remove-exif/removeMetadata';
import { createTestDevice } from '@test/device/createTestDevice';
import { createFakeImageCodec } from '@test/device/fakeImageCodec';
import { createServiceHarness } from '@test/support/serviceHarness';

import { corpusImages } from './manifest';

const PRIVATE_TAGS = [
  '-GPS:all',
  '-XMP:all',
  '-IPTC:all',
  '-Make',
  '-Model',
  '-AllDates',
  '-EmbeddedVideoFile',
];

describe.each(corpusImages)('Remove EXIF on $path', ({ path, absolutePath, format }) => {
  let inputBytes: Uint8Array;
  let outputBytes: Uint8Array;

  beforeAll(async () => {
    const device = await createTestDevice();
    // The prebuilt libvips of sharp decodes only 8-bit AVIF. Remove EXIF itself decodes nothing.
    if (path.includes('10-bit') && format === 'avif') device.imageCodec = createFakeImageCodec(device.files);
    const { importImage, runStep } = await createServiceHarness(device);
    inputBytes = new Uint8Array(readFileSync(absolutePath));
    const input = await importImage(inputBytes);
    outputBytes = (await runStep((context) => removeMetadata(context, input))).bytes;
  });

  it('leaves no location, camera, date, XMP or IPTC that exiftool finds', () => {
    const options = { input: Buffer.from(outputBytes), encoding: 'utf8' } as const;
    expect(execFileSync('exiftool', ['-s', ...PRIVATE_TAGS, '-'], options)).toBe('');
  });

  // metadata.test.ts proves that these bytes display like the input.
  it('saves the losslessly stripped bytes', () => {
    expect(Buffer.compare(outputBytes, stripMetadata(inputBytes))).toBe(0);
  });
});
