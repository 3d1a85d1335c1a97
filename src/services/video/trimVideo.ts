import type { VideoInput } from '@/domain/media';
import type { EncodeSettings } from '@/domain/video/encodeSettings';
import { planTrimRetry } from '@/domain/video/planTrim';
import { readVideoStructure } from '@/formats/video/readVideoStructure';

import { withFile } from '../withFile';
import { transcodeVideo } from './transcodeVideo';
import { limitProgress, type CreateOutputUri, type VideoJobContext, type VideoOutputFile } from './videoJob';

/** Most jobs end after the first pass. */
const FIRST_PASS_PROGRESS = 0.9;

/** Encodes the `settings` of `planTrim`, and once more if an overshoot made the cut larger than `input`. */
export async function trimVideo(
  context: VideoJobContext,
  input: VideoInput,
  settings: EncodeSettings,
  createOutputUri: CreateOutputUri,
): Promise<VideoOutputFile> {
  const output = await transcodeVideo(
    limitProgress(context, 0, FIRST_PASS_PROGRESS),
    input,
    settings,
    createOutputUri,
  );
  const { videoBitrate } = await withFile(context.files, output.uri, 'read', readVideoStructure);
  const retrySettings = planTrimRetry(input, settings, videoBitrate);
  if (!retrySettings) return output;
  await context.files.deletePath(output.uri);
  return transcodeVideo(limitProgress(context, FIRST_PASS_PROGRESS), input, retrySettings, createOutputUri);
}
