import { createGifBytes, GIF_COLORS } from '@test/support/gifFixtures';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { isControlEnabled, openTool, pressControl, saveOutput, saveOutputs } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

const gif = {
  name: 'loop.gif',
  bytes: createGifBytes([{ stripes: 'r..' }, { stripes: '.g.' }, { stripes: '..b' }], 30, 10),
};

it('saves a selected frame as it is displayed, with its transparency', async () => {
  const device = await openTool('extract-gif-frames', [gif]);
  await pressControl('gif-frame-1');
  await pressControl('gif-frame-0');
  const pixels = await readPixels((await saveOutput(device)).bytes);
  expect([5, 15, 25].map((x) => getPixel(pixels, x, 5))).toEqual([
    [...GIF_COLORS.red, 255],
    [...GIF_COLORS.green, 255],
    [0, 0, 0, 0],
  ]);
});

it('saves every frame in order after Select all', async () => {
  const device = await openTool('extract-gif-frames', [gif]);
  await pressControl('toggle-all-frames');
  expect((await saveOutputs(device)).map(({ name }) => name)).toEqual([
    'loop-frame-1.png',
    'loop-frame-2.png',
    'loop-frame-3.png',
  ]);
});

it('asks for a frame while none is selected', async () => {
  await openTool('extract-gif-frames', [gif]);
  await pressControl('gif-frame-0');
  expect(screen.getByTestId('no-frame-selected')).toBeOnTheScreen();
  expect(isControlEnabled('save-to-files')).toBe(false);
});
