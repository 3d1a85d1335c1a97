import { getFakeFrameRed } from '@test/device/fakeVideoFrames';
import { FakeVideoPlayer } from '@test/device/FakeVideoPlayer';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput } from '@test/support/renderApp';
import { createVideoBytes } from '@test/support/videoFixtures';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

const clip = { name: 'clip.mp4', bytes: createVideoBytes({ width: 320, height: 180, durationMs: 5_000 }) };

it('saves the first frame as a full-size JPG by default', async () => {
  const device = await openTool('extract-video-frame', [clip]);
  const { name, bytes } = await saveOutput(device);
  expect(name).toBe('clip-frame-1.jpg');
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 320, height: 180 });
});

it.each([
  [2, 67],
  [3, 100],
])('%d steps at 30 fps reach the frame at %d ms', async (stepCount, timeMs) => {
  const device = await openTool('extract-video-frame', [clip]);
  await pressControl('format-png');
  for (let step = 0; step < stepCount; step++) await pressControl('frame-next');
  const pixels = await readPixels((await saveOutput(device)).bytes);
  expect(getPixel(pixels, 0, 0)[0]).toBe(getFakeFrameRed(timeMs));
});

it('selects the frame at which the user pauses, at most the last', async () => {
  await openTool('extract-video-frame', [clip]);
  await pressControl('toggle-playback');
  for (const player of FakeVideoPlayer.instances) player.currentTime = 5;
  await pressControl('toggle-playback');
  expect(screen.getByText('Frame 150 of 150')).toBeOnTheScreen();
});
