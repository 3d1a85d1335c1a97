import type { ScenarioContext, ScreenshotScenarios } from '../ScreenshotScenario';

/** Drags from a point near the right edge of the preview, at half its height. */
async function dragRightEdge({ page }: ScenarioContext, offsetX: number): Promise<void> {
  const box = await page.getByTestId('preview-canvas').boundingBox();
  if (!box) throw new Error('preview-canvas has no bounding box');
  const [x, y] = [box.x + box.width - 26, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y, { steps: 5 });
}

export const scenarios: ScreenshotScenarios = {
  async rotate({ open, press, pickSamples, waitForOutput, page, capture }) {
    await open('/tool/rotate');
    await pickSamples(['beach.jpg']);
    await press('rotate-right');
    await waitForOutput();
    await capture('rotate-quarter-turn');
    await press('rotate-left');
    await page.getByTestId('angle-input').fill('12');
    await press('corners-color');
    await waitForOutput();
    await capture('rotate-background');
    await press('corners-transparent');
    await waitForOutput();
    await capture('rotate-transparent');
  },
  async flip({ open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/flip');
    await pickSamples(['city.jpg', 'desert.jpg', 'forest.jpg']);
    await press('start-job');
    await waitForOutput();
    await capture('flip-batch');
  },
  async crop(context) {
    const { open, press, pickSamples, waitForOutput, page, capture } = context;
    await open('/tool/crop');
    await pickSamples(['lake-gps.jpg']);
    await waitForOutput();
    await dragRightEdge(context, -90);
    await capture('crop-dragging');
    await page.mouse.up();
    await waitForOutput();
    await capture('crop-free');
    await press('ratio-1-1');
    await page.getByTestId('crop-width').fill('99999');
    await capture('crop-refused-width');
  },
  async printSize({ open, press, pickSamples, waitForOutput, page, capture }) {
    await open('/tool/print-size');
    await pickSamples(['portrait.jpg']);
    await press('print-passport');
    await waitForOutput();
    await capture('print-passport');
    await press('panel-position');
    await press('frame-shrink');
    await waitForOutput();
    await capture('print-position');
    await press('panel-custom');
    await page.getByTestId('print-height').fill('300');
    await waitForOutput();
    await capture('print-low-resolution');
    await page.getByTestId('print-dpi').fill('2400');
    await capture('print-too-large');
  },
};
