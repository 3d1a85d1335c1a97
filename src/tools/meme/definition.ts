import type { ToolDefinition } from '@/domain/toolDefinition';

export const memeTool: ToolDefinition = {
  id: 'meme',
  section: 'create',
  icon: 'happy-outline',
  input: 'image',
  loadEditor: async () => (await import('./MemeEditor')).MemeEditor,
};
