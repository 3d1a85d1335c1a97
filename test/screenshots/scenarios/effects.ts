import type { ScreenshotScenarios } from '../ScreenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async cards({ open, page, capture }) {
    await open('/');
    await page.getByTestId('tool-card-border').scrollIntoViewIfNeeded();
    // The cards load lazily, and a capture does not wait for such images.
    await page.waitForFunction(() => {
      const images = [...document.querySelectorAll<HTMLImageElement>('[data-testid^="tool-card-"] img')];
      return images.length > 0 && images.every((image) => image.naturalWidth > 0);
    });
    await capture('effects-cards');
  },
  async pixelArt({ open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/pixel-art');
    await pickSamples(['beach.jpg']);
    await press('palette-16');
    await waitForOutput();
    await capture('pixel-art');
  },
  async sketch({ open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/sketch');
    await pickSamples(['portrait.jpg']);
    await waitForOutput();
    await capture('sketch-graphite');
    await press('pencil-colored');
    await waitForOutput();
    await capture('sketch-colored');
  },
  async asciiArt({ open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/ascii-art');
    await pickSamples(['portrait.jpg']);
    await waitForOutput();
    await capture('ascii-art-image');
    await press('ink-dark');
    await press('format-txt');
    await waitForOutput();
    await press('copy-text');
    await capture('ascii-art-text');
  },
  async roundCorners({ open, page, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/round-corners');
    await pickSamples(['portrait.jpg']);
    await waitForOutput();
    await capture('round-corners');
    await press('crop-to-square');
    await page.getByTestId('radius-input').fill('50');
    await page.getByTestId('radius-input').blur();
    await press('format-jpeg');
    await waitForOutput();
    await capture('round-corners-circle-jpg');
  },
  async invert({ open, pickSamples, waitForOutput, capture }) {
    await open('/tool/invert');
    await pickSamples(['sticker.png']);
    await waitForOutput();
    await capture('invert');
  },
  async adjust({ open, page, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/adjust');
    await pickSamples(['forest.jpg']);
    await page.getByTestId('adjustment-input').fill('-30');
    await press('adjustment-saturation');
    const slider = await page.getByTestId('adjustment-input-slider').boundingBox();
    if (!slider) throw new Error('adjustment-input-slider has no bounding box');
    await page.mouse.move(slider.x + slider.width / 2, slider.y + slider.height / 2);
    await page.mouse.down();
    await page.mouse.move(slider.x + slider.width * 0.8, slider.y + slider.height / 2, { steps: 3 });
    await page.mouse.up();
    await waitForOutput();
    await capture('adjust');
  },
  async filters({ open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/filters');
    await pickSamples(['desert.jpg']);
    await press('filter-duotone');
    await waitForOutput();
    await capture('filters');
  },
  async border({ open, page, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/border');
    await pickSamples(['beach.jpg']);
    await press('style-instant');
    await waitForOutput();
    await capture('border-style');
    await press('panel-size');
    await page.getByTestId('radius-input').fill('6');
    await page.getByTestId('radius-input').blur();
    await waitForOutput();
    await capture('border-size');
  },
};
