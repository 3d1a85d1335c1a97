import type { ToolDefinition } from '@/domain/toolDefinition';

export const annotateTool: ToolDefinition = {
  id: 'annotate',
  section: 'create',
  icon: 'brush-outline',
  input: 'image',
  loadEditor: async () => (await import('./AnnotateEditor')).AnnotateEditor,
};
