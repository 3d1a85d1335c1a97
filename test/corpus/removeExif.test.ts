import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { ImageInput } from '@/domain/media';
import { readImageHeader } from '@/formats/readImageHeader';
import { stripMetadata } from '@/formats/stripMetadata';
import { removeMetadata } from '@/tools/remove-exif/removeMetadata';
import { toUri } from '@test/device/nodeFileStore';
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

describe.each(corpusImages)('Remove EXIF on $path', ({ absolutePath }) => {
  let inputBytes: Uint8Array;
  let outputBytes: Uint8Array;

  beforeAll(async () => {
    const { runStep } = await createServiceHarness();
    inputBytes = new Uint8Array(readFileSync(absolutePath));
    // The import is bypassed: it decodes, and sharp has no decoder for 10-bit AVIF.
    const uri = toUri(absolutePath);
    const input = { ...readImageHeader(inputBytes), uri, decodableUri: uri } as ImageInput;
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
