import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { toPath } from '@test/device/nodeFileStore';
import { createTestDirectory } from '@test/device/testDirectories';
import { createServiceHarness, type ServiceHarness } from '@test/support/serviceHarness';
import sharp from 'sharp';

import type { ImageInput } from '@/domain/media';
import { getTemporaryDirectory } from '@/services/sandboxLayout';
import { compressImage } from '@/tools/compress/compressImage';
import { createPdf } from '@/tools/images-to-pdf/createPdf';
import { fitToTarget } from '@/tools/target-size/fitToTarget';

import { corpusImages, getCorpusPath } from './manifest';

const IDENTIFYING_TAG = /GPS|Make|Model|Date|Producer|Creator|Author|DocumentID/;
const PDF_PAGE_PATHS = [
  'jpeg/portrait-orientation-6.jpg',
  'jpeg/adobe-rgb-fashion-plate.jpg',
  'jpeg/cmyk-no-profile.jpg',
  'jpeg/grayscale-concert.jpg',
  'photos/pixel-6-pro-sky-ultra-hdr-display-p3.jpg',
  'photos/iphone-5-flowers-gps-orientation-3.jpg',
  'png/rgba-soft-alpha.png',
];

let harness: ServiceHarness;

beforeAll(async () => {
  harness = await createServiceHarness();
});

const runCommand = (command: string, ...commandArguments: string[]): string =>
  execFileSync(command, commandArguments, { encoding: 'utf8' });

const importCorpusImage = (corpusPath: string): Promise<ImageInput> =>
  harness.importImage(readFileSync(getCorpusPath(corpusPath)), path.basename(corpusPath));

const listTags = (filePath: string): string =>
  runCommand('exiftool', '-s', '--System:all', '--ICC_Profile:all', filePath);

describe.each(corpusImages.filter((file) => file.path.startsWith('photos/')))('$path', (file) => {
  it('fits 200 KB without identifying tags', async () => {
    const input = await importCorpusImage(file.path);
    const cache = {
      directory: getTemporaryDirectory(harness.device.files, 'searches'),
      measurements: new Map(),
    };

    const { uri, bytes } = await harness.runStep((context) =>
      fitToTarget(context, cache, input, { targetKb: 200, mode: 'resolution', chosenFormat: null }),
    );

    expect(bytes.length).toBeLessThanOrEqual(200_000);
    expect(listTags(toPath(uri))).not.toMatch(IDENTIFYING_TAG);
  });
});

it('keeps the original of a camera JPEG that quality 90 would enlarge', async () => {
  const input = await importCorpusImage('photos/oppo-r7-stone-cairn-gps.jpg');

  const { uri, byteCount, details } = await harness.runStep((context) =>
    compressImage(context, input, { quality: 90, chosenFormat: null, fallsBackToOriginal: true }),
  );

  expect(details).toEqual({ isEncodeLarger: true });
  expect(byteCount).toBeLessThan(input.byteCount);
  expect(listTags(toPath(uri))).not.toMatch(IDENTIFYING_TAG);
});

describe('a PDF of corpus photos', () => {
  let pdfPath: string;

  beforeAll(async () => {
    const images: ImageInput[] = [];
    for (const corpusPath of PDF_PAGE_PATHS) images.push(await importCorpusImage(corpusPath));
    const options = { paper: 'fit', margin: 'none', quality: 85 } as const;
    pdfPath = toPath((await harness.runStep((context) => createPdf(context, images, options))).uri);
  });

  /** Decodes at full size first, because shrink-on-load shifts a small JPEG. */
  async function readReducedPixels(image: sharp.Sharp): Promise<Buffer> {
    const { data, info } = await image
      .autoOrient()
      .flatten({ background: 'white' })
      .toColorspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return sharp(data, { raw: info }).resize(8, 8, { fit: 'fill' }).raw().toBuffer();
  }

  it('has one page for each photo', () => {
    expect(runCommand('pdfinfo', pdfPath)).toMatch(new RegExp(`Pages: +${PDF_PAGE_PATHS.length}\n`));
  });

  it('has no identifying tags, in the document or in its images', () => {
    const directory = createTestDirectory();
    runCommand('pdfimages', '-j', pdfPath, path.join(directory, 'image'));
    expect(listTags(pdfPath) + listTags(directory)).not.toMatch(IDENTIFYING_TAG);
  });

  it.each(PDF_PAGE_PATHS)('renders %s upright and in its colors', async (corpusPath) => {
    const pageNumber = String(PDF_PAGE_PATHS.indexOf(corpusPath) + 1);
    const { width, height } = await sharp(getCorpusPath(corpusPath)).metadata();
    // Poppler shifts an image that it enlarges.
    const longSide = String(Math.min(800, Math.max(width, height)));
    const pagePng = execFileSync(
      'pdftoppm',
      ['-png', '-scale-to', longSide, '-f', pageNumber, '-l', pageNumber, pdfPath],
      {
        maxBuffer: 1e8,
      },
    );

    const actual = await readReducedPixels(sharp(pagePng));
    const expected = await readReducedPixels(sharp(getCorpusPath(corpusPath)));

    const errorSum = actual.reduce((sum, level, index) => sum + Math.abs(level - expected[index]), 0);
    // Ignoring the Adobe RGB profile gives a mean error above 2.
    expect(errorSum / actual.length).toBeLessThan(1.5);
  });
});
