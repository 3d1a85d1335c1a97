import cardImage from '@assets/effects/adjust.webp';

import type { ToolDefinition } from '@/domain/toolDefinition';

export const adjustTool: ToolDefinition = {
  id: 'adjust',
  section: 'effects',
  icon: 'options-outline',
  input: 'image',
  cardImage,
  loadEditor: async () => (await import('./AdjustEditor')).AdjustEditor,
};
