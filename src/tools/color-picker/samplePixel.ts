import { AlphaType, ColorType } from '@shopify/react-native-skia';

import type { RgbColor } from '@/domain/color';
import { AppError, throwIfAborted } from '@/domain/errors';
import { clampNumber, type Point, type Size } from '@/domain/geometry';
import type { ImageInput, PixelBuffer } from '@/domain/media';
import type { AppServices } from '@/services/appServices';

/** Enough pixels on each side to fill the loupe. */
const PATCH_RADIUS_PX = 8;

export interface PixelSample {
  color: RgbColor;
  /** 0 to 1. */
  opacity: number;
  /** The full-resolution pixels around the sampled one, and the position of their top left corner. */
  patch: PixelBuffer & Point;
}

/** Returns the column and row of the pixel nearest to `point`. */
export function snapToPixel(point: Point, size: Size): Point {
  'worklet';
  return {
    x: clampNumber(Math.floor(point.x), 0, size.width - 1),
    y: clampNumber(Math.floor(point.y), 0, size.height - 1),
  };
}

/** Reads `pixel` from the full-size sRGB image, never from a reduced preview. */
export function samplePixel(
  { jobQueue, imageCache }: AppServices,
  input: ImageInput,
  pixel: Point,
  signal: AbortSignal,
): Promise<PixelSample> {
  return jobQueue.enqueue(async () => {
    throwIfAborted(signal);
    const image = await imageCache.getSkiaImage(input);
    const { x, y } = snapToPixel({ x: pixel.x - PATCH_RADIUS_PX, y: pixel.y - PATCH_RADIUS_PX }, input);
    const last = snapToPixel({ x: pixel.x + PATCH_RADIUS_PX, y: pixel.y + PATCH_RADIUS_PX }, input);
    const size = { width: last.x - x + 1, height: last.y - y + 1 };
    const imageInfo = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const data = image.readPixels(x, y, imageInfo) as Uint8Array | null;
    if (!data) throw new AppError('unexpected', `Skia could not read the pixel (${pixel.x}, ${pixel.y})`);

    const offset = ((pixel.y - y) * size.width + pixel.x - x) * 4;
    const [red = 0, green = 0, blue = 0, alpha = 0] = data.subarray(offset, offset + 4);
    return { color: { red, green, blue }, opacity: alpha / 255, patch: { x, y, ...size, data } };
  });
}
