import type { DirectoryEntry, FileHandle, FileStore } from '@/domain/device/storage';

import { isScenarioActive } from '../scenarios';
import {
  createBlob,
  deleteEntry,
  findFile,
  getFile,
  listEntryUris,
  readBlob,
  SANDBOX_URI,
  storeBlob,
  throwIfDiskFull,
  writeBlob,
} from './sandbox';

const FREE_BYTE_COUNT = 64e9;

async function readBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await getFile(uri)).arrayBuffer());
}

/** The Cache API is asynchronous, so a handle works on a copy in memory and stores it on close. */
function createHandle(uri: string, initialBytes: Uint8Array): FileHandle {
  let buffer = initialBytes;
  let size = initialBytes.length;
  let isModified = false;
  return {
    getSize: () => size,
    read: (offset, length) => buffer.slice(offset, Math.min(offset + length, size)),
    write(offset, bytes) {
      throwIfDiskFull(uri);
      size = Math.max(size, offset + bytes.length);
      if (size > buffer.length) {
        const grownBuffer = new Uint8Array(Math.max(size, buffer.length * 2));
        grownBuffer.set(buffer);
        buffer = grownBuffer;
      }
      buffer.set(bytes, offset);
      isModified = true;
    },
    async close() {
      if (isModified) await storeBlob(uri, createBlob(buffer.subarray(0, size)));
    },
  };
}

async function listDirectory(uri: string): Promise<DirectoryEntry[]> {
  const entries = new Map<string, DirectoryEntry>();
  for (const entryUri of await listEntryUris(uri)) {
    const [segment, ...nestedSegments] = entryUri.slice(uri.length + 1).split('/');
    if (!segment) continue;
    entries.set(segment, {
      name: decodeURIComponent(segment),
      uri: `${uri}/${segment}`,
      isDirectory: nestedSegments.length > 0,
    });
  }
  return [...entries.values()];
}

export const fileStore: FileStore = {
  documentDirectory: `${SANDBOX_URI}/documents`,
  cacheDirectory: `${SANDBOX_URI}/cache`,
  getSize: async (uri) => (await (await findFile(uri))?.blob())?.size ?? null,
  readBytes,
  writeBytes: (uri, bytes) => writeBlob(uri, createBlob(bytes)),
  async openFile(uri, mode) {
    if (mode === 'create') await writeBlob(uri, new Blob());
    return createHandle(uri, await readBytes(uri));
  },
  copyFile: async (sourceUri, destinationUri) => writeBlob(destinationUri, await readBlob(sourceUri)),
  async moveFile(sourceUri, destinationUri) {
    await storeBlob(destinationUri, await readBlob(sourceUri));
    await deleteEntry(sourceUri);
  },
  // An entry with a trailing slash marks a directory that may be empty.
  createDirectory: (uri) => storeBlob(`${uri}/`, new Blob()),
  async deletePath(uri) {
    await Promise.all([uri, ...(await listEntryUris(uri))].map(deleteEntry));
  },
  listDirectory,
  getFreeByteCount: async () => (isScenarioActive('disk-full') ? 0 : FREE_BYTE_COUNT),
};
