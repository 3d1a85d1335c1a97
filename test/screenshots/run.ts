import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { listModuleUrls } from '../browser/listModuleUrls';
import { withPreview } from '../browser/withPreview';
import type { ScreenshotScenarios } from './ScreenshotScenario';

const TRANSITION_DURATION_MS = 500;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    language: { type: 'string', default: 'en' },
    width: { type: 'string', default: '390' },
    output: { type: 'string', default: 'screenshots' },
  },
});

async function capturePage(page: Page, name: string): Promise<void> {
  const outputPath = path.join(options.output, `${name}.png`);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.evaluate(() => [...document.images].forEach((image) => (image.loading = 'eager')));
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.screenshot({ path: outputPath });
  console.log(`  ${outputPath}`);
}

function runScenario(scenarioId: string, scenario: ScreenshotScenarios[string]): Promise<void> {
  return withPreview(
    async (preview) => {
      try {
        await scenario({ ...preview, capture: (name) => capturePage(preview.page, name) });
      } catch (error) {
        if (!preview.page.isClosed()) await capturePage(preview.page, `failures/${scenarioId}`);
        throw error;
      }
    },
    { language: options.language, width: Number(options.width) },
  );
}

function reportFailure(subject: string, error: unknown): void {
  console.error(`Failed: ${subject}\n`, error);
  process.exitCode = 1;
}

async function loadScenarios(moduleUrl: string): Promise<ScreenshotScenarios> {
  try {
    return ((await import(moduleUrl)) as { scenarios: ScreenshotScenarios }).scenarios;
  } catch (error) {
    reportFailure(moduleUrl, error);
    return {};
  }
}

async function runScenarios(): Promise<void> {
  const idPattern = new RegExp(options.only);
  let runCount = 0;
  for (const moduleUrl of listModuleUrls(path.join(__dirname, 'scenarios'), '.ts')) {
    for (const [name, scenario] of Object.entries(await loadScenarios(moduleUrl))) {
      const scenarioId = `${path.basename(moduleUrl, '.ts')}/${name}`;
      if (!idPattern.test(scenarioId)) continue;
      console.log(scenarioId);
      runCount += 1;
      await runScenario(scenarioId, scenario).catch((error: unknown) => reportFailure(scenarioId, error));
    }
  }
  if (runCount === 0) throw new Error(`No scenario matches --only ${idPattern}`);
}

void runScenarios();
