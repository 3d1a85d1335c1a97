import type { ToolDefinition } from '@/domain/toolDefinition';

export const compressVideoTool: ToolDefinition = {
  id: 'compress-video',
  section: 'optimize',
  icon: 'videocam-outline',
  input: 'video',
  loadEditor: async () => (await import('./CompressVideoEditor')).CompressVideoEditor,
};
