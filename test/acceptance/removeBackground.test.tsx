import { createTestDevice, type TestDevice } from '@test/device/createTestDevice';
import { dragThrough } from '@test/support/editorSteps';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import {
  layOutPreview,
  openTool,
  pickFiles,
  pressControl,
  saveOutput,
  waitForOutput,
} from '@test/support/renderApp';
import {
  createPngBytes,
  createPortraitBytes,
  createPortraitMask,
  PORTRAIT_SIDE,
  SUBJECT_COLOR,
} from '@test/support/subjectFixtures';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

import type { ToolId } from '@/domain/toolIds';

async function openPortrait(
  segmenter: Partial<TestDevice['subjectSegmenter']> = {},
  toolId: ToolId = 'remove-background',
) {
  const device = await createTestDevice();
  Object.assign(device.subjectSegmenter, segmenter);
  return openTool(toolId, [{ name: 'portrait.png', bytes: await createPortraitBytes() }], device);
}

async function getSavedPixel(device: TestDevice, x: number, y: number) {
  return getPixel(await readPixels((await saveOutput(device)).bytes), x, y);
}

async function eraseCenter(): Promise<void> {
  await layOutPreview(PORTRAIT_SIDE, PORTRAIT_SIDE);
  await dragThrough('stroke-pan', [
    { x: 140, y: 160 },
    { x: 180, y: 160 },
  ]);
}

it('acceptance check 8: a portrait becomes a PNG with alpha around the subject', async () => {
  const jpegBytes = await sharp(Buffer.from(await createPortraitBytes()))
    .jpeg()
    .toBuffer();
  const device = await openTool('remove-background', [{ name: 'portrait.jpg', bytes: jpegBytes }]);
  const { name, bytes } = await saveOutput(device);
  const pixels = await readPixels(bytes);
  expect([name, (await sharp(bytes).metadata()).format]).toEqual(['portrait-cutout.png', 'png']);
  expect([getPixel(pixels, 10, 10)[3], getPixel(pixels, 160, 160)[3]]).toEqual([0, 255]);
});

it('acceptance check 8: a blank wall gives "No subject detected" and offers another photo', async () => {
  const device = await createTestDevice();
  device.subjectSegmenter.mask = null;
  const wallBytes = await createPngBytes(64, 64, () => [220, 215, 205, 255]);
  await openTool('remove-background', [{ name: 'wall.png', bytes: wallBytes }], device);
  expect(await screen.findByText('No subject detected')).toBeOnTheScreen();
  await pressControl('choose-another-photo');
  expect(await screen.findByTestId('pick-files')).toBeOnTheScreen();
});

it('says that Android finds only people', async () => {
  await openPortrait({ findsPeopleOnly: true, mask: createPortraitMask(256, 0) });
  expect(await screen.findByText(/finds only people/)).toBeOnTheScreen();
});

it('cuts out by hand when no subject was found', async () => {
  const device = await openPortrait({ mask: null });
  await pressControl('mark-by-hand');
  await eraseCenter();
  const pixels = await readPixels((await saveOutput(device)).bytes);
  expect([getPixel(pixels, 10, 10)[3], getPixel(pixels, 160, 160)[3]]).toEqual([255, 0]);
});

it('paints the mask with buttons alone', async () => {
  const device = await openPortrait();
  await pressControl('panel-mask');
  await layOutPreview(PORTRAIT_SIDE, PORTRAIT_SIDE);
  await pressControl('nudge-right');
  await pressControl('nudge-right');
  await pressControl('paint-at-cursor');
  const pixels = await readPixels((await saveOutput(device)).bytes);
  expect([getPixel(pixels, 160, 160)[3], getPixel(pixels, 192, 160)[3]]).toEqual([255, 0]);
});

it('undoes a stroke', async () => {
  const device = await openPortrait();
  await pressControl('panel-mask');
  await eraseCenter();
  await pressControl('undo');
  expect(await getSavedPixel(device, 160, 160)).toEqual(SUBJECT_COLOR);
});

it('puts a picked image behind the subject', async () => {
  const device = await openPortrait();
  await pressControl('backdrop-image');
  await pickFiles(
    device,
    [{ name: 'a.png', bytes: await createPngBytes(8, 8, () => [1, 2, 3, 255]) }],
    'add-from-files',
  );
  await screen.findByText('Change');
  expect(await getSavedPixel(device, 10, 10)).toEqual([1, 2, 3, 255]);
});

it('computes the mask once, through option changes and a reset', async () => {
  const device = await openPortrait();
  await pressControl('backdrop-color');
  await pressControl('open-menu');
  await pressControl('reset-options');
  await screen.findByRole('radio', { name: 'Transparent', checked: true });
  await waitForOutput();
  expect(device.subjectSegmenter.callCount).toBe(1);
});

it('offers to try again when the segmenter fails', async () => {
  const segmentSubject = jest
    .fn()
    .mockRejectedValueOnce(new Error('failed'))
    .mockResolvedValue(createPortraitMask(64));
  const device = await openPortrait({ segmentSubject });
  await pressControl('retry-analysis');
  expect(await getSavedPixel(device, 160, 160)).toEqual(SUBJECT_COLOR);
});

it('blurs the background with the same mask', async () => {
  const pixels = await readPixels((await saveOutput(await openPortrait({}, 'blur-background'))).bytes);
  expect(getPixel(pixels, 160, 160)).toEqual(SUBJECT_COLOR);
  expect(getPixel(pixels, 37, 20)[1] - getPixel(pixels, 33, 20)[1]).toBeLessThan(10);
});
