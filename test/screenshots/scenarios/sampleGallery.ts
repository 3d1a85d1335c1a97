import type { ScreenshotScenarios } from '../ScreenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async selection({ open, press, capture }) {
    await open('/tool/heic-to-jpg');
    await press('pick-photos');
    await press('sample-sunset.heic');
    await press('sample-forest.jpg');
    await capture('sample-gallery');
  },
};
