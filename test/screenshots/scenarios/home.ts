import type { ScreenshotScenarios } from '../ScreenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async catalog({ open, page, pickSamples, waitForTestId, capture }) {
    for (const toolId of ['recognize-text', 'meme', 'remove-exif', 'convert', 'compress']) {
      await open(`/tool/${toolId}`);
      await pickSamples(['desert.jpg']);
      await waitForTestId('open-menu');
    }
    await open('/');
    await capture('home');
    for (const section of ['optimize', 'create', 'smart', 'effects']) {
      await page.getByTestId(`section-${section}`).evaluate((element) => element.scrollIntoView());
      await capture(`home-${section}`);
    }
  },
  async search({ open, page, capture }) {
    await open('/');
    await capture('home-first-launch');
    await page.getByTestId('search-input').fill('jpg');
    await capture('home-search');
    await page.getByTestId('search-input').fill('xylophone');
    await capture('home-no-results');
  },
  async notFound({ open, capture }) {
    await open('/tool/unknown');
    await capture('not-found');
  },
};
