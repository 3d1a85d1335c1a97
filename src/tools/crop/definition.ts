import type { ToolDefinition } from '@/domain/toolDefinition';

export const cropTool: ToolDefinition = {
  id: 'crop',
  section: 'optimize',
  icon: 'crop-outline',
  input: 'image',
  loadEditor: async () => (await import('./CropEditor')).CropEditor,
};
