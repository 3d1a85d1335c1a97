import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Returns the importable URL of each file in `directory` whose name ends with `suffix`, in name order. */
export function listModuleUrls(directory: string, suffix: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .sort()
    .map((fileName) => pathToFileURL(path.join(directory, fileName)).href);
}
