import type { ToolDefinition } from '@/domain/toolDefinition';

export const extractVideoFrameTool: ToolDefinition = {
  id: 'extract-video-frame',
  section: 'convert',
  icon: 'camera-outline',
  input: 'video',
  loadEditor: async () => (await import('./ExtractVideoFrameEditor')).ExtractVideoFrameEditor,
};
