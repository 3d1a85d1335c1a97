import { throwIfAborted } from '@/domain/errors';
import type { VideoInput } from '@/domain/media';
import { readVideoStructure } from '@/formats/video/readVideoStructure';
import { removeAudioTracks } from '@/formats/video/removeAudioTracks';

import { withFile } from '../withFile';
import {
  assertFreeSpace,
  type CreateOutputUri,
  type VideoJobContext,
  type VideoOutputFile,
} from './videoJob';

/**
 * Copies a video without re-encoding, in its own format. Since every job strips metadata, this is
 * all of Remove Video Location (`keepsAudio: true`) and of Mute Video (`keepsAudio: false`).
 * Throws `not-enough-space` or `cancelled`, and then leaves no file.
 */
export async function copyVideo(
  { files, signal, reportProgress }: VideoJobContext,
  input: VideoInput,
  { keepsAudio }: { keepsAudio: boolean },
  createOutputUri: CreateOutputUri,
): Promise<VideoOutputFile> {
  await assertFreeSpace(files, input.byteCount);
  const structure = await withFile(files, input.uri, 'read', readVideoStructure);
  const uri = createOutputUri(input.format);
  try {
    if (keepsAudio) {
      await files.copyFile(input.uri, uri);
      throwIfAborted(signal);
      reportProgress(1);
    } else {
      await withFile(files, input.uri, 'read', (source) =>
        withFile(files, uri, 'create', (destination) =>
          removeAudioTracks(source, destination, reportProgress, signal),
        ),
      );
    }
  } catch (error) {
    await files.deletePath(uri);
    throw error;
  }
  return {
    uri,
    format: input.format,
    size: { width: structure.width, height: structure.height },
    video: keepsAudio
      ? { durationMs: structure.durationMs, hasAudio: structure.hasAudio }
      : { durationMs: structure.videoDurationMs, hasAudio: false },
  };
}
