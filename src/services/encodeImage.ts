import { Skia } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import { throwIfAborted } from '@/domain/errors';
import type { WritableImageFormat } from '@/domain/fileFormats';
import { limitSize, type Size } from '@/domain/geometry';
import { assertOutputSize } from '@/domain/limits';
import type { ImageInput, ImageSource } from '@/domain/media';
import { LOSSLESS_WEBP_QUALITY } from '@/domain/outputFormats';
import type { OutputFile } from '@/domain/outputs';
import { writeBmp } from '@/formats/writeBmp';
import { writeTiff } from '@/formats/writeTiff';

import { encodeOpaquePng, encodeScene, flattenScene, readScenePixels } from './drawing/rasterizeScene';
import { createImageScene, resizeScene, type Scene } from './drawing/scene';
import type { JobContext } from './jobTask';

export interface ImageEncoding {
  format: WritableImageFormat;
  /** 1 to 100. Lossless formats ignore it. */
  quality: number;
  /** The scene has no transparency, so a PNG needs no alpha channel. */
  isOpaque?: boolean;
}

/** An output file that still needs its `baseName`. */
export type EncodedImage = Pick<OutputFile, 'uri' | 'format' | 'preview'> & { size: Size };

const PREVIEW_FILE_SIDE_PX = 1440;
const PREVIEW_FILE_QUALITY = 90;
const MAX_ICON_PIXEL_COUNT = 256 * 256;
const NEGLIGIBLE_BYTE_COUNT = 500;
const SWAP_RED_AND_BLUE = [0, 0, 1, 0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 1, 0];

/** Read back as RGBA, the returned scene gives the BGRA rows of `scene`. */
function createBgraScene(scene: Scene): Scene {
  return {
    size: scene.size,
    draw(canvas, disposeLater) {
      const paint = disposeLater(Skia.Paint());
      paint.setColorFilter(disposeLater(Skia.ColorFilter.MakeMatrix(SWAP_RED_AND_BLUE)));
      canvas.saveLayer(paint);
      scene.draw(canvas, disposeLater);
      canvas.restore();
    },
  };
}

/** Lossy WebP smears the colors of icons and pixel art, for which the lossless file is often no larger. */
async function encodeWebp(device: Device, scene: Scene, quality: number): Promise<Uint8Array> {
  const bytes = await encodeScene(device, scene, 'webp', quality);
  if (scene.size.width * scene.size.height > MAX_ICON_PIXEL_COUNT) return bytes;
  const losslessBytes = await encodeScene(device, scene, 'webp', LOSSLESS_WEBP_QUALITY);
  return losslessBytes.length - bytes.length <= NEGLIGIBLE_BYTE_COUNT ? losslessBytes : bytes;
}

async function writeSceneFile(
  context: JobContext,
  scene: Scene,
  { format, quality, isOpaque }: ImageEncoding,
  uri: string,
): Promise<void> {
  const { device, signal } = context;
  if (format === 'png' && isOpaque) return device.files.writeBytes(uri, await encodeOpaquePng(device, scene));
  switch (format) {
    case 'bmp':
      return device.files.writeBytes(
        uri,
        writeBmp(await readScenePixels(device, createBgraScene(flattenScene(scene)))),
      );
    case 'tiff':
      return device.files.writeBytes(uri, writeTiff(await readScenePixels(device, scene)));
    case 'webp':
      return device.files.writeBytes(uri, await encodeWebp(device, scene, quality));
    case 'heic': {
      const sourceUri = context.createFileUri('png');
      await writeSceneFile(context, flattenScene(scene), { format: 'png', quality }, sourceUri);
      await device.imageCodec.encodeHeic(sourceUri, uri, quality, signal);
      return device.files.deletePath(sourceUri);
    }
    default:
      return device.files.writeBytes(uri, await encodeScene(device, scene, format, quality));
  }
}

/** Writes a reduced copy of `scene`, for an output that not every platform can decode. */
export async function writeScenePreview(context: JobContext, scene: Scene): Promise<ImageSource> {
  const size = limitSize(scene.size, PREVIEW_FILE_SIDE_PX);
  const { uri } = await renderScene(context, resizeScene(scene, size), {
    format: 'webp',
    quality: PREVIEW_FILE_QUALITY,
  });
  return { uri, ...size };
}

/** Renders `scene` at its full size into a new file. */
export async function renderScene(
  context: JobContext,
  scene: Scene,
  encoding: ImageEncoding,
): Promise<EncodedImage> {
  const { format } = encoding;
  const size = { width: scene.size.width, height: scene.size.height };
  assertOutputSize(size, format);
  throwIfAborted(context.signal);
  const uri = context.createFileUri(format);
  await writeSceneFile(context, scene, encoding, uri);
  return {
    uri,
    format,
    size,
    preview: format === 'tiff' ? await writeScenePreview(context, scene) : undefined,
  };
}

/** Re-encodes `input` into a new file, at `size` or else at its own size. */
export async function encodeImage(
  context: JobContext,
  input: ImageInput,
  encoding: ImageEncoding,
  size: Size = { width: input.width, height: input.height },
): Promise<EncodedImage> {
  const { format, quality } = encoding;
  assertOutputSize(size, format);
  // The platform encoders keep the color profile, but they neither composite on white nor tone-map.
  if (input.hasAlpha || input.isHdr || (format !== 'jpeg' && format !== 'png')) {
    return renderScene(
      context,
      createImageScene(await context.imageCache.getSkiaImage(input), size),
      encoding,
    );
  }
  const image = await context.imageCache.getNativeImage(input);
  throwIfAborted(context.signal);
  const uri = context.createFileUri(format);
  await image.encode({ format, quality, size, outputUri: uri }, context.signal);
  return { uri, format, size };
}
