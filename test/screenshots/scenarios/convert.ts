import type { ScreenshotScenarios } from '../ScreenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async result({ open, press, pickSamples, waitForOutput, waitForTestId, capture }) {
    await open('/tool/heic-to-jpg');
    await capture('convert-input');
    await pickSamples(['sunset.heic']);
    await waitForOutput();
    await capture('convert-result');
    await press('save-to-photos');
    await waitForTestId('saved-to-photos');
    await capture('convert-saved');
    await press('open-menu');
    await capture('convert-menu');
  },
  async transparency({ open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/png-to-jpg');
    await pickSamples(['sticker.png']);
    await waitForOutput();
    await capture('convert-transparency');
    await press('save-preset');
    await capture('convert-preset-name');
  },
  async batch({ open, press, pickSamples, waitForOutput, waitForTestId, capture }) {
    await open('/tool/image-to-webp');
    await pickSamples(['lake-gps.jpg', 'city.jpg', 'desert.jpg', 'forest.jpg', 'beach.jpg', 'bounce.gif']);
    await waitForTestId('start-job');
    await capture('convert-batch-ready');
    await press('start-job');
    await capture('convert-batch-running');
    await waitForOutput();
    await capture('convert-batch-done');
  },
  async refusals({ open, pickFiles, waitForTestId, capture }) {
    await open('/tool/convert', { scenarios: ['photos-denied'] });
    await capture('input-denied');
    await pickFiles(['package.json']);
    await waitForTestId('error-message');
    await capture('input-unsupported');
  },
  async savingDenied({ open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/jpg-to-png', { scenarios: ['saving-denied'] });
    await pickSamples(['desert.jpg']);
    await waitForOutput();
    await press('save-to-photos');
    await capture('export-denied');
  },
  async diskFull({ open, press, pickSamples, waitForOutput, setScenario, capture }) {
    await open('/tool/jpg-to-png');
    await pickSamples(['desert.jpg']);
    await waitForOutput();
    await setScenario('disk-full', true);
    await press('save-to-photos');
    await capture('export-disk-full');
    await press('dismiss-error');
    await press('format-webp');
    await capture('job-disk-full');
  },
};
