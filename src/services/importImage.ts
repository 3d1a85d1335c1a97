import type { Device } from '@/domain/device/Device';
import { limitSize } from '@/domain/geometry';
import { assertInputSize } from '@/domain/limits';
import type { ImageHeader, ImageInput, PixelBuffer } from '@/domain/media';
import { joinUri } from '@/domain/uris';
import { hasLosslessBitstream } from '@/formats/image/webp';
import { readImageHeader } from '@/formats/readImageHeader';
import { readJpegQuality } from '@/formats/readJpegQuality';
import { stripMetadata } from '@/formats/stripMetadata';

import { createSkiaImage } from './decodeImage';
import { createOrientedScene, swapsAxes } from './drawing/orientedScene';
import { encodeScene } from './drawing/rasterizeScene';
import { writeThumbnail } from './writeThumbnail';

const THUMBNAIL_SIDE_PX = 512;

type ImageProperties = Omit<ImageInput, 'id' | 'uri' | 'name' | 'byteCount'>;

function hasTransparentPixel({ data }: PixelBuffer): boolean {
  for (let alphaIndex = 3; alphaIndex < data.length; alphaIndex += 4) {
    if (data[alphaIndex] !== 255) return true;
  }
  return false;
}

/**
 * Returns the pixels in stored order where a platform would misread the file, otherwise null: Android
 * has no TIFF decoder, and decoders disagree on whether to apply the EXIF orientation of a PNG or WebP.
 */
async function decodeStoredPixels(
  device: Device,
  bytes: Uint8Array,
  header: ImageHeader,
  directory: string,
  signal: AbortSignal,
): Promise<PixelBuffer | null> {
  const { format, orientation, width, height } = header;
  if (format === 'tiff' && !device.imageCodec.canDecodeTiff) {
    return (await import('@/formats/decodeTiff')).decodeTiff(bytes, signal);
  }
  if (orientation === 1 || (format !== 'png' && format !== 'webp')) return null;

  const uri = joinUri(directory, `unoriented.${format}`);
  await device.files.writeBytes(uri, stripMetadata(bytes, { dropOrientation: true }));
  const storedSize = swapsAxes(orientation) ? { width: height, height: width } : { width, height };
  return device.imageCodec.decodePixels(uri, storedSize, signal);
}

async function writeUprightCopy(
  device: Device,
  pixels: PixelBuffer,
  header: ImageHeader,
  directory: string,
): Promise<string> {
  const uri = joinUri(directory, 'upright.png');
  const image = createSkiaImage(pixels);
  try {
    await device.files.writeBytes(
      uri,
      await encodeScene(device, createOrientedScene(image, header.orientation), 'png', 100),
    );
    return uri;
  } finally {
    image.dispose();
  }
}

/** Checks the limits from the header, then proves that the file decodes. Derived files go in `directory`. */
export async function importImage(
  device: Device,
  uri: string,
  directory: string,
  signal: AbortSignal,
): Promise<ImageProperties> {
  const bytes = await device.files.readBytes(uri);
  const header = readImageHeader(bytes);
  assertInputSize(header);

  const storedPixels = await decodeStoredPixels(device, bytes, header, directory, signal);
  const decodableUri = storedPixels ? await writeUprightCopy(device, storedPixels, header, directory) : uri;

  const reducedPixels = await device.imageCodec.decodePixels(
    decodableUri,
    limitSize(header, THUMBNAIL_SIDE_PX),
    signal,
  );
  const thumbnailUri = joinUri(directory, 'thumbnail.webp');
  await writeThumbnail(device, reducedPixels, thumbnailUri);

  // Screenshots often have an alpha channel in which every pixel is opaque.
  const hasAlpha = header.hasAlphaChannel && hasTransparentPixel(reducedPixels);
  const jpegQuality = header.format === 'jpeg' ? readJpegQuality(bytes) : undefined;
  const isLosslessWebp = header.format === 'webp' && hasLosslessBitstream(bytes);
  return { ...header, kind: 'image', decodableUri, thumbnailUri, hasAlpha, jpegQuality, isLosslessWebp };
}
