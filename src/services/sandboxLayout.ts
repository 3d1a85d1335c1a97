import type { FileStore } from '@/domain/device/storage';
import { joinUri } from '@/domain/uris';

/** In the document directory. Each record owns the subdirectory named by its id. */
export const OUTPUTS_DIRECTORY_NAME = 'outputs';

/** An output's name never starts with a dot, so it cannot collide with this one. */
const THUMBNAIL_FILE_NAME = '.thumbnail';

export function getRecordDirectory(files: FileStore, recordId: string): string {
  return joinUri(files.documentDirectory, OUTPUTS_DIRECTORY_NAME, recordId);
}

/** The file may be absent: documents have no thumbnail. */
export function getRecordThumbnailUri(files: FileStore, recordId: string): string {
  return joinUri(getRecordDirectory(files, recordId), THUMBNAIL_FILE_NAME);
}

/** Imports, job runs and shared copies live here. Every launch deletes it. */
export function getTemporaryDirectory(files: FileStore, ...segments: string[]): string {
  return joinUri(files.cacheDirectory, 'temporary', ...segments);
}
