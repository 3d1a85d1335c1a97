import type { FileStore } from '@/domain/device/storage';
import { AppError } from '@/domain/errors';
import { isImageFormat, isVideoFormat } from '@/domain/fileFormats';
import { BYTES_PER_MB } from '@/domain/limits';
import type { ImageHeader } from '@/domain/media';
import type { Output, OutputFile } from '@/domain/outputs';
import { copyExif } from '@/formats/copyExif';
import { stripMetadata } from '@/formats/stripMetadata';
import { stripVideoMetadata } from '@/formats/video/stripVideoMetadata';
import { writeDensity } from '@/formats/writeDensity';

import { verifyByteCount, verifyImage, verifyPdf, verifyVideo } from './verifyOutput';
import { withFile } from './withFile';

/** With less free space than this, an incomplete output is attributed to the disk. */
const LOW_SPACE_BYTE_COUNT = 10 * BYTES_PER_MB;

type Measurements = Pick<Output, 'byteCount' | 'size' | 'durationMs' | 'isMultiFrame' | 'preview'>;

async function finalizeImage(files: FileStore, file: OutputFile): Promise<ImageHeader> {
  const encodedBytes = await files.readBytes(file.uri);
  let bytes = stripMetadata(encodedBytes);
  if (file.exifSourceUri) bytes = copyExif(await files.readBytes(file.exifSourceUri), bytes);
  if (file.densityDpi) bytes = writeDensity(bytes, file.densityDpi);
  if (bytes !== encodedBytes) {
    await files.writeBytes(file.uri, bytes);
    bytes = await files.readBytes(file.uri);
  }
  return verifyImage(bytes, file);
}

async function finalizeFile(files: FileStore, file: OutputFile): Promise<Omit<Measurements, 'byteCount'>> {
  const { uri, format, size } = file;
  if (isVideoFormat(format)) {
    await withFile(files, uri, 'update', stripVideoMetadata);
    return { ...(await verifyVideo(files, file)), isMultiFrame: false, preview: null };
  }
  const isMultiFrame = isImageFormat(format) && (await finalizeImage(files, file)).frameCount > 1;
  if (format === 'pdf') await verifyPdf(files, uri);
  return { size, durationMs: null, isMultiFrame, preview: file.preview ?? (size && { uri, ...size }) };
}

/** Ends every job: applies the metadata rule to `file` in place, reads it back, and measures it. */
export async function finalizeOutput(files: FileStore, file: OutputFile): Promise<Measurements> {
  try {
    return { ...(await finalizeFile(files, file)), byteCount: await verifyByteCount(files, file) };
  } catch (error) {
    const isDiskFull =
      (error instanceof AppError && error.code === 'not-enough-space') ||
      (await files.getFreeByteCount()) < LOW_SPACE_BYTE_COUNT;
    throw new AppError(isDiskFull ? 'not-enough-space' : 'encode-failed', String(error));
  }
}
