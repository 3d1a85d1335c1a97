import { getPixel, readPixels } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import {
  createPngBytes,
  createPortraitBytes,
  SUBJECT_COLOR,
  SUBJECT_RADIUS,
} from '@test/support/subjectFixtures';

import type { PixelBuffer } from '@/domain/media';
import { renderScene } from '@/services/encodeImage';
import { detectSubject } from '@/services/subject/detectSubject';
import { createSelectionScene } from '@/services/subject/selection';

import { createBlurExportScene } from './blurScene';

const SUBJECT_RIGHT_EDGE = 160 + SUBJECT_RADIUS;

async function exportBlur(strength: number, inputBytes = createPortraitBytes()): Promise<PixelBuffer> {
  const { device, importImage, runStep } = await createServiceHarness();
  const input = await importImage(await inputBytes);
  const selection = createSelectionScene(
    input,
    await detectSubject(device, input, new AbortController().signal),
    [],
  );
  const { bytes } = await runStep(async (context) => {
    const scene = await createBlurExportScene(
      device,
      await context.imageCache.getSkiaImage(input),
      selection,
      strength,
    );
    return { ...(await renderScene(context, scene, { format: 'png', quality: 100 })), baseName: 'blurred' };
  });
  return readPixels(bytes);
}

function getStripeContrast(pixels: PixelBuffer): number {
  return getPixel(pixels, 37, 20)[1] - getPixel(pixels, 33, 20)[1];
}

it('blurs the background more as the strength rises', async () => {
  expect(getStripeContrast(await exportBlur(10))).toBeGreaterThan(30);
  expect(getStripeContrast(await exportBlur(100))).toBeLessThan(4);
});

it('keeps the subject sharp up to its edge', async () => {
  expect(getPixel(await exportBlur(100), SUBJECT_RIGHT_EDGE - 3, 160)).toEqual(SUBJECT_COLOR);
});

it('spreads no halo of the subject’s color', async () => {
  const pixels = await exportBlur(100);
  const redLevels = [2, 4, 8, 16].map((distance) => getPixel(pixels, SUBJECT_RIGHT_EDGE + distance, 160)[0]);
  expect(Math.max(...redLevels)).toBeLessThan(4);
});

it('neither darkens nor fades the corners', async () => {
  const [, green, blue, alpha] = getPixel(await exportBlur(100), 0, 0);
  expect(green + blue).toBeGreaterThan(305);
  expect(alpha).toBe(255);
});

it('keeps the transparency of the input', async () => {
  const pixels = await exportBlur(
    100,
    createPngBytes(320, 320, (x) => [0, 0, 200, x < 20 ? 0 : 128]),
  );
  expect([getPixel(pixels, 18, 10)[3], getPixel(pixels, 22, 10)[3]]).toEqual([0, 128]);
});
