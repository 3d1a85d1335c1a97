import { FakeVideoPlayer } from '@test/device/FakeVideoPlayer';
import { openTool, pressControl, saveOutput } from '@test/support/renderApp';
import { createVideoBytes } from '@test/support/videoFixtures';
import { screen, waitFor } from '@testing-library/react-native';

const clip = { name: 'clip.mp4', bytes: createVideoBytes({ durationMs: 5_000 }) };

function getPlayer(): FakeVideoPlayer {
  return [...FakeVideoPlayer.instances].at(-1) as FakeVideoPlayer;
}

it('encodes exactly the stepped range, at the size of the source', async () => {
  const device = await openTool('trim-video', [clip]);
  const transcode = jest.spyOn(device.videoCodec, 'transcode');
  for (const testId of ['trim-start-next', 'trim-start-next', 'trim-end-previous', 'start-job'])
    await pressControl(testId);
  expect((await saveOutput(device)).name).toBe('clip-trimmed.mp4');
  expect(transcode.mock.calls[0]?.[0]).toMatchObject({
    startMs: 200,
    endMs: 4_900,
    width: 1920,
    height: 1080,
  });
});

it('disables the steps that would leave the video', async () => {
  await openTool('trim-video', [clip]);
  expect(screen.getByTestId('trim-start-previous')).toBeDisabled();
  expect(screen.getByTestId('trim-end-next')).toBeDisabled();
});

it('shows the frame at the edge that moved', async () => {
  await openTool('trim-video', [clip]);
  await pressControl('trim-end-previous');
  expect(getPlayer().currentTime).toBe(4.9);
});

it('returns to the start when playback passes the end of the range', async () => {
  await openTool('trim-video', [clip]);
  for (const testId of ['trim-start-next', 'trim-end-previous', 'toggle-playback'])
    await pressControl(testId);
  getPlayer().events.emit('timeUpdate', { currentTime: 4.95 });
  expect(getPlayer()).toMatchObject({ playing: true, currentTime: 0.1 });
});

it('stays paused when the end handle reaches the end of the video', async () => {
  await openTool('trim-video', [clip]);
  for (const testId of ['toggle-playback', 'trim-end-previous', 'trim-end-next']) await pressControl(testId);
  getPlayer().events.emit('playToEnd');
  expect(getPlayer()).toMatchObject({ playing: false, currentTime: 5 });
});

it('deletes the filmstrip when the screen closes', async () => {
  const device = await openTool('trim-video', [clip]);
  const listThumbnails = () => device.files.listAllFiles().filter((path) => path.includes('/thumbnails/'));
  await waitFor(() => expect(listThumbnails()).toHaveLength(8));
  screen.unmount();
  await waitFor(() => expect(listThumbnails()).toEqual([]));
});
