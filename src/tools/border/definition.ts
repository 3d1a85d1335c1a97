import cardImage from '@assets/effects/border.webp';

import type { ToolDefinition } from '@/domain/toolDefinition';

export const borderTool: ToolDefinition = {
  id: 'border',
  section: 'effects',
  icon: 'tablet-portrait-outline',
  input: 'image',
  cardImage,
  loadEditor: async () => (await import('./BorderEditor')).BorderEditor,
};
