import type { ToolDefinition } from '@/domain/toolDefinition';

export const compressTool: ToolDefinition = {
  id: 'compress',
  section: 'optimize',
  icon: 'contract-outline',
  input: 'images',
  loadEditor: async () => (await import('./CompressEditor')).CompressEditor,
};
