import sharp from 'sharp';

import { createPhotoBytes, readPixels } from '@test/support/imageFixtures';

import { decodeTiff } from './decodeTiff';
import { concatBytes } from './image/bytes';
import { createEntry, writeIfds } from './image/ifd';
import { STRIP_TAGS, TIFF_TAG } from './image/tiff';

const SIZE = { width: 45, height: 37 };
const LZW = { compression: 'lzw' };
const { signal } = new AbortController();

type Encode = (image: sharp.Sharp) => sharp.Sharp;

/** A big-endian TIFF of one RGBA pixel with 8-bit samples, unless `fields` says otherwise. */
function createOnePixelTiff(samples: number[], fields: Record<number, number[]>): Uint8Array {
  const allFields = {
    [TIFF_TAG.imageWidth]: [1],
    [TIFF_TAG.imageLength]: [1],
    [TIFF_TAG.bitsPerSample]: [8, 8, 8, 8],
    [TIFF_TAG.photometricInterpretation]: [2],
    [TIFF_TAG.samplesPerPixel]: [4],
    ...fields,
  };
  const entries = Object.entries(allFields).map(([tag, values]) =>
    createEntry(Number(tag), 'short', values, false),
  );
  return concatBytes(
    writeIfds([{ entries, pixelData: { ...STRIP_TAGS, blocks: [Uint8Array.from(samples)] } }], false),
  );
}

it.each<[string, Encode]>([
  ['uncompressed RGB', (image) => image.tiff({ compression: 'none' })],
  ['LZW with alpha', (image) => image.ensureAlpha(0.5).tiff(LZW)],
  ['Deflate in several strips', (image) => image.tiff({ compression: 'deflate', tileHeight: 16 })],
  ['PackBits', (image) => image.tiff({ compression: 'packbits' })],
  ['JPEG', (image) => image.tiff({ compression: 'jpeg', quality: 95 })],
  ['JPEG in YCbCr', (image) => image.blur(6).tiff({ compression: 'jpeg', quality: 80, tileHeight: 16 })],
  ['tiles', (image) => image.tiff({ ...LZW, tile: true, tileWidth: 16, tileHeight: 16 })],
  ['16-bit RGB', (image) => image.toColorspace('rgb16').tiff(LZW)],
  ['gray', (image) => image.toColorspace('b-w').tiff(LZW)],
  ['4-bit gray', (image) => image.toColorspace('b-w').tiff({ compression: 'none', bitdepth: 4 })],
  ['Group 4 fax', (image) => image.toColorspace('b-w').tiff({ compression: 'ccittfax4', bitdepth: 1 })],
  ['Display P3', (image) => image.withIccProfile('p3').tiff(LZW)],
])('decodes %s as libvips does', async (_variant, encode) => {
  const photo = Buffer.from(await createPhotoBytes({ ...SIZE, format: 'png' }));
  const bytes = new Uint8Array(await encode(sharp(photo)).toBuffer());
  const expected = await readPixels(bytes);

  const { data } = await decodeTiff(bytes, signal);

  const totalDifference = data.reduce(
    (sum, value, index) => sum + Math.abs(value - (expected.data[index] ?? NaN)),
    0,
  );
  expect(totalDifference / expected.data.length).toBeLessThan(1);
});

it('does not apply the stored orientation', async () => {
  const bytes = await createPhotoBytes({ ...SIZE, format: 'tiff', orientation: 6 });
  expect(await decodeTiff(bytes, signal)).toMatchObject(SIZE);
});

it('converts 16-bit associated alpha to straight alpha', async () => {
  const bytes = createOnePixelTiff([0x80, 0x80, 0x20, 0x20, 0, 0, 0x80, 0x80], {
    [TIFF_TAG.bitsPerSample]: [16, 16, 16, 16],
    [TIFF_TAG.extraSamples]: [1],
  });
  expect([...(await decodeTiff(bytes, signal)).data]).toEqual([255, 64, 0, 128]);
});

it('does not take an unspecified extra sample for alpha', async () => {
  const bytes = createOnePixelTiff([10, 20, 30, 0], { [TIFF_TAG.extraSamples]: [0] });
  expect([...(await decodeTiff(bytes, signal)).data]).toEqual([10, 20, 30, 255]);
});

it('refuses CMYK with a color profile', async () => {
  const photo = sharp(Buffer.from(await createPhotoBytes({ ...SIZE, format: 'png' })));
  const bytes = new Uint8Array(await photo.withIccProfile('cmyk').toColorspace('cmyk').tiff(LZW).toBuffer());
  await expect(decodeTiff(bytes, signal)).rejects.toMatchObject({ code: 'unsupported-format' });
});

it.each([
  ['an unknown compression', { [TIFF_TAG.compression]: [50000] }],
  ['separate planes', { [TIFF_TAG.planarConfiguration]: [2] }],
  ['floating-point samples', { [TIFF_TAG.sampleFormat]: [3, 3, 3, 3] }],
  ['CIELAB', { [TIFF_TAG.photometricInterpretation]: [8] }],
])('refuses %s', async (_variant, fields) => {
  await expect(decodeTiff(createOnePixelTiff([1, 2, 3, 4], fields), signal)).rejects.toMatchObject({
    code: 'unsupported-format',
  });
});

it('refuses an LZW code that is not in the table', async () => {
  const clearCodeThenCode300 = [0x80, 0x4b, 0x00];
  const bytes = createOnePixelTiff(clearCodeThenCode300, { [TIFF_TAG.compression]: [5] });
  await expect(decodeTiff(bytes, signal)).rejects.toMatchObject({ code: 'file-damaged' });
});

it('refuses a strip that is shorter than its rows', async () => {
  await expect(decodeTiff(createOnePixelTiff([1, 2], {}), signal)).rejects.toMatchObject({
    code: 'file-damaged',
  });
});

it('stops when it is aborted during the decode', async () => {
  const controller = new AbortController();
  const pixels = decodeTiff(await createPhotoBytes({ ...SIZE, format: 'tiff' }), controller.signal);
  controller.abort();
  await expect(pixels).rejects.toMatchObject({ code: 'cancelled' });
});
