import cardImage from '@assets/effects/invert.webp';

import type { ToolDefinition } from '@/domain/toolDefinition';

export const invertTool: ToolDefinition = {
  id: 'invert',
  section: 'effects',
  icon: 'contrast-outline',
  input: 'image',
  cardImage,
  loadEditor: async () => (await import('./InvertEditor')).InvertEditor,
};
