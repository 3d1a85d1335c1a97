import type { SampleName } from '../../../dev/samples';
import type { ScenarioContext, ScreenshotScenarios } from '../ScreenshotScenario';

async function saveResult(
  { open, pickSamples, waitForOutput, press, waitForTestId }: ScenarioContext,
  toolId: string,
  sampleName: SampleName,
): Promise<void> {
  await open(`/tool/${toolId}`);
  await pickSamples([sampleName]);
  await waitForOutput();
  await press('save-to-photos');
  await waitForTestId('toast');
}

async function swipeRow({ page }: ScenarioContext, testId: string, index: number): Promise<void> {
  const box = await page.getByTestId(testId).nth(index).boundingBox();
  if (!box) throw new Error(`${testId} ${index} is not visible`);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + 220, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 100, y, { steps: 12 });
  await page.mouse.up();
}

export const scenarios: ScreenshotScenarios = {
  async empty({ open, press, capture }) {
    await open('/library');
    await capture('library-empty');
    for (const tabId of ['drafts', 'presets', 'palette']) {
      await press(`library-tab-${tabId}`);
      await capture(`library-${tabId}-empty`);
    }
    await open('/output/unknown');
    await capture('library-missing');
  },
  async outputs(context) {
    const { page, open, press, pickSamples, waitForOutput, downloadOutputs, waitForTestId, capture } =
      context;
    await open('/tool/image-to-webp');
    await pickSamples(['city.jpg', 'forest.jpg', 'sticker.png']);
    await press('start-job');
    await waitForOutput();
    await downloadOutputs(3);
    await waitForTestId('toast');
    await saveResult(context, 'heic-to-jpg', 'sunset.heic');
    await open('/library');
    await waitForTestId('output-row');
    await swipeRow(context, 'output-row', 2);
    await capture('library-outputs');
    await page.getByTestId('delete-row').nth(2).click();
    await press('clear-all');
    await capture('library-clear-all');
    await press('cancel-delete');
    await press('output-row');
    await waitForTestId('preview-canvas');
    await capture('library-output');
    await press('continue-in-tool');
    await waitForTestId('matching-tools');
    await capture('chooser-continue');
  },
  async video(context) {
    const { open, press, waitForTestId, capture } = context;
    await saveResult(context, 'mute-video', 'waves.mp4');
    await open('/library');
    await press('output-row');
    await waitForTestId('video-preview');
    await capture('library-video');
  },
  async documents(context) {
    const { open, press, pickSamples, waitForOutput, downloadOutput, waitForTestId, capture } = context;

    async function captureOutput(previewTestId: string, name: string): Promise<void> {
      await waitForOutput();
      await downloadOutput();
      await waitForTestId('toast');
      await open('/library');
      await press('output-row');
      await waitForTestId(previewTestId);
      await capture(name);
    }

    await open('/tool/ascii-art');
    await pickSamples(['portrait.jpg']);
    await press('format-txt');
    await captureOutput('text-preview', 'library-text');
    await open('/tool/images-to-pdf');
    await pickSamples(['text-page.png']);
    await press('start-job');
    await captureOutput('thumbnail-preview', 'library-pdf');
    await open('/tool/gif-maker');
    await pickSamples(['city.jpg', 'desert.jpg']);
    await press('start-job');
    await captureOutput('gif-preview', 'library-gif');
  },
  async presets({ page, open, press, pickSamples, waitForTestId, capture }) {
    await open('/tool/convert');
    await pickSamples(['desert.jpg']);
    await press('save-preset');
    await page.getByTestId('preset-name-input').fill('Shop listings');
    await press('confirm-preset-name');
    await waitForTestId('toast');
    await open('/library?tab=presets');
    await waitForTestId('preset-row');
    await capture('library-presets');
    await press('rename-preset');
    await capture('library-preset-rename');
    await press('close-sheet');
    await press('reveal-delete');
    await capture('library-preset-delete');
  },
  async palette({ open, press, pickSamples, waitForTestId, capture }) {
    await open('/tool/extract-palette');
    await pickSamples(['sunset.heic']);
    await waitForTestId('color-count');
    await press('save-to-palette');
    await waitForTestId('toast');
    await open('/library?tab=palette');
    await waitForTestId('color-row');
    await capture('library-palette');
  },
  async chooser({ open, press, pickSamples, pickFiles, waitForTestId, capture }) {
    await open('/');
    await press('start-with-photo');
    await capture('chooser-input');
    await pickSamples(['waves.mp4']);
    await waitForTestId('matching-tools');
    await capture('chooser-video');
    await press('change-media');
    await pickFiles(['package.json']);
    await waitForTestId('error-message');
    await capture('chooser-unsupported');
    await open('/', {
      sharedSamples: ['city.jpg', 'beach.jpg', 'forest.jpg', 'desert.jpg', 'sunset.heic', 'waves.mp4'],
    });
    await waitForTestId('matching-tools');
    await capture('chooser-shared');
  },
};
