import { createOutputBaseName } from '@/domain/fileNames';
import { getContainRect, getCoverRect, toRect, type Size } from '@/domain/geometry';
import { computeFrameDelays, type ClipFramePlan } from '@/domain/gif/timing';
import {
  getImageSource,
  type ImageInput,
  type MediaInput,
  type PixelBuffer,
  type VideoInput,
} from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import { writeGif, type GifRequest } from '@/formats/gifWriter/writeGif';
import { withDecodedImage } from '@/services/decodeImage';
import { flattenScene, readScenePixels } from '@/services/drawing/rasterizeScene';
import { drawImageInRect } from '@/services/drawing/scene';
import type { JobContext, JobTask } from '@/services/jobTask';
import { withFrameReader } from '@/services/video/withFrameReader';
import { withFile } from '@/services/withFile';

interface GifOptions {
  size: Size;
  isLooping: boolean;
}

interface PhotoGifOptions extends GifOptions {
  photoDurationMs: number;
  /** A photo of another aspect ratio is cropped. Otherwise it gets white bars. */
  cropsPhotos: boolean;
}

export type PhotoList = [ImageInput, ...ImageInput[]];

function getItem<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside ${items.length} items`);
  return item;
}

/** Streams the frames of `request` into a new file that is named after `input`. */
async function writeGifFile(
  { device, signal, createFileUri, reportProgress }: JobContext,
  input: MediaInput,
  request: Omit<GifRequest, 'writeBytes' | 'onProgress'>,
): Promise<OutputFile> {
  const uri = createFileUri('gif');
  await withFile(device.files, uri, 'create', (handle) => {
    let offset = 0;
    const writeBytes = (bytes: Uint8Array): void => {
      handle.write(offset, bytes);
      offset += bytes.length;
    };
    return writeGif({ ...request, writeBytes, onProgress: reportProgress }, signal);
  });
  return {
    uri,
    format: 'gif',
    baseName: createOutputBaseName(input.name, 'animated'),
    size: request.size,
  };
}

export function createClipGifTask(
  input: VideoInput,
  { timesMs, delaysMs }: ClipFramePlan,
  { size, isLooping }: GifOptions,
): JobTask {
  const run = (context: JobContext): Promise<OutputFile> =>
    withFrameReader(context, input, (readFrame) =>
      writeGifFile(context, input, {
        sourceKind: 'clip',
        size,
        delaysMs,
        isLooping,
        readFrame: (frameIndex) => readFrame(getItem(timesMs, frameIndex), size),
      }),
    );
  // The system takes the video decoder away in the background, too.
  return { start: 'manual', hidesSizeChange: true, needsForeground: true, steps: [{ inputs: [input], run }] };
}

function readPhotoFrame(
  context: JobContext,
  photo: ImageInput,
  { size, cropsPhotos }: PhotoGifOptions,
): Promise<PixelBuffer> {
  const rect = (cropsPhotos ? getCoverRect : getContainRect)(photo, toRect(size));
  const maxSide = Math.ceil(Math.max(rect.width, rect.height));
  return withDecodedImage(context, getImageSource(photo), maxSide, (image) =>
    readScenePixels(
      context.device,
      flattenScene({ size, draw: (canvas) => drawImageInRect(canvas, image, rect) }),
    ),
  );
}

export function createPhotoGifTask(photos: PhotoList, options: PhotoGifOptions): JobTask {
  const run = (context: JobContext): Promise<OutputFile> =>
    writeGifFile(context, photos[0], {
      sourceKind: 'photos',
      size: options.size,
      delaysMs: computeFrameDelays(photos.length, options.photoDurationMs),
      isLooping: options.isLooping,
      readFrame: (frameIndex) => readPhotoFrame(context, getItem(photos, frameIndex), options),
    });
  return { start: 'manual', hidesSizeChange: true, steps: [{ inputs: photos, run }] };
}
