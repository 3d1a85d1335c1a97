// Exports the production bundles to dist/, and fails if one holds a module from dev/, test/ or bench/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { assertProductionSources } from './bundleSources';

const PLATFORMS = ['ios', 'android'];
const projectDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(projectDirectory, 'dist');

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--source-maps', ...platformArguments, ...bytecodeArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );
}

function readBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo', 'static', 'js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(bundleDirectory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}

exportBundles();
for (const platform of PLATFORMS) {
  const sources = readBundledSources(platform);
  assertProductionSources(sources, projectDirectory);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
