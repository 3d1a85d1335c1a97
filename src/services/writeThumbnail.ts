import type { Device } from '@/domain/device/Device';
import type { PixelBuffer } from '@/domain/media';

import { createSkiaImage } from './decodeImage';
import { encodeScene } from './drawing/rasterizeScene';
import { createImageScene } from './drawing/scene';

const THUMBNAIL_QUALITY = 80;

/** Writes reduced `pixels` as WebP, which keeps alpha and which `expo-image` shows on every platform. */
export async function writeThumbnail(device: Device, pixels: PixelBuffer, uri: string): Promise<void> {
  const image = createSkiaImage(pixels);
  try {
    await device.files.writeBytes(
      uri,
      await encodeScene(device, createImageScene(image, pixels), 'webp', THUMBNAIL_QUALITY),
    );
  } finally {
    image.dispose();
  }
}
