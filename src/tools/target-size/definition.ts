import type { ToolDefinition } from '@/domain/toolDefinition';

export const targetSizeTool: ToolDefinition = {
  id: 'target-size',
  section: 'optimize',
  icon: 'speedometer-outline',
  input: 'images',
  loadEditor: async () => (await import('./TargetSizeEditor')).TargetSizeEditor,
};
