import { readFileSync } from 'node:fs';

import type { TestDevice } from '@test/device/createTestDevice';
import { toPath } from '@test/device/nodeFileStore';
import { readGifFrame, readGifInfo } from '@test/support/gifFixtures';
import { getPixel } from '@test/support/imageFixtures';
import {
  countRecords,
  openTool,
  pressControl,
  saveOutput,
  typeText,
  waitForOutput,
} from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

const RED_LEVELS = [0, 60, 120, 180, 240];

async function makeGifAtTenFps(): Promise<TestDevice> {
  const photos = await Promise.all(
    RED_LEVELS.map(async (r) => ({
      name: `${r}.png`,
      bytes: await sharp({ create: { width: 160, height: 120, channels: 3, background: { r, g: 0, b: 0 } } })
        .png()
        .toBuffer(),
    })),
  );
  const device = await openTool('gif-maker', photos);
  await pressControl('panel-playback');
  await pressControl('timing-animation');
  await typeText('frame-rate-input', '10');
  await pressControl('start-job');
  await waitForOutput();
  return device;
}

it('acceptance check 10: 5 photos at 10 fps save as a looping GIF of 5 frames, in their order', async () => {
  const device = await makeGifAtTenFps();
  const { bytes } = await saveOutput(device);
  expect(await readGifInfo(bytes)).toMatchObject({
    format: 'gif',
    pages: 5,
    loop: 0,
    delay: [100, 100, 100, 100, 100],
  });
  for (const [frameIndex, red] of RED_LEVELS.entries()) {
    expect(getPixel(await readGifFrame(bytes, frameIndex), 80, 60)[0]).toBeCloseTo(red, -1);
  }
  expect(await countRecords(device)).toBe(1);
});

it('acceptance check 10: the preview plays the finished GIF', async () => {
  await makeGifAtTenFps();
  const [{ uri }] = screen.getByTestId('fitted-image').props.source;
  expect(await readGifInfo(readFileSync(toPath(uri)))).toMatchObject({ format: 'gif', pages: 5, loop: 0 });
});
