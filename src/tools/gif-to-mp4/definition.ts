import type { ToolDefinition } from '@/domain/toolDefinition';

export const gifToMp4Tool: ToolDefinition = {
  id: 'gif-to-mp4',
  section: 'convert',
  icon: 'film-outline',
  input: 'gif',
  loadEditor: async () => (await import('./GifToMp4Editor')).GifToMp4Editor,
};
