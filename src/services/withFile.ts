import type { FileHandle, FileStore } from '@/domain/device/storage';

/** Runs `task` on an open file, and closes the file afterwards. */
export async function withFile<Result>(
  files: FileStore,
  uri: string,
  mode: 'read' | 'create' | 'update',
  task: (handle: FileHandle) => Result | Promise<Result>,
): Promise<Result> {
  const handle = await files.openFile(uri, mode);
  try {
    return await task(handle);
  } finally {
    await handle.close();
  }
}
