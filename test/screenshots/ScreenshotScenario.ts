import type { PreviewPage } from '../browser/PreviewPage';

export interface ScenarioContext extends PreviewPage {
  /** Waits for transitions and images, then writes `<output directory>/<name>.png`. */
  capture(name: string): Promise<void>;
}

/** The type of the `scenarios` export of each file in `scenarios/`. */
export type ScreenshotScenarios = Record<string, (context: ScenarioContext) => Promise<void>>;
