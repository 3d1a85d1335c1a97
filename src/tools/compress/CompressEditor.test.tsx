import { createTestDevice } from '@test/device/createTestDevice';
import { createPhotoBytes, getPixel, readPixels } from '@test/support/imageFixtures';
import {
  openTool,
  pressControl,
  saveOutput,
  saveOutputs,
  typeText,
  waitForOutput,
} from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

const createPhoto = async (options = {}, name = 'photo') => ({
  name,
  bytes: await createPhotoBytes({ width: 320, height: 240, format: 'jpeg', quality: 100, ...options }),
});

it.each([
  ['an opaque PNG', { format: 'png' }, { format: 'jpeg', hasAlpha: false }],
  ['a transparent PNG', { format: 'png', hasAlpha: true }, { format: 'webp', hasAlpha: true }],
])('chooses the format for %s', async (_description, options, expectedMetadata) => {
  const device = await openTool('compress', [await createPhoto(options)]);
  expect(await sharp((await saveOutput(device)).bytes).metadata()).toMatchObject(expectedMetadata);
});

it('composites on white when JPG is chosen for a transparent photo', async () => {
  const device = await openTool('compress', [await createPhoto({ format: 'png', hasAlpha: true })]);
  await pressControl('format-jpeg');
  const pixels = await readPixels((await saveOutput(device)).bytes);
  expect(Math.min(...getPixel(pixels, 160, 120))).toBeGreaterThan(250);
});

it('decodes the photo once for several qualities', async () => {
  const device = await createTestDevice();
  const openImage = jest.spyOn(device.imageCodec, 'openImage');
  await openTool('compress', [await createPhoto()], device);
  await waitForOutput();
  await typeText('quality-input', '30');
  await waitForOutput();
  expect(openImage).toHaveBeenCalledTimes(1);
});

it('applies a built-in preset', async () => {
  await openTool('compress', [await createPhoto()]);
  await pressControl('preset-compress-small');
  expect(screen.getByTestId('quality-input')).toHaveDisplayValue('40');
});

it('says when the result is larger than the original', async () => {
  await openTool('compress', [await createPhoto({ quality: 20 })]);
  expect(await screen.findByTestId('larger-result')).toHaveTextContent(/larger than the original/);
});

it('offers the original pixels without metadata instead of a larger result', async () => {
  const photo = await createPhoto({ quality: 20, hasGps: true });
  const device = await openTool('compress', [photo]);
  await typeText('quality-input', '100');
  await pressControl('toggle-original');

  const { bytes } = await saveOutput(device);

  expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  expect(Buffer.compare((await readPixels(bytes)).data, (await readPixels(photo.bytes)).data)).toBe(0);
});

it('keeps the original of each photo of a batch that would grow, and says so', async () => {
  const photos = [await createPhoto({ quality: 20 }, 'small.jpg'), await createPhoto({}, 'large.jpg')];
  const device = await openTool('compress', photos);
  await pressControl('start-job');

  const outputs = await saveOutputs(device);

  expect(outputs[0].bytes.length).toBeLessThanOrEqual(photos[0].bytes.length);
  expect(outputs[1].bytes.length).toBeLessThan(photos[1].bytes.length / 2);
  expect(screen.getByTestId('original-kept')).toHaveTextContent(/1 photo would have grown/);
});
