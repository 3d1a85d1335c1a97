import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { sandboxFilesModule } from '@modules/sandbox-files/SandboxFilesModule';
import type { DirectoryEntry, FileHandle, FileStore } from '@/domain/device/storage';
import { yieldToEventLoop } from '@/domain/eventLoop';
import { BYTES_PER_MB } from '@/domain/limits';
import { callNative, toDeviceError } from './nativeErrors';

/** A chunk passes through Android's Java heap and blocks the JavaScript thread, so it stays small. */
const CHUNK_BYTE_COUNT = 8 * BYTES_PER_MB;

function getDirectoryUri(directory: Directory): string {
  return directory.uri.replace(/\/$/, '');
}

function createDirectoryTree(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

/** Creates the parent directories of `uri`. */
export function prepareDestination(uri: string): File {
  const file = new File(uri);
  createDirectoryTree(file.parentDirectory);
  return file;
}

function openHandle(uri: string, mode: 'read' | 'create' | 'update'): FileHandle {
  const file = new File(uri);
  if (mode === 'create') file.create({ intermediates: true, overwrite: true });
  const handle = file.open(mode === 'read' ? FileMode.ReadOnly : FileMode.ReadWrite);
  return {
    getSize: () => handle.size ?? 0,
    read(offset, length) {
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } catch (error) {
        throw toDeviceError(error, 'file-unreadable');
      }
    },
    write(offset, bytes) {
      try {
        handle.offset = offset;
        handle.writeBytes(bytes);
      } catch (error) {
        throw toDeviceError(error, 'save-failed');
      }
    },
    close: () => callNative('save-failed', () => handle.close()),
  };
}

/** Calls `transferChunk` for each chunk offset, lets the screen update in between, and closes `handle`. */
async function transferChunks(
  handle: FileHandle,
  byteCount: number,
  transferChunk: (offset: number) => void,
): Promise<void> {
  try {
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      if (offset > 0) await yieldToEventLoop();
      transferChunk(offset);
    }
  } finally {
    await handle.close();
  }
}

async function readBytes(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  if (file.size <= CHUNK_BYTE_COUNT) return file.bytes();
  const bytes = new Uint8Array(file.size);
  const handle = openHandle(uri, 'read');
  await transferChunks(handle, bytes.length, (offset) =>
    bytes.set(handle.read(offset, CHUNK_BYTE_COUNT), offset),
  );
  return bytes;
}

/** Uses a handle because `File.write` on Android does not notice a short write. */
async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
  const handle = openHandle(uri, 'create');
  await transferChunks(handle, bytes.length, (offset) =>
    handle.write(offset, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)),
  );
}

async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
  const destination = prepareDestination(destinationUri);
  if (sourceUri.startsWith('content:')) await sandboxFilesModule.copyContent(sourceUri, destinationUri);
  else await new File(sourceUri).copy(destination, { overwrite: true });
}

function deletePath(uri: string): void {
  // Each `exists` is true only for its own kind of entry.
  [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
}

function listDirectory(uri: string): DirectoryEntry[] {
  const directory = new Directory(uri);
  if (!directory.exists) return [];
  return directory.list().map((entry) => {
    const isDirectory = entry instanceof Directory;
    return { name: entry.name, uri: isDirectory ? getDirectoryUri(entry) : entry.uri, isDirectory };
  });
}

export const fileStore: FileStore = {
  // The database and the settings are siblings of this directory.
  documentDirectory: getDirectoryUri(new Directory(Paths.document, 'data')),
  cacheDirectory: getDirectoryUri(Paths.cache),
  getSize: (uri) =>
    callNative('file-unreadable', () => {
      const file = new File(uri);
      return file.exists ? file.size : null;
    }),
  readBytes: (uri) => callNative('file-unreadable', () => readBytes(uri)),
  writeBytes: (uri, bytes) => callNative('save-failed', () => writeBytes(uri, bytes)),
  openFile: (uri, mode) =>
    callNative(mode === 'read' ? 'file-unreadable' : 'save-failed', () => openHandle(uri, mode)),
  copyFile: (sourceUri, destinationUri) =>
    callNative('save-failed', () => copyFile(sourceUri, destinationUri)),
  moveFile: (sourceUri, destinationUri) =>
    callNative('save-failed', () =>
      new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true }),
    ),
  createDirectory: (uri) => callNative('save-failed', () => createDirectoryTree(new Directory(uri))),
  deletePath: (uri) => callNative('unexpected', () => deletePath(uri)),
  listDirectory: (uri) => callNative('file-unreadable', () => listDirectory(uri)),
  getFreeByteCount: () => callNative('unexpected', () => Paths.availableDiskSpace),
};
