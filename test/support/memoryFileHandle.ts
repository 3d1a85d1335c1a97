import type { FileHandle } from '@/domain/device/storage';

export interface MemoryFileHandle extends FileHandle {
  bytes: Uint8Array;
  readByteCount: number;
}

/** An open file that starts as a copy of `initialBytes`. */
export function createMemoryFileHandle(initialBytes: Uint8Array = new Uint8Array()): MemoryFileHandle {
  const handle: MemoryFileHandle = {
    bytes: initialBytes.slice(),
    readByteCount: 0,
    getSize: () => handle.bytes.length,
    read(offset, length) {
      handle.readByteCount += length;
      return handle.bytes.slice(offset, offset + length);
    },
    write(offset, bytes) {
      if (offset + bytes.length > handle.bytes.length) {
        const grownBytes = new Uint8Array(offset + bytes.length);
        grownBytes.set(handle.bytes);
        handle.bytes = grownBytes;
      }
      handle.bytes.set(bytes, offset);
    },
    close: async () => undefined,
  };
  return handle;
}
