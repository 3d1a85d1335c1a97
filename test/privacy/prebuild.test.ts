import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DOMParser, type Element } from '@xmldom/xmldom';
import { LANGUAGE_CODES } from '@/domain/languages';
import { MAX_BATCH_COUNT } from '@/domain/limits';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const APP_PLIST = 'ios/Pixtuck/Info.plist';
const EXTENSION_PLIST = 'ios/expo-sharing-extension/Info.plist';
const PRIVACY_MANIFEST = 'ios/Pixtuck/PrivacyInfo.xcprivacy';

const copyDirectory = mkdtempSync(path.join(tmpdir(), 'pixtuck-prebuild-'));

function runExpoTool(toolPath: string, toolArguments: string[], cwd: string): string {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_DIRECTORY, 'node_modules', toolPath), ...toolArguments],
    {
      cwd,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}

function readOutput(relativePath: string): string {
  return readFileSync(path.resolve(copyDirectory, relativePath), 'utf8');
}

function findElements(relativePath: string, tagName: string): Element[] {
  const document = new DOMParser().parseFromString(readOutput(relativePath), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

function getAttributes(elements: Element[], name: string): (string | null)[] {
  return elements.map((element) => element.getAttribute(name));
}

/** Returns each permission's short name with its `tools:node` merge rule, which is null when it has none. */
function readPermissions(manifestPath: string): Record<string, string | null> {
  return Object.fromEntries(
    findElements(manifestPath, 'uses-permission').map((element) => [
      element.getAttribute('android:name')?.replace('android.permission.', ''),
      element.getAttribute('tools:node'),
    ]),
  );
}

/** Returns the XML of the value that follows `key`. */
function readPlistValue(plistPath: string, key: string): string | undefined {
  const keyElement = findElements(plistPath, 'key').find((element) => element.textContent === key);
  return keyElement?.nextSibling?.nextSibling?.toString();
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
    'junction',
  );
  runExpoTool('expo/bin/cli', ['prebuild', '--no-install'], copyDirectory);
});

afterAll(() => rmSync(copyDirectory, { recursive: true, force: true }));

describe('Android', () => {
  it.each([
    'INTERNET',
    'CAMERA',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'ACCESS_MEDIA_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
  ])('removes %s from the release, whichever library declares it', (permission) => {
    expect(readPermissions(MAIN_MANIFEST)[permission]).toBe('remove');
  });

  it('declares only vibration and saving to Photos', () => {
    const declared = Object.entries(readPermissions(MAIN_MANIFEST)).filter(([, rule]) => rule !== 'remove');
    expect(declared.map(([name]) => name)).toEqual(['VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  });

  it('limits the storage permission to Android 10', () => {
    expect(readOutput(MAIN_MANIFEST)).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29"');
  });

  it.each(['debug', 'debugOptimized'])('gives INTERNET back to the %s build', (buildType) => {
    expect(readPermissions(`android/app/src/${buildType}/AndroidManifest.xml`).INTERNET).toBe('replace');
  });

  it.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', (attribute, expected) => {
    expect(getAttributes(findElements(MAIN_MANIFEST, 'application'), attribute)).toEqual([expected]);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all stored data from %s', (sectionName) => {
    const excludedPaths = findElements('android/app/src/main/res/xml/data_extraction_rules.xml', sectionName)
      .flatMap((section) => Array.from(section.getElementsByTagName('exclude')))
      .map((rule) => `${rule.getAttribute('domain')}:${rule.getAttribute('path')}`);
    expect(excludedPaths).toEqual(
      expect.arrayContaining(['root:.', 'file:.', 'database:.', 'sharedpref:.', 'external:.']),
    );
  });

  it('accepts only images and videos from the share sheet', () => {
    const mimeTypes = getAttributes(findElements(MAIN_MANIFEST, 'data'), 'android:mimeType').filter(Boolean);
    expect(new Set(mimeTypes)).toEqual(new Set(['image/*', 'video/*']));
  });

  it('requires Android 10', () => {
    expect(readOutput('android/gradle.properties')).toContain('android.minSdkVersion=29');
  });
});

describe('iOS', () => {
  it('can ask for no permission but Photos', () => {
    expect(readOutput(APP_PLIST).match(/\w+UsageDescription/g)).toEqual([
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(LANGUAGE_CODES)('has both permission prompts in %s', (language) => {
    const strings = readOutput(`ios/Pixtuck/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(strings.match(/^NSPhotoLibrary(Add)?UsageDescription = ".+";$/gm)).toHaveLength(2);
  });

  it.each([
    ['NSPrivacyTracking', '<false/>'],
    ['NSPrivacyTrackingDomains', '<array/>'],
    ['NSPrivacyCollectedDataTypes', '<array/>'],
  ])('declares %s as %s in the privacy manifest', (key, expected) => {
    expect(readPlistValue(PRIVACY_MANIFEST, key)).toBe(expected);
  });

  it('has no entitlement but the app group of the share extension', () => {
    const keys = findElements('ios/Pixtuck/Pixtuck.entitlements', 'key').map((key) => key.textContent);
    expect(keys).toEqual(['com.apple.security.application-groups']);
  });

  it('accepts only a batch of images or videos from the share sheet', () => {
    const rule = readPlistValue(EXTENSION_PLIST, 'NSExtensionActivationRule');
    expect(
      rule
        ?.replace(/<[^>]+>/g, ' ')
        .trim()
        .split(/\s+/),
    ).toEqual([
      'NSExtensionActivationSupportsImageWithMaxCount',
      String(MAX_BATCH_COUNT),
      'NSExtensionActivationSupportsMovieWithMaxCount',
      String(MAX_BATCH_COUNT),
    ]);
  });

  it('names the share extension Pixtuck', () => {
    expect(readPlistValue(EXTENSION_PLIST, 'CFBundleDisplayName')).toBe('<string>Pixtuck</string>');
    expect(readOutput('ios/Pixtuck.xcodeproj/project.pbxproj')).not.toMatch(/DisplayName = "?expo-sharing/);
  });

  it('requires iOS 17', () => {
    expect(JSON.parse(readOutput('ios/Podfile.properties.json'))['ios.deploymentTarget']).toBe('17.0');
  });
});

describe('linked native libraries', () => {
  let libraries: { packageName: string; projects: { sourceDir: string }[] }[];

  beforeAll(() => {
    const toolArguments = ['resolve', '--platform', 'android', '--json'];
    libraries = JSON.parse(runExpoTool('expo/bin/autolinking', toolArguments, PROJECT_DIRECTORY)).modules;
  });

  it('include no update, analytics or notification client', () => {
    const names = libraries.map(({ packageName }) => packageName);
    expect(names.filter((name) => /updates|insights|observe|eas-client|notifications/.test(name))).toEqual(
      [],
    );
  });

  it('add no Android permission but the network state', () => {
    const addedPermissions = libraries
      .flatMap(({ projects }) => projects)
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((manifestPath) => Object.keys(readPermissions(manifestPath)))
      .filter((permission) => !(permission in readPermissions(MAIN_MANIFEST)));
    expect(new Set(addedPermissions)).toEqual(new Set(['ACCESS_NETWORK_STATE']));
  });
});
