import type { ToolDefinition } from '@/domain/toolDefinition';

export const redactTool: ToolDefinition = {
  id: 'redact',
  section: 'smart',
  icon: 'eye-off-outline',
  input: 'image',
  loadEditor: async () => (await import('./RedactEditor')).RedactEditor,
};
