import { videoCodecModule, type VideoInfo } from '@modules/video-codec/VideoCodecModule';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';
import type { FrameRequest, VideoFrameExtractor } from '@/domain/device/video';
import { AppError, throwIfAborted } from '@/domain/errors';
import { clampNumber, limitSize, type Size } from '@/domain/geometry';
import { runAbortable } from './abortableCalls';
import { fileStore } from './fileStore';
import { getResizeSteps } from './imagePlans';
import { toVideoError } from './videoErrors';
import { fitSize, getSeekTimeMs } from './videoFrameSampling';

const IS_ANDROID = Platform.OS === 'android';
const LOAD_TIMEOUT_MS = 15_000;
/** All frames of a batch are in memory at once, and a batch cannot be cancelled. */
const MAX_BATCH_FRAME_COUNT = 10;
const MAX_BATCH_PIXEL_COUNT = 12_000_000;
const THUMBNAIL_QUALITY = 0.85;

interface OutputImage {
  uri: string;
  size: Size;
  options: SaveOptions;
}

async function writeImage(
  source: string | VideoThumbnail,
  sourceSize: Size,
  output: OutputImage,
): Promise<void> {
  const context = ImageManipulator.manipulate(source);
  let image;
  let temporaryUri;
  try {
    for (const size of getResizeSteps(sourceSize, output.size)) context.resize(size);
    image = await context.renderAsync();
    temporaryUri = (await image.saveAsync(output.options)).uri;
    await fileStore.moveFile(temporaryUri, output.uri);
  } finally {
    image?.release();
    context.release();
    if (temporaryUri) await fileStore.deletePath(temporaryUri);
  }
}

async function waitForSourceLoad(player: VideoPlayer, signal: AbortSignal): Promise<void> {
  const subscriptions: { remove(): void }[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const listenForLoad = (): Promise<void> =>
    new Promise((resolve, reject) => {
      const rejectLoad = (message: string): void => reject(new AppError('unsupported-codec', message));
      timer = setTimeout(
        () => rejectLoad(`The player did not load in ${LOAD_TIMEOUT_MS} ms`),
        LOAD_TIMEOUT_MS,
      );
      subscriptions.push(
        // The event also fires, without a source, for the player's initial empty state.
        player.addListener('sourceLoad', ({ videoSource }) => videoSource && resolve()),
        player.addListener('statusChange', ({ error }) => error && rejectLoad(error.message)),
      );
    });
  try {
    await runAbortable(listenForLoad, signal);
  } finally {
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

async function openPlayer(uri: string, signal: AbortSignal): Promise<VideoPlayer> {
  // Android reads frames without playback, from a path that it does not percent-decode.
  if (IS_ANDROID) return createVideoPlayer(decodeURIComponent(uri));

  // iOS returns no frames until the source has loaded.
  const player = createVideoPlayer(uri);
  try {
    await waitForSourceLoad(player, signal);
    return player;
  } catch (error) {
    player.release();
    throw error;
  }
}

/** Returns a size that suffices for every request. Android would enlarge frames to a larger one. */
function getDecodeSize(info: VideoInfo, requests: FrameRequest[]): Size {
  const maxSize = {
    width: Math.max(...requests.map((request) => request.maxSize.width)),
    height: Math.max(...requests.map((request) => request.maxSize.height)),
  };
  const size = fitSize(info, maxSize);
  // Android's frame reader scales bilinearly too, so it performs only the first step.
  return IS_ANDROID ? (getResizeSteps(info, size)[0] ?? size) : size;
}

async function writeBatch(
  player: VideoPlayer,
  info: VideoInfo,
  requests: FrameRequest[],
  signal: AbortSignal,
): Promise<void> {
  const { width: maxWidth, height: maxHeight } = getDecodeSize(info, requests);
  const seconds = requests.map(
    ({ timeMs }) => getSeekTimeMs(timeMs, info, IS_ANDROID ? 'nearest' : 'displayed') / 1000,
  );
  const frames = await player.generateThumbnailsAsync(seconds, { maxWidth, maxHeight });
  try {
    for (const [index, request] of requests.entries()) {
      throwIfAborted(signal);
      const frame = frames[index];
      if (!frame) throw new AppError('unsupported-codec', `No frame was decoded at timeMs ${request.timeMs}`);
      await writeImage(frame, frame, {
        uri: request.outputUri,
        size: fitSize(info, request.maxSize),
        options: { format: SaveFormat.PNG },
      });
    }
  } finally {
    frames.forEach((frame) => frame.release());
  }
}

async function writeFrames(
  player: VideoPlayer,
  info: VideoInfo,
  requests: FrameRequest[],
  signal: AbortSignal,
): Promise<void> {
  const { width, height } = getDecodeSize(info, requests);
  const batchSize = clampNumber(
    Math.floor(MAX_BATCH_PIXEL_COUNT / (width * height)),
    1,
    MAX_BATCH_FRAME_COUNT,
  );
  try {
    for (let start = 0; start < requests.length; start += batchSize) {
      throwIfAborted(signal);
      await writeBatch(player, info, requests.slice(start, start + batchSize), signal);
    }
  } catch (error) {
    throw toVideoError(error, 'unsupported-codec');
  }
}

export const videoFrames: VideoFrameExtractor = {
  async openVideo(uri, signal) {
    try {
      const info = await runAbortable(() => videoCodecModule.readInfo(uri), signal);
      const player = await openPlayer(uri, signal);
      return {
        writeFrames: (requests, writeSignal) => writeFrames(player, info, requests, writeSignal),
        release: () => player.release(),
      };
    } catch (error) {
      throw toVideoError(error, 'unsupported-codec');
    }
  },

  async writeThumbnail(uri, timeMs, maxSide, outputUri) {
    let frame;
    try {
      // Both platforms take whole milliseconds, and write the frame at full size.
      frame = await getThumbnailAsync(uri, {
        time: Math.max(0, Math.round(timeMs)),
        quality: THUMBNAIL_QUALITY,
      });
      await writeImage(frame.uri, frame, {
        uri: outputUri,
        size: limitSize(frame, maxSide),
        options: { format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY },
      });
    } catch (error) {
      throw toVideoError(error, 'unsupported-codec');
    } finally {
      if (frame) await fileStore.deletePath(frame.uri);
    }
  },
};
