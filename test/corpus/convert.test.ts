import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { writeExternalFiles } from '@test/device/fakeExchange';
import { toPath } from '@test/device/nodeFileStore';
import { createServiceHarness } from '@test/support/serviceHarness';
import sharp from 'sharp';

import { convertImage } from '@/tools/convert/convertImage';

import { corpusImages, getCorpusPath } from './manifest';

const MAX_REDUCED_SIDE = 32;
const MIN_REDUCTION_FACTOR = 4;
const MAX_MEAN_DIFFERENCE = 12;
/** HDR and profile-less CMYK have no single correct sRGB rendering. */
const COLOR_EXEMPTION = /hdr-10-bit|cmyk-no-profile/;

/** sharp's build has no 10-bit AV1 decoder. */
const TEN_BIT_AVIF = /10-bit.*\.avif$/;

function decodeWithFfmpeg(filePath) {
  const ffmpegArguments = [
    '-v',
    'error',
    '-i',
    filePath,
    ...'-compression_level 0 -f image2pipe -c:v png -'.split(' '),
  ];
  return execFileSync('ffmpeg', ffmpegArguments, { maxBuffer: 1e9 });
}

/** Makes the test codec read the pixels of every AVIF from ffmpeg's decode of `filePath`. */
function substituteAvifDecoder({ imageCodec }, filePath) {
  const [decodedCopy] = writeExternalFiles([{ name: 'decoded', bytes: decodeWithFfmpeg(filePath) }]);
  const { decodePixels } = imageCodec;
  imageCodec.decodePixels = (uri, ...rest) =>
    decodePixels(uri.endsWith('.avif') ? decodedCopy.uri : uri, ...rest);
}

/** Decodes with neither Skia nor the app's TIFF reader, but with ffmpeg, libheif or libvips. */
async function openIndependently(filePath, format) {
  if (format === 'bmp' || TEN_BIT_AVIF.test(filePath)) return sharp(decodeWithFfmpeg(filePath));
  if (format !== 'heic') return sharp(filePath).autoOrient();
  const { data, width, height } = await globalThis.decodeHeic({ buffer: readFileSync(filePath) });
  return sharp(Buffer.from(data.buffer), { raw: { width, height, channels: 4 } });
}

/** Decodes in full first, because each format's shrink-on-load resamples differently. */
async function reduceOnWhite(image, { displayWidth, displayHeight }) {
  const side = Math.min(
    MAX_REDUCED_SIDE,
    Math.ceil(Math.min(displayWidth, displayHeight) / MIN_REDUCTION_FACTOR),
  );
  const { data, info } = await image
    .clone()
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return sharp(data, { raw: { width, height, channels } })
    .resize(side, side, { fit: 'fill' })
    .raw()
    .toBuffer();
}

describe.each(corpusImages)('$path', (file) => {
  let harness, input, expectedPixels;

  beforeAll(async () => {
    harness = await createServiceHarness();
    if (TEN_BIT_AVIF.test(file.path)) substituteAvifDecoder(harness.device, file.absolutePath);
    input = await harness.importImage(readFileSync(file.absolutePath), 'photo.jpeg');
    expectedPixels = await reduceOnWhite(await openIndependently(file.absolutePath, file.format), file);
  });

  afterAll(async () => {
    harness.services.imageCache.releaseImage();
    await harness.device.files.deletePath(harness.device.files.cacheDirectory);
  });

  it.each(['jpeg', 'png', 'webp', 'bmp', 'tiff'])('looks the same as %s', async (format) => {
    const output = await harness.runStep((context) =>
      convertImage(context, input, { format, quality: 85, keepsMetadata: false }),
    );
    const image = await openIndependently(toPath(output.uri), format);
    const pixels = await reduceOnWhite(image, file);
    const meanDifference =
      pixels.reduce((sum, value, index) => sum + Math.abs(value - expectedPixels[index]), 0) / pixels.length;

    expect(await image.metadata()).toMatchObject({ width: file.displayWidth, height: file.displayHeight });
    if (input.hasAlpha) expect((await image.stats()).isOpaque).toBe(format === 'jpeg' || format === 'bmp');
    if (!COLOR_EXEMPTION.test(file.path)) expect(meanDifference).toBeLessThan(MAX_MEAN_DIFFERENCE);
  });

  // The manifest counts the alpha of any frame; the import looks at the first.
  if (file.frameCount === 1) {
    it('is imported with the transparency that the manifest states', () => {
      expect(input.hasAlpha).toBe(file.hasAlpha);
    });
  }
});

it('refuses the 200 MP HEIC from its header', async () => {
  const { importImage, device } = await createServiceHarness();
  const decodePixels = jest.spyOn(device.imageCodec, 'decodePixels');
  const bytes = readFileSync(getCorpusPath('heic/galaxy-s24-ultra-200-megapixel-rotated.heic'));
  await expect(importImage(bytes)).rejects.toMatchObject({
    code: 'input-too-large',
    values: { megapixels: 200 },
  });
  expect(decodePixels).not.toHaveBeenCalled();
});
