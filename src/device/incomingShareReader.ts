import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { sandboxFilesModule } from '@modules/sandbox-files/SandboxFilesModule';
import type { IncomingShareReader } from '@/domain/device/exchange';

function isLocalMedia({ shareType, value }: SharePayload): boolean {
  return (shareType === 'image' || shareType === 'video') && /^(file|content):/.test(value);
}

export const incomingShareReader: IncomingShareReader = {
  getSharedFiles: () =>
    getSharedPayloads()
      .filter(isLocalMedia)
      .map(({ value }) => ({ uri: value, name: sandboxFilesModule.getDisplayName(value) })),
  clearSharedFiles: clearSharedPayloads,
};
