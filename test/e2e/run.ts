import { listModuleUrls } from '../browser/listModuleUrls';

// Importing a file registers its tests with node:test, which runs them one at a time and sets the exit code.
for (const moduleUrl of listModuleUrls(__dirname, '.e2e.ts')) void import(moduleUrl);
