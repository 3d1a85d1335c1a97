import { getCompressionFormat, type CompressionFormat } from '@/domain/compressionFormats';
import { throwIfAborted } from '@/domain/errors';
import { FORMAT_TRAITS } from '@/domain/fileFormats';
import { createOutputBaseName } from '@/domain/fileNames';
import { limitSize } from '@/domain/geometry';
import { BYTES_PER_KB, getMaxSide } from '@/domain/limits';
import type { ImageInput } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import type { Candidate, Measurement } from '@/domain/targetSize/candidates';
import { searchTargetSize, type TargetSizeMode } from '@/domain/targetSize/searchTargetSize';
import { joinUri } from '@/domain/uris';
import { copyOriginalImage, measureFinalByteCount } from '@/services/compressionFiles';
import { encodeImage } from '@/services/encodeImage';
import type { JobContext } from '@/services/jobTask';

import { isWithinTarget } from './targetRules';

/** The pass count is unknown in advance, so each pass reports this fraction of the remaining progress. */
const PROGRESS_PER_PASS = 0.2;

/** What outlives a run, so that the next run on the same photo repeats no encode. */
export interface SearchCache {
  /** Holds each input's latest result in both modes. The cache's owner deletes it. */
  directory: string;
  /** By input id and format. */
  measurements: Map<string, Measurement[]>;
}

export interface TargetOptions {
  targetKb: number;
  mode: TargetSizeMode;
  chosenFormat: CompressionFormat | null;
}

/** `uri` is in the cache's directory. */
export interface ModeResult extends Candidate {
  uri: string;
}

export type ModeResults = Record<TargetSizeMode, ModeResult>;

export interface TargetDetails {
  options: TargetOptions;
  /** Null for an input that was within the target and passed through. */
  results: ModeResults | null;
}

/** Searches in both modes. They share their measurements, so the second costs little or nothing. */
async function searchBothModes(
  context: JobContext,
  cache: SearchCache,
  input: ImageInput,
  format: CompressionFormat,
  targetBytes: number,
): Promise<ModeResults> {
  const { files } = context.device;
  const directory = joinUri(cache.directory, input.id);
  const cacheKey = `${input.id}.${format}`;
  const measurements = cache.measurements.get(cacheKey) ?? [];
  cache.measurements.set(cacheKey, measurements);
  let passCount = 0;

  function getFileName({ size, quality }: Candidate): string {
    return `${size.width}x${size.height}-${quality}.${FORMAT_TRAITS[format].extension}`;
  }

  async function encodeCandidate(candidate: Candidate): Promise<string> {
    throwIfAborted(context.signal);
    const encoded = await encodeImage(context, input, { format, quality: candidate.quality }, candidate.size);
    const uri = joinUri(directory, getFileName(candidate));
    await files.moveFile(encoded.uri, uri);
    context.reportProgress(1 - (1 - PROGRESS_PER_PASS) ** ++passCount);
    return uri;
  }

  async function measure(candidate: Candidate): Promise<number> {
    const byteCount = await measureFinalByteCount(files, await encodeCandidate(candidate));
    measurements.push({ ...candidate, byteCount });
    return byteCount;
  }

  async function searchMode(mode: TargetSizeMode): Promise<ModeResult> {
    const sourceSize = limitSize(input, getMaxSide(format));
    const request = { sourceSize, targetBytes, mode, measure, previousMeasurements: measurements };
    const { size, quality } = await searchTargetSize(request);
    const uri = joinUri(directory, getFileName({ size, quality }));
    // The file is gone when its candidate lost the search for an earlier target.
    if ((await files.getSize(uri)) === null) await encodeCandidate({ size, quality });
    return { uri, size, quality };
  }

  let keptFileNames: string[] = [];
  try {
    const results = { resolution: await searchMode('resolution'), quality: await searchMode('quality') };
    keptFileNames = Object.values(results).map(getFileName);
    return results;
  } finally {
    for (const { name, uri } of await files.listDirectory(directory)) {
      if (!keptFileNames.includes(name)) await files.deletePath(uri);
    }
  }
}

/** The output is a copy of the file that the search measured. */
export async function fitToTarget(
  context: JobContext,
  cache: SearchCache,
  input: ImageInput,
  options: TargetOptions,
): Promise<OutputFile<TargetDetails>> {
  const { targetKb, mode, chosenFormat } = options;
  const maxByteCount = targetKb * BYTES_PER_KB;
  const baseName = createOutputBaseName(input.name, `${targetKb}kb`);
  if (isWithinTarget(input, targetKb)) {
    const copy = await copyOriginalImage(context, input);
    return { ...copy, baseName, maxByteCount, details: { options, results: null } };
  }

  const format = getCompressionFormat(input, chosenFormat);
  const results = await searchBothModes(context, cache, input, format, maxByteCount);
  const uri = context.createFileUri(format);
  await context.device.files.copyFile(results[mode].uri, uri);
  return { uri, format, size: results[mode].size, baseName, maxByteCount, details: { options, results } };
}
