import { AppError } from '@/domain/errors';
import type { VideoInput } from '@/domain/media';
import { estimateByteCount, type EncodeSettings } from '@/domain/video/encodeSettings';
import { readVideoStructure } from '@/formats/video/readVideoStructure';

import { verifyVideo } from '../verifyOutput';
import { withFile } from '../withFile';
import {
  assertFreeSpace,
  type CreateOutputUri,
  type VideoJobContext,
  type VideoOutputFile,
} from './videoJob';
import { withStallTimeout } from './withStallTimeout';

/** An encoder may exceed the requested bitrate by about a sixth. */
const FREE_SPACE_FACTOR = 1.25;

/**
 * Encodes `input` once, and checks the output's tracks, size and duration. Throws the codes of
 * `VideoCodec`, `encoder-stalled` and `not-enough-space`, and then leaves no file.
 */
export async function transcodeVideo(
  { files, videoCodec, signal, reportProgress }: VideoJobContext,
  input: VideoInput,
  settings: EncodeSettings,
  createOutputUri: CreateOutputUri,
): Promise<VideoOutputFile> {
  await assertFreeSpace(files, estimateByteCount(settings) * FREE_SPACE_FACTOR);
  const hasAudio = settings.audioBitrate !== null;
  // Without its sound, a video ends with its last frame.
  const { videoDurationMs } = await withFile(files, input.uri, 'read', readVideoStructure);
  const endMs = hasAudio ? settings.endMs : Math.min(settings.endMs, videoDurationMs);
  const output: VideoOutputFile = {
    uri: createOutputUri('mp4'),
    format: 'mp4',
    size: { width: settings.width, height: settings.height },
    video: { durationMs: endMs - settings.startMs, hasAudio },
  };
  const plan = { ...settings, endMs, inputUri: input.uri, outputUri: output.uri };
  try {
    await withStallTimeout(
      (onProgress, callSignal) => videoCodec.transcode(plan, onProgress, callSignal),
      reportProgress,
      signal,
    );
    await verifyVideo(files, { ...output, baseName: '' }).catch((error: unknown) => {
      // An unreadable output is the encoder's fault; `file-damaged` would blame the user's video.
      throw new AppError('encode-failed', String(error));
    });
    return output;
  } catch (error) {
    await files.deletePath(output.uri);
    throw error;
  }
}
