import type { ToolDefinition } from '@/domain/toolDefinition';

export const padToRatioTool: ToolDefinition = {
  id: 'pad-to-ratio',
  section: 'create',
  icon: 'expand-outline',
  input: 'images',
  loadEditor: async () => (await import('./PadToRatioEditor')).PadToRatioEditor,
};
