import type { ScreenshotScenarios } from '../ScreenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async importing({ open, pickSamples, waitForTestId, capture }) {
    await open('/tool/convert');
    await pickSamples(['sunset.heic', 'lake-gps.jpg', 'city.jpg', 'desert.jpg', 'forest.jpg', 'beach.jpg']);
    await waitForTestId('import-progress');
    await capture('input-loading');
  },
  async cancelling({ open, press, pickSamples, waitForTestId, capture }) {
    await open('/tool/trim-video');
    await pickSamples(['waves.mp4']);
    await press('start-job');
    await press('cancel-job');
    await capture('job-cancel-dialog');
    await press('confirm-cancel');
    await waitForTestId('job-cancelled');
    await capture('job-cancelled');
  },
  async customColor({ open, press, pickSamples, capture }) {
    await open('/tool/border');
    await pickSamples(['desert.jpg']);
    await press('color-custom');
    await capture('custom-color');
  },
};
