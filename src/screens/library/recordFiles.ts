import type { OutgoingFile } from '@/domain/device/exchange';
import type { FileStore } from '@/domain/device/storage';
import { FORMAT_TRAITS, type FileFormat } from '@/domain/fileFormats';
import { resolveRelativePath } from '@/domain/uris';
import { getRecordThumbnailUri } from '@/services/sandboxLayout';
import type { OutputRecord } from '@/stores/outputRepository';

export interface RecordFileStatus {
  isMissing: boolean;
  thumbnailUri: string | null;
}

export function getRecordFile(files: FileStore, { outputPath, outputMime }: OutputRecord): OutgoingFile {
  return {
    uri: resolveRelativePath(files.documentDirectory, outputPath),
    name: outputPath.slice(outputPath.lastIndexOf('/') + 1),
    mimeType: outputMime,
  };
}

export function findRecordFormat({ outputMime }: OutputRecord): FileFormat | undefined {
  return (Object.keys(FORMAT_TRAITS) as FileFormat[]).find(
    (format) => FORMAT_TRAITS[format].mimeType === outputMime,
  );
}

export async function readRecordFileStatus(
  files: FileStore,
  record: OutputRecord,
): Promise<RecordFileStatus> {
  const thumbnailUri = getRecordThumbnailUri(files, record.id);
  return {
    isMissing: (await files.getSize(getRecordFile(files, record).uri)) === null,
    thumbnailUri: (await files.getSize(thumbnailUri)) === null ? null : thumbnailUri,
  };
}
