import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Linter } from 'eslint';
import { networkRules } from '../../scripts/networkLintRules';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

describe('the TypeScript rules', () => {
  function lintSource(source: string): string[] {
    const languageOptions = { parserOptions: { ecmaFeatures: { jsx: true } } };
    const messages = new Linter().verify(source, { languageOptions, rules: networkRules });
    return messages.map(({ message }) => message);
  }

  it.each([
    'fetch(address)',
    'globalThis.fetch(address)',
    'global["fetch"](address)',
    'const { fetch: send } = globalThis',
    'new XMLHttpRequest()',
    'new window.WebSocket(address)',
    'navigator.sendBeacon(address)',
    'import { fetch } from "expo/fetch"',
    'File.downloadFileAsync(address, file)',
    'file.upload(address)',
    'import { UploadTask } from "expo-file-system"',
    'import * as FileSystem from "expo-file-system/legacy"',
    'Skia.Data.fromURI(address)',
    'import { useImage } from "@shopify/react-native-skia"',
    'import { useIncomingShare } from "expo-sharing"',
    'import * as Sharing from "expo-sharing"',
    'Linking.openURL(address)',
    'import { openURL } from "expo-linking"',
    'Image.prefetch(address)',
    'const source = { uri: "https://example.com/photo.jpg" }',
    '<Link href="https://example.com" />',
  ])('reject %s', (source) => {
    expect(lintSource(source)).toContainEqual(expect.stringContaining('no network request'));
  });

  it.each([
    'Linking.openSettings()',
    'Skia.Data.fromBytes(bytes)',
    'import { getSharedPayloads } from "expo-sharing"',
    'const qrPayload = "https://example.com"',
  ])('accept %s', (source) => {
    expect(lintSource(source)).toEqual([]);
  });

  it('apply to product code in the project configuration', () => {
    const eslintPath = path.join(PROJECT_DIRECTORY, 'node_modules/eslint/bin/eslint.js');
    const { stdout } = spawnSync(
      process.execPath,
      [eslintPath, '--print-config', 'src/device/fileStore.ts'],
      {
        cwd: PROJECT_DIRECTORY,
        encoding: 'utf8',
      },
    );
    const expectedRules = Object.entries(networkRules).map(([name, [, ...options]]) => [
      name,
      [2, ...options],
    ]);
    expect(JSON.parse(stdout).rules).toMatchObject(Object.fromEntries(expectedRules));
  });
});

describe('the Swift and Kotlin rules', () => {
  let sourceDirectory: string;

  function lintDirectory(directory: string): { status: number | null; stderr: string } {
    const scriptPath = path.join(PROJECT_DIRECTORY, 'scripts/lintNativeNetwork.js');
    const { status, stderr } = spawnSync(process.execPath, [scriptPath, directory], { encoding: 'utf8' });
    return { status, stderr };
  }

  beforeEach(() => {
    sourceDirectory = mkdtempSync(path.join(tmpdir(), 'pixtuck-native-lint-'));
  });

  afterEach(() => rmSync(sourceDirectory, { recursive: true }));

  it.each([
    ['Module.swift', 'URLSession.shared.dataTask(with: url)'],
    ['Module.swift', 'import Network'],
    ['Module.swift', 'let url = URL(string: "https://example.com")'],
    ['Module.kt', 'import java.net.HttpURLConnection'],
    ['Module.kt', 'import okhttp3.OkHttpClient'],
    ['Module.kt', 'ModuleInstall.getClient(context)'],
    ['build.gradle', "implementation 'com.google.android.gms:play-services-mlkit-text-recognition:19.0.1'"],
    ['Module.podspec', "s.dependency 'GoogleMLKit/TextRecognition'"],
    ['AndroidManifest.xml', '<uses-permission android:name="android.permission.INTERNET" />'],
  ])('reject %s with %s', (fileName, source) => {
    writeFileSync(path.join(sourceDirectory, fileName), source);
    expect(lintDirectory(sourceDirectory)).toEqual({ status: 1, stderr: expect.stringContaining(source) });
  });

  it("accept the app's modules", () => {
    expect(lintDirectory(path.join(PROJECT_DIRECTORY, 'modules'))).toEqual({ status: 0, stderr: '' });
  });
});
