import cardImage from '@assets/effects/ascii-art.webp';

import type { ToolDefinition } from '@/domain/toolDefinition';

export const asciiArtTool: ToolDefinition = {
  id: 'ascii-art',
  section: 'effects',
  icon: 'terminal-outline',
  input: 'image',
  cardImage,
  loadEditor: async () => (await import('./AsciiArtEditor')).AsciiArtEditor,
};
