import { createOutputBaseName } from '@/domain/fileNames';
import { clampNumber } from '@/domain/geometry';
import type { VideoInfo, VideoInput } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import { createSkiaImage } from '@/services/decodeImage';
import { createImageScene } from '@/services/drawing/scene';
import { renderScene, type ImageEncoding } from '@/services/encodeImage';
import type { JobContext } from '@/services/jobTask';
import { withFrameReader } from '@/services/video/withFrameReader';

function getFrameDurationMs({ frameRate }: VideoInfo): number {
  return 1000 / frameRate;
}

export function getFrameCount(video: VideoInfo): number {
  return Math.max(1, Math.round(video.durationMs / getFrameDurationMs(video)));
}

/** Returns the frame that is displayed at `timeMs`, within the video. */
export function getFrameIndex(video: VideoInfo, timeMs: number): number {
  return clampNumber(Math.floor(timeMs / getFrameDurationMs(video)), 0, getFrameCount(video) - 1);
}

/** Returns the middle of the frame, where a rounded timestamp cannot select its neighbor. */
export function getFrameTimeMs(video: VideoInfo, frameIndex: number): number {
  return (frameIndex + 0.5) * getFrameDurationMs(video);
}

export async function extractVideoFrame(
  context: JobContext,
  input: VideoInput,
  frameIndex: number,
  encoding: ImageEncoding,
): Promise<OutputFile> {
  const pixels = await withFrameReader(context, input, (readFrame) =>
    readFrame(getFrameTimeMs(input, frameIndex), { width: input.width, height: input.height }),
  );
  const image = createSkiaImage(pixels);
  try {
    return {
      ...(await renderScene(context, createImageScene(image, input), encoding)),
      baseName: createOutputBaseName(input.name, `frame-${frameIndex + 1}`),
    };
  } finally {
    image.dispose();
  }
}
