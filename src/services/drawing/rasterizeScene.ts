import {
  AlphaType,
  BlendMode,
  ColorType,
  ImageFormat,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';
import type { EditFormat } from '@/domain/outputFormats';
import { contentColors } from '@/theme/tokens';

import { recordScene, type Scene } from './scene';

interface SkiaEncoding {
  format: ImageFormat;
  quality: number;
}

const SKIA_FORMATS = { jpeg: ImageFormat.JPEG, png: ImageFormat.PNG, webp: ImageFormat.WEBP };

/** Returns the encoded file, or RGBA pixels when `encoding` is null. A CPU surface has no texture size limit. */
function rasterizePicture(picture: SkPicture, size: Size, encoding: SkiaEncoding | null): Uint8Array | null {
  'worklet';
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) return null;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.drawPicture(picture);
  const image = surface.makeImageSnapshot();
  try {
    if (encoding) return image.encodeToBytes(encoding.format, encoding.quality);
    const imageInfo = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    return image.readPixels(0, 0, imageInfo) as Uint8Array | null;
  } finally {
    image.dispose();
    surface.dispose();
  }
}

async function runOnPicture(
  scene: Scene,
  render: (picture: SkPicture, size: Size) => Promise<Uint8Array | null>,
): Promise<Uint8Array> {
  const { width, height } = scene.size;
  const picture = recordScene(scene);
  try {
    const bytes = await render(picture, { width, height });
    if (!bytes) throw new AppError('encode-failed', `Skia could not render ${width} × ${height} pixels`);
    return bytes;
  } finally {
    picture.dispose();
  }
}

function rasterizeScene(device: Device, scene: Scene, encoding: SkiaEncoding | null): Promise<Uint8Array> {
  return runOnPicture(scene, (picture, size) =>
    device.renderExecutor.run(rasterizePicture, picture, size, encoding),
  );
}

/** Returns `scene` composited on white. */
export function flattenScene(scene: Scene): Scene {
  return {
    size: scene.size,
    draw(canvas, disposeLater) {
      const saveCount = canvas.save();
      scene.draw(canvas, disposeLater);
      canvas.restoreToCount(saveCount);
      canvas.drawColor(Skia.Color(contentColors.white), BlendMode.DstOver);
    },
  };
}

/** Renders off the JavaScript thread. */
export async function readScenePixels(device: Device, scene: Scene): Promise<PixelBuffer> {
  return {
    width: scene.size.width,
    height: scene.size.height,
    data: await rasterizeScene(device, scene, null),
  };
}

/** Blocks the calling thread, so use it only for a scene that renders within a frame or two. */
export function readScenePixelsSync(scene: Scene): PixelBuffer {
  const { width, height } = scene.size;
  const picture = recordScene(scene);
  const data = rasterizePicture(picture, { width, height }, null);
  picture.dispose();
  if (!data) throw new AppError('unexpected', `Skia could not render ${width} × ${height} pixels`);
  return { width, height, data };
}

/**
 * Renders and encodes off the JavaScript thread. `quality` is 1 to 100; at 100 a WebP is lossless.
 * A JPEG is composited on white.
 */
export function encodeScene(
  device: Device,
  scene: Scene,
  format: EditFormat,
  quality: number,
): Promise<Uint8Array> {
  return rasterizeScene(device, format === 'jpeg' ? flattenScene(scene) : scene, {
    format: SKIA_FORMATS[format],
    quality,
  });
}

/** Skia writes a PNG without an alpha channel only from an image that is declared opaque. */
function encodeOpaquePicture(picture: SkPicture, size: Size): Uint8Array | null {
  'worklet';
  const pixels = rasterizePicture(picture, size, null);
  if (!pixels) return null;
  const data = Skia.Data.fromBytes(pixels);
  const imageInfo = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(imageInfo, data, size.width * 4);
  data.dispose();
  try {
    return image && image.encodeToBytes(ImageFormat.PNG, 100);
  } finally {
    image?.dispose();
  }
}

/** Encodes `scene` on white as an RGB PNG, which is smaller than the RGBA one of `encodeScene`. */
export function encodeOpaquePng(device: Device, scene: Scene): Promise<Uint8Array> {
  return runOnPicture(flattenScene(scene), (picture, size) =>
    device.renderExecutor.run(encodeOpaquePicture, picture, size),
  );
}
