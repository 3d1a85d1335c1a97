import type { ToolDefinition } from '@/domain/toolDefinition';

export const splitGridTool: ToolDefinition = {
  id: 'split-grid',
  section: 'create',
  icon: 'apps-outline',
  input: 'image',
  loadEditor: async () => (await import('./SplitGridEditor')).SplitGridEditor,
};
