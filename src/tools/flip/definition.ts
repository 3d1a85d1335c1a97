import type { ToolDefinition } from '@/domain/toolDefinition';

export const flipTool: ToolDefinition = {
  id: 'flip',
  section: 'optimize',
  icon: 'swap-vertical-outline',
  input: 'images',
  loadEditor: async () => (await import('./FlipEditor')).FlipEditor,
};
