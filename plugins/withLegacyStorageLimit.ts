import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Only Android 10 needs a permission to save to Photos. Expo's libraries declare it up to Android 12. */
const withLegacyStorageLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === WRITE_STORAGE) {
        Object.assign(attributes, {
          'android:maxSdkVersion': '29',
          'tools:replace': 'android:maxSdkVersion',
        });
      }
    }
    return modConfig;
  });

export default withLegacyStorageLimit;
