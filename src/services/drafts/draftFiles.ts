import type { FileStore } from '@/domain/device/storage';
import { joinUri } from '@/domain/uris';
import type { Draft, DraftRepository } from '@/stores/draftRepository';

/** In the document directory. Each draft owns the subdirectory named by its id. */
const DRAFTS_DIRECTORY_NAME = 'drafts';

/** Returns the path to store, which is relative to the document directory. */
export function getDraftPath(draftId: string, fileName: string): string {
  return [DRAFTS_DIRECTORY_NAME, draftId, fileName].join('/');
}

export function getDraftDirectory(files: FileStore, draftId: string): string {
  return joinUri(files.documentDirectory, DRAFTS_DIRECTORY_NAME, draftId);
}

function listReferencedPaths({ content }: Draft): string[] {
  return [content.thumbnailPath, ...content.cells.flatMap(({ photo }) => (photo ? [photo.path] : []))];
}

/** Deletes the draft files that no row refers to. An invalid row protects its whole directory. */
export async function sweepDraftFiles(files: FileStore, draftRepository: DraftRepository): Promise<void> {
  const rows = new Map((await draftRepository.listDrafts()).map((row) => [row.id, row]));
  for (const directory of await files.listDirectory(
    joinUri(files.documentDirectory, DRAFTS_DIRECTORY_NAME),
  )) {
    const row = rows.get(directory.name);
    if (!row) await files.deletePath(directory.uri);
    if (!row?.value) continue;
    const referencedPaths = listReferencedPaths(row.value);
    for (const { name, uri } of await files.listDirectory(getDraftDirectory(files, row.id))) {
      if (!referencedPaths.includes(getDraftPath(row.id, name))) await files.deletePath(uri);
    }
  }
}
