import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import { AppError } from '@/domain/errors';
import { limitSize } from '@/domain/geometry';
import type { ImageSource, PixelBuffer } from '@/domain/media';

/** The caller disposes of the image. `pixels.data` must span its whole buffer, because Skia copies the buffer. */
export function createSkiaImage({ data, width, height }: PixelBuffer): SkImage {
  const skiaData = Skia.Data.fromBytes(data);
  const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(imageInfo, skiaData, width * 4);
  skiaData.dispose();
  if (!image) throw new AppError('unexpected', `Skia refused a ${width} × ${height} image`);
  return image;
}

/** Decodes `source` upright and in sRGB, with its long side at most `maxSide`. The caller disposes of the image. */
export async function decodeImage(
  device: Device,
  source: ImageSource,
  maxSide: number,
  signal: AbortSignal,
): Promise<SkImage> {
  return createSkiaImage(
    await device.imageCodec.decodePixels(source.uri, limitSize(source, maxSide), signal),
  );
}

/** Runs `task` on a decoded image, and disposes of the image afterwards. */
export async function withDecodedImage<Result>(
  { device, signal }: { device: Device; signal: AbortSignal },
  source: ImageSource,
  maxSide: number,
  task: (image: SkImage) => Promise<Result>,
): Promise<Result> {
  const image = await decodeImage(device, source, maxSide, signal);
  try {
    return await task(image);
  } finally {
    image.dispose();
  }
}
