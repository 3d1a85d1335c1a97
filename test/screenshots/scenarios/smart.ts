import type { Page } from 'playwright-core';

import type { ScreenshotScenarios } from '../ScreenshotScenario';

/** Presses at the first point and moves through the rest. The points are fractions of the canvas. */
async function dragOnCanvas(page: Page, points: [x: number, y: number][]): Promise<void> {
  const box = await page.getByTestId('preview-canvas').boundingBox();
  if (!box) throw new Error('preview-canvas is not visible');
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export const scenarios: ScreenshotScenarios = {
  async removeBackground({ page, open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/remove-background');
    await pickSamples(['portrait.jpg']);
    await waitForOutput();
    await capture('cutout-transparent');
    await press('backdrop-color');
    await press('color-orange');
    await press('crop-to-subject');
    await waitForOutput();
    await capture('cutout-color-cropped');
    await press('crop-to-subject');
    await press('backdrop-image');
    await pickSamples(['desert.jpg'], 'add-from-photos');
    await page.getByTestId('backdrop-image').and(page.locator('[aria-checked="true"]')).waitFor();
    await waitForOutput();
    await capture('cutout-image');
    await press('panel-mask');
    await press('brush-restore');
    await dragOnCanvas(page, [
      [0.25, 0.15],
      [0.3, 0.4],
    ]);
    await press('brush-erase');
    await dragOnCanvas(page, [
      [0.4, 0.85],
      [0.6, 0.9],
    ]);
    await press('nudge-left');
    await press('paint-at-cursor');
    await capture('cutout-mask');
  },
  async noSubject({ open, press, pickSamples, waitForTestId, capture }) {
    await open('/tool/remove-background', { scenarios: ['android'] });
    await pickSamples(['blank-wall.jpg']);
    await waitForTestId('no-subject');
    await capture('cutout-no-subject');
    await press('mark-by-hand');
    await capture('cutout-by-hand');
  },
  async blurBackground({ open, pickSamples, waitForOutput, capture }) {
    await open('/tool/blur-background');
    await pickSamples(['portrait.jpg']);
    await waitForOutput();
    await capture('blur-background');
  },
  async recognizeText({ open, pickSamples, waitForTestId, capture }) {
    await open('/tool/recognize-text');
    await pickSamples(['text-page.png']);
    await waitForTestId('recognized-text');
    await waitForTestId('preview-canvas');
    await capture('text-result');
    await open('/tool/recognize-text');
    await pickSamples(['blank-wall.jpg']);
    await waitForTestId('no-text');
    await capture('text-none');
  },
  async analysisFailure({ open, press, pickSamples, waitForTestId, setScenario, capture }) {
    await open('/tool/recognize-text');
    await pickSamples(['text-page.png']);
    await waitForTestId('recognized-text');
    await setScenario('disk-full', true);
    await press('open-menu');
    await press('reset-options');
    await waitForTestId('error-message');
    await capture('text-error');
  },
  async colorPicker({ page, open, press, pickSamples, waitForTestId, capture }) {
    await open('/tool/color-picker');
    await pickSamples(['sticker.png']);
    await waitForTestId('copy-hex');
    await capture('picker-start');
    await dragOnCanvas(page, [[0.1, 0.2]]);
    await capture('picker-transparent');
    await open('/tool/color-picker');
    await pickSamples(['portrait.jpg']);
    await waitForTestId('copy-hex');
    await dragOnCanvas(page, [
      [0.5, 0.7],
      [0.43, 0.42],
    ]);
    await press('save-to-palette');
    await capture('picker-saved');
  },
  async extractPalette({ page, open, pickSamples, waitForOutput, capture }) {
    await open('/tool/extract-palette');
    await pickSamples(['beach.jpg']);
    await waitForOutput();
    await capture('palette-five');
    await page.getByTestId('color-count').fill('10');
    await page.getByTestId('color-count').blur();
    await waitForOutput();
    await capture('palette-ten');
  },
  async redact({ page, open, press, pickSamples, waitForTestId, waitForOutput, capture }) {
    await open('/tool/redact');
    await pickSamples(['text-page.png']);
    await waitForTestId('preview-canvas');
    await capture('redact-empty');
    await dragOnCanvas(page, [
      [0.28, 0.33],
      [0.7, 0.4],
    ]);
    await dragOnCanvas(page, [
      [0.35, 0.6],
      [0.65, 0.8],
    ]);
    await waitForOutput();
    await capture('redact-solid');
    await press('style-pixelate');
    await dragOnCanvas(page, [
      [0.5, 0.7],
      [0.5, 0.17],
    ]);
    await waitForOutput();
    await capture('redact-pixelate');
    await press('style-blur');
    await dragOnCanvas(page, [[0.5, 0.36]]);
    await waitForOutput();
    await capture('redact-blur');
  },
};
