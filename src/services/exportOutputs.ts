import type { Device } from '@/domain/device/Device';
import type { OutgoingFile } from '@/domain/device/exchange';
import { toAppError } from '@/domain/errors';
import { FORMAT_TRAITS, isVideoFormat } from '@/domain/fileFormats';
import { limitSize } from '@/domain/geometry';
import type { Output } from '@/domain/outputs';
import type { ToolId } from '@/domain/toolIds';
import { joinUri } from '@/domain/uris';
import type { OutputRecord } from '@/stores/outputRepository';

import type { AppServices } from './appServices';
import {
  getRecordDirectory,
  getRecordThumbnailUri,
  getTemporaryDirectory,
  OUTPUTS_DIRECTORY_NAME,
} from './sandboxLayout';
import { writeThumbnail } from './writeThumbnail';

const THUMBNAIL_SIDE_PX = 320;

export type Destination = 'photos' | 'files' | 'share';

/** Returns false when the user cancels. */
export async function deliverFiles(
  device: Device,
  files: OutgoingFile[],
  destination: Destination,
): Promise<boolean> {
  if (destination === 'files') return device.exporter.saveToFiles(files);
  if (destination === 'share') await device.exporter.shareFiles(files);
  else for (const file of files) await device.exporter.saveToPhotos(file);
  return true;
}

async function writeRecordThumbnail(device: Device, { id, uri, format, preview }: Output): Promise<void> {
  const thumbnailUri = getRecordThumbnailUri(device.files, id);
  if (isVideoFormat(format))
    return device.videoFrames.writeThumbnail(uri, 0, THUMBNAIL_SIDE_PX, thumbnailUri);
  if (!preview) return;
  const { signal } = new AbortController();
  await writeThumbnail(
    device,
    await device.imageCodec.decodePixels(preview.uri, limitSize(preview, THUMBNAIL_SIDE_PX), signal),
    thumbnailUri,
  );
}

/** Copies under a temporary name and renames, so that the final name never refers to a partial file. */
async function copyOutput({ files }: Device, output: Output, directory: string): Promise<OutgoingFile> {
  const uri = joinUri(directory, output.name);
  if ((await files.getSize(uri)) === null) {
    const partialUri = joinUri(directory, '.partial');
    await files.copyFile(output.uri, partialUri);
    await files.moveFile(partialUri, uri);
  }
  return { uri, name: output.name, mimeType: FORMAT_TRAITS[output.format].mimeType };
}

function createRecord(output: Output, toolId: ToolId, destination: Destination): OutputRecord {
  return {
    id: output.id,
    toolId,
    createdAt: Date.now(),
    inputName: output.inputName,
    outputPath: [OUTPUTS_DIRECTORY_NAME, output.id, output.name].join('/'),
    outputMime: FORMAT_TRAITS[output.format].mimeType,
    widthPx: output.size?.width ?? null,
    heightPx: output.size?.height ?? null,
    durationMs: output.durationMs,
    bytes: output.byteCount,
    savedToPhotos: destination === 'photos',
  };
}

/**
 * The one way a result leaves the app: copy, deliver, then record. A failed or cancelled export leaves
 * no copy and no record. Returns false when the user cancels.
 */
export async function exportOutputs(
  services: AppServices,
  toolId: ToolId,
  outputs: Output[],
  destination: Destination,
  onDelivered?: (outputId: string) => void,
): Promise<boolean> {
  const { device, jobQueue, outputRepository, settings } = services;
  const { keepHistory } = settings.getState();
  const getDirectory = ({ id }: Output): string =>
    keepHistory ? getRecordDirectory(device.files, id) : getTemporaryDirectory(device.files, destination, id);
  const deliveredIds = new Set<string>();

  try {
    // In the queue, so that a control edited meanwhile cannot delete the run's files during the copy.
    const copies = await jobQueue.enqueue(async () => {
      const pairs: { output: Output; file: OutgoingFile }[] = [];
      for (const output of outputs) {
        pairs.push({ output, file: await copyOutput(device, output, getDirectory(output)) });
        // Library shows the tool's icon for a record without a thumbnail.
        if (keepHistory) await writeRecordThumbnail(device, output).catch(() => undefined);
      }
      return pairs;
    });

    // Photos takes one file at a time, so a failure halfway still records the files that arrived.
    const groups = destination === 'photos' ? copies.map((copy) => [copy]) : [copies];
    for (const group of groups) {
      if (
        !(await deliverFiles(
          device,
          group.map(({ file }) => file),
          destination,
        ))
      )
        return false;
      for (const { output } of group) {
        deliveredIds.add(output.id);
        onDelivered?.(output.id);
        if (keepHistory) await outputRepository.upsertRecord(createRecord(output, toolId, destination));
      }
    }
    return true;
  } catch (error) {
    throw toAppError(error, 'save-failed');
  } finally {
    for (const output of outputs) {
      // The receiving app may read a shared file later, so that copy waits for the sweep at the next launch.
      const isStillNeeded = keepHistory
        ? (await outputRepository.getRecord(output.id)) !== null
        : destination === 'share' && deliveredIds.has(output.id);
      if (!isStillNeeded) await device.files.deletePath(getDirectory(output));
    }
  }
}
