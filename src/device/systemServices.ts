import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import type { HapticEffect, SystemServices } from '@/domain/device/Device';
import { prepareStorage } from './prepareStorage';

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Haptics and the wake lock fail without a vibrator or an activity. No job depends on them. */
function ignoreFailure(): void {}

function keepScreenAwake(): () => void {
  // Each caller has its own tag, so the screen stays on until the last one has finished.
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch(ignoreFailure);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreFailure);
}

function addForegroundListener(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is `inactive` under a system dialog or Control Center, while the app keeps running.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

export const systemServices: SystemServices = {
  appVersion: Constants.expoConfig?.version ?? '',
  createUuid: randomUUID,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  async copyText(text) {
    await setStringAsync(text);
  },
  playHaptic: (effect) => void HAPTIC_PLAYERS[effect]().catch(ignoreFailure),
  openSettings: () => Linking.openSettings(),
  keepScreenAwake,
  addForegroundListener,
  prepareStorage,
};
