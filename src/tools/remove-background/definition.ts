import type { ToolDefinition } from '@/domain/toolDefinition';

export const removeBackgroundTool: ToolDefinition = {
  id: 'remove-background',
  section: 'smart',
  icon: 'cut-outline',
  input: 'image',
  loadEditor: async () => (await import('./RemoveBackgroundEditor')).RemoveBackgroundEditor,
};
