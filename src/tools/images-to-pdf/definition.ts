import type { ToolDefinition } from '@/domain/toolDefinition';

export const imagesToPdfTool: ToolDefinition = {
  id: 'images-to-pdf',
  section: 'convert',
  icon: 'document-text-outline',
  input: 'images',
  loadEditor: async () => (await import('./ImagesToPdfEditor')).ImagesToPdfEditor,
};
