import { createTestDevice } from '@test/device/createTestDevice';
import { createFakeImageCodec } from '@test/device/fakeImageCodec';
import {
  createBox,
  createMultiFrameBytes,
  findText,
  insertGifComment,
  insertJpegSegment,
  joinParts,
} from '@test/support/containerFixtures';
import { createPhotoBytes, readPixels } from '@test/support/imageFixtures';
import { buildBox, encodeUint32s } from '@test/support/mp4Builder';
import { openTool, pressControl, saveOutput, saveOutputs, waitForOutput } from '@test/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';

const createPhoto = async (options = {}) => ({
  name: 'IMG_20240517_093000.jpg',
  bytes: await createPhotoBytes({ width: 64, height: 48, format: 'jpeg', hasGps: true, ...options }),
});

async function createAndroidDevice() {
  const device = await createTestDevice();
  device.picker.redactsLocation = true;
  return device;
}

it('acceptance check 6: a photo with GPS is saved without GPS or camera tags', async () => {
  const photo = await createPhoto();
  expect((await sharp(photo.bytes).metadata()).exif.includes('Camera One')).toBe(true);
  const device = await openTool('remove-exif', [photo]);

  await pressControl('save-to-photos');

  await waitFor(() => expect(device.exporter.photos).toHaveLength(1));
  const { format, exif, xmp } = await sharp(device.exporter.photos[0].bytes).metadata();
  expect({ format, exif, xmp }).toEqual({ format: 'jpeg', exif: undefined, xmp: undefined });
});

it('lists the location, camera and date that it removed', async () => {
  await openTool('remove-exif', [await createPhoto()]);
  await screen.findByText('Found and removed');
  expect(screen.getByTestId('tag-group-location')).toHaveTextContent(/48\.8583° N, 2\.295° W/);
  expect(screen.getByTestId('tag-group-camera')).toHaveTextContent(/Fixture Camera One/);
  expect(screen.getByTestId('tag-group-date')).toHaveTextContent(/May 17, 2024.*9:30/);
});

it('keeps the displayed pixels of a rotated photo', async () => {
  const photo = await createPhoto({ orientation: 6 });
  const { bytes } = await saveOutput(await openTool('remove-exif', [photo]));
  expect(await readPixels(bytes)).toEqual(await readPixels(photo.bytes));
});

it('explains the kept orientation', async () => {
  await openTool('remove-exif', [await createPhoto({ orientation: 6 })]);
  expect(await screen.findByTestId('kept-orientation')).toHaveTextContent(/stays the right way up/);
});

it('warns that a motion photo becomes a still', async () => {
  const { name, bytes } = await createPhoto();
  await openTool('remove-exif', [{ name, bytes: joinParts(bytes, createBox('ftyp', 'mp42')) }]);
  expect(await screen.findByTestId('removal-warning')).toHaveTextContent(/still picture/);
});

it('warns that a photo with a gain map loses its HDR', async () => {
  const { name, bytes } = await createPhoto();
  const gainMap = insertJpegSegment(bytes, 0xe2, 'urn:iso:std:iso:ts:21496:-1\0');
  await openTool('remove-exif', [{ name, bytes: joinParts(bytes, gainMap) }]);
  expect(await screen.findByTestId('removal-warning')).toHaveTextContent(/loses its extra HDR/);
});

it('warns once that an animated AVIF becomes a still', async () => {
  const threeSampleSizes = buildBox('stsz', encodeUint32s(0, 1, 3));
  const movie = ['stbl', 'minf', 'mdia', 'trak', 'moov'].reduce(
    (child, type) => buildBox(type, child),
    threeSampleSizes,
  );
  const bytes = joinParts((await createPhoto({ format: 'avif' })).bytes, movie);
  // libheif refuses the incomplete track.
  const device = await createTestDevice();
  device.imageCodec = createFakeImageCodec(device.files);
  await openTool('remove-exif', [{ name: 'a.avif', bytes }], device);
  await waitForOutput();
  expect(screen.getByTestId('removal-warning')).toHaveTextContent(
    'The copy is a still picture, without the motion.',
  );
});

it('keeps a GIF animated, without a first-frame warning', async () => {
  const gif = insertGifComment(await createMultiFrameBytes('gif'), 'Fixtureville');
  const { bytes } = await saveOutput(await openTool('remove-exif', [{ name: 'a.gif', bytes: gif }]));
  expect([(await sharp(bytes).metadata()).pages, findText(bytes, 'Fixtureville')]).toEqual([3, -1]);
  expect(screen.queryByText(/Only the first frame/)).toBeNull();
});

it('reports a photo without metadata', async () => {
  await openTool('remove-exif', [await createPhoto({ hasGps: false })]);
  await waitForOutput();
  expect(screen.getByTestId('output-summary')).toHaveTextContent(/Nothing to remove/);
  expect(screen.getByTestId('nothing-found')).toHaveTextContent(/No location found/);
});

it('never claims on Android that a photo has no location', async () => {
  await openTool('remove-exif', [await createPhoto({ hasGps: false })], await createAndroidDevice());
  expect(await screen.findByTestId('hidden-location')).toHaveTextContent(/original may still have/);
  expect(screen.queryByText(/no location/i)).toBeNull();
});

it('reports a zeroed position as hidden by Android', async () => {
  const bytes = await sharp((await createPhoto()).bytes)
    .withExif({ IFD3: { GPSLatitude: '0/1 0/1 0/1', GPSLongitude: '0/1 0/1 0/1' } })
    .toBuffer();
  await openTool('remove-exif', [{ name: 'a.jpg', bytes }], await createAndroidDevice());
  expect(await screen.findByTestId('hidden-location')).toHaveTextContent(/Android hid the location/);
});

it('saves a batch of 20 under distinct neutral names', async () => {
  const device = await openTool('remove-exif', Array(20).fill(await createPhoto()));
  await pressControl('start-job');
  const names = (await saveOutputs(device)).map(({ name }) => name);
  expect(names).toEqual(['photo.jpg', ...Array.from({ length: 19 }, (_, index) => `photo-${index + 2}.jpg`)]);
});
