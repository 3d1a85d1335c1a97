import type { ToolDefinition } from '@/domain/toolDefinition';

export const extractGifFramesTool: ToolDefinition = {
  id: 'extract-gif-frames',
  section: 'convert',
  icon: 'albums-outline',
  input: 'gif',
  loadEditor: async () => (await import('./ExtractGifFramesEditor')).ExtractGifFramesEditor,
};
