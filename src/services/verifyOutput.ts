import type { FileStore } from '@/domain/device/storage';
import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { ImageHeader } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import { readImageHeader } from '@/formats/readImageHeader';
import { readVideoStructure } from '@/formats/video/readVideoStructure';

import { withFile } from './withFile';

/** Hardware encoders may round each side to a whole macroblock. */
const VIDEO_SIDE_TOLERANCE_PX = 16;
const MIN_DURATION_TOLERANCE_MS = 500;
const DURATION_TOLERANCE_RATIO = 0.05;
const PDF_TRAILER_BYTE_COUNT = 16;

function assertOutput(condition: boolean, description: string): void {
  if (!condition) throw new AppError('encode-failed', `Output verification failed: ${description}`);
}

function assertSize(actual: Size, expected: Size | null, tolerancePx: number): void {
  const difference = expected
    ? Math.max(Math.abs(actual.width - expected.width), Math.abs(actual.height - expected.height))
    : 0;
  assertOutput(
    difference <= tolerancePx,
    `size is ${actual.width} × ${actual.height}, expected ${expected?.width} × ${expected?.height}`,
  );
}

export function verifyImage(bytes: Uint8Array, file: OutputFile): ImageHeader {
  const header = readImageHeader(bytes);
  assertOutput(header.format === file.format, `format is ${header.format}, expected ${file.format}`);
  assertSize(header, file.size, 0);
  return header;
}

/** Returns the measured size and duration. */
export async function verifyVideo(
  files: FileStore,
  file: OutputFile,
): Promise<{ size: Size; durationMs: number }> {
  const structure = await withFile(files, file.uri, 'read', readVideoStructure);
  assertOutput(structure.hasVideo, 'the video track is missing');
  assertSize(structure, file.size, VIDEO_SIDE_TOLERANCE_PX);
  if (file.video) {
    const { durationMs, hasAudio } = file.video;
    const toleranceMs = Math.max(MIN_DURATION_TOLERANCE_MS, durationMs * DURATION_TOLERANCE_RATIO);
    assertOutput(structure.hasAudio === hasAudio, `hasAudio is ${structure.hasAudio}, expected ${hasAudio}`);
    assertOutput(
      Math.abs(structure.durationMs - durationMs) <= toleranceMs,
      `durationMs is ${structure.durationMs}, expected ${durationMs}`,
    );
  }
  return {
    size: { width: structure.width, height: structure.height },
    durationMs: Math.round(structure.durationMs),
  };
}

export async function verifyPdf(files: FileStore, uri: string): Promise<void> {
  const trailer = await withFile(files, uri, 'read', (handle) =>
    handle.read(Math.max(0, handle.getSize() - PDF_TRAILER_BYTE_COUNT), PDF_TRAILER_BYTE_COUNT),
  );
  assertOutput(new TextDecoder().decode(trailer).includes('%%EOF'), 'the PDF has no end marker');
}

/** Returns the size of the file, which is not empty and is within its limit. */
export async function verifyByteCount(files: FileStore, file: OutputFile): Promise<number> {
  const byteCount = (await files.getSize(file.uri)) ?? 0;
  assertOutput(byteCount > 0, 'the file is empty');
  assertOutput(
    byteCount <= (file.maxByteCount ?? Infinity),
    `byteCount ${byteCount} exceeds ${file.maxByteCount}`,
  );
  return byteCount;
}
