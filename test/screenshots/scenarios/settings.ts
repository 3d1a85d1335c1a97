import type { ScreenshotScenarios } from '../ScreenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async choices({ open, press, capture }) {
    await open('/settings');
    await capture('settings');
    await press('accent-orange');
    await press('save-destination');
    await capture('settings-destination');
    await press('save-destination-ask');
    await press('language');
    await capture('settings-language');
  },
  async privacy({ page, open, press, capture }) {
    await open('/');
    await press('privacy-badge');
    await capture('privacy');
    await page.getByTestId('privacy-cloud').scrollIntoViewIfNeeded();
    await capture('privacy-end');
  },
  async licenses({ open, press, waitForTestId, capture }) {
    await open('/settings');
    await press('open-licenses');
    await waitForTestId('license-row');
    await capture('licenses');
    await press('license-row');
    await capture('license-text');
  },
};
