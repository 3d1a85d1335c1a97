import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';

import type { TimedFrame } from '@/domain/device/video';
import { createOutputBaseName } from '@/domain/fileNames';
import { toRect } from '@/domain/geometry';
import type { ImageInput } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import { drawImageInRect, type Scene } from '@/services/drawing/scene';
import { renderScene } from '@/services/encodeImage';
import { forEachGifFrame, readGifDelays } from '@/services/gif/gifFrames';
import type { JobContext } from '@/services/jobTask';
import { assertFreeSpace } from '@/services/video/videoJob';
import { withStallTimeout } from '@/services/video/withStallTimeout';

import {
  getTotalDurationMs,
  planGifVideoBitrate,
  planGifVideoLayout,
  type GifVideoLayout,
} from './planGifVideo';

/** JPEG composites on white, and is faster to write and smaller on disk than PNG. */
const FRAME_ENCODING = { format: 'jpeg', quality: 95 } as const;
/** Covers the frame files and the video. */
const DISK_BYTES_PER_PIXEL = 0.6;
/** The share of the progress that writing the frames takes; encoding takes the rest. */
const FRAME_PROGRESS_SHARE = 0.6;

function createFrameScene(image: SkImage, { size, contentRect }: GifVideoLayout): Scene {
  const source = toRect({ width: image.width(), height: image.height() });
  const isReduced = contentRect.width < source.width || contentRect.height < source.height;
  return {
    size,
    draw(canvas) {
      if (isReduced) drawImageInRect(canvas, image, contentRect);
      // Interpolation would blur pixel art, and any GIF that is stretched by one pixel.
      else canvas.drawImageRectOptions(image, source, contentRect, FilterMode.Nearest, MipmapMode.None, null);
    },
  };
}

/** Writes each frame to a file, so that one at a time is in memory, and encodes the files with their delays. */
export async function convertGifToMp4(context: JobContext, input: ImageInput): Promise<OutputFile> {
  const { device, signal, reportProgress } = context;
  const delaysMs = await readGifDelays(device.files, input.uri);
  const layout = planGifVideoLayout(input);
  const { size } = layout;
  await assertFreeSpace(device.files, size.width * size.height * delaysMs.length * DISK_BYTES_PER_PIXEL);

  const frames: TimedFrame[] = [];
  await forEachGifFrame(context, input, delaysMs.length, async (image, frameIndex) => {
    const { uri } = await renderScene(context, createFrameScene(image, layout), FRAME_ENCODING);
    frames.push({ uri, durationMs: delaysMs[frameIndex] ?? 0 });
    reportProgress((FRAME_PROGRESS_SHARE * frames.length) / delaysMs.length);
  });

  const outputUri = context.createFileUri('mp4');
  const plan = {
    ...size,
    frames,
    outputUri,
    videoBitrate: planGifVideoBitrate(size, delaysMs, input.byteCount),
  };
  await withStallTimeout(
    (onProgress, callSignal) => device.videoCodec.encodeFrames(plan, onProgress, callSignal),
    (fraction) => reportProgress(FRAME_PROGRESS_SHARE + fraction * (1 - FRAME_PROGRESS_SHARE)),
    signal,
  );
  for (const frame of frames) await device.files.deletePath(frame.uri);

  return {
    uri: outputUri,
    format: 'mp4',
    baseName: createOutputBaseName(input.name),
    size,
    video: { durationMs: getTotalDurationMs(delaysMs), hasAudio: false },
  };
}
