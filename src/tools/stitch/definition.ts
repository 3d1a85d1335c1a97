import type { ToolDefinition } from '@/domain/toolDefinition';

export const stitchTool: ToolDefinition = {
  id: 'stitch',
  section: 'create',
  icon: 'reorder-three-outline',
  input: 'image-set',
  loadEditor: async () => (await import('./StitchEditor')).StitchEditor,
};
