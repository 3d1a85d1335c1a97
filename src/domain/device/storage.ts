/** An open file. Reads and writes are synchronous, so keep each to a few megabytes. */
export interface FileHandle {
  getSize(): number;
  /** Returns fewer than `length` bytes at the end of the file. */
  read(offset: number, length: number): Uint8Array;
  write(offset: number, bytes: Uint8Array): void;
  close(): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  uri: string;
  isDirectory: boolean;
}

/**
 * Files in the app's sandbox, addressed by URI; `joinUri` builds one. Every method that creates a
 * file also creates its parent directories, and throws `not-enough-space` when the disk is full.
 */
export interface FileStore {
  /** Durable, and excluded from backups. No trailing slash. */
  documentDirectory: string;
  /** The system may purge it. No trailing slash. */
  cacheDirectory: string;
  /** Returns null when the file does not exist. */
  getSize(uri: string): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** `create` starts an empty file; `update` keeps the existing bytes. */
  openFile(uri: string, mode: 'read' | 'create' | 'update'): Promise<FileHandle>;
  /** Replaces an existing destination. `sourceUri` may come from a picker or the share sheet. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Replaces an existing destination. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  createDirectory(uri: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(uri: string): Promise<void>;
  /** Returns an empty list when the directory does not exist. */
  listDirectory(uri: string): Promise<DirectoryEntry[]>;
  getFreeByteCount(): Promise<number>;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite that the repositories use. Throws `not-enough-space` when the disk is full. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<void>;
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
}

export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}
