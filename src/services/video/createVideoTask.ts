import { createOutputBaseName } from '@/domain/fileNames';
import type { VideoInput } from '@/domain/media';

import type { JobContext, JobTask } from '../jobTask';
import type { CreateOutputUri, VideoJobContext, VideoOutputFile } from './videoJob';

interface VideoTaskOptions {
  nameSuffix: string;
  /** Encoding is slow, so it waits for the start button and needs the foreground. A copy starts by itself. */
  usesEncoder: boolean;
}

/** Returns a task whose only step turns `input` into one video. */
export function createVideoTask<Details>(
  input: VideoInput,
  { nameSuffix, usesEncoder }: VideoTaskOptions,
  writeVideo: (
    context: VideoJobContext,
    createOutputUri: CreateOutputUri,
  ) => Promise<VideoOutputFile<Details>>,
): JobTask<Details> {
  const run = async (context: JobContext) => ({
    ...(await writeVideo({ ...context.device, ...context }, context.createFileUri)),
    baseName: createOutputBaseName(input.name, nameSuffix),
  });
  return {
    start: usesEncoder ? 'manual' : 'auto',
    needsForeground: usesEncoder,
    steps: [{ inputs: [input], run }],
  };
}
