import type { ToolDefinition } from '@/domain/toolDefinition';

export const gifMakerTool: ToolDefinition = {
  id: 'gif-maker',
  section: 'create',
  icon: 'infinite-outline',
  input: 'any',
  loadEditor: async () => (await import('./GifMakerEditor')).GifMakerEditor,
};
