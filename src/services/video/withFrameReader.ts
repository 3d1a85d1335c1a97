import type { Size } from '@/domain/geometry';
import type { PixelBuffer, VideoInput } from '@/domain/media';

import type { JobContext } from '../jobTask';

/** Resolves to the upright frame that is displayed at `timeMs`. `size` is at most the video's. */
type ReadFrame = (timeMs: number, size: Size) => Promise<PixelBuffer>;

/** Opens `input` for the duration of `task`. One frame at a time is on disk. */
export async function withFrameReader<Result>(
  { device, signal, createFileUri }: JobContext,
  input: VideoInput,
  task: (readFrame: ReadFrame) => Promise<Result>,
): Promise<Result> {
  const reader = await device.videoFrames.openVideo(input.uri, signal);
  try {
    return await task(async (timeMs, size) => {
      const outputUri = createFileUri('png');
      // Only the width constrains the frame: a rounded height could narrow it by a pixel.
      await reader.writeFrames(
        [{ timeMs, maxSize: { width: size.width, height: input.height }, outputUri }],
        signal,
      );
      const pixels = await device.imageCodec.decodePixels(outputUri, size, signal);
      await device.files.deletePath(outputUri);
      return pixels;
    });
  } finally {
    reader.release();
  }
}
