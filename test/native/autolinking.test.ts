import { execFileSync } from 'node:child_process';

import { findNames, listModuleNames, PROJECT_DIRECTORY } from './moduleApi';
import { readNativeSource } from './nativeSource';

interface ResolvedPackage {
  packageName: string;
  pods?: { podName: string }[];
  modules?: { class: string }[];
  projects?: { modules: { classifier: string }[] }[];
}

/** Runs the command that CocoaPods and Gradle run. */
function resolvePackages(platform: 'apple' | 'android'): Map<string, ResolvedPackage> {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  const { modules } = JSON.parse(output) as { modules: ResolvedPackage[] };
  return new Map(modules.map((resolvedPackage) => [resolvedPackage.packageName, resolvedPackage]));
}

describe('autolinking on iOS', () => {
  const packages = resolvePackages('apple');

  it.each(listModuleNames())('finds one pod for %s', (moduleName) => {
    expect(packages.get(moduleName)?.pods).toHaveLength(1);
  });

  it.each(listModuleNames())('registers the public Swift module class of %s', (moduleName) => {
    const [className] = findNames(
      readNativeSource(moduleName, 'iOS'),
      /public (?:final )?class (\w+): Module\b/g,
    );

    expect(packages.get(moduleName)?.modules).toMatchObject([{ class: className }]);
  });
});

describe('autolinking on Android', () => {
  const packages = resolvePackages('android');

  it.each(listModuleNames())('registers the Kotlin module class of %s', (moduleName) => {
    const source = readNativeSource(moduleName, 'Android');
    const [packageName] = findNames(source, /^package (\S+)/gm);
    const [className] = findNames(source, /^class (\w+) : Module\(\)/gm);

    expect(packages.get(moduleName)?.projects).toMatchObject([
      { modules: [{ classifier: `${packageName}.${className}` }] },
    ]);
  });
});
