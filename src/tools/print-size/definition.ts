import type { ToolDefinition } from '@/domain/toolDefinition';

export const printSizeTool: ToolDefinition = {
  id: 'print-size',
  section: 'optimize',
  icon: 'print-outline',
  input: 'image',
  loadEditor: async () => (await import('./PrintSizeEditor')).PrintSizeEditor,
};
