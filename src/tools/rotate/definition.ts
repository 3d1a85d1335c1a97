import type { ToolDefinition } from '@/domain/toolDefinition';

export const rotateTool: ToolDefinition = {
  id: 'rotate',
  section: 'optimize',
  icon: 'refresh-outline',
  input: 'images',
  loadEditor: async () => (await import('./RotateEditor')).RotateEditor,
};
