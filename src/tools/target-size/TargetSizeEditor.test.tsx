import { createPhotoBytes } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutputs, typeText, waitForOutput } from '@test/support/renderApp';
import { screen, waitFor, within } from '@testing-library/react-native';
import sharp from 'sharp';

const createPhoto = async (options = {}, name = 'photo.jpg') => ({
  name,
  bytes: await createPhotoBytes({ width: 800, height: 600, format: 'jpeg', quality: 100, ...options }),
});

it.each([
  ['1,000', /This photo is already .* Enter a smaller size/],
  ['0', /Enter a number from 1 to 50,000/],
  ['50001', /Enter a number from 1 to 50,000/],
  ['1.5', /Enter a whole number/],
])('refuses the target %s inline', async (text, expectedMessage) => {
  await openTool('target-size', [await createPhoto()]);
  await typeText('target-kb-input', text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByTestId('save-to-files')).toBeDisabled();
});

it('explains a photo that is within the smallest target', async () => {
  await openTool('target-size', [await createPhoto({ width: 1, height: 1 })]);
  expect(screen.getByTestId('error-message')).toHaveTextContent(/already within 1 KB/);
});

it('shows both results and recommends Best look when Most pixels is below quality 50', async () => {
  await openTool('target-size', [await createPhoto()]);
  await typeText('target-kb-input', '8');
  await waitForOutput();
  expect(screen.getAllByTestId('detail-crop')).toHaveLength(2);
  expect(screen.getByTestId('target-mode-resolution')).toHaveTextContent(/800 × 600 · quality [1-4]?\d$/);
  expect(within(screen.getByTestId('target-mode-quality')).getByText('Recommended')).toBeOnTheScreen();
});

it('recommends neither mode when the full size fits at a good quality', async () => {
  await openTool('target-size', [await createPhoto()]);
  await pressControl('target-100-kb');
  await waitForOutput();
  expect(screen.queryByTestId('recommended-mode')).toBeNull();
  expect(screen.getByTestId('same-result')).toBeOnTheScreen();
});

it('remembers the mode after a restart', async () => {
  const photo = await createPhoto();
  const device = await openTool('target-size', [photo]);
  await pressControl('target-mode-quality');
  screen.unmount();

  await openTool('target-size', [photo], device);

  expect(screen.getByTestId('target-mode-quality')).toBeChecked();
});

it('passes a small photo of a batch through without its metadata', async () => {
  const smallPhoto = await createPhoto({ width: 40, height: 30, format: 'png', hasGps: true }, 'small.png');
  const device = await openTool('target-size', [smallPhoto, await createPhoto()]);
  await typeText('target-kb-input', '20');
  await pressControl('start-job');

  const [smallOutput, largeOutput] = await saveOutputs(device);

  const { format, exif } = await sharp(smallOutput.bytes).metadata();
  expect({ format, exif }).toEqual({ format: 'png', exif: undefined });
  expect(largeOutput.bytes.length).toBeLessThanOrEqual(20_000);
  expect(screen.getByText('Already under 20 KB')).toBeOnTheScreen();
});

it('deletes the results of both modes when the screen closes', async () => {
  const device = await openTool('target-size', [await createPhoto()]);
  await waitForOutput();
  screen.unmount();
  await waitFor(() => expect(device.files.listAllFiles()).toEqual([]));
});
