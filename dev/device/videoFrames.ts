import type { VideoFrameExtractor } from '@/domain/device/video';
import { AppError, throwIfAborted } from '@/domain/errors';
import { limitSize, scaleSize, type Size } from '@/domain/geometry';
import { colors, fontFamilies, heroGradientColors } from '@/theme/tokens';

import { createElement } from '../ui/createElement';
import { createContext, drawToSize } from './canvas';
import { readBlob, writeBlob } from './sandbox';
import { videoCodec } from './videoCodec';

function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve(), { once: true });
    video.onerror = () => reject(new AppError('unsupported-codec', `Video error: ${video.error?.message}`));
  });
}

function releaseVideo(video: HTMLVideoElement): void {
  URL.revokeObjectURL(video.src);
  video.removeAttribute('src');
  video.load();
}

/** Resolves once the first frame is decoded. The caller passes the element to `releaseVideo`. */
async function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = createElement('video', { preload: 'auto', src: URL.createObjectURL(await readBlob(uri)) });
  try {
    await waitForEvent(video, 'loadeddata');
    // Chromium loads only the audio track of a file whose video codec it lacks.
    if (video.videoWidth === 0) throw new AppError('unsupported-codec', `No playable video track in ${uri}`);
    return video;
  } catch (error) {
    releaseVideo(video);
    throw error;
  }
}

async function encodeFrame(
  video: HTMLVideoElement,
  timeMs: number,
  maxSize: Size,
  mimeType: string,
): Promise<Blob> {
  video.currentTime = timeMs / 1000;
  await waitForEvent(video, 'seeked');
  const { videoWidth: width, videoHeight: height } = video;
  const size = scaleSize({ width, height }, Math.min(1, maxSize.width / width, maxSize.height / height));
  return drawToSize(video, size).canvas.convertToBlob({ type: mimeType });
}

async function encodeThumbnail(uri: string, timeMs: number, maxSize: Size): Promise<Blob> {
  const video = await loadVideo(uri);
  try {
    return await encodeFrame(video, timeMs, maxSize, 'image/jpeg');
  } finally {
    releaseVideo(video);
  }
}

/** A labeled frame for an intact video that a phone would decode and the browser cannot: HEVC, or a simulated output. */
async function encodePlaceholder(uri: string, maxSide: number): Promise<Blob> {
  const { width, height } = limitSize(await videoCodec.readInfo(uri), maxSide);
  const context = createContext({ width, height });
  const gradient = context.createLinearGradient(0, 0, width, height);
  heroGradientColors.forEach((color, index) =>
    gradient.addColorStop(index / (heroGradientColors.length - 1), color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
  context.fillStyle = colors.secondary;
  context.font = `${Math.min(width, height) / 10}px ${fontFamilies.medium}`;
  context.textAlign = 'center';
  context.fillText('Simulated frame', width / 2, height / 4);
  return context.canvas.convertToBlob({ type: 'image/jpeg' });
}

export const videoFrames: VideoFrameExtractor = {
  async openVideo(uri) {
    const video = await loadVideo(uri);
    return {
      async writeFrames(requests, signal) {
        for (const { timeMs, maxSize, outputUri } of requests) {
          throwIfAborted(signal);
          // The element has one playback position, so concurrent calls take turns.
          const blob = await navigator.locks.request(video.src, () =>
            encodeFrame(video, timeMs, maxSize, 'image/png'),
          );
          await writeBlob(outputUri, blob);
        }
      },
      release: () => releaseVideo(video),
    };
  },
  async writeThumbnail(uri, timeMs, maxSide, outputUri) {
    const maxSize = { width: maxSide, height: maxSide };
    const blob = await encodeThumbnail(uri, timeMs, maxSize).catch(() => encodePlaceholder(uri, maxSide));
    await writeBlob(outputUri, blob);
  },
};
