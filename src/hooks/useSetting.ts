import { useStore } from 'zustand';

import { useServices } from '@/providers/ServicesProvider';
import type { Settings } from '@/stores/settingsStore';
import { accentColors } from '@/theme/tokens';

/** Write a setting with `useServices().settings.setState`. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings, (settings) => settings[key]);
}

/** Returns the user's accent as `#rrggbb`. */
export function useAccent(): string {
  return accentColors[useSetting('accent')];
}
