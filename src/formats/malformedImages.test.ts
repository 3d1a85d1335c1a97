import fc from 'fast-check';
import sharp from 'sharp';

import { findText, getErrorCode } from '@test/support/containerFixtures';
import { createPhotoBytes } from '@test/support/imageFixtures';

import { copyExif } from './copyExif';
import { decodeTiff } from './decodeTiff';
import { readImageHeader } from './readImageHeader';
import { readMetadata } from './readMetadata';
import { stripMetadata } from './stripMetadata';
import { writeBmp } from './writeBmp';

const SIZE = { width: 16, height: 12 };
const PARAMETERS = { seed: 1, numRuns: 300 };
/** Shorter prefixes have no complete signature, so they are refused as an unsupported format. */
const SIGNATURE_LENGTH = 18;
const REFUSAL_CODES = ['file-truncated', 'file-damaged', 'unsupported-format', 'input-too-large'];

function mutateBytes(bytes: Uint8Array, maxCount: number): fc.Arbitrary<Uint8Array> {
  const index = fc.noBias(fc.nat(bytes.length - 1));
  return fc.array(fc.tuple(index, fc.nat(255)), { minLength: 1, maxLength: maxCount }).map((mutations) => {
    const mutated = bytes.slice();
    for (const [offset, value] of mutations) mutated[offset] = value;
    return mutated;
  });
}

function expectResultOrRefusal(task: () => unknown): void {
  expect([undefined, ...REFUSAL_CODES]).toContain(getErrorCode(task));
}

describe.each(['jpeg', 'png', 'webp', 'gif', 'tiff', 'avif', 'bmp'] as const)('%s', (format) => {
  let bytes: Uint8Array;

  beforeAll(async () => {
    bytes =
      format === 'bmp'
        ? writeBmp({ ...SIZE, data: new Uint8Array(SIZE.width * SIZE.height * 4) })
        : await createPhotoBytes({ ...SIZE, format, hasGps: true, hasAlpha: true, orientation: 6 });
  });

  it('refuses every proper prefix as truncated', () => {
    // A TIFF can end with metadata that the picture does not need.
    const complete = format === 'tiff' ? stripMetadata(bytes) : bytes;
    const codes = new Set<string | undefined>();
    for (let length = SIGNATURE_LENGTH; length < complete.length; length++) {
      codes.add(getErrorCode(() => readImageHeader(complete.subarray(0, length))));
    }
    expect([...codes]).toEqual(['file-truncated']);
  });

  it('reads or refuses a mutated file', async () => {
    const output = await createPhotoBytes({ ...SIZE, format: 'jpeg' });
    fc.assert(
      fc.property(mutateBytes(bytes, 6), (mutated) => {
        expectResultOrRefusal(() => stripMetadata(mutated));
        expectResultOrRefusal(() => readMetadata(mutated));
        expectResultOrRefusal(() => copyExif(mutated, output));
      }),
      PARAMETERS,
    );
  });
});

it.each(['jpeg', 'png', 'webp', 'avif'] as const)(
  'never keeps the text of a mutated EXIF block in a %s',
  async (format) => {
    const bytes = await createPhotoBytes({ ...SIZE, format, hasGps: true });
    const start = findText(bytes, 'II*\0');
    const exif = bytes.subarray(start, findText(bytes, 'Camera One'));
    fc.assert(
      fc.property(mutateBytes(exif, 6), (mutatedExif) => {
        const mutated = bytes.slice();
        mutated.set(mutatedExif, start);
        expect(findText(stripMetadata(mutated), 'Camera One')).toBe(-1);
      }),
      PARAMETERS,
    );
  },
);

it.each(['lzw', 'deflate', 'packbits', 'jpeg'] as const)(
  'decodes or refuses a mutated TIFF with %s compression',
  async (compression) => {
    const photo = Buffer.from(await createPhotoBytes({ ...SIZE, format: 'png' }));
    const bytes = new Uint8Array(await sharp(photo).tiff({ compression }).toBuffer());
    await fc.assert(
      fc.asyncProperty(mutateBytes(bytes, 3), async (mutated) => {
        await decodeTiff(mutated, new AbortController().signal).catch(({ code }) =>
          expect(REFUSAL_CODES).toContain(code),
        );
      }),
      PARAMETERS,
    );
  },
);

it('refuses a TIFF whose directory links to itself', async () => {
  const bytes = stripMetadata(await createPhotoBytes({ ...SIZE, format: 'tiff' }));
  bytes.set(bytes.slice(4, 8), bytes.length - 4);
  expect(getErrorCode(() => readImageHeader(bytes))).toBe('file-damaged');
});
