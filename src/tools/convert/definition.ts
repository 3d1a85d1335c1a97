import type { ToolDefinition } from '@/domain/toolDefinition';

export const convertTool: ToolDefinition = {
  id: 'convert',
  section: 'convert',
  icon: 'swap-horizontal-outline',
  input: 'images',
  loadEditor: async () => (await import('./ConvertEditor')).ConvertEditor,
};

const SHORTCUT_ICONS = [
  ['heic-to-jpg', 'phone-portrait-outline'],
  ['png-to-jpg', 'image-outline'],
  ['webp-to-jpg', 'cloud-download-outline'],
  ['jpg-to-png', 'layers-outline'],
  ['image-to-webp', 'globe-outline'],
] as const;

export const convertShortcuts: ToolDefinition[] = SHORTCUT_ICONS.map(([id, icon]) => ({
  ...convertTool,
  id,
  icon,
  isShortcut: true,
}));
