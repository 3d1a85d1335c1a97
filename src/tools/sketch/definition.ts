import cardImage from '@assets/effects/sketch.webp';

import type { ToolDefinition } from '@/domain/toolDefinition';

export const sketchTool: ToolDefinition = {
  id: 'sketch',
  section: 'effects',
  icon: 'pencil-outline',
  input: 'image',
  cardImage,
  loadEditor: async () => (await import('./SketchEditor')).SketchEditor,
};
