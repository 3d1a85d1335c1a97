import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { isImageFormat } from '@/domain/fileFormats';
import { decodeTiff } from '@/formats/decodeTiff';
import { detectFormat } from '@/formats/detectFormat';
import { readImageHeader } from '@/formats/readImageHeader';
import { getErrorCode } from '@test/support/containerFixtures';

import { corpusFiles, type CorpusFile } from './manifest';

/** The manifest counts this file's two Photoshop layers as frames. It has one page. */
const LAYERED_TIFF_PATH = 'tiff/deflate-rgb.tiff';

const images = corpusFiles.filter(({ format }) => isImageFormat(format));
const readBytes = (file: CorpusFile) => new Uint8Array(readFileSync(file.absolutePath));

it.each(corpusFiles)('detects the format of $path', (file) => {
  expect(detectFormat(readBytes(file).subarray(0, 256))).toBe(file.format);
});

it.each(images)('reads the header of $path', (file) => {
  expect(readImageHeader(readBytes(file))).toMatchObject({
    format: file.format,
    width: file.displayWidth,
    height: file.displayHeight,
    frameCount: file.path === LAYERED_TIFF_PATH ? 1 : file.frameCount,
    isHdr: file.path.includes('-pq-'),
    // A GIF may use a transparent index for unchanged pixels and still be opaque.
    hasAlphaChannel: file.format === 'gif' && !file.hasAlpha ? expect.any(Boolean) : file.hasAlpha,
  });
});

it.each(images)('refuses the first quarter of $path as truncated', (file) => {
  const bytes = readBytes(file);
  const prefix = bytes.subarray(0, Math.max(18, bytes.length >> 2));
  expect(getErrorCode(() => readImageHeader(prefix))).toBe('file-truncated');
});

it.each(images.filter(({ format }) => format === 'tiff'))('decodes $path as libvips does', async (file) => {
  // Without an output profile, sharp leaves 16-bit images in Display P3.
  const expected = await sharp(file.absolutePath)
    .withIccProfile('srgb')
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  const { data } = await decodeTiff(readBytes(file), new AbortController().signal);
  const totalDifference = data.reduce(
    (sum, value, index) => sum + Math.abs(value - (expected[index] ?? NaN)),
    0,
  );
  expect(totalDifference / expected.length).toBeLessThan(1);
});
