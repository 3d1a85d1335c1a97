import type { Collage, CollageCell } from '@/domain/collage/collage';
import type { ExternalFile } from '@/domain/device/exchange';
import type { FileStore } from '@/domain/device/storage';
import { toAppError } from '@/domain/errors';
import { FORMAT_TRAITS } from '@/domain/fileFormats';
import type { ImageInput, MediaInput } from '@/domain/media';
import { joinUri, resolveRelativePath } from '@/domain/uris';
import type { Draft } from '@/stores/draftRepository';
import type { StoredRow } from '@/stores/table';

import type { AppServices } from '../appServices';

import { getDraftDirectory, getDraftPath, sweepDraftFiles } from './draftFiles';

type StoredPhoto = NonNullable<Draft['content']['cells'][number]['photo']>;
type ImportFile = (file: ExternalFile) => Promise<MediaInput | undefined>;

/** Copies under a temporary name and renames, so that an existing copy is always complete. */
async function storePhoto(files: FileStore, draftId: string, photo: ImageInput): Promise<StoredPhoto> {
  const path = getDraftPath(draftId, `${photo.id}.${FORMAT_TRAITS[photo.format].extension}`);
  const uri = resolveRelativePath(files.documentDirectory, path);
  if ((await files.getSize(uri)) === null) {
    const partialUri = joinUri(getDraftDirectory(files, draftId), '.partial');
    await files.copyFile(photo.uri, partialUri);
    await files.moveFile(partialUri, uri);
  }
  return { id: photo.id, name: photo.name, path };
}

/** Never rejects: the next launch deletes whatever remains. */
async function deleteUnusedFiles({ device, draftRepository }: AppServices): Promise<void> {
  await sweepDraftFiles(device.files, draftRepository).catch(() => undefined);
}

/**
 * Creates or updates a draft. Files are only added before the row is written and only deleted after it,
 * so an interruption at any step leaves either the previous version or the new one complete.
 */
export function saveDraft(
  services: AppServices,
  id: string,
  collage: Collage,
  encodeThumbnail: () => Promise<Uint8Array>,
): Promise<void> {
  const { files, system } = services.device;
  return services.jobQueue.enqueue(async () => {
    try {
      const cells: Draft['content']['cells'] = [];
      for (const cell of collage.cells) {
        cells.push({ ...cell, photo: cell.photo && (await storePhoto(files, id, cell.photo)) });
      }
      // A new name also keeps image views from showing their cached copy of the previous thumbnail.
      const thumbnailPath = getDraftPath(id, `thumbnail-${system.createUuid()}.webp`);
      await files.writeBytes(
        resolveRelativePath(files.documentDirectory, thumbnailPath),
        await encodeThumbnail(),
      );
      await services.draftRepository.upsertDraft({
        id,
        updatedAt: Date.now(),
        content: { ...collage, version: 1, thumbnailPath, cells },
      });
    } finally {
      await deleteUnusedFiles(services);
    }
  });
}

/** Returns null for a missing or damaged photo. The stored id is kept, so the next save reuses the copy. */
async function restorePhoto(
  files: FileStore,
  { id, name, path }: StoredPhoto,
  importFile: ImportFile,
): Promise<ImageInput | null> {
  try {
    const input = await importFile({ uri: resolveRelativePath(files.documentDirectory, path), name });
    return input?.kind === 'image' ? { ...input, id } : null;
  } catch (error) {
    // These say nothing about the photo, and the next save would delete a copy that is intact.
    if (['not-enough-space', 'cancelled'].includes(toAppError(error).code)) throw error;
    return null;
  }
}

/**
 * Returns null when the row is absent or invalid. The editor gets imported copies of the photos, so it
 * can still undo the removal of one after a save has deleted the draft's own file.
 */
export async function loadDraft(
  { device, draftRepository }: AppServices,
  id: string,
  importFile: ImportFile,
): Promise<Collage | null> {
  const content = (await draftRepository.getDraft(id))?.value?.content;
  if (!content) return null;
  const cells: CollageCell[] = [];
  for (const cell of content.cells) {
    cells.push({ ...cell, photo: cell.photo && (await restorePhoto(device.files, cell.photo, importFile)) });
  }
  const { layoutId, aspectRatio, frameWidth, frameColor, texts } = content;
  return { layoutId, aspectRatio, frameWidth, frameColor, texts, cells };
}

/** The row goes first, so that an interruption never leaves a draft without its photos. */
export function deleteDraft(services: AppServices, id: string): Promise<void> {
  return services.jobQueue.enqueue(async () => {
    await services.draftRepository.deleteRow(id);
    await deleteUnusedFiles(services);
  });
}

export interface DraftSummary extends StoredRow<Draft> {
  /** The size of the draft's photos. */
  byteCount: number;
  missingPhotoCount: number;
}

export async function listDraftSummaries({ device, draftRepository }: AppServices): Promise<DraftSummary[]> {
  const { files } = device;
  const summarizeDraft = async (row: StoredRow<Draft>): Promise<DraftSummary> => {
    const byteCounts = await Promise.all(
      (row.value?.content.cells ?? []).map(
        ({ photo }) => photo && files.getSize(resolveRelativePath(files.documentDirectory, photo.path)),
      ),
    );
    return {
      ...row,
      byteCount: byteCounts.reduce<number>((total, byteCount) => total + (byteCount ?? 0), 0),
      missingPhotoCount: byteCounts.filter((byteCount) => byteCount === null).length,
    };
  };
  return Promise.all((await draftRepository.listDrafts()).map(summarizeDraft));
}
