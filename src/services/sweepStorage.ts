import { joinUri } from '@/domain/uris';
import type { Device } from '@/domain/device/Device';
import type { DraftRepository } from '@/stores/draftRepository';
import type { OutputRepository } from '@/stores/outputRepository';

import { sweepDraftFiles } from './drafts/draftFiles';
import { getTemporaryDirectory, OUTPUTS_DIRECTORY_NAME } from './sandboxLayout';

/** Deletes what an earlier launch left behind. Any row protects its directory, even an invalid one. */
export async function sweepStorage(
  { files, system }: Device,
  outputRepository: OutputRepository,
  draftRepository: DraftRepository,
): Promise<void> {
  await system.prepareStorage();
  await files.deletePath(getTemporaryDirectory(files));
  const recordIds = new Set(await outputRepository.listIds());
  for (const entry of await files.listDirectory(joinUri(files.documentDirectory, OUTPUTS_DIRECTORY_NAME))) {
    if (!recordIds.has(entry.name)) await files.deletePath(entry.uri);
  }
  await sweepDraftFiles(files, draftRepository);
}
