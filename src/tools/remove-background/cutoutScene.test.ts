import { getPixel, readPixels } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import {
  createPngBytes,
  createPortraitBytes,
  SUBJECT_COLOR,
  SUBJECT_RADIUS,
} from '@test/support/subjectFixtures';

import { renderScene } from '@/services/encodeImage';
import { detectSubject } from '@/services/subject/detectSubject';
import { createSelectionScene, type BrushStroke } from '@/services/subject/selection';

import { createCutoutExportScene } from './cutoutScene';

interface Options {
  strokes?: BrushStroke[];
  backdrop?: string | Uint8Array | null;
  cropsToSubject?: boolean;
}

async function exportCutout({ strokes = [], backdrop = null, cropsToSubject = false }: Options) {
  const { device, importImage, runStep } = await createServiceHarness();
  const input = await importImage(await createPortraitBytes());
  const matte = await detectSubject(device, input, new AbortController().signal);
  const options = {
    selection: createSelectionScene(input, matte, strokes),
    backdrop: backdrop === null || typeof backdrop === 'string' ? backdrop : await importImage(backdrop),
    cropsToSubject,
  };
  const { bytes } = await runStep(async (context) => {
    const scene = await createCutoutExportScene(
      context,
      await context.imageCache.getSkiaImage(input),
      options,
    );
    return { ...(await renderScene(context, scene, { format: 'png', quality: 100 })), baseName: 'cutout' };
  });
  return readPixels(bytes);
}

it('leaves no color of the background under the transparency', async () => {
  expect(getPixel(await exportCutout({}), 10, 10)).toEqual([0, 0, 0, 0]);
});

it('puts a color behind the subject', async () => {
  const pixels = await exportCutout({ backdrop: '#112233' });
  expect([getPixel(pixels, 10, 10), getPixel(pixels, 160, 160)]).toEqual([[17, 34, 51, 255], SUBJECT_COLOR]);
});

it('fills the background with the middle of a wider image', async () => {
  const backdrop = await createPngBytes(300, 60, (x) =>
    x >= 100 && x < 200 ? [9, 9, 9, 255] : [255, 255, 0, 255],
  );
  const pixels = await exportCutout({ backdrop });
  expect([getPixel(pixels, 0, 0), getPixel(pixels, 319, 319)]).toEqual([
    [9, 9, 9, 255],
    [9, 9, 9, 255],
  ]);
});

it('crops closely around the whole subject', async () => {
  const pixels = await exportCutout({ cropsToSubject: true });
  expect(pixels.width).toBeGreaterThan(2 * SUBJECT_RADIUS);
  expect(pixels.width).toBeLessThan(2 * SUBJECT_RADIUS + 10);
  expect(getPixel(pixels, pixels.width / 2, 6)).toEqual(SUBJECT_COLOR);
});

it('includes a restored area in the crop', async () => {
  const strokes: BrushStroke[] = [{ mode: 'restore', width: 20, points: [{ x: 0, y: 160 }] }];
  expect((await exportCutout({ strokes, cropsToSubject: true })).width).toBeGreaterThan(250);
});

it('keeps the full size when a crop finds everything erased', async () => {
  const strokes: BrushStroke[] = [{ mode: 'erase', width: 600, points: [{ x: 160, y: 160 }] }];
  expect(await exportCutout({ strokes, cropsToSubject: true })).toMatchObject({ width: 320, height: 320 });
});

it('applies the strokes in order', async () => {
  const pixels = await exportCutout({
    strokes: [
      {
        mode: 'erase',
        width: 20,
        points: [
          { x: 120, y: 160 },
          { x: 200, y: 160 },
        ],
      },
      { mode: 'restore', width: 20, points: [{ x: 190, y: 160 }] },
    ],
  });
  expect([getPixel(pixels, 150, 160), getPixel(pixels, 190, 160)]).toEqual([[0, 0, 0, 0], SUBJECT_COLOR]);
});
