import type { SkImage } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import type { NativeImage } from '@/domain/device/imageCodec';
import { getImageSource, type ImageInput } from '@/domain/media';

import { decodeImage } from './decodeImage';

/**
 * Holds one full-size image, so that repeated runs on an input decode it once and a batch never holds
 * two. Use it only inside the job queue. The cache owns the image: it is valid until the next call.
 */
export interface ImageCache {
  getSkiaImage(input: ImageInput): Promise<SkImage>;
  getNativeImage(input: ImageInput): Promise<NativeImage>;
  releaseImage(): void;
}

export function createImageCache(device: Device): ImageCache {
  // A decode outlives the run that asked for it, because the run that supersedes it needs the same pixels.
  const { signal } = new AbortController();
  let entry: { inputId: string; skiaImage?: SkImage; nativeImage?: NativeImage } | null = null;

  function releaseImage(): void {
    entry?.skiaImage?.dispose();
    entry?.nativeImage?.release();
    entry = null;
  }

  return {
    releaseImage,
    async getSkiaImage(input) {
      if (entry?.inputId === input.id && entry.skiaImage) return entry.skiaImage;
      releaseImage();
      const skiaImage = await decodeImage(device, getImageSource(input), Infinity, signal);
      entry = { inputId: input.id, skiaImage };
      return skiaImage;
    },
    async getNativeImage(input) {
      if (entry?.inputId === input.id && entry.nativeImage) return entry.nativeImage;
      releaseImage();
      const nativeImage = await device.imageCodec.openImage(input.decodableUri, signal);
      entry = { inputId: input.id, nativeImage };
      return nativeImage;
    },
  };
}
