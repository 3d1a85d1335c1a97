import { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/domain/device/storage';
import { LANGUAGE_CODES } from '@/domain/languages';
import { TOOL_IDS, type ToolId } from '@/domain/toolIds';
import { accentColors } from '@/theme/tokens';

const RECENT_TOOL_COUNT = 5;

export type AccentName = keyof typeof accentColors;

export const ACCENT_NAMES = Object.keys(accentColors) as AccentName[];

/** A missing or invalid field takes its default, and the other fields keep their values. */
const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGE_CODES]).catch('system'),
  accent: z.enum(ACCENT_NAMES).catch('sky'),
  saveDestination: z.enum(['photos', 'files', 'ask']).catch('photos'),
  defaultJpgQuality: z.int().min(1).max(100).catch(85),
  keepHistory: z.boolean().catch(true),
  targetSizeMode: z.enum(['resolution', 'quality']).catch('resolution'),
  recentToolIds: z.array(z.enum(TOOL_IDS)).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  return createStore<Settings>()(
    persist(() => settingsSchema.parse({}), {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => keyValueStore),
      merge: (storedSettings, defaults) => settingsSchema.safeParse(storedSettings).data ?? defaults,
    }),
  );
}

export function addRecentTool(settings: SettingsStore, toolId: ToolId): void {
  const otherIds = settings.getState().recentToolIds.filter((id) => id !== toolId);
  settings.setState({ recentToolIds: [toolId, ...otherIds].slice(0, RECENT_TOOL_COUNT) });
}
