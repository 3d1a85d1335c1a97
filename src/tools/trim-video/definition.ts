import type { ToolDefinition } from '@/domain/toolDefinition';

export const trimVideoTool: ToolDefinition = {
  id: 'trim-video',
  section: 'optimize',
  icon: 'timer-outline',
  input: 'video',
  loadEditor: async () => (await import('./TrimVideoEditor')).TrimVideoEditor,
};
