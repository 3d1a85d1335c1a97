import type { Page } from 'playwright-core';

import { createVideoBytes } from '../../support/videoFixtures';
import type { ScreenshotScenarios } from '../ScreenshotScenario';

/** Drags the center of an element sideways by `offsetX`. */
async function dragElement(page: Page, testId: string, offsetX: number): Promise<void> {
  const box = await page.getByTestId(testId).boundingBox();
  if (!box) throw new Error(`The element ${testId} is not visible`);
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y, { steps: 8 });
  await page.mouse.up();
}

export const scenarios: ScreenshotScenarios = {
  async compress({ page, open, press, pickSamples, waitForOutput, waitForTestId, capture }) {
    await open('/tool/compress-video');
    await pickSamples(['waves.mp4']);
    await press('mode-mail');
    await waitForTestId('expected-size');
    await capture('compress-video-ready');
    await press('start-job');
    await page.getByTestId('job-progress').filter({ hasText: /\d\d/ }).waitFor();
    await capture('compress-video-running');
    await waitForOutput();
    await capture('compress-video-done');
    await press('mode-custom');
    await press('resolution-2160');
    await waitForOutput();
    await capture('compress-video-already-small');
    await press('limit-bitrate');
    await page.getByTestId('bitrate-input').fill('5');
    await capture('compress-video-invalid');
  },
  async tooLong({ open, pickBytes, waitForTestId, capture }) {
    await open('/tool/compress-video');
    const bytes = createVideoBytes({ durationMs: 1_200_000, byteCount: 17_000_000, hasAudio: false });
    await pickBytes([{ name: 'clip.mp4', bytes }]);
    await waitForTestId('open-trim-video');
    await capture('compress-video-too-long');
  },
  async silent({ open, pickBytes, waitForTestId, capture }) {
    await open('/tool/mute-video');
    await pickBytes([{ name: 'clip.mp4', bytes: createVideoBytes({ hasAudio: false }) }]);
    await waitForTestId('error-message');
    await capture('mute-video-silent');
  },
  async trim({ page, open, press, pickSamples, waitForOutput, waitForTestId, capture }) {
    await open('/tool/trim-video');
    await pickSamples(['waves.mp4']);
    await waitForTestId('trim-strip');
    await dragElement(page, 'trim-start-handle', 60);
    await dragElement(page, 'trim-end-handle', -80);
    await dragElement(page, 'trim-strip', 20);
    await capture('trim-video-ready');
    await press('start-job');
    await waitForOutput();
    await capture('trim-video-done');
  },
  async mute({ open, pickSamples, waitForOutput, capture }) {
    await open('/tool/mute-video');
    await pickSamples(['waves.mp4']);
    await waitForOutput();
    await capture('mute-video-done');
  },
  async location({ open, pickSamples, waitForOutput, capture }) {
    await open('/tool/remove-video-metadata');
    await pickSamples(['waves.mp4']);
    await waitForOutput();
    await capture('video-location-done');
  },
  async frame({ page, open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/extract-video-frame');
    await pickSamples(['waves.mp4']);
    await waitForOutput();
    await dragElement(page, 'frame-strip', 40);
    await press('frame-next');
    await waitForOutput();
    await capture('video-frame-done');
  },
};
