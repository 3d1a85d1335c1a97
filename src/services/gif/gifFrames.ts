import { Skia, type SkAnimatedImage, type SkImage } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import type { FileStore } from '@/domain/device/storage';
import { AppError, throwIfAborted } from '@/domain/errors';
import { DELAY_UNIT_MS, normalizeInputDelay } from '@/domain/gif/timing';
import type { ImageInput } from '@/domain/media';
import { readUint } from '@/formats/image/bytes';
import { readGifBlocks } from '@/formats/image/gif';

const CONTROL_DELAY_OFFSET = 4;
/** Skia returns this after a failure, and for the last frame of a GIF that does not loop. */
const ANIMATION_FINISHED = -1;

/** Returns how long browsers display each frame. It decodes no pixels. */
export async function readGifDelays(files: FileStore, uri: string): Promise<number[]> {
  const delaysMs: number[] = [];
  let delayMs = 0;
  for (const { kind, bytes } of readGifBlocks(await files.readBytes(uri))) {
    if (kind === 'control') delayMs = readUint(bytes, CONTROL_DELAY_OFFSET, 2, true) * DELAY_UNIT_MS;
    if (kind !== 'image') continue;
    delaysMs.push(normalizeInputDelay(delayMs));
    delayMs = 0;
  }
  return delaysMs;
}

function decodeNextFrame(animation: SkAnimatedImage): number {
  'worklet';
  return animation.decodeNextFrame();
}

async function openAnimation(files: FileStore, uri: string): Promise<SkAnimatedImage> {
  const data = Skia.Data.fromBytes(await files.readBytes(uri));
  const animation = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
  data.dispose();
  if (!animation) throw new AppError('file-damaged', 'Skia could not decode the first GIF frame');
  return animation;
}

/**
 * Passes the first `frameCount` frames to `visitFrame`, one at a time, each composited with its
 * predecessors by their disposal modes. An image is valid only until its visit resolves.
 */
export async function forEachGifFrame(
  { device, signal }: { device: Device; signal: AbortSignal },
  input: ImageInput,
  frameCount: number,
  visitFrame: (image: SkImage, frameIndex: number) => Promise<void>,
): Promise<void> {
  const animation = await openAnimation(device.files, input.uri);
  try {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      throwIfAborted(signal);
      const isFinished =
        frameIndex > 0 &&
        (await device.renderExecutor.run(decodeNextFrame, animation)) === ANIMATION_FINISHED;
      const hasFailed =
        frameIndex >= animation.getFrameCount() || (isFinished && frameIndex < input.frameCount - 1);
      const image = hasFailed ? null : animation.getCurrentFrame();
      if (!image) throw new AppError('file-damaged', `Skia could not decode GIF frame ${frameIndex}`);
      try {
        await visitFrame(image, frameIndex);
      } finally {
        image.dispose();
      }
    }
  } finally {
    animation.dispose();
  }
}
