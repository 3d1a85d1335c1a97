import type { TestDevice } from '@test/device/createTestDevice';
import { getFakeFrameRed } from '@test/device/fakeVideoFrames';
import { FakeVideoPlayer } from '@test/device/FakeVideoPlayer';
import { createGifBytes, GIF_COLORS, readGifFrame, readGifInfo } from '@test/support/gifFixtures';
import { getPixel } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';
import { createVideoBytes, type VideoFixtureOptions } from '@test/support/videoFixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const createClip = (options: VideoFixtureOptions) => ({ name: 'clip.mp4', bytes: createVideoBytes(options) });
const redPhoto = { name: 'red.gif', bytes: createGifBytes([{ stripes: 'r' }], 120, 120) };
const widePhoto = { name: 'blue.gif', bytes: createGifBytes([{ stripes: 'b' }], 240, 120) };

async function makeGif(device: TestDevice): Promise<Uint8Array> {
  await pressControl('start-job');
  return (await saveOutput(device)).bytes;
}

describe('from a clip', () => {
  it('has the exact odd width that was typed', async () => {
    const device = await openTool('gif-maker', [createClip({ width: 640, height: 360, durationMs: 500 })]);
    await pressControl('panel-size');
    await typeText('width-input', '101');
    expect(await readGifInfo(await makeGif(device))).toMatchObject({ width: 101, height: 57, pages: 5 });
  });

  it('encodes a screen recording whose rounded width would exceed the height limit', async () => {
    const device = await openTool('gif-maker', [createClip({ width: 886, height: 1920, durationMs: 100 })]);
    await pressControl('panel-size');
    await typeText('width-input', '591');
    expect(await readGifInfo(await makeGif(device))).toMatchObject({ width: 591, height: 1280 });
  });

  it('starts at the selected time', async () => {
    const device = await openTool('gif-maker', [createClip({ width: 64, height: 36, durationMs: 300 })]);
    await pressControl('trim-start-next');
    await pressControl('trim-start-next');
    const firstFrame = await readGifFrame(await makeGif(device), 0);
    expect(getPixel(firstFrame, 0, 0)[0]).toBe(getFakeFrameRed(200));
  });

  it('loops a silent preview before encoding', async () => {
    await openTool('gif-maker', [createClip({})]);
    await waitFor(() =>
      expect([...FakeVideoPlayer.instances].at(-1)).toMatchObject({ playing: true, muted: true }),
    );
  });

  it('stops a dragged range at 15 s, and says that 300 frames lower the frame rate', async () => {
    await openTool('gif-maker', [createClip({ durationMs: 30_000 })]);
    fireEvent(screen.getByTestId('trim-strip', { includeHiddenElements: true }), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });
    // Gesture Handler adopts the callbacks of a render asynchronously.
    await new Promise(setImmediate);
    fireGestureHandler(getByGestureTestId('trim-drag'), [{ x: 70 }, { x: 80 }, { x: 220 }]);
    await waitFor(() => expect(screen.getByTestId('trim-end')).toHaveTextContent('0:20.0'));
    expect(screen.getByTestId('trim-start')).toHaveTextContent('0:05.0');
    await pressControl('panel-playback');
    await typeText('frame-rate-input', '30');
    expect(screen.getByTestId('frame-rate-note')).toHaveTextContent(/300 frames, so this clip gets 20/);
  });

  it('warns only once the estimate is above 50 MB', async () => {
    await openTool('gif-maker', [createClip({})]);
    await pressControl('panel-size');
    await typeText('width-input', '1280');
    expect(screen.queryByTestId('large-gif-warning')).toBeNull();
    await pressControl('panel-playback');
    await typeText('frame-rate-input', '30');
    expect(screen.getByTestId('large-gif-warning')).toBeOnTheScreen();
  });
});

describe('from photos', () => {
  it('shows each photo for up to 5 s, and plays once without Loop', async () => {
    const device = await openTool('gif-maker', [redPhoto, widePhoto]);
    await pressControl('panel-playback');
    await typeText('photo-seconds-input', '5');
    await pressControl('loop');
    expect(await readGifInfo(await makeGif(device))).toMatchObject({ delay: [5000, 5000], loop: 1 });
  });

  it('follows a changed order', async () => {
    const device = await openTool('gif-maker', [redPhoto, widePhoto]);
    await pressControl('move-later');
    const firstFrame = await readGifFrame(await makeGif(device), 0);
    expect(getPixel(firstFrame, 0, 0)).toEqual([...GIF_COLORS.blue, 255]);
  });

  it('puts white bars around a photo of another shape when it may not crop', async () => {
    const device = await openTool('gif-maker', [redPhoto, widePhoto]);
    await pressControl('panel-size');
    await pressControl('crop-photos');
    const frame = await readGifFrame(await makeGif(device), 1);
    expect([getPixel(frame, 60, 5), getPixel(frame, 60, 60)]).toEqual([
      [255, 255, 255, 255],
      [...GIF_COLORS.blue, 255],
    ]);
  });
});
