import type { Device } from '@/domain/device/Device';
import type { ExternalFile } from '@/domain/device/exchange';
import { AppError, throwIfAborted, toAppError } from '@/domain/errors';
import { FORMAT_TRAITS, isVideoFormat, type FileFormat, type VideoFormat } from '@/domain/fileFormats';
import { getFormatErrorCode, INPUT_RULES, type InputKind } from '@/domain/inputRules';
import type { MediaInput, VideoInput } from '@/domain/media';
import { joinUri } from '@/domain/uris';
import { detectFormat } from '@/formats/detectFormat';
import { readVideoStructure } from '@/formats/video/readVideoStructure';

import { importImage } from './importImage';
import { withFile } from './withFile';

const SIGNATURE_BYTE_COUNT = 256;
const VIDEO_THUMBNAIL_SIDE_PX = 720;

export interface ImportRequest {
  kind: InputKind;
  /** Lowers the count that `kind` allows, for photos added to an existing set. */
  maxCount?: number;
  /** Receives a subdirectory for each input. The caller deletes it. */
  directory: string;
  signal: AbortSignal;
  onProgress?(importedCount: number): void;
}

export interface RejectedFile {
  name: string;
  error: AppError;
}

export interface ImportResult {
  inputs: MediaInput[];
  rejectedFiles: RejectedFile[];
}

async function importVideo(
  device: Device,
  uri: string,
  format: VideoFormat,
  directory: string,
): Promise<Omit<VideoInput, 'id' | 'uri' | 'name' | 'byteCount'>> {
  const structure = await withFile(device.files, uri, 'read', readVideoStructure);
  if (!structure.hasVideo) throw new AppError('expected-video', 'The container has no video track');
  const info = await device.videoCodec.readInfo(uri);
  const thumbnailUri = joinUri(directory, 'thumbnail.jpg');
  await device.videoFrames.writeThumbnail(uri, 0, VIDEO_THUMBNAIL_SIDE_PX, thumbnailUri);
  return { ...info, kind: 'video', format, isH264: structure.isH264, thumbnailUri };
}

async function readFormat(device: Device, uri: string): Promise<FileFormat> {
  const signature = await withFile(device.files, uri, 'read', (handle) =>
    handle.read(0, SIGNATURE_BYTE_COUNT),
  );
  if (signature.length === 0) throw new AppError('file-empty', 'The file has 0 bytes');
  const format = detectFormat(signature);
  if (!format) throw new AppError('unsupported-format', 'The signature matches no known format');
  return format;
}

async function importFile(
  device: Device,
  file: ExternalFile,
  fileCount: number,
  request: ImportRequest,
): Promise<MediaInput> {
  const { files } = device;
  const id = device.system.createUuid();
  const directory = joinUri(request.directory, id);
  try {
    const copyUri = joinUri(directory, 'original');
    await files.copyFile(file.uri, copyUri);
    const format = await readFormat(device, copyUri);
    const errorCode = getFormatErrorCode(request.kind, format, fileCount);
    if (errorCode) {
      throw new AppError(errorCode, `kind ${request.kind} refuses ${format}`, {
        format: FORMAT_TRAITS[format].label,
      });
    }

    // AVFoundation chooses its parser by extension.
    const { extension } = FORMAT_TRAITS[format];
    const uri = `${copyUri}.${extension}`;
    await files.moveFile(copyUri, uri);
    const properties = isVideoFormat(format)
      ? await importVideo(device, uri, format, directory)
      : await importImage(device, uri, directory, request.signal);
    const name = file.name || `${properties.kind}.${extension}`;
    return { ...properties, id, uri, name, byteCount: (await files.getSize(uri)) ?? 0 };
  } catch (error) {
    await files.deletePath(directory);
    // A failed copy is `save-failed` to the file store, but here it is the source that could not be read.
    if (error instanceof AppError && error.code !== 'save-failed') throw error;
    throw new AppError('file-unreadable', String(error));
  }
}

/**
 * Copies, identifies and checks each file. A bad file among good ones is reported in `rejectedFiles`;
 * the import throws when too few usable files remain.
 */
export async function importMedia(
  device: Device,
  externalFiles: ExternalFile[],
  request: ImportRequest,
): Promise<ImportResult> {
  const { minCount, maxCount: defaultMaxCount } = INPUT_RULES[request.kind];
  const maxCount = request.maxCount ?? defaultMaxCount;
  const fileCount = externalFiles.length;
  if (fileCount > maxCount) {
    throw new AppError('too-many-files', `fileCount ${fileCount} exceeds ${maxCount}`, {
      fileCount,
      limit: maxCount,
    });
  }

  const inputs: MediaInput[] = [];
  const rejectedFiles: RejectedFile[] = [];
  for (const [index, file] of externalFiles.entries()) {
    throwIfAborted(request.signal);
    request.onProgress?.(index);
    try {
      inputs.push(await importFile(device, file, fileCount, request));
    } catch (error) {
      rejectedFiles.push({ name: file.name ?? String(index + 1), error: toAppError(error) });
    }
  }
  throwIfAborted(request.signal);
  if (inputs.length >= minCount) return { inputs, rejectedFiles };

  for (const input of inputs) await device.files.deletePath(joinUri(request.directory, input.id));
  throw (
    rejectedFiles[0]?.error ??
    new AppError('too-few-files', `fileCount ${fileCount} is below ${minCount}`, { limit: minCount })
  );
}
