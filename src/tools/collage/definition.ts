import type { ToolDefinition } from '@/domain/toolDefinition';

export const collageTool: ToolDefinition = {
  id: 'collage',
  section: 'create',
  icon: 'grid-outline',
  input: 'image-set',
  loadEditor: async () => (await import('./CollageEditor')).CollageEditor,
};
