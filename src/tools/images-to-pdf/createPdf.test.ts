import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { CORNER_COLORS, createPhotoBytes, getPixel, readPixels } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';

import { createPdf, isReducedInPdf } from './createPdf';

async function createPdfOutput(photoOptions = {}, quality = 85) {
  const { importImage, runStep } = await createServiceHarness();
  const input = await importImage(
    await createPhotoBytes({ width: 160, height: 120, format: 'jpeg', ...photoOptions }),
  );
  return runStep((context) => createPdf(context, [input], { paper: 'a4', margin: 'narrow', quality }));
}

async function readEmbeddedPixels(pdfBytes: Uint8Array) {
  const { context } = await PDFDocument.load(pdfBytes);
  const stream = context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .find((object) => object instanceof PDFRawStream && object.dict.has(PDFName.of('Width'))) as PDFRawStream;
  return readPixels(stream.contents);
}

it('writes no identifying metadata into the document or its images', async () => {
  const { bytes } = await createPdfOutput({ hasGps: true });
  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(
    /Producer|Creator|Date|\/ID|\/Info|pdf-lib|Exif|Fixture/,
  );
});

it('embeds a rotated photo upright', async () => {
  const pixels = await readEmbeddedPixels((await createPdfOutput({ orientation: 6 })).bytes);
  expect(pixels).toMatchObject({ width: 120, height: 160 });
  expect(getPixel(pixels, 2, 2)).toEqual(
    CORNER_COLORS.bottomLeft.map((level) => expect.closeTo(level, -1.3)),
  );
});

it('composites transparency on white', async () => {
  const pixels = await readEmbeddedPixels((await createPdfOutput({ format: 'png', hasAlpha: true })).bytes);
  expect(Math.min(...getPixel(pixels, 80, 60))).toBeGreaterThan(250);
});

it('writes a smaller file at a lower quality', async () => {
  expect((await createPdfOutput({}, 20)).byteCount).toBeLessThan((await createPdfOutput({}, 90)).byteCount);
});

it('has a preview in the shape of its first page', async () => {
  const { width, height } = (await createPdfOutput()).preview;
  expect(width / height).toBeCloseTo(297 / 210, 2);
});

it.each([
  [4032, 3024, false],
  [8064, 6048, true],
  [20_000, 10, true],
])('reduction of %d × %d px is %s', (width, height, isReduced) => {
  expect(isReducedInPdf({ width, height })).toBe(isReduced);
});
