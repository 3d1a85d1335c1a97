import { getPixel } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import {
  createPortraitBytes,
  createPortraitMask,
  PORTRAIT_SIDE,
  SUBJECT_RADIUS,
} from '@test/support/subjectFixtures';

import type { SubjectMask } from '@/domain/device/recognition';

import { readScenePixels } from '../drawing/rasterizeScene';
import { createImageScene } from '../drawing/scene';
import { getTemporaryDirectory } from '../sandboxLayout';
import { detectSubject } from './detectSubject';

const CENTER = PORTRAIT_SIDE / 2;

async function detectWithMask(mask: SubjectMask | null) {
  const { device, importImage } = await createServiceHarness();
  device.subjectSegmenter.mask = mask;
  const input = await importImage(await createPortraitBytes());
  const matte = await detectSubject(device, input, new AbortController().signal);
  return { device, input, pixels: matte && (await readScenePixels(device, createImageScene(matte, input))) };
}

it.each([
  ['too large', SUBJECT_RADIUS + 5],
  ['too small', SUBJECT_RADIUS - 5],
])('moves the edge of a coarse mask that is %s onto the edge in the photo', async (_name, radius) => {
  const { pixels } = await detectWithMask(createPortraitMask(64, radius));
  expect(getPixel(pixels, CENTER + SUBJECT_RADIUS - 2, CENTER)[3]).toBeGreaterThan(230);
  expect(getPixel(pixels, CENTER + SUBJECT_RADIUS + 1, CENTER)[3]).toBeLessThan(25);
});

it('keeps a subject opaque up to the border of the photo', async () => {
  const { pixels } = await detectWithMask(createPortraitMask(64, PORTRAIT_SIDE));
  expect(getPixel(pixels, 0, 0)[3]).toBe(255);
});

it('keeps the edge of a full-resolution mask', async () => {
  const { pixels } = await detectWithMask(createPortraitMask(PORTRAIT_SIDE, SUBJECT_RADIUS + 2));
  expect(getPixel(pixels, CENTER + SUBJECT_RADIUS + 1, CENTER)[3]).toBe(255);
});

it.each([64, PORTRAIT_SIDE])('drops the faint confidence of a %i px mask', async (side) => {
  expect(getPixel((await detectWithMask(createPortraitMask(side))).pixels, 5, 5)[3]).toBe(0);
});

it.each([
  ['no mask', null],
  ['a mask of low confidence', createPortraitMask(256, 0)],
  ['a mask with one speck', createPortraitMask(256, 5)],
])('finds no subject in %s', async (_name, mask) => {
  expect((await detectWithMask(mask)).pixels).toBeNull();
});

it('deletes the copy that it gave to the segmenter', async () => {
  const { files } = (await detectWithMask(createPortraitMask(64))).device;
  expect(await files.listDirectory(getTemporaryDirectory(files, 'recognition'))).toEqual([]);
});
