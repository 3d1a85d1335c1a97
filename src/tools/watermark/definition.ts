import type { ToolDefinition } from '@/domain/toolDefinition';

export const watermarkTool: ToolDefinition = {
  id: 'watermark',
  section: 'create',
  icon: 'water-outline',
  input: 'images',
  loadEditor: async () => (await import('./WatermarkEditor')).WatermarkEditor,
};
