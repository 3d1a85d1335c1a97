import { createGifBytes } from '@test/support/gifFixtures';
import { openTool, pressControl, saveOutput } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

import { MAX_INPUT_GIF_FRAME_COUNT } from '@/domain/gif/inputLimits';

const gif = {
  name: 'loop.gif',
  bytes: createGifBytes([
    { stripes: 'r', delayMs: 1200 },
    { stripes: 'g', delayMs: 0 },
  ]),
};

it('shows the frame count and the duration', async () => {
  await openTool('gif-to-mp4', [gif]);
  expect(screen.getByTestId('frame-count')).toHaveTextContent('2');
  expect(await screen.findByText('0:01.3')).toBeOnTheScreen();
});

it('saves an MP4 that is named after the GIF', async () => {
  const device = await openTool('gif-to-mp4', [gif]);
  await pressControl('start-job');
  expect((await saveOutput(device)).name).toBe('loop.mp4');
});

it('refuses a GIF with too many frames, and names the limit', async () => {
  const frames = Array.from({ length: MAX_INPUT_GIF_FRAME_COUNT + 1 }, () => ({ stripes: 'r' }));
  await openTool('gif-to-mp4', [{ name: 'long.gif', bytes: createGifBytes(frames, 1, 1) }]);
  expect(screen.getByTestId('error-message')).toHaveTextContent(/3,000 frames/);
});
