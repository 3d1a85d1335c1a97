import type { SystemServices } from '@/domain/device/Device';

import { version } from '../../package.json';
import { openDevPanel, recordExport } from '../ui/devPanel';

export function createSystemServices(languageTags: string[]): SystemServices {
  return {
    appVersion: version,
    createUuid: () => crypto.randomUUID(),
    getLanguageTags: () => languageTags,
    async copyText(text) {
      await navigator.clipboard.writeText(text);
      recordExport(`Copied: ${text}`);
    },
    // The panel's switches stand in for the permissions in the phone's Settings.
    openSettings: async () => openDevPanel(),
    addForegroundListener(listener) {
      const notifyListener = (): void => listener(!document.hidden);
      document.addEventListener('visibilitychange', notifyListener);
      return () => document.removeEventListener('visibilitychange', notifyListener);
    },
    // The preview has no haptics, screen lock, backups or picker leftovers.
    playHaptic() {},
    keepScreenAwake: () => () => {},
    async prepareStorage() {},
  };
}
