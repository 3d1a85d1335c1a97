import type { ToolDefinition } from '@/domain/toolDefinition';

export const removeVideoMetadataTool: ToolDefinition = {
  id: 'remove-video-metadata',
  section: 'optimize',
  icon: 'navigate-outline',
  input: 'video',
  loadEditor: async () => (await import('./RemoveVideoMetadataEditor')).RemoveVideoMetadataEditor,
};
