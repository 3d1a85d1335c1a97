import type { ToolDefinition } from '@/domain/toolDefinition';

export const blurBackgroundTool: ToolDefinition = {
  id: 'blur-background',
  section: 'smart',
  icon: 'aperture-outline',
  input: 'image',
  loadEditor: async () => (await import('./BlurBackgroundEditor')).BlurBackgroundEditor,
};
