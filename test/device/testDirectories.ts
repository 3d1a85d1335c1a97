import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const createdPaths: string[] = [];

/** Returns the path of a new temporary directory, which is deleted after the test file has run. */
export function createTestDirectory(): string {
  const directoryPath = mkdtempSync(path.join(tmpdir(), 'pixtuck-'));
  createdPaths.push(directoryPath);
  return directoryPath;
}

export function deleteTestDirectories(): void {
  for (const directoryPath of createdPaths.splice(0))
    rmSync(directoryPath, { recursive: true, force: true, maxRetries: 3 });
}
