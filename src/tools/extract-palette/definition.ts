import type { ToolDefinition } from '@/domain/toolDefinition';

export const extractPaletteTool: ToolDefinition = {
  id: 'extract-palette',
  section: 'smart',
  icon: 'color-palette-outline',
  input: 'image',
  loadEditor: async () => (await import('./ExtractPaletteEditor')).ExtractPaletteEditor,
};
