import cardImage from '@assets/effects/pixel-art.webp';

import type { ToolDefinition } from '@/domain/toolDefinition';

export const pixelArtTool: ToolDefinition = {
  id: 'pixel-art',
  section: 'effects',
  icon: 'game-controller-outline',
  input: 'image',
  cardImage,
  loadEditor: async () => (await import('./PixelArtEditor')).PixelArtEditor,
};
