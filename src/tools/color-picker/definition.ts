import type { ToolDefinition } from '@/domain/toolDefinition';

export const colorPickerTool: ToolDefinition = {
  id: 'color-picker',
  section: 'smart',
  icon: 'eyedrop-outline',
  input: 'image',
  loadEditor: async () => (await import('./ColorPickerEditor')).ColorPickerEditor,
};
