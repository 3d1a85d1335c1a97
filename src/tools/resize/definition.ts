import type { ToolDefinition } from '@/domain/toolDefinition';

export const resizeTool: ToolDefinition = {
  id: 'resize',
  section: 'optimize',
  icon: 'resize-outline',
  input: 'images',
  loadEditor: async () => (await import('./ResizeEditor')).ResizeEditor,
};
