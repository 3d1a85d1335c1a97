import { createMemoryFileHandle } from '@test/support/memoryFileHandle';
import {
  isControlEnabled,
  openTool,
  pickFiles,
  pressControl,
  renderApp,
  saveOutput,
  typeText,
} from '@test/support/renderApp';
import { createVideoBytes, type VideoFixtureOptions } from '@test/support/videoFixtures';
import { screen, waitFor } from '@testing-library/react-native';

import { readVideoStructure } from '@/formats/video/readVideoStructure';

const createClip = (options: VideoFixtureOptions = {}) => ({
  name: 'clip.mp4',
  bytes: createVideoBytes({ durationMs: 48_000, byteCount: 20_000_000, ...options }),
});
const readStructure = (bytes: Uint8Array) => readVideoStructure(createMemoryFileHandle(bytes));

it('shows the expected size before the job', async () => {
  await openTool('compress-video', [createClip()]);
  expect(screen.getByTestId('expected-size')).toHaveTextContent('about 14.9 MB');
});

it('meets a custom size that was typed with a decimal comma', async () => {
  const device = await openTool('compress-video', [createClip()]);
  await pressControl('mode-custom');
  await typeText('size-input', '2,5');
  await pressControl('start-job');
  const { bytes } = await saveOutput(device);
  expect(bytes.length).toBeLessThanOrEqual(2_500_000);
  expect(bytes.length).toBeGreaterThan(2_000_000);
});

it('encodes at a custom resolution and bitrate, without sound', async () => {
  const device = await openTool('compress-video', [createClip()]);
  for (const testId of ['mode-custom', 'resolution-360', 'limit-bitrate', 'keep-sound'])
    await pressControl(testId);
  await typeText('bitrate-input', '400');
  await pressControl('start-job');
  const structure = readStructure((await saveOutput(device)).bytes);
  expect(structure).toMatchObject({ height: 360, hasAudio: false });
  expect(structure.videoBitrate).toBeCloseTo(400_000, -4);
});

it('does not start while the typed size is out of range', async () => {
  await openTool('compress-video', [createClip()]);
  await pressControl('mode-custom');
  await typeText('size-input', '0');
  expect(isControlEnabled('start-job')).toBe(false);
});

it('keeps the picture of a video that is already small enough, and says so', async () => {
  const clip = createClip({ width: 1280, height: 720, byteCount: 2_000_000 });
  const device = await openTool('compress-video', [clip]);
  expect((await saveOutput(device)).bytes).toHaveLength(clip.bytes.length);
  expect(screen.getByTestId('already-small')).toBeOnTheScreen();
});

it('offers Trim Video on the same input when the video is too long to fit', async () => {
  await openTool('compress-video', [createClip({ durationMs: 900_000 })]);
  expect(screen.getByTestId('error-message')).toHaveTextContent(/holds up to 11:13/);
  await pressControl('open-trim-video');
  expect(await screen.findByTestId('trim-end')).toHaveTextContent('15:00.0');
});

it('disables Keep sound for a video without an audio track', async () => {
  await openTool('compress-video', [createClip({ hasAudio: false })]);
  expect(screen.getByTestId('keep-sound')).toBeDisabled();
});

it('keeps the screen awake and asks to keep the app open while it encodes', async () => {
  const device = await openTool('compress-video', [createClip()]);
  device.videoCodecOptions.stallAtFraction = 0.1;
  await pressControl('start-job');
  expect(await screen.findByTestId('keep-open-note')).toBeOnTheScreen();
  await waitFor(() => expect(device.system.wakeLockCount).toBe(1));
});

it.each([
  ['interrupted', /Stopped in the background/],
  ['unsupported-codec', /can’t be read/],
  ['encoder-stalled', /stopped processing/],
  ['not-enough-space', /Not enough space/],
] as const)('explains %s and retries with one tap', async (failureCode, message) => {
  const device = await openTool('compress-video', [createClip({ durationMs: 2_000, byteCount: 2_000_000 })]);
  device.videoCodecOptions.failureCode = failureCode;
  await pressControl('start-job');
  expect(await screen.findByTestId('error-message')).toHaveTextContent(message);
  device.videoCodecOptions.failureCode = undefined;
  await pressControl('start-job');
  expect(readStructure((await saveOutput(device)).bytes).height).toBe(720);
});

it('selects the Mail tile for the built-in preset of that name', async () => {
  await pickFiles(await renderApp('/tool/compress-video?preset=video-mail'), [createClip()]);
  await screen.findByTestId('mode-mail');
  await waitFor(() => expect(screen.getByTestId('mode-mail')).toBeChecked());
});
