import cardImage from '@assets/effects/filters.webp';

import type { ToolDefinition } from '@/domain/toolDefinition';

export const filtersTool: ToolDefinition = {
  id: 'filters',
  section: 'effects',
  icon: 'color-filter-outline',
  input: 'image',
  cardImage,
  loadEditor: async () => (await import('./FiltersEditor')).FiltersEditor,
};
