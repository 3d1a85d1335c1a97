import { readFile } from 'node:fs/promises';

import type { Download, Page } from 'playwright-core';

import type { SampleName } from '../../dev/samples';
import { getScenarioKey, type Scenario } from '../../dev/scenarios';

/** A cold Metro server bundles the app during the first page load. */
const LOAD_TIMEOUT_MS = 300_000;
const JOB_TIMEOUT_MS = 120_000;

export interface OpenOptions {
  language?: string;
  width?: number;
  height?: number;
  scenarios?: Scenario[];
  /** Samples that arrive from the share sheet at launch. */
  sharedSamples?: SampleName[];
}

export interface DownloadedFile {
  name: string;
  bytes: Buffer;
}

async function readDownload(download: Download): Promise<DownloadedFile> {
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The steps that end-to-end tests and screenshot scenarios share. Its functions may be destructured. */
export interface PreviewPage {
  page: Page;
  /** Launches the app at `routePath`. Files, records and settings from earlier launches remain. */
  open(routePath: string, options?: OpenOptions): Promise<void>;
  /** Presses the first visible element with `testId`. */
  press(testId: string): Promise<void>;
  waitForTestId(testId: string): Promise<void>;
  /** Presses `buttonTestId` (`pick-photos` by default), and selects the samples in order. */
  pickSamples(sampleNames: SampleName[], buttonTestId?: string): Promise<void>;
  /** Presses `buttonTestId` (`pick-files` by default), and answers the file chooser. */
  pickFiles(filePaths: string[], buttonTestId?: string): Promise<void>;
  /** Like `pickFiles`, for files that exist only in memory. */
  pickBytes(files: { name: string; bytes: Uint8Array }[]): Promise<void>;
  /** Waits until `save-to-files` is enabled. */
  waitForOutput(): Promise<void>;
  downloadOutput(): Promise<DownloadedFile>;
  downloadOutputs(fileCount: number): Promise<DownloadedFile[]>;
  /** Switches a scenario while the app runs. */
  setScenario(scenario: Scenario, isActive: boolean): Promise<void>;
  /** Returns what was saved to Photos, shared or copied since the launch. */
  listExports(): Promise<string[]>;
}

export function createPreviewPage(page: Page, origin: string, defaults: OpenOptions): PreviewPage {
  const findVisible = (testId: string) => page.getByTestId(testId).filter({ visible: true }).first();
  const press = (testId: string) => findVisible(testId).click();

  async function downloadOutputs(fileCount: number): Promise<DownloadedFile[]> {
    const downloads: Download[] = [];
    await Promise.all([
      page.waitForEvent('download', (download) => downloads.push(download) === fileCount),
      press('save-to-files'),
    ]);
    return Promise.all(downloads.map(readDownload));
  }

  return {
    page,
    press,
    downloadOutputs,
    async open(routePath, options) {
      const {
        language = 'en',
        width = 390,
        height = 844,
        scenarios = [],
        sharedSamples = [],
      } = { ...defaults, ...options };
      const url = new URL(routePath, origin);
      url.searchParams.set('language', language);
      url.searchParams.set('scenario', scenarios.join(','));
      url.searchParams.set('share', sharedSamples.join(','));
      // The preview holds this lock while it stores its database. The initial blank page has no locks.
      await page.evaluate(() => navigator.locks?.request('database', () => undefined));
      await page.setViewportSize({ width, height });
      await page.goto(url.href, { timeout: LOAD_TIMEOUT_MS });
      await page
        .locator('#root')
        .getByText(/\S/)
        .filter({ visible: true })
        .first()
        .waitFor({ timeout: LOAD_TIMEOUT_MS });
    },
    waitForTestId: (testId) => findVisible(testId).waitFor(),
    async pickSamples(sampleNames, buttonTestId = 'pick-photos') {
      await press(buttonTestId);
      await findVisible('sample-gallery').waitFor();
      const needsConfirmation = await page.getByTestId('sample-done').isVisible();
      for (const name of sampleNames) await press(`sample-${name}`);
      if (needsConfirmation) await press('sample-done');
    },
    async pickFiles(filePaths, buttonTestId = 'pick-files') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(buttonTestId)]);
      await chooser.setFiles(filePaths);
    },
    async pickBytes(files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('pick-files')]);
      const mimeType = 'application/octet-stream';
      await chooser.setFiles(
        files.map(({ name, bytes }) => ({ name, mimeType, buffer: Buffer.from(bytes) })),
      );
    },
    waitForOutput: () =>
      findVisible('save-to-files')
        .and(page.locator(':not([aria-disabled="true"], :disabled)'))
        .waitFor({ timeout: JOB_TIMEOUT_MS }),
    async downloadOutput() {
      const [download] = await Promise.all([page.waitForEvent('download'), press('save-to-files')]);
      return readDownload(download);
    },
    setScenario: (scenario, isActive) =>
      page.evaluate(
        ({ key, isStored }) =>
          isStored ? sessionStorage.setItem(key, 'active') : sessionStorage.removeItem(key),
        { key: getScenarioKey(scenario), isStored: isActive },
      ),
    listExports: () => page.getByTestId('export-record').allTextContents(),
  };
}
