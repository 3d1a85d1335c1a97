import { createPhotoBytes, readPixels } from '@test/support/imageFixtures';
import {
  layOutPreview,
  openTool,
  pressControl,
  saveOutput,
  typeText,
  waitForOutput,
} from '@test/support/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import sharp from 'sharp';

async function openCrop(options = {}) {
  const bytes = await createPhotoBytes({ width: 360, height: 240, format: 'png', ...options });
  return { bytes, device: await openTool('crop', [{ name: 'a', bytes }]) };
}

const readSavedMetadata = async (device) => sharp((await saveOutput(device)).bytes).metadata();

it('saves exactly the typed rectangle', async () => {
  const { bytes, device } = await openCrop();
  await typeText('crop-x', '13');
  await typeText('crop-y', '7');
  await typeText('crop-width', '51');
  await typeText('crop-height', '30');
  const expected = await readPixels(
    await sharp(bytes).extract({ left: 13, top: 7, width: 51, height: 30 }).toBuffer(),
  );
  expect(await readPixels((await saveOutput(device)).bytes)).toEqual(expected);
});

it('selects the largest rectangle of a ratio', async () => {
  const { device } = await openCrop();
  await pressControl('ratio-9-16');
  expect(await readSavedMetadata(device)).toMatchObject({ width: 135, height: 240 });
});

it('derives the height from a typed width at a fixed ratio', async () => {
  const { device } = await openCrop();
  await pressControl('ratio-16-9');
  await typeText('crop-width', '160');
  expect(await readSavedMetadata(device)).toMatchObject({ width: 160, height: 90 });
});

it('resizes the frame when its edge is dragged', async () => {
  const { device } = await openCrop();
  // At this size, the image is shown at scale 1 inside an inset of 26.
  await layOutPreview(412, 292);
  await waitForOutput();
  const [start, end] = [386, 286].map((x) => ({ x, y: 140 }));
  act(() => fireGestureHandler(getByGestureTestId('crop-pan'), [start, start, end, end]));
  await waitFor(() => expect(screen.getByTestId('crop-width')).toHaveDisplayValue('260'));
  expect(await readSavedMetadata(device)).toMatchObject({ width: 260, height: 240 });
});

it('refuses a width beyond the image', async () => {
  await openCrop();
  await waitForOutput();
  await typeText('crop-width', '361');
  expect(screen.getByText('Enter a number from 1 to 360.')).toBeOnTheScreen();
  expect(screen.getByTestId('save-to-files')).toBeDisabled();
});

it('discards refused text when a ratio is selected', async () => {
  await openCrop();
  await typeText('crop-height', 'x');
  await pressControl('ratio-1-1');
  await waitForOutput();
  expect(screen.getByTestId('crop-height')).toHaveDisplayValue('240');
});

it('keeps the size of a JPG below the default quality', async () => {
  const { bytes, device } = await openCrop({ format: 'jpeg', quality: 65 });
  expect((await saveOutput(device)).bytes.length).toBeLessThan(bytes.length * 1.15);
});
