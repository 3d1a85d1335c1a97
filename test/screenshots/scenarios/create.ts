import type { ScreenshotScenarios } from '../ScreenshotScenario';

const LONG_PRESS_DURATION_MS = 600;

export const scenarios: ScreenshotScenarios = {
  async meme({ page, open, press, pickSamples, waitForTestId, waitForOutput, capture }) {
    await open('/tool/meme');
    await pickSamples(['portrait.jpg']);
    await waitForTestId('preview-canvas');
    await capture('meme-empty');
    await page.getByTestId('top-text').fill('When the photo finally fits');
    await page.getByTestId('bottom-text').fill('under the upload limit');
    await waitForOutput();
    await capture('meme-text');
    await press('panel-style');
    await press('color-yellow');
    await waitForOutput();
    await capture('meme-style');
  },
  async qrCode({ page, open, press, waitForTestId, waitForOutput, capture }) {
    await open('/tool/qr-code');
    await waitForTestId('qr-empty');
    await capture('qr-empty');
    await page.getByTestId('qr-url').fill('example.com/menu');
    await waitForOutput();
    await capture('qr-link');
    await press('qr-color-yellow');
    await capture('qr-low-contrast');
    await press('qr-color-navy');
    await press('qr-background-cream');
    await press('qr-kind-wifi');
    await page.getByTestId('qr-ssid').fill('Guest network');
    await page.getByTestId('qr-password').fill('correct horse');
    await waitForOutput();
    await capture('qr-wifi');
    await press('qr-kind-contact');
    await page.getByTestId('qr-email').fill('hello');
    await capture('qr-invalid');
    await press('qr-kind-text');
    await page.getByTestId('qr-text').fill('A very long text. '.repeat(200));
    await capture('qr-too-long');
  },
  async readQrCode({ open, press, pickSamples, waitForTestId, capture }) {
    await open('/tool/decode-qr');
    await pickSamples(['city.jpg']);
    await waitForTestId('qr-not-found');
    await capture('read-qr-not-found');
    await press('choose-another-photo');
    await pickSamples(['qr-poster.jpg']);
    await waitForTestId('qr-found');
    await capture('read-qr-found');
  },
  async watermark({ page, open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/watermark');
    await pickSamples(['lake-gps.jpg']);
    await page.getByTestId('watermark-text').fill('© Lakeside Studio');
    await waitForOutput();
    await capture('watermark-text');
    await press('panel-position');
    await press('placement-tiled');
    await waitForOutput();
    await capture('watermark-tiled');
    await press('placement-top-left');
    await press('panel-logo');
    await press('choose-logo');
    await pickSamples(['sticker.png'], 'add-from-photos');
    await page.getByText('sticker.png').first().waitFor();
    await waitForOutput();
    await capture('watermark-logo');
  },
  async watermarkBatch({ page, open, press, pickSamples, capture }) {
    await open('/tool/watermark');
    await pickSamples(['city.jpg', 'desert.jpg', 'forest.jpg']);
    await page.getByTestId('watermark-text').fill('Draft');
    await press('panel-style');
    await capture('watermark-batch');
  },
  async stitch({ page, open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/stitch');
    await pickSamples(['desert.jpg', 'forest.jpg', 'city.jpg']);
    await waitForOutput();
    await capture('stitch-vertical');
    await page.getByTestId('order-item-0').hover();
    await page.mouse.down();
    await page.waitForTimeout(LONG_PRESS_DURATION_MS);
    const box = await page.getByTestId('order-item-2').boundingBox();
    if (!box) throw new Error('order-item-2 is not visible');
    await page.mouse.move(box.x + box.width / 4, box.y + box.height / 2, { steps: 10 });
    await capture('stitch-dragging');
    await page.mouse.up();
    await page.getByLabel('3, desert.jpg').waitFor();
    await press('direction-horizontal');
    await page.getByTestId('spacing').fill('3');
    await waitForOutput();
    await capture('stitch-horizontal');
  },
  async splitGrid({ open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/split-grid');
    await pickSamples(['beach.jpg']);
    await waitForOutput();
    await capture('split-grid');
    await press('mode-carousel');
    await waitForOutput();
    await capture('split-carousel');
  },
  async padToRatio({ open, press, pickSamples, waitForOutput, capture }) {
    await open('/tool/pad-to-ratio');
    await pickSamples(['forest.jpg']);
    await waitForOutput();
    await capture('fit-blur');
    await press('ratio-16-9');
    await press('background-color');
    await press('color-cream');
    await waitForOutput();
    await capture('fit-color');
  },
};
