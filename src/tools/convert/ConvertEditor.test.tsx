import { createTestDevice } from '@test/device/createTestDevice';
import { createPhotoBytes, getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, saveOutputs, typeText } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

const createPhoto = async (name, options = {}) => ({
  name,
  bytes: await createPhotoBytes({ width: 160, height: 120, format: 'jpeg', ...options }),
});

it.each([
  ['png-to-jpg', 'png', 'jpeg'],
  ['webp-to-jpg', 'webp', 'jpeg'],
  ['jpg-to-png', 'jpeg', 'png'],
  ['image-to-webp', 'avif', 'webp'],
])('the shortcut %s converts %s to %s', async (toolId, format, expectedFormat) => {
  const device = await openTool(toolId, [await createPhoto('photo', { format })]);
  const { bytes } = await saveOutput(device);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: expectedFormat, width: 160, height: 120 });
});

it('names the output after the input, with the extension of its real format', async () => {
  const device = await openTool('jpg-to-png', [await createPhoto('IMG_1.HEIC')]);
  expect((await saveOutput(device)).name).toBe('IMG_1-converted.png');
});

it('composites transparency on white in a JPG', async () => {
  const device = await openTool('png-to-jpg', [
    await createPhoto('a.png', { format: 'png', hasAlpha: true }),
  ]);
  const pixels = await readPixels((await saveOutput(device)).bytes);
  expect(Math.min(...getPixel(pixels, 80, 60))).toBeGreaterThan(250);
});

it('writes a smaller file at a lower quality', async () => {
  const device = await openTool('png-to-jpg', [await createPhoto('a.png', { format: 'png' })]);
  const defaultOutput = await saveOutput(device);
  await typeText('quality-input', '20');
  expect((await saveOutput(device)).bytes.length).toBeLessThan(defaultOutput.bytes.length);
});

it('removes EXIF by default', async () => {
  const device = await openTool('jpg-to-png', [await createPhoto('a.jpg', { hasGps: true })]);
  expect((await sharp((await saveOutput(device)).bytes).metadata()).exif).toBeUndefined();
});

it('carries EXIF over with Keep metadata', async () => {
  const device = await openTool('image-to-webp', [await createPhoto('a.jpg', { hasGps: true })]);
  await pressControl('keep-metadata');
  const { exif } = await sharp((await saveOutput(device)).bytes).metadata();
  expect(exif.includes('Camera One')).toBe(true);
});

it('disables Keep metadata for a format that cannot carry it', async () => {
  await openTool('convert', [await createPhoto('a.jpg')]);
  await pressControl('format-bmp');
  expect(screen.getByTestId('keep-metadata')).toBeDisabled();
  expect(screen.getByText('BMP can’t carry these details')).toBeOnTheScreen();
});

it('hides HEIC on a device without an encoder', async () => {
  const device = await openTool('convert', [await createPhoto('a.jpg')]);
  await saveOutput(device);
  expect(screen.queryByTestId('format-heic')).toBeNull();
});

it('offers HEIC on a device with an encoder', async () => {
  const device = await createTestDevice();
  device.imageCodec.canEncodeHeic = async () => true;
  await openTool('convert', [await createPhoto('a.jpg')], device);
  expect(await screen.findByTestId('format-heic')).toBeOnTheScreen();
});

it('gives the photos of a batch distinct names', async () => {
  const device = await openTool('jpg-to-png', [await createPhoto('a.jpg'), await createPhoto('A.jpeg')]);
  await pressControl('start-job');
  expect((await saveOutputs(device)).map(({ name }) => name)).toEqual([
    'a-converted.png',
    'A-converted-2.png',
  ]);
});
