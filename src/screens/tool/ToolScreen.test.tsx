import { createMultiFrameBytes } from '@test/support/containerFixtures';
import { createPhotoBytes } from '@test/support/imageFixtures';
import {
  countRecords,
  isControlEnabled,
  openTool,
  pressControl,
  renderApp,
  saveOutput,
  typeText,
  waitForOutput,
} from '@test/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';

import { convertTool } from '@/tools/convert/definition';

const createPhoto = async () => ({
  name: 'a.png',
  bytes: await createPhotoBytes({ width: 64, height: 48, format: 'png' }),
});

it('disables saving as soon as a control is edited', async () => {
  await openTool('png-to-jpg', [await createPhoto()]);
  await waitForOutput();
  await typeText('quality-input', '30');
  expect(isControlEnabled('save-to-photos')).toBe(false);
});

it('deletes the picker’s copy after importing it', async () => {
  const device = await openTool('png-to-jpg', [await createPhoto()]);
  expect(device.picker.listRemainingCopies()).toEqual([]);
});

it('offers Save to Files when saving to Photos is denied', async () => {
  const device = await openTool('png-to-jpg', [await createPhoto()]);
  device.exporter.isSavingDenied = true;
  await pressControl('save-to-photos');
  await pressControl('fallback-files');
  await waitFor(() => expect(device.exporter.files).toHaveLength(1));
});

it('shows “Not enough space” and records nothing when the save fails', async () => {
  const device = await openTool('png-to-jpg', [await createPhoto()]);
  await waitForOutput();
  device.files.isDiskFull = true;
  await pressControl('save-to-photos');
  await screen.findByText('Not enough space');
  expect(await countRecords(device)).toBe(0);
});

it.each(['gif', 'webp', 'tiff'])(
  'says before saving that only the first frame of a %s is used',
  async (format) => {
    await openTool('convert', [{ name: 'frames', bytes: await createMultiFrameBytes(format) }]);
    expect(screen.getByText('Only the first frame or page is used from frames.')).toBeOnTheScreen();
  },
);

it('names the file that a batch skipped, and why', async () => {
  await openTool('convert', [await createPhoto(), { name: 'b.jpg', bytes: new Uint8Array() }]);
  expect(screen.getByText('Skipped b.jpg: This file is empty')).toBeOnTheScreen();
});

it('returns to the input step and deletes its files on Choose another file', async () => {
  const device = await openTool('png-to-jpg', [await createPhoto()]);
  await waitForOutput();
  await pressControl('open-menu');
  await pressControl('choose-another');
  await screen.findByTestId('pick-files');
  await waitFor(() => expect(device.files.listAllFiles()).toEqual([]));
});

it('shows the recovery screen after an unexpected error, and recovers from it', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(convertTool, 'loadEditor').mockRejectedValueOnce(new Error('The editor failed to load'));
  await renderApp('/tool/convert');
  await pressControl('recover');
  expect(await screen.findByTestId('pick-files')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('adds no alpha channel to a PNG that it edits', async () => {
  const device = await openTool('flip', [await createPhoto()]);
  expect(await sharp((await saveOutput(device)).bytes).metadata()).toMatchObject({
    format: 'png',
    hasAlpha: false,
  });
});
