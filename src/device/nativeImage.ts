import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { DecodedImage } from '@modules/image-codec/ImageCodecModule';
import type { NativeEncodeRequest, NativeImage } from '@/domain/device/imageCodec';
import { throwIfAborted } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { fileStore } from './fileStore';
import { getResizeSteps, toCompressionFraction } from './imagePlans';
import { callNative } from './nativeErrors';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** The caller releases the result. */
export async function renderImageRef(
  source: string | ImageRef | DecodedImage,
  sizes: Size[],
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const size of sizes) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeImage(
  source: ImageRef | DecodedImage,
  sourceSize: Size,
  { format, quality, size, outputUri }: NativeEncodeRequest,
  signal: AbortSignal,
): Promise<void> {
  throwIfAborted(signal);
  const image = await renderImageRef(source, getResizeSteps(sourceSize, size));
  try {
    throwIfAborted(signal);
    const { uri } = await image.saveAsync({
      format: SAVE_FORMATS[format],
      compress: toCompressionFraction(quality),
    });
    try {
      throwIfAborted(signal);
      await fileStore.moveFile(uri, outputUri);
    } finally {
      await fileStore.deletePath(uri);
    }
  } finally {
    image.release();
  }
}

/** Takes ownership of `source`. */
export function createNativeImage(source: ImageRef | DecodedImage, size: Size): NativeImage {
  // A native encode cannot be interrupted, so `source` must outlive every encode that has started.
  let pendingEncodes: Promise<unknown> = Promise.resolve();
  return {
    encode(request, signal) {
      const result = callNative('encode-failed', () => encodeImage(source, size, request, signal));
      pendingEncodes = Promise.allSettled([pendingEncodes, result]);
      return result;
    },
    release() {
      void pendingEncodes.then(() => source.release());
    },
  };
}
