import { randomUUID } from 'node:crypto';

import type { HapticEffect, SystemServices } from '@/domain/device/Device';

export interface FakeSystem extends SystemServices {
  languageTags: string[];
  clipboardText: string | null;
  haptics: HapticEffect[];
  settingsOpenCount: number;
  /** The `keepScreenAwake` calls that are not yet released. */
  wakeLockCount: number;
  setForeground(isForeground: boolean): void;
}

export function createFakeSystem(): FakeSystem {
  const listeners = new Set<(isForeground: boolean) => void>();
  const system: FakeSystem = {
    languageTags: ['en-US'],
    clipboardText: null,
    haptics: [],
    settingsOpenCount: 0,
    wakeLockCount: 0,
    appVersion: '1.0.0',
    createUuid: randomUUID,
    getLanguageTags: () => system.languageTags,
    copyText: async (text) => void (system.clipboardText = text),
    playHaptic: (effect) => void system.haptics.push(effect),
    openSettings: async () => void system.settingsOpenCount++,
    keepScreenAwake() {
      system.wakeLockCount++;
      return () => void system.wakeLockCount--;
    },
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground: (isForeground) => listeners.forEach((listener) => listener(isForeground)),
    prepareStorage: async () => undefined,
  };
  return system;
}
