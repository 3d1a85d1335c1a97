import type { ToolDefinition } from '@/domain/toolDefinition';

export const removeExifTool: ToolDefinition = {
  id: 'remove-exif',
  section: 'optimize',
  icon: 'location-outline',
  input: 'images',
  loadEditor: async () => (await import('./RemoveExifEditor')).RemoveExifEditor,
};
