import type { ToolDefinition } from '@/domain/toolDefinition';

export const qrCodeTool: ToolDefinition = {
  id: 'qr-code',
  section: 'create',
  icon: 'qr-code-outline',
  input: 'none',
  loadEditor: async () => (await import('./QrCodeEditor')).QrCodeEditor,
};
