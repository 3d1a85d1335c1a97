import type { ToolDefinition } from '@/domain/toolDefinition';

export const decodeQrTool: ToolDefinition = {
  id: 'decode-qr',
  section: 'smart',
  icon: 'scan-outline',
  input: 'image',
  loadEditor: async () => (await import('./DecodeQrEditor')).DecodeQrEditor,
};
