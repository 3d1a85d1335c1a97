import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const TARGET_NAME = 'expo-sharing-extension';

/**
 * expo-sharing shows its iOS extension under the target's name. This gives it the app's name.
 * List it before expo-sharing in app.json, because mods run in reverse order.
 */
const withShareExtensionName: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const displayName = `"${modConfig.name}"`;
    const configurations: Record<string, { buildSettings?: Record<string, string> }> =
      modConfig.modResults.pbxXCBuildConfigurationSection();
    for (const { buildSettings } of Object.values(configurations)) {
      if (buildSettings?.INFOPLIST_KEY_CFBundleDisplayName?.includes(TARGET_NAME)) {
        buildSettings.INFOPLIST_KEY_CFBundleDisplayName = displayName;
      }
    }

    const plistPath = path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME, 'Info.plist');
    const displayNameEntry = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
    writeFileSync(
      plistPath,
      readFileSync(plistPath, 'utf8').replace(displayNameEntry, `$1${modConfig.name}`),
    );
    return modConfig;
  });

export default withShareExtensionName;
