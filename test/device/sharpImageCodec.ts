import { readFileSync } from 'node:fs';

import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import sharp from 'sharp';

import type { ImageCodec } from '@/domain/device/imageCodec';
import { AppError, toAppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { detectFormat } from '@/formats/detectFormat';

import { toPath, type TestFileStore } from './nodeFileStore';

type HeicDecoder = (input: { buffer: Uint8Array }) => Promise<Size & { data: Uint8ClampedArray }>;

export interface TestImageCodec extends ImageCodec {
  /** The images that `openImage` returned and that are not released. */
  openImageCount: number;
}

function createRawImage(data: Uint8Array | Uint8ClampedArray, { width, height }: Size): sharp.Sharp {
  const buffer = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
  return sharp(buffer, { raw: { width, height, channels: 4 }, limitInputPixels: false });
}

function decodeBmp(bytes: Uint8Array): sharp.Sharp {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new Uint8Array(bytes)));
  if (!image) throw new AppError('file-damaged', 'Skia could not decode the BMP');
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return createRawImage(data as Uint8Array, size);
}

/** sharp reads neither HEIC nor BMP. */
async function loadImage(uri: string): Promise<sharp.Sharp> {
  const bytes = readFileSync(toPath(uri));
  const format = detectFormat(bytes);
  if (format === 'bmp') return decodeBmp(bytes);
  if (format !== 'heic') return sharp(bytes, { failOn: 'error' }).autoOrient();
  const decoded = await (globalThis as unknown as { decodeHeic: HeicDecoder }).decodeHeic({ buffer: bytes });
  return createRawImage(decoded.data, decoded);
}

async function decodeRgba(uri: string, size?: Size): Promise<Size & { data: Uint8Array }> {
  try {
    const image = await loadImage(uri);
    if (size) image.resize(size.width, size.height, { fit: 'fill' });
    const { data, info } = await image
      .toColorspace('srgb')
      .ensureAlpha()
      .raw({ depth: 'uchar' })
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data: new Uint8Array(data) };
  } catch (error) {
    throw toAppError(error, 'file-damaged');
  }
}

/** A real codec with Android's abilities, less the HEIC encoder. */
export function createSharpImageCodec(files: TestFileStore): TestImageCodec {
  const codec: TestImageCodec = {
    openImageCount: 0,
    canDecodeTiff: false,
    canEncodeHeic: async () => false,
    decodePixels: (uri, size) => decodeRgba(uri, size),
    async openImage(uri) {
      const pixels = await decodeRgba(uri);
      codec.openImageCount++;
      return {
        async encode({ format, quality, size, outputUri }) {
          const image = createRawImage(pixels.data, pixels)
            .removeAlpha()
            .resize(size.width, size.height, { fit: 'fill' });
          await (format === 'jpeg' ? image.jpeg({ quality }) : image.png()).toFile(
            files.prepareWrite(outputUri),
          );
        },
        release: () => void codec.openImageCount--,
      };
    },
    encodeHeic: () => Promise.reject(new AppError('encode-failed', 'sharp has no HEIC encoder')),
  };
  return codec;
}
