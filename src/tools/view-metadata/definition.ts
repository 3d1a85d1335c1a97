import type { ToolDefinition } from '@/domain/toolDefinition';

export const viewMetadataTool: ToolDefinition = {
  id: 'view-metadata',
  section: 'smart',
  icon: 'information-circle-outline',
  input: 'image',
  loadEditor: async () => (await import('./ViewMetadataEditor')).ViewMetadataEditor,
};
