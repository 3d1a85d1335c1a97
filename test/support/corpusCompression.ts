import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import type { VideoInput } from '@/domain/media';
import { joinUri } from '@/domain/uris';
import type { SizeTarget } from '@/domain/video/planCompression';
import { readVideoStructure } from '@/formats/video/readVideoStructure';
import { finalizeOutput } from '@/services/finalizeOutput';
import { compressVideo, type CompressionDetails } from '@/services/video/compressVideo';
import type { VideoJobContext, VideoOutputFile } from '@/services/video/videoJob';
import { withFile } from '@/services/withFile';

import { createFfmpegVideoCodec } from '../device/ffmpegVideoCodec';
import { createNodeFileStore, toPath, toUri } from '../device/nodeFileStore';
import { createTestDirectory } from '../device/testDirectories';

/** Corpus videos, repeated without re-encoding. */
export const LONG_VIDEOS = [
  { name: 'over 60 MB', sourcePath: 'clips/forest-moving-camera-gps.mp4', playCount: 7 },
  { name: '5 minutes', sourcePath: 'video/iphone-6-h264-rotated-gps.mov', playCount: 75 },
];

export function buildLongVideo(sourcePath: string, playCount: number): string {
  const outputPath = path.join(createTestDirectory(), path.basename(sourcePath));
  const inputArguments = ['-stream_loop', `${playCount - 1}`, '-i', sourcePath];
  const outputArguments = ['-c', 'copy', '-metadata', 'location=+48.8584+002.2945/', outputPath];
  execFileSync('ffmpeg', ['-v', 'error', ...inputArguments, ...outputArguments]);
  return outputPath;
}

/** Runs a video service on the file at `inputPath` with ffmpeg, and finalizes the output as a job does. */
export async function runWithFfmpeg<Details>(
  inputPath: string,
  runService: (
    context: VideoJobContext,
    input: VideoInput,
    createOutputUri: (format: string) => string,
  ) => Promise<VideoOutputFile<Details>>,
): Promise<{ input: VideoInput; outputPath: string; details?: Details }> {
  const files = createNodeFileStore();
  const videoCodec = createFfmpegVideoCodec();
  const input: VideoInput = {
    ...(await videoCodec.readInfo(toUri(inputPath))),
    kind: 'video',
    isH264: (await withFile(files, toUri(inputPath), 'read', readVideoStructure)).isH264,
    format: inputPath.endsWith('.mov') ? 'mov' : 'mp4',
    id: 'input',
    uri: toUri(inputPath),
    name: path.basename(inputPath),
    byteCount: fs.statSync(inputPath).size,
    thumbnailUri: '',
  };
  let fileCount = 0;
  const context = {
    files,
    videoCodec,
    signal: new AbortController().signal,
    reportProgress: () => undefined,
  };
  const output = await runService(context, input, (format) =>
    joinUri(files.cacheDirectory, `${++fileCount}.${format}`),
  );
  await finalizeOutput(files, { ...output, baseName: 'output' });
  return { input, outputPath: toPath(output.uri), details: output.details };
}

export function compressWithFfmpeg(
  inputPath: string,
  target: SizeTarget,
): ReturnType<typeof runWithFfmpeg<CompressionDetails>> {
  return runWithFfmpeg(inputPath, (context, input, createOutputUri) =>
    compressVideo(context, input, { target, keepsAudio: true }, createOutputUri),
  );
}
