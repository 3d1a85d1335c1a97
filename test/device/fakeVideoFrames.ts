import sharp from 'sharp';

import type { VideoCodec, VideoFrameExtractor } from '@/domain/device/video';
import { throwIfAborted } from '@/domain/errors';
import { limitSize, scaleSize, type Size } from '@/domain/geometry';

import type { TestFileStore } from './nodeFileStore';

/** A frame is one flat color whose red channel tells its time, in steps of 100 ms. */
export function getFakeFrameRed(timeMs: number): number {
  return Math.floor(timeMs / 100) % 256;
}

function createFrame({ width, height }: Size, timeMs: number): sharp.Sharp {
  return sharp({
    create: { width, height, channels: 3, background: { r: getFakeFrameRed(timeMs), g: 90, b: 160 } },
  });
}

export function createFakeVideoFrames(files: TestFileStore, videoCodec: VideoCodec): VideoFrameExtractor {
  return {
    async openVideo(uri) {
      const info = await videoCodec.readInfo(uri);
      return {
        async writeFrames(requests, signal) {
          for (const { timeMs, maxSize, outputUri } of requests) {
            throwIfAborted(signal);
            const size = scaleSize(
              info,
              Math.min(1, maxSize.width / info.width, maxSize.height / info.height),
            );
            await createFrame(size, timeMs).png().toFile(files.prepareWrite(outputUri));
          }
        },
        release: () => undefined,
      };
    },
    async writeThumbnail(uri, timeMs, maxSide, outputUri) {
      await createFrame(limitSize(await videoCodec.readInfo(uri), maxSide), timeMs)
        .jpeg()
        .toFile(files.prepareWrite(outputUri));
    },
  };
}
