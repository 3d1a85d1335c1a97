import type { Page } from 'playwright-core';

import type { SampleName } from '../../../dev/samples';
import type { ScreenshotScenarios } from '../ScreenshotScenario';

/** Fractions of the preview's width and height. */
type CanvasPoint = [x: number, y: number];

const PHOTOS: SampleName[] = ['lake-gps.jpg', 'city.jpg', 'desert.jpg', 'forest.jpg', 'beach.jpg'];

/** Presses at the first point and moves through the others, without releasing. */
async function holdAlong(page: Page, points: CanvasPoint[]): Promise<void> {
  const box = await page.getByTestId('preview-canvas').filter({ visible: true }).boundingBox();
  if (!box) throw new Error('preview-canvas is not visible');
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: index === 0 ? 1 : 5 });
    if (index === 0) await page.mouse.down();
  }
}

async function dragAlong(page: Page, ...points: CanvasPoint[]): Promise<void> {
  await holdAlong(page, points);
  await page.mouse.up();
}

/** The preview keeps the app's files in the Cache API. */
function deleteFirstDraftPhoto(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const cache = await caches.open('sandbox');
    const request = (await cache.keys()).find(({ url }) => /\/drafts\/.+\.jpg$/.test(url));
    if (request) await cache.delete(request);
  });
}

export const scenarios: ScreenshotScenarios = {
  async editor({ page, open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/collage');
    await pickSamples(PHOTOS);
    await waitForOutput();
    await capture('collage-grid');
    await press('layout-mosaic');
    await waitForOutput();
    await holdAlong(page, [
      [0.2, 0.15],
      [0.8, 0.5],
    ]);
    await capture('collage-swapping');
    await page.mouse.up();
    await dragAlong(page, [0.5, 0.85], [0.5, 0.95]);
    await waitForOutput();
    await press('panel-photos');
    await capture('collage-photos');
    await dragAlong(page, [0.5, 0.5]);
    await capture('collage-selected');
    await press('position-photo');
    await capture('collage-position');
    await press('close-sheet');
    await press('panel-style');
    await press('mask-heart');
    await waitForOutput();
    await capture('collage-style');
    await press('panel-frame');
    await press('frame-color-cream');
    await waitForOutput();
    await capture('collage-frame');
    await press('panel-text');
    await press('add-text');
    await page.getByTestId('text-input').fill('Summer trip');
    await capture('collage-typing');
    await press('finish-text');
    await page.getByTestId('text-input').waitFor({ state: 'detached' });
    await waitForOutput();
    await dragAlong(page, [0.5, 0.5], [0.55, 0.85]);
    await waitForOutput();
    await capture('collage-text');
    await press('go-back');
    await capture('collage-discard');
  },
  async drafts({ page, open, press, pickSamples, waitForOutput, waitForTestId, capture }) {
    await open('/library');
    await press('library-tab-drafts');
    await waitForTestId('drafts-empty');
    await capture('drafts-empty');
    await press('create-collage');
    await pickSamples(PHOTOS);
    await press('layout-magazine');
    await press('ratio-4-5');
    await press('panel-style');
    await press('mask-rounded');
    await waitForOutput();
    await press('save-draft');
    await waitForTestId('toast');
    await capture('collage-draft-saved');
    await open('/library');
    await press('library-tab-drafts');
    await waitForTestId('draft-row');
    await capture('drafts-list');
    await press('draft-row');
    await waitForOutput();
    await capture('collage-draft-restored');
    await deleteFirstDraftPhoto(page);
    await open('/library?tab=drafts');
    await waitForTestId('draft-row');
    await capture('drafts-missing-photo');
    await press('draft-row');
    await waitForTestId('missing-photos');
    await capture('collage-missing-photo');
    await open('/tool/collage?draft=absent');
    await waitForTestId('error-message');
    await capture('collage-draft-unreadable');
  },
  async draw({ page, open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/annotate');
    await pickSamples(['lake-gps.jpg']);
    await waitForOutput();
    await capture('draw-empty');
    await holdAlong(page, [
      [0.1, 0.4],
      [0.2, 0.28],
      [0.32, 0.42],
      [0.45, 0.25],
    ]);
    await capture('draw-stroke');
    await page.mouse.up();
    await press('draw-highlighter');
    await dragAlong(page, [0.1, 0.55], [0.5, 0.55]);
    await press('draw-rectangle');
    await dragAlong(page, [0.48, 0.66], [0.76, 0.82]);
    await press('draw-arrow');
    await press('mark-color-white');
    await dragAlong(page, [0.85, 0.4]);
    await capture('draw-anchor');
    await dragAlong(page, [0.7, 0.62]);
    await press('draw-text');
    await dragAlong(page, [0.7, 0.3]);
    await page.getByTestId('text-input').fill('That’s us!');
    await press('finish-text');
    await page.getByTestId('text-input').waitFor({ state: 'detached' });
    await dragAlong(page, [0.7, 0.3], [0.75, 0.35]);
    await waitForOutput();
    await capture('draw-text');
  },
};
