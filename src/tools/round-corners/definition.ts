import cardImage from '@assets/effects/round-corners.webp';

import type { ToolDefinition } from '@/domain/toolDefinition';

export const roundCornersTool: ToolDefinition = {
  id: 'round-corners',
  section: 'effects',
  icon: 'square-outline',
  input: 'image',
  cardImage,
  loadEditor: async () => (await import('./RoundCornersEditor')).RoundCornersEditor,
};
