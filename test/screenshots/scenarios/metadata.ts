import type { ScreenshotScenarios } from '../ScreenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async removeExif({ open, press, pickSamples, waitForOutput, page, capture }) {
    await open('/tool/remove-exif');
    await pickSamples(['lake-gps.jpg']);
    await waitForOutput();
    await capture('remove-exif-result');
    await press('tag-group-location');
    await capture('remove-exif-expanded');
    await page.getByTestId('kept-picture').evaluate((row) => row.scrollIntoView());
    await capture('remove-exif-kept');
  },
  async nothingFound({ open, pickSamples, waitForOutput, capture }) {
    await open('/tool/remove-exif', { scenarios: ['android'] });
    await pickSamples(['sticker.png']);
    await waitForOutput();
    await capture('remove-exif-nothing-found');
  },
  async batch({ open, press, pickSamples, waitForOutput, waitForTestId, capture }) {
    await open('/tool/remove-exif');
    await pickSamples(['lake-gps.jpg', 'sunset.heic', 'city.jpg', 'bounce.gif']);
    await waitForTestId('tag-group-location');
    await capture('remove-exif-batch-ready');
    await press('start-job');
    await waitForOutput();
    await capture('remove-exif-batch-done');
  },
  async photoInfo({ open, press, pickSamples, waitForTestId, capture }) {
    await open('/tool/view-metadata');
    await pickSamples(['lake-gps.jpg']);
    await waitForTestId('tag-group-location');
    await capture('photo-info');
    await press('tag-group-camera');
    await press('tag-Model');
    await capture('photo-info-copied');
  },
};
