import type { ToolDefinition } from '@/domain/toolDefinition';

export const recognizeTextTool: ToolDefinition = {
  id: 'recognize-text',
  section: 'smart',
  icon: 'text-outline',
  input: 'image',
  loadEditor: async () => (await import('./RecognizeTextEditor')).RecognizeTextEditor,
};
