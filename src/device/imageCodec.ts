import { Platform } from 'react-native';
import { imageCodecModule, type DecodedImage } from '@modules/image-codec/ImageCodecModule';
import type { ImageCodec, NativeImage } from '@/domain/device/imageCodec';
import { throwIfAborted } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { BYTES_PER_MB } from '@/domain/limits';
import type { ImageHeader, PixelBuffer } from '@/domain/media';
import { readImageHeader } from '@/formats/readImageHeader';
import { fileStore, prepareDestination } from './fileStore';
import { canManipulatorLoad, UPRIGHT_TRANSFORMS } from './imagePlans';
import { callNative } from './nativeErrors';
import { createNativeImage, renderImageRef } from './nativeImage';

const BYTES_PER_PIXEL = 4;
/** The rows of one call pass through Android's Java heap, which a full-size image would exceed. */
const MAX_TRANSFER_BYTE_COUNT = 8 * BYTES_PER_MB;

async function readHeader(uri: string, signal: AbortSignal): Promise<ImageHeader> {
  const bytes = await fileStore.readBytes(uri);
  throwIfAborted(signal);
  return readImageHeader(bytes);
}

function decodeUpright(uri: string, header: ImageHeader, { width, height }: Size): Promise<DecodedImage> {
  return imageCodecModule.decode(uri, { width, height, ...UPRIGHT_TRANSFORMS[header.orientation] });
}

async function decodePixels(uri: string, size: Size, signal: AbortSignal): Promise<PixelBuffer> {
  const { width, height } = size;
  const image = await decodeUpright(uri, await readHeader(uri, signal), size);
  try {
    const rowByteCount = width * BYTES_PER_PIXEL;
    const maxRowCount = Math.ceil(MAX_TRANSFER_BYTE_COUNT / rowByteCount);
    const data = new Uint8Array(rowByteCount * height);
    for (let row = 0; row < height; row += maxRowCount) {
      throwIfAborted(signal);
      data.set(await image.readRows(row, Math.min(maxRowCount, height - row)), row * rowByteCount);
    }
    return { width, height, data };
  } finally {
    image.release();
  }
}

async function openImage(uri: string, signal: AbortSignal): Promise<NativeImage> {
  const header = await readHeader(uri, signal);
  const source = canManipulatorLoad(header)
    ? await renderImageRef(uri, [])
    : await decodeUpright(uri, header, header);
  if (signal.aborted) source.release();
  throwIfAborted(signal);
  return createNativeImage(source, 'width' in source ? source : header);
}

async function encodeHeic(
  sourceUri: string,
  outputUri: string,
  quality: number,
  signal: AbortSignal,
): Promise<void> {
  throwIfAborted(signal);
  prepareDestination(outputUri);
  try {
    await imageCodecModule.encodeHeic(sourceUri, outputUri, quality);
    throwIfAborted(signal);
  } catch (error) {
    await fileStore.deletePath(outputUri);
    throw error;
  }
}

export const imageCodec: ImageCodec = {
  canDecodeTiff: Platform.OS === 'ios',
  canEncodeHeic: () => imageCodecModule.canEncodeHeic(),
  decodePixels: (uri, size, signal) => callNative('file-damaged', () => decodePixels(uri, size, signal)),
  openImage: (uri, signal) => callNative('file-damaged', () => openImage(uri, signal)),
  encodeHeic: (sourceUri, outputUri, quality, signal) =>
    callNative('encode-failed', () => encodeHeic(sourceUri, outputUri, quality, signal)),
};
