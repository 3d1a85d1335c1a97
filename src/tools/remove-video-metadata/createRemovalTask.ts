import type { VideoInput } from '@/domain/media';
import { planTrim } from '@/domain/video/planTrim';
import type { JobTask } from '@/services/jobTask';
import { copyVideo } from '@/services/video/copyVideo';
import { createVideoTask } from '@/services/video/createVideoTask';
import { transcodeVideo } from '@/services/video/transcodeVideo';

/**
 * Every job strips the metadata of its output, so a copy suffices. A camera that records a telemetry
 * track may also write positions into the video stream, so such a file is transcoded.
 */
export function createRemovalTask(input: VideoInput, hasLocationTrack: boolean): JobTask {
  return createVideoTask(
    input,
    { nameSuffix: 'clean', usesEncoder: hasLocationTrack },
    (context, createOutputUri) =>
      hasLocationTrack
        ? transcodeVideo(
            context,
            input,
            planTrim(input, { startMs: 0, endMs: input.durationMs }),
            createOutputUri,
          )
        : copyVideo(context, input, { keepsAudio: true }, createOutputUri),
  );
}
