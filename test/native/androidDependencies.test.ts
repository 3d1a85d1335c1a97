import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findNames, MODULES_DIRECTORY, PROJECT_DIRECTORY } from './moduleApi';

function readBuildScript(packageDirectory: string): string {
  return readFileSync(path.join(packageDirectory, 'android/build.gradle'), 'utf8');
}

function findMedia3Versions(packageDirectory: string): string[] {
  return findNames(readBuildScript(packageDirectory), /media3Version = ["']([\d.]+)["']/gi);
}

describe('Android dependencies', () => {
  it('use the Media3 version of expo-video', () => {
    const expectedVersions = findMedia3Versions(path.join(PROJECT_DIRECTORY, 'node_modules/expo-video'));

    expect(expectedVersions).toHaveLength(1);
    expect(findMedia3Versions(path.join(MODULES_DIRECTORY, 'video-codec'))).toEqual(expectedVersions);
  });
});
