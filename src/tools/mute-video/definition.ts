import type { ToolDefinition } from '@/domain/toolDefinition';

export const muteVideoTool: ToolDefinition = {
  id: 'mute-video',
  section: 'optimize',
  icon: 'volume-mute-outline',
  input: 'video',
  loadEditor: async () => (await import('./MuteVideoEditor')).MuteVideoEditor,
};
