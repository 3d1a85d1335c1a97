import { createGifBytes } from '../../support/gifFixtures';
import type { ScreenshotScenarios } from '../ScreenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async toMp4({ open, press, pickSamples, waitForOutput, waitForTestId, capture }) {
    await open('/tool/gif-to-mp4');
    await pickSamples(['bounce.gif']);
    await waitForTestId('start-job');
    await capture('gif-to-mp4-ready');
    await press('start-job');
    await waitForOutput();
    await capture('gif-to-mp4-done');
  },
  async tooLarge({ open, pickBytes, waitForTestId, capture }) {
    await open('/tool/gif-to-mp4');
    await pickBytes([
      { name: 'long.gif', bytes: createGifBytes(Array(3001).fill({ stripes: 'rgb' }), 12, 12) },
    ]);
    await waitForTestId('choose-another-gif');
    await capture('gif-too-large');
  },
  async toPhotos({ open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/extract-gif-frames');
    await pickSamples(['bounce.gif']);
    await press('gif-frame-0');
    await capture('gif-to-photos-empty');
    await press('gif-frame-1');
    await press('gif-frame-3');
    await waitForOutput();
    await capture('gif-to-photos-done');
  },
  async clip({ page, open, press, pickSamples, waitForOutput, waitForTestId, capture }) {
    await open('/tool/gif-maker');
    await pickSamples(['waves.mp4']);
    await waitForTestId('trim-strip');
    await capture('gif-maker-clip');
    await press('panel-playback');
    await page.getByTestId('frame-rate-input').fill('30');
    await press('panel-size');
    await page.getByTestId('width-input').fill('1280');
    await capture('gif-maker-large');
    await page.getByTestId('width-input').fill('320');
    await press('panel-playback');
    await page.getByTestId('frame-rate-input').fill('5');
    await press('start-job');
    await waitForOutput();
    await capture('gif-maker-clip-done');
  },
  async photos({ open, press, pickSamples, waitForOutput, waitForTestId, capture }) {
    await open('/tool/gif-maker');
    await pickSamples(['lake-gps.jpg', 'city.jpg', 'desert.jpg', 'forest.jpg', 'beach.jpg']);
    await waitForTestId('start-job');
    await capture('gif-maker-photos');
    await press('panel-playback');
    await capture('gif-maker-photos-timing');
    await press('panel-size');
    await press('start-job');
    await waitForOutput();
    await capture('gif-maker-photos-done');
  },
};
