import type { FileStore } from '@/domain/device/storage';
import { yieldToEventLoop } from '@/domain/eventLoop';

import type { AppServices } from './appServices';
import { getRecordDirectory } from './sandboxLayout';

/** An invalid row may have an id such as `..` or an empty one, whose directory is not its own. */
const DIRECTORY_ID_PATTERN = /^[\w-]+$/;

/** Deletion is synchronous on the phone, so the screen gets a frame after this many directories. */
const DELETIONS_PER_FRAME = 20;

async function deleteRecordDirectories(files: FileStore, recordIds: string[]): Promise<void> {
  for (const [index, recordId] of recordIds.filter((id) => DIRECTORY_ID_PATTERN.test(id)).entries()) {
    if (index > 0 && index % DELETIONS_PER_FRAME === 0) await yieldToEventLoop();
    await files.deletePath(getRecordDirectory(files, recordId));
  }
}

/** Deletes the row before its files. A kill in between leaves only files, which the launch sweep deletes. */
export async function deleteRecord(
  { device, outputRepository }: AppServices,
  recordId: string,
): Promise<void> {
  await outputRepository.deleteRow(recordId);
  await deleteRecordDirectories(device.files, [recordId]);
}

/** Keeps the directory of an export in progress, which has no row yet. */
export async function deleteAllRecords({ device, outputRepository }: AppServices): Promise<void> {
  const recordIds = await outputRepository.listIds();
  await outputRepository.deleteAllRows();
  await deleteRecordDirectories(device.files, recordIds);
}
