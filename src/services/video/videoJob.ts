import type { FileStore } from '@/domain/device/storage';
import type { ProgressListener, VideoCodec } from '@/domain/device/video';
import { AppError } from '@/domain/errors';
import type { VideoFormat } from '@/domain/fileFormats';
import type { OutputFile } from '@/domain/outputs';

/** From a `JobContext`: `{ ...context.device, ...context }`. */
export interface VideoJobContext {
  files: FileStore;
  videoCodec: VideoCodec;
  signal: AbortSignal;
  reportProgress: ProgressListener;
}

/** Returns a new URI at each call; `JobContext.createFileUri` fits. */
export type CreateOutputUri = (format: VideoFormat) => string;

/** With a `baseName`, the result of a job step. The job then strips its metadata and verifies it. */
export type VideoOutputFile<Details = undefined> = Omit<OutputFile<Details>, 'baseName'>;

export async function assertFreeSpace(files: FileStore, requiredByteCount: number): Promise<void> {
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new AppError('not-enough-space', `${requiredByteCount} bytes required, ${freeByteCount} free`);
  }
}

/** Returns `context` with its progress mapped to the range from `start` to `end`. */
export function limitProgress(context: VideoJobContext, start = 0, end = 1): VideoJobContext {
  return {
    ...context,
    reportProgress: (fraction) => context.reportProgress(Math.min(end, start + fraction * (end - start))),
  };
}
