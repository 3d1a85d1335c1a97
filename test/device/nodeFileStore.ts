import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileHandle, FileStore } from '@/domain/device/storage';
import { AppError } from '@/domain/errors';
import { joinUri } from '@/domain/uris';

import { createTestDirectory } from './testDirectories';

const OPEN_FLAGS = { read: 'r', create: 'w+', update: 'r+' } as const;
const FREE_BYTE_COUNT = 64e9;

export const toPath = (uri: string): string => fileURLToPath(uri);
export const toUri = (filePath: string): string => pathToFileURL(filePath).href;

export interface TestFileStore extends FileStore {
  /** While true, every write fails as on a full disk. */
  isDiskFull: boolean;
  /** Creates the parent directories of `uri` and returns its path. Throws while the disk is full. */
  prepareWrite(uri: string): string;
  /** Returns the paths of all files in the sandbox, relative to it: `cache/…` and `documents/…`. */
  listAllFiles(): string[];
}

function openHandle(filePath: string, flags: string): FileHandle {
  const descriptor = fs.openSync(filePath, flags);
  return {
    getSize: () => fs.fstatSync(descriptor).size,
    read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, offset));
    },
    write: (offset, bytes) => void fs.writeSync(descriptor, bytes, 0, bytes.length, offset),
    close: async () => fs.closeSync(descriptor),
  };
}

/** A sandbox in a real temporary directory, so that independent decoders can open its files. */
export function createNodeFileStore(): TestFileStore {
  const rootPath = createTestDirectory();
  const store: TestFileStore = {
    documentDirectory: toUri(path.join(rootPath, 'documents')),
    cacheDirectory: toUri(path.join(rootPath, 'cache')),
    isDiskFull: false,
    prepareWrite(uri) {
      if (store.isDiskFull) throw new AppError('not-enough-space', `No space left for ${uri}`);
      fs.mkdirSync(path.dirname(toPath(uri)), { recursive: true });
      return toPath(uri);
    },
    listAllFiles: () =>
      fs
        .readdirSync(rootPath, { recursive: true, encoding: 'utf8' })
        .filter((relativePath) =>
          fs.statSync(path.join(rootPath, relativePath), { throwIfNoEntry: false })?.isFile(),
        )
        .map((relativePath) => relativePath.replaceAll(path.sep, '/')),
    getSize: async (uri) => fs.statSync(toPath(uri), { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (uri) => new Uint8Array(fs.readFileSync(toPath(uri))),
    writeBytes: async (uri, bytes) => fs.writeFileSync(store.prepareWrite(uri), bytes),
    openFile: async (uri, mode) =>
      openHandle(mode === 'read' ? toPath(uri) : store.prepareWrite(uri), OPEN_FLAGS[mode]),
    async copyFile(sourceUri, destinationUri) {
      fs.copyFileSync(toPath(sourceUri), store.prepareWrite(destinationUri));
      fs.chmodSync(toPath(destinationUri), 0o644);
    },
    moveFile: async (sourceUri, destinationUri) =>
      fs.renameSync(toPath(sourceUri), store.prepareWrite(destinationUri)),
    createDirectory: async (uri) => void fs.mkdirSync(toPath(uri), { recursive: true }),
    deletePath: async (uri) => fs.rmSync(toPath(uri), { recursive: true, force: true }),
    async listDirectory(uri) {
      if (!fs.existsSync(toPath(uri))) return [];
      return fs.readdirSync(toPath(uri), { withFileTypes: true }).map((entry) => ({
        name: entry.name,
        uri: joinUri(uri, entry.name),
        isDirectory: entry.isDirectory(),
      }));
    },
    getFreeByteCount: async () => (store.isDiskFull ? 0 : FREE_BYTE_COUNT),
  };
  return store;
}
