import sharp from 'sharp';

import {
  appendWebpChunk,
  createBox,
  createMultiFrameBytes,
  findText,
  insertGifComment,
  insertJpegSegment,
  insertPngChunk,
  joinParts,
} from '@test/support/containerFixtures';
import { createPhotoBytes, readPixels } from '@test/support/imageFixtures';

import { stripMetadata } from './stripMetadata';

const SIZE = { width: 48, height: 32 };
const SECRET = '12 Secret Street';

const inspectImage = (bytes: Uint8Array) => sharp(Buffer.from(bytes)).metadata();

describe.each(['jpeg', 'png', 'webp', 'tiff', 'avif'] as const)('%s', (format) => {
  it('removes EXIF and XMP', async () => {
    const stripped = stripMetadata(await createPhotoBytes({ ...SIZE, format, hasGps: true }));
    const { exif, xmp } = await inspectImage(stripped);
    expect([exif, xmp, findText(stripped, 'Fixture')]).toEqual([undefined, undefined, -1]);
  });

  it.each([1, 3, 6, 7] as const)('displays the same pixels with orientation %i', async (orientation) => {
    const bytes = await createPhotoBytes({ ...SIZE, format, hasGps: true, hasAlpha: true, orientation });
    expect(await readPixels(stripMetadata(bytes))).toEqual(await readPixels(bytes));
  });

  it('keeps the color profile', async () => {
    const photo = Buffer.from(await createPhotoBytes({ ...SIZE, format: 'png' }));
    const bytes = new Uint8Array(await sharp(photo).withIccProfile('p3').toFormat(format).toBuffer());
    const { icc } = await inspectImage(bytes);
    expect(icc?.length).toBeGreaterThan(0);
    expect((await inspectImage(stripMetadata(bytes))).icc).toEqual(icc);
  });

  it('returns the same array for a stripped file', async () => {
    const stripped = stripMetadata(await createPhotoBytes({ ...SIZE, format, hasGps: true, orientation: 6 }));
    expect(stripMetadata(stripped)).toBe(stripped);
  });

  it('removes trailing data', async () => {
    const bytes = joinParts(await createPhotoBytes({ ...SIZE, format }), SECRET);
    expect(findText(stripMetadata(bytes), SECRET)).toBe(-1);
  });
});

it.each([
  ['a JPEG comment', 'jpeg', (bytes: Uint8Array) => insertJpegSegment(bytes, 0xfe, SECRET)],
  ['a JPEG vendor segment', 'jpeg', (bytes: Uint8Array) => insertJpegSegment(bytes, 0xe5, SECRET)],
  ['an MPF segment', 'jpeg', (bytes: Uint8Array) => insertJpegSegment(bytes, 0xe2, `MPF\0${SECRET}`)],
  [
    'a JFIF thumbnail',
    'jpeg',
    (bytes: Uint8Array) => insertJpegSegment(bytes, 0xe0, `JFIF\0\x01\x01\0\0\x01\0\x01\x02\x03${SECRET}..`),
  ],
  ['malformed EXIF', 'jpeg', (bytes: Uint8Array) => insertJpegSegment(bytes, 0xe1, `Exif\0\0${SECRET}`)],
  [
    'PNG text after the pixels',
    'png',
    (bytes: Uint8Array) => insertPngChunk(bytes, 'tEXt', `Title\0${SECRET}`),
  ],
  ['a private PNG chunk', 'png', (bytes: Uint8Array) => insertPngChunk(bytes, 'prVt', SECRET)],
  ['an unknown WebP chunk', 'webp', (bytes: Uint8Array) => appendWebpChunk(bytes, 'PSAI', SECRET)],
  ['a GIF comment', 'gif', (bytes: Uint8Array) => insertGifComment(bytes, SECRET)],
  ['a top-level HEIF box', 'avif', (bytes: Uint8Array) => joinParts(bytes, createBox('sefd', SECRET))],
] as const)('removes %s', async (_description, format, addSecret) => {
  const bytes = addSecret(await createPhotoBytes({ ...SIZE, format }));
  expect(findText(stripMetadata(bytes), SECRET)).toBe(-1);
});

it.each(['gif', 'webp', 'tiff'] as const)('keeps every frame of a %s', async (format) => {
  const bytes = joinParts(await createMultiFrameBytes(format), SECRET);
  expect((await inspectImage(stripMetadata(bytes))).pages).toBe(3);
});

it.each(['png', 'webp'] as const)('drops the orientation of a %s on request', async (format) => {
  const bytes = await createPhotoBytes({ ...SIZE, format, orientation: 6 });
  expect(await readPixels(stripMetadata(bytes, { dropOrientation: true }))).toMatchObject(SIZE);
});

it.each(['jpeg', 'png', 'webp', 'tiff', 'avif', 'gif'] as const)(
  'reads a %s that is a view into a larger buffer',
  async (format) => {
    const bytes = await createPhotoBytes({ ...SIZE, format, hasGps: true });
    expect(stripMetadata(joinParts('abc', bytes, 'def').subarray(3, -3))).toEqual(stripMetadata(bytes));
  },
);
